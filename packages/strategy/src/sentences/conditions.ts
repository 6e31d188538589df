import { fromDecimal } from '@greenbook/domain';
import { capitalize, round } from 'remeda';
import type { Condition, Measured, Path } from '../format/conditions.ts';
import {
  type AmountFormat,
  choicePart,
  count,
  numberPart,
  type Part,
  PRICE_WORDS,
  plainText,
  type Sentence,
} from './parts.ts';

type Unit = 'seconds' | 'price' | 'ticks' | 'move' | 'money' | 'percent' | 'count';

/** What each measure is called, its unit, and the rest of a new condition of its type. */
const MEASURES: { [C in Measured as C['type']]: [words: string, unit: Unit, example: Omit<C, 'type'>] } = {
  secondsToOff: ['time to the off', 'seconds', { is: 'atLeast', value: 30 }],
  secondsInPlay: ['time in play', 'seconds', { is: 'atLeast', value: 10 }],
  secondsSinceSuspension: ['time since a suspension', 'seconds', { is: 'atLeast', value: 30 }],
  price: ['price', 'price', { price: 'back', is: 'atMost', value: 10 }],
  priceAtOff: ['price at the off', 'price', { price: 'lastTraded', is: 'atLeast', value: 3 }],
  spread: ['spread', 'ticks', { is: 'atMost', value: 2 }],
  move: ["price's move", 'move', { price: 'lastTraded', seconds: 30, is: 'atMost', value: -3 }],
  moveSinceOff: ["price's move since the off", 'move', { price: 'lastTraded', is: 'atLeast', value: 10 }],
  belowHigh: ["price's fall from its high", 'ticks', { price: 'lastTraded', is: 'atLeast', value: 3 }],
  aboveLow: ["price's rise from its low", 'ticks', { price: 'lastTraded', is: 'atLeast', value: 3 }],
  runnerVolume: ["runner's volume", 'money', { is: 'atLeast', value: 1000 }],
  marketVolume: ["market's volume", 'money', { is: 'atLeast', value: 10_000 }],
  weightOfMoney: ['weight of money', 'percent', { depth: 3, is: 'atLeast', value: 70 }],
  bookPercent: ['book percentage', 'percent', { price: 'back', is: 'atMost', value: 102 }],
  runners: ['number of runners', 'count', { is: 'atLeast', value: 6 }],
  profitIfWins: ['profit if it wins', 'money', { is: 'atLeast', value: 0 }],
  profitIfLoses: ['profit if it loses', 'money', { is: 'atLeast', value: 0 }],
  profitIfClosed: ['profit if closed now', 'money', { is: 'atLeast', value: 1 }],
  unmatchedBets: ['number of unmatched bets', 'count', { is: 'exactly', value: 0 }],
};

const OTHERS = {
  inPlay: 'the market is in play',
  holding: 'it holds the runner',
  fired: 'a rule has fired',
  all: 'all of these',
  any: 'any of these',
  not: 'none of these',
} as const;

const COMPARISONS = { atLeast: 'at least', atMost: 'at most', above: 'over', below: 'under', exactly: 'exactly' };

/** Every type of condition, with a new one of that type. A group starts with `member` in it. */
export function newConditions(member: Condition, rule: string): { label: string; condition: Condition }[] {
  const others: Condition[] = [
    { type: 'inPlay' },
    { type: 'holding' },
    { type: 'fired', rule, on: 'runner' },
    ...(['all', 'any', 'not'] as const).map((type) => ({ type, of: 'of' in member ? member.of : [member] })),
  ];
  return [
    ...Object.entries(MEASURES).map(([type, [label, , example]]) => ({
      label,
      condition: { type, ...example } as Condition,
    })),
    ...others.map((condition) => ({ label: OTHERS[condition.type as keyof typeof OTHERS], condition })),
  ];
}

export function measureText({ type }: Measured, value: number, format: AmountFormat): string {
  switch (MEASURES[type][1]) {
    case 'seconds':
      return `${value} s`;
    case 'price':
      return format.price(fromDecimal(value));
    case 'ticks':
      return count(value, 'tick');
    case 'move':
      return `${value > 0 ? '+' : ''}${count(value, 'tick')}`;
    case 'money':
      return format.money(fromDecimal(value));
    case 'percent':
      return `${round(value, 2)}%`;
    case 'count':
      return String(value);
  }
}

function subject(condition: Measured, path: Path, name: Part): Sentence {
  if (condition.type === 'weightOfMoney') {
    return [
      name,
      'to back, over',
      numberPart(count(condition.depth, 'price'), [...path, 'depth'], 'Prices on each side'),
    ];
  }
  if (!('price' in condition)) return [name];
  const { back, lay } = PRICE_WORDS;
  const words = condition.type === 'bookPercent' ? ({ back, lay } as typeof PRICE_WORDS) : PRICE_WORDS;
  const price = choicePart(words, condition.price, [...path, 'price'], 'Which price');
  if (condition.type !== 'move') return [price, name];
  return [price, name, 'over the last', numberPart(`${condition.seconds} s`, [...path, 'seconds'], 'Seconds')];
}

/** One condition. A group's members have sentences of their own. */
export function conditionSentence(condition: Condition, path: Path, rules: string[], format: AmountFormat): Sentence {
  const named = (text: string): Part => ({ text, edit: { type: 'condition', path, label: 'Condition' } });
  if (condition.type === 'fired') {
    const names = Object.fromEntries([...rules, condition.rule].map((name) => [name, `"${name}"`]));
    return [
      choicePart(names, condition.rule, [...path, 'rule'], 'Which rule'),
      named('has fired'),
      choicePart({ runner: 'on this runner', market: 'in this market' }, condition.on, [...path, 'on'], 'Where'),
    ];
  }
  if (!('value' in condition)) return [named(OTHERS[condition.type])];
  const [words, unit] = MEASURES[condition.type];
  const hint = unit === 'move' ? 'Below zero for a price that has shortened.' : undefined;
  return [
    'the',
    ...subject(condition, path, named(words)),
    'is',
    choicePart(COMPARISONS, condition.is, [...path, 'is'], 'Comparison'),
    numberPart(measureText(condition, condition.value, format), [...path, 'value'], capitalize(words), hint),
  ];
}

/** A condition on one line, with its members. */
export function conditionText(condition: Condition, format: AmountFormat): string {
  const own = plainText(conditionSentence(condition, [], [], format));
  return 'of' in condition ? `${own}: (${condition.of.map((each) => conditionText(each, format)).join('; ')})` : own;
}
