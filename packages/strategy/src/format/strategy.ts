import { z } from 'zod';
import { conditionSchema, everyCondition, type Path } from './conditions.ts';
import { decimal, name, priceKind, whole } from './fields.ts';
import { STRATEGY_LIMITS } from './limits.ts';

const runnerName = z.string('Use a name in quotes.').trim().min(1, 'Give the name.').max(120);

/** A code that the exchange does not use would match no market, and the strategy would never say why. */
function codes(pattern: RegExp, example: string) {
  const message = `Use the exchange's code, in quotes, such as ${example}.`;
  return z.array(z.string(message).trim().toUpperCase().max(60).regex(pattern, message)).max(300).default([]);
}

const marketsSchema = z.strictObject({
  sports: codes(/^\d+$/, '"7" for horse racing'),
  countries: codes(/^[A-Z]+$/, '"GB"'),
  marketTypes: codes(/^[\w/+-]+(\.\w+)*$/, '"MATCH_ODDS"'),
  ids: codes(/^\d+\.\d+$/, '"1.234567890"'),
});

const whenSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('beforeOff'), seconds: whole(0, 86_400) }),
  z.strictObject({ type: z.literal('inPlay') }),
  z.strictObject({ type: z.literal('anyTime') }),
]);

const pickedRunner = z.strictObject({ selectionId: z.int(), handicap: z.number().default(0), name: runnerName });

const runnersSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('each') }),
  z.strictObject({ type: z.literal('rank'), from: whole(1, 200), to: whole(1, 200) }),
  z.strictObject({ type: z.literal('card'), position: whole(1, 200) }),
  z.strictObject({ type: z.literal('name'), name: runnerName }),
  z.strictObject({ type: z.literal('held') }),
  z.strictObject({ type: z.literal('picked'), runners: z.array(pickedRunner).min(1, 'Pick a runner.').max(50) }),
]);

const betSchema = z.strictObject({
  type: z.enum(['back', 'lay']),
  stake: decimal(0.01),
  staking: z.enum(['fixed', 'liabilityFixed', 'percentBalance']).default('fixed'),
  at: z.enum([...priceKind.options, 'startingPrice']),
  ticks: whole(-100, 100).default(0),
  offsetTicks: whole(0, 50).default(0),
  stopTicks: whole(0, 50).default(0),
  trailing: z.boolean().default(false),
  cancelAfterSeconds: whole(0, 86_400).default(0),
  atTheOff: z.enum(['lapse', 'keep', 'takeStartingPrice']).default('lapse'),
});

const actionSchema = z.discriminatedUnion('type', [
  betSchema,
  z.strictObject({
    type: z.literal('dutch'),
    mode: z.enum(['totalStake', 'targetProfit', 'splitLiability', 'layStake', 'worstLoss']),
    amount: decimal(0.01),
  }),
  z.strictObject({ type: z.literal('cancel') }),
  z.strictObject({ type: z.literal('close') }),
  z.strictObject({ type: z.literal('alert'), message: z.string().trim().min(1, 'Write the alert.').max(120) }),
]);

const ruleSchema = z.strictObject({
  name,
  when: whenSchema,
  runners: runnersSchema,
  if: z.array(conditionSchema).default([]),
  do: z
    .array(actionSchema)
    .min(1, 'Give the rule something to do.')
    .max(STRATEGY_LIMITS.actionsInRule, `A rule does ${STRATEGY_LIMITS.actionsInRule} things at most.`),
  times: whole(1, STRATEGY_LIMITS.firings).default(1),
  per: z.enum(['runner', 'market']).default('runner'),
  waitSeconds: whole(1, 86_400).default(5),
});

const fieldsSchema = z.strictObject({
  version: z.literal(1, 'Use the number 1. A later version needs a later Greenbook.'),
  name,
  markets: marketsSchema.prefault({}),
  offers: z.enum(['displayed', 'real']).default('displayed'),
  rules: z
    .array(ruleSchema)
    .min(1, 'Give the strategy a rule.')
    .max(STRATEGY_LIMITS.rules, `A strategy has ${STRATEGY_LIMITS.rules} rules at most.`),
  limits: z
    .strictObject({
      perMarket: decimal(0.01).nullable().default(null),
      lossBudget: decimal(0.01).nullable().default(null),
    })
    .prefault({}),
});

/** As in its file: prices are decimals, and amounts are in the account's currency. */
export type Strategy = z.infer<typeof fieldsSchema>;
export type StrategyRule = z.infer<typeof ruleSchema>;
export type RunnerChoice = z.infer<typeof runnersSchema>;
export type RuleAction = z.infer<typeof actionSchema>;
export type BetAction = z.infer<typeof betSchema>;

export function placesBets(rule: StrategyRule): boolean {
  return rule.do.some(({ type }) => type === 'back' || type === 'lay' || type === 'dutch');
}

type Complain = (path: Path, message: string) => void;

function checkBet(bet: BetAction, complain: Complain): void {
  if (bet.staking === 'percentBalance' && bet.stake > 100) complain(['stake'], 'A percentage is 100 at most.');
  if (bet.trailing && bet.stopTicks === 0) complain(['trailing'], 'Only a stop can trail. Give it some ticks.');
  if (bet.at !== 'startingPrice') return;
  if (bet.type === 'lay' && bet.staking === 'fixed') {
    complain(['staking'], 'A lay at the starting price is sized by its liability, or by a share of the balance.');
  }
  for (const field of ['ticks', 'offsetTicks', 'stopTicks', 'cancelAfterSeconds'] as const) {
    if (bet[field] !== 0)
      complain([field], 'A bet at the starting price has no ticks, offset, stop or time to cancel.');
  }
}

function checkRule(rule: StrategyRule, names: string[], complain: Complain): void {
  const { runners } = rule;
  if (runners.type === 'rank' && runners.to < runners.from) complain(['runners', 'to'], `Use ${runners.from} or more.`);
  for (const { condition, path, depth } of everyCondition(rule.if, ['if'])) {
    if (depth > STRATEGY_LIMITS.depth) complain(path, `Groups go ${STRATEGY_LIMITS.depth} deep at most.`);
    if (condition.type === 'fired' && !names.includes(condition.rule)) {
      complain([...path, 'rule'], `No rule is named "${condition.rule}".`);
    }
  }
  if (placesBets(rule) && rule.do.some(({ type }) => type === 'close')) {
    complain(['do'], 'A rule that closes cannot bet as well. Use a second rule.');
  }
  rule.do.forEach((action, index) => {
    if (action.type === 'dutch' && rule.per !== 'market') {
      complain(['per'], 'A dutch takes its runners together, so its rule fires for the market.');
    }
    if (action.type !== 'back' && action.type !== 'lay') return;
    checkBet(action, (path, message) => complain(['do', index, ...path], message));
    if (action.at === 'startingPrice' && rule.when.type === 'inPlay') {
      complain(['do', index, 'at'], 'The starting price cannot be taken in play.');
    }
  });
}

export const strategySchema = fieldsSchema.superRefine(({ rules }, context) => {
  const complain: Complain = (path, message) => context.addIssue({ code: 'custom', path: [...path], message });
  const names = rules.map((rule) => rule.name);
  if (everyCondition(rules.flatMap((rule) => rule.if)).length > STRATEGY_LIMITS.conditions) {
    complain(['rules'], `A strategy has ${STRATEGY_LIMITS.conditions} conditions at most.`);
  }
  rules.forEach((rule, index) => {
    if (names.indexOf(rule.name) < index) complain(['rules', index, 'name'], 'Another rule has this name.');
    checkRule(rule, names, (path, message) => complain(['rules', index, ...path], message));
  });
});

/** Real money needs both. */
export function hasLimits({ limits }: Strategy): boolean {
  return limits.perMarket !== null && limits.lossBudget !== null;
}
