import { z } from 'zod';
import { decimal, name, priceKind, whole } from './fields.ts';

const comparison = z.enum(['atLeast', 'atMost', 'above', 'below', 'exactly']);

export type Comparison = z.infer<typeof comparison>;

function measured<Type extends string, Shape extends z.ZodRawShape>(type: Type, value: z.ZodNumber, shape: Shape) {
  return z.strictObject({ type: z.literal(type), ...shape, is: comparison, value });
}

const DAY = 86_400;
const price = { price: priceKind };
const ticks = whole(0, 1000);
const signedTicks = whole(-1000, 1000);
const profit = decimal(-9_999_999);

const MEASURED = [
  measured('secondsToOff', whole(-DAY, DAY), {}),
  measured('secondsInPlay', whole(0, DAY), {}),
  measured('secondsSinceSuspension', whole(0, DAY), {}),
  measured('price', decimal(-1000, 10_000), price),
  measured('priceAtOff', decimal(-1000, 10_000), price),
  measured('spread', ticks, {}),
  measured('move', signedTicks, { ...price, seconds: whole(1, 3600) }),
  measured('moveSinceOff', signedTicks, price),
  measured('belowHigh', ticks, price),
  measured('aboveLow', ticks, price),
  measured('runnerVolume', decimal(0), {}),
  measured('marketVolume', decimal(0, 999_999_999), {}),
  measured('weightOfMoney', decimal(0, 100), { depth: whole(1, 10).default(3) }),
  measured('bookPercent', decimal(0, 10_000), { price: z.enum(['back', 'lay']) }),
  measured('runners', whole(0, 1000), {}),
  measured('profitIfWins', profit, {}),
  measured('profitIfLoses', profit, {}),
  measured('profitIfClosed', profit, {}),
  measured('unmatchedBets', whole(0, 1000), {}),
] as const;

const FACTS = [
  z.strictObject({ type: z.literal('inPlay') }),
  z.strictObject({ type: z.literal('holding') }),
  z.strictObject({ type: z.literal('fired'), rule: name, on: z.enum(['runner', 'market']).default('runner') }),
] as const;

/** A number read from the market or the position, compared with `value`. */
export type Measured = z.infer<(typeof MEASURED)[number]>;

export type Fact = z.infer<(typeof FACTS)[number]>;

/** `not` holds when none of its conditions does. */
export interface Group {
  type: 'all' | 'any' | 'not';
  of: Condition[];
}

export type Condition = Measured | Fact | Group;

export const conditionSchema: z.ZodType<Condition> = z.discriminatedUnion('type', [
  ...MEASURED,
  ...FACTS,
  z.strictObject({
    type: z.enum(['all', 'any', 'not']),
    of: z.array(z.lazy(() => conditionSchema)).min(1, 'Put at least one condition in the group.'),
  }),
]);

export function isGroup(condition: Condition): condition is Group {
  return 'of' in condition;
}

export type Path = readonly (string | number)[];

/** Each condition, groups before their members, with where it is and how many groups it lies in. */
export function everyCondition(
  conditions: readonly Condition[],
  path: Path = [],
  depth = 0,
): { condition: Condition; path: Path; depth: number }[] {
  return conditions.flatMap((condition, index) => [
    { condition, path: [...path, index], depth },
    ...(isGroup(condition) ? everyCondition(condition.of, [...path, index, 'of'], depth + 1) : []),
  ]);
}
