import { fromDecimal } from '@greenbook/domain';
import type { Path } from '../format/conditions.ts';
import type { BetAction, RuleAction } from '../format/strategy.ts';
import { type AmountFormat, choicePart, count, numberPart, type Part, PRICE_WORDS, type Sentence } from './parts.ts';

const ACTIONS = {
  back: 'back',
  lay: 'lay',
  dutch: 'dutch',
  cancel: 'cancel its unmatched bets',
  close: 'close its position',
  alert: 'alert me',
} as const;

const STAKING = { fixed: 'as the stake', liabilityFixed: 'as the liability', percentBalance: 'of the balance' };
const BET_PRICES = { ...PRICE_WORDS, lastTraded: 'last traded price', startingPrice: 'starting price' };
const AT_THE_OFF = { lapse: 'lapses', keep: 'is kept', takeStartingPrice: 'takes the starting price' };
const DUTCH_MODES = {
  totalStake: 'backing for a total stake of',
  targetProfit: 'backing for a profit of',
  splitLiability: 'laying with a split liability of',
  layStake: 'laying for a total stake of',
  worstLoss: 'laying for a worst loss of',
};

const PLAIN_BET = {
  stake: 2,
  staking: 'fixed',
  ticks: 0,
  offsetTicks: 0,
  stopTicks: 0,
  trailing: false,
  cancelAfterSeconds: 0,
  atTheOff: 'lapse',
} as const;

/** Every type of action, with a new one of that type. A bet that changes side keeps its terms. */
export function newActions(replaced?: RuleAction): { label: string; action: RuleAction }[] {
  const bet = (type: 'back' | 'lay'): BetAction => {
    if (!replaced || !('stake' in replaced)) return { type, ...PLAIN_BET, at: type };
    const mirrored = { back: 'lay', lay: 'back', lastTraded: 'lastTraded', startingPrice: 'startingPrice' } as const;
    return replaced.type === type ? replaced : { ...replaced, type, at: mirrored[replaced.at] };
  };
  const actions: RuleAction[] = [
    bet('back'),
    bet('lay'),
    { type: 'dutch', mode: 'totalStake', amount: 10 },
    { type: 'cancel' },
    { type: 'close' },
    { type: 'alert', message: 'Take a look' },
  ];
  return actions.map((action) => ({ label: ACTIONS[action.type], action }));
}

function betTerms(bet: BetAction, path: Path): Sentence {
  const { ticks, offsetTicks, stopTicks, trailing, cancelAfterSeconds: seconds } = bet;
  const field = (name: keyof BetAction): Path => [...path, name];
  const away = ticks === 0 ? 'exactly' : `${count(Math.abs(ticks), 'tick')} ${ticks > 0 ? 'higher' : 'lower'}`;
  const exit = (name: string, number: number): string => (number > 0 ? `a ${number}-tick ${name}` : `no ${name}`);
  const trails = [false, true].map((value) => ({
    label: value ? 'that trails' : 'that stays put',
    value,
    chosen: value === trailing,
  }));
  const trailPart: Part = {
    text: trailing ? 'that trails' : 'that stays put',
    edit: { type: 'choice', path: field('trailing'), label: 'The stop', choices: trails },
  };
  return [
    numberPart(away, field('ticks'), 'Ticks from that price', 'Above zero for higher, below zero for lower.'),
    'with',
    numberPart(exit('offset', offsetTicks), field('offsetTicks'), 'Offset ticks', '0 for none.'),
    'and',
    numberPart(exit('stop', stopTicks), field('stopTicks'), 'Stop ticks', '0 for none.'),
    ...(stopTicks > 0 || trailing ? [trailPart] : []),
    'while what is unmatched',
    numberPart(
      seconds > 0 ? `is cancelled after ${seconds} s` : 'waits',
      field('cancelAfterSeconds'),
      'Seconds before cancelling',
      '0 to let it wait.',
    ),
    'and at the off',
    choicePart(AT_THE_OFF, bet.atTheOff, field('atTheOff'), 'At the off'),
  ];
}

export function actionSentence(action: RuleAction, path: Path, format: AmountFormat): Sentence {
  const named: Part = { text: ACTIONS[action.type], edit: { type: 'action', path, label: 'Action' } };
  const money = (amount: number): string => format.money(fromDecimal(amount));
  switch (action.type) {
    case 'back':
    case 'lay': {
      const stake = action.staking === 'percentBalance' ? `${action.stake}%` : money(action.stake);
      const hasTerms = action.ticks || action.offsetTicks || action.stopTicks || action.cancelAfterSeconds;
      return [
        named,
        numberPart(stake, [...path, 'stake'], 'Stake'),
        choicePart(STAKING, action.staking, [...path, 'staking'], 'Staking'),
        'at the',
        choicePart(BET_PRICES, action.at, [...path, 'at'], 'Price'),
        ...(action.at === 'startingPrice' && !hasTerms && !action.trailing ? [] : betTerms(action, path)),
      ];
    }
    case 'dutch':
      return [
        named,
        choicePart(DUTCH_MODES, action.mode, [...path, 'mode'], 'Dutch'),
        numberPart(money(action.amount), [...path, 'amount'], 'Amount'),
      ];
    case 'alert':
      return [
        named,
        { text: `"${action.message}"`, edit: { type: 'text', path: [...path, 'message'], label: 'Alert' } },
      ];
    default:
      return [named];
  }
}
