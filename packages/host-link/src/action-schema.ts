import { SIDES } from '@greenbook/domain';
import type { Action } from '@greenbook/engine';
import type { Strategy } from '@greenbook/strategy';
import { z } from 'zod';
import type { SameShape } from './same-shape.ts';

const MOST_LEGS = 500;
const MOST_BETS = 2000;

export const marketId = z
  .string()
  .regex(/^\d+\.\d+$/)
  .max(32);
const id = z.string().min(1).max(200);
const whole = z.int();
const ticks = z.int().min(0).max(1000);
const side = z.enum(SIDES);
const persistence = z.enum(['LAPSE', 'PERSIST', 'MARKET_ON_CLOSE']);
const origin = z.enum(['slip', 'oneClick']);
const runnerFields = { selectionId: whole, handicap: z.number() };

function actionsOf(object: typeof z.strictObject) {
  const variant = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
    object({ type: z.literal(type), ...shape });

  const runner = object(runnerFields);
  const sizing = object({ mode: z.enum(['fixed', 'liabilityFixed', 'percentBalance']), amount: whole });

  const goal = z.discriminatedUnion('type', [
    variant('cashOut', { runner: runner.optional(), percent: z.number().positive().max(100).optional() }),
    variant('hedge', { runner, price: whole, origin, persistence: persistence.optional() }),
    variant('completeDutch', { dutchId: id }),
  ]);

  const shown = object({
    marketVersion: whole,
    profit: z.number(),
    leastProfit: z.number(),
    legs: z.array(object({ ...runnerFields, side, price: whole, size: whole })).max(MOST_LEGS),
  });

  const rule = z.discriminatedUnion('type', [
    variant('cashOutAtProfit', { marketId, profit: whole }),
    variant('cashOutAtLoss', { marketId, loss: whole }),
    variant('cashOutBeforeOff', { marketId, seconds: z.number() }),
    variant('priceAlert', { marketId, runner, direction: z.enum(['atOrAbove', 'atOrBelow']), price: whole }),
  ]);

  return z.discriminatedUnion('type', [
    variant('place', {
      marketId,
      marketVersion: whole,
      origin: z.enum([...origin.options, 'dutch']),
      legs: z
        .array(
          object({
            ...runnerFields,
            side,
            price: z.number(),
            sizing,
            atStartingPrice: z.enum(['any', 'limit']).optional(),
          }),
        )
        .max(MOST_LEGS),
      exits: object({
        offsetTicks: ticks,
        stopTicks: ticks,
        trailing: z.boolean(),
        greened: z.boolean().optional(),
      }).optional(),
      persistence: persistence.optional(),
      fillOrKill: z.boolean().optional(),
    }),
    variant('close', { marketId, goal, shown }),
    variant('cancel', {
      scope: z.union([
        object({ ids: z.array(id).max(MOST_BETS) }),
        object({ marketId, runner: runner.optional(), side: side.optional() }),
        z.literal('account'),
      ]),
    }),
    variant('move', { bet: id, price: whole, marketVersion: whole, origin }),
    variant('reduce', { bet: id, size: whole }),
    variant('setPersistence', { bet: id, persistence }),
    variant('setStop', { marketId, runner, trigger: whole, trailing: z.boolean() }),
    variant('moveStop', { stopId: id, trigger: whole }),
    variant('removeStop', { stopId: id }),
    variant('addRule', { rule }),
    variant('removeRule', { ruleId: id }),
    variant('forgetDutch', { dutchId: id }),
    // The engine checks a strategy, and says what is wrong with it.
    variant('startStrategy', { strategyId: id, strategy: z.custom<Strategy>((value) => value !== undefined) }),
    variant('stopStrategy', { strategyId: id }),
    variant('forgetStrategy', { strategyId: id }),
    variant('setLossLimit', { limit: whole.nullable() }),
    variant('setHalted', { halted: z.boolean() }),
  ]);
}

/** For the host. A field that it does not know is refused: a misspelt `exits` must not place a bet without its stop. */
export const actionSchema = actionsOf(z.strictObject);

const trimming = actionsOf(z.object);

/** For a typed caller, which may name a runner by its whole catalogue entry. A bad action is left for the host to name. */
export function withoutExtras(action: Action): Action {
  return trimming.safeParse(action).data ?? action;
}

// If this fails, the engine's Action has changed: make the same change above.
true satisfies SameShape<z.output<typeof actionSchema>, Action>;
