import { fromDecimal } from '@greenbook/domain';
import { everyCondition, type Path } from '../format/conditions.ts';
import type { RunnerChoice, Strategy, StrategyRule } from '../format/strategy.ts';
import { actionSentence } from './actions.ts';
import { conditionSentence } from './conditions.ts';
import { type AmountFormat, choicePart, count, numberPart, ordinal, type Part, type Sentence } from './parts.ts';

/** A line of a rule: the field that it speaks of, and how many groups it lies in. */
export interface Line {
  kind: 'when' | 'condition' | 'action' | 'repeat';
  path: Path;
  depth: number;
  sentence: Sentence;
}

const WINDOWS: [label: string, when: StrategyRule['when']][] = [
  ['before the off', { type: 'beforeOff', seconds: 300 }],
  ['in play', { type: 'inPlay' }],
  ['at any time', { type: 'anyTime' }],
];

/** Runners picked by hand need a market, so they are not here. */
export const RUNNER_CHOICES: readonly { label: string; runners: RunnerChoice }[] = [
  { label: 'each runner', runners: { type: 'each' } },
  { label: 'by rank in the betting', runners: { type: 'rank', from: 1, to: 1 } },
  { label: 'by place on the card', runners: { type: 'card', position: 1 } },
  { label: 'by name', runners: { type: 'name', name: 'The Draw' } },
  { label: 'each runner that it holds', runners: { type: 'held' } },
];

function whenSentence({ when }: StrategyRule, path: Path): Sentence {
  const choices = WINDOWS.map(([label, value]) => {
    const chosen = value.type === when.type;
    return { label, value: chosen ? when : value, chosen };
  });
  const text = choices.find(({ chosen }) => chosen)?.label ?? '';
  const window: Part = { text, edit: { type: 'choice', path, label: 'When', choices } };
  if (when.type !== 'beforeOff') return ['Act', window];
  return ['Act from', numberPart(`${when.seconds} s`, [...path, 'seconds'], 'Seconds before the off'), window];
}

function runnersSentence({ runners }: StrategyRule, path: Path): Sentence {
  const named = (text: string): Part => ({ text, edit: { type: 'runners', path, label: 'Runners' } });
  switch (runners.type) {
    case 'each':
      return [named('each runner')];
    case 'held':
      return [named('each runner that it holds')];
    case 'rank':
      return [
        'the',
        numberPart(ordinal(runners.from), [...path, 'from'], 'First rank', '1 is the favourite.'),
        named('in the betting'),
        numberPart(
          runners.to === runners.from ? 'alone' : `down to the ${ordinal(runners.to)}`,
          [...path, 'to'],
          'Last rank',
        ),
      ];
    case 'card':
      return ['the', numberPart(ordinal(runners.position), [...path, 'position'], 'Place'), named('on the card')];
    case 'name':
      return [
        named('the runner named'),
        { text: runners.name, edit: { type: 'text', path: [...path, 'name'], label: "Runner's name" } },
      ];
    case 'picked':
      return [named(runners.runners.map(({ name }) => name).join(', '))];
  }
}

function repeatSentence({ times, per, waitSeconds }: StrategyRule, path: Path): Sentence {
  return [
    'Do so',
    numberPart(times === 1 ? 'once' : `up to ${count(times, 'time')}`, [...path, 'times'], 'Times'),
    choicePart({ runner: 'for each runner', market: 'for the market' }, per, [...path, 'per'], 'Count firings'),
    ...(times > 1 ? [numberPart(`${waitSeconds} s apart`, [...path, 'waitSeconds'], 'Seconds between firings')] : []),
  ];
}

export function ruleLines({ rules }: Strategy, index: number, format: AmountFormat): Line[] {
  const rule = rules[index] as StrategyRule;
  const path = ['rules', index];
  const names = rules.map(({ name }) => name);
  const opening = [...whenSentence(rule, [...path, 'when']), 'on', ...runnersSentence(rule, [...path, 'runners'])];
  return [
    { kind: 'when', path, depth: 0, sentence: opening },
    ...everyCondition(rule.if, [...path, 'if']).map(({ condition, path: at, depth }): Line => {
      const joining = depth > 0 ? [] : [at.at(-1) === 0 ? 'If' : 'and'];
      const sentence = [...joining, ...conditionSentence(condition, at, names, format)];
      return { kind: 'condition', path: at, depth, sentence };
    }),
    ...rule.do.map((action, place): Line => {
      const at = [...path, 'do', place];
      const sentence = [place === 0 ? 'Then' : 'and', ...actionSentence(action, at, format)];
      return { kind: 'action', path: at, depth: 0, sentence };
    }),
    { kind: 'repeat', path, depth: 0, sentence: repeatSentence(rule, path) },
  ];
}

export function limitsSentence({ limits }: Strategy, format: AmountFormat): Sentence {
  const limit = (field: keyof Strategy['limits'], label: string): Part => {
    const amount = limits[field];
    const text = amount === null ? 'any amount' : format.money(fromDecimal(amount));
    return { text, edit: { type: 'number', path: ['limits', field], label, optional: true } };
  };
  return [
    'Risk up to',
    limit('perMarket', 'Limit for each market'),
    'in a market, and lose up to',
    limit('lossBudget', 'Loss budget'),
    'in all',
  ];
}

export function offersSentence({ offers }: Strategy): Sentence {
  const words = { displayed: 'the prices on screen', real: 'real offers, without cross-matching' };
  return ['Read', choicePart(words, offers, ['offers'], 'Prices')];
}
