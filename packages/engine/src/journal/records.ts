import { type Market, type Money, SIDES } from '@greenbook/domain';
import { z } from 'zod';
import type { RuleRequest } from '../api/commands.ts';
import type { Result } from '../api/results.ts';
import type { Alert, Dutch, LossLimit } from '../api/state.ts';
import type { BetRecord } from '../bets/bet.ts';
import type { Bracket } from '../exits/bracket.ts';
import { FIRING_TAG, STRATEGY_SCHEMAS, type StrategyRecords } from '../strategies/records.ts';
import type { Trigger } from '../triggers/transitions.ts';

export interface AlertRecord extends Alert {
  /** What it is about, for an alert that follows something as it goes on. Gone once that has ended. */
  topic?: string | undefined;
}

export interface SettledRecord {
  marketId: string;
  at: number;
  /** The book's version then. A later one that is open has reopened. */
  version?: number | undefined;
}

export type RuleRecord = RuleRequest & { id: string; missedAt?: number; standing?: boolean };

export interface LimitRecord extends Pick<LossLimit, 'limit' | 'next'> {
  id: 'daily';
  /** The start of the day on which it was last reached. A later win does not lift it. */
  reachedOn: number | undefined;
}

export interface GateRecord {
  halted: boolean;
  /** The clock hour that `transactions` counts, in hours since the epoch. */
  hour: number;
  transactions: number;
}

export interface CommandRecord {
  id: string;
  expiresAt: number;
  /** Missing while it runs. */
  result?: Result;
}

/** Each kind of record, stored as JSON under the key `kind:id`. */
export interface Records extends StrategyRecords {
  bet: BetRecord;
  bracket: Bracket;
  rule: RuleRecord;
  trigger: Trigger & { id: string; marketId: string; type: 'stop' | 'rule'; name: string };
  dutch: Dutch;
  alert: AlertRecord;
  market: Market;
  settled: SettledRecord;
  limit: LimitRecord;
  gate: GateRecord;
  command: CommandRecord;
}

export type RecordKind = keyof Records;

export type Saved = { [Kind in RecordKind]: Records[Kind][] };

const id = z.string().min(1);
const number = z.number();
const amount: z.ZodType<Money> = z.int().nonnegative();
const side = z.enum(SIDES);
const runner = { selectionId: z.int(), handicap: number };
const stake = { ...runner, side, price: number, size: amount };
const inMarket = { id, marketId: id };

/** What each kind must hold for the engine to work with it. Fields that nothing depends on pass through unchecked. */
export const SCHEMAS: Record<RecordKind, z.ZodType> = {
  ...STRATEGY_SCHEMAS,
  bet: z.looseObject({
    ...inMarket,
    ...stake,
    betId: id.optional(),
    orderRef: z.string().optional(),
    state: z.enum([
      'PENDING',
      'UNKNOWN',
      'EXECUTABLE',
      'AWAITING_SP',
      'EXECUTION_COMPLETE',
      'CANCELLED',
      'LAPSED',
      'FAILED',
    ]),
    purpose: id,
    persistence: id,
    ...{ placedAt: number, sentAt: number, delayMs: number, averagePriceMatched: number },
    ...{ sizeMatched: amount, sizeRemaining: amount, sizeCancelled: amount, sizeLapsed: amount, sizeVoided: amount },
    bspLiability: amount.optional(),
    covers: z.record(id, number).optional(),
    sizedAt: number.positive().optional(),
    close: z.object({ id, net: number }).optional(),
    firing: FIRING_TAG.optional(),
    cancelAt: number.optional(),
  }),
  bracket: z.looseObject({
    ...inMarket,
    ...runner,
    side,
    ...{ openedAt: number, offsetFailures: amount, released: number, repricings: amount },
    offset: z
      .looseObject({ ticks: amount, direction: z.enum(['profit', 'higherLay']), stake: z.enum(['equal', 'greened']) })
      .optional(),
    stop: z.object({ ticks: amount, trailing: z.boolean(), trigger: number.optional() }).optional(),
    held: z.object({ stake: number, price: number, bet: id }).optional(),
  }),
  rule: z.discriminatedUnion('type', [
    z.looseObject({ ...inMarket, type: z.literal('cashOutAtProfit'), profit: amount }),
    z.looseObject({ ...inMarket, type: z.literal('cashOutAtLoss'), loss: amount }),
    z.looseObject({ ...inMarket, type: z.literal('cashOutBeforeOff'), seconds: amount }),
    z.looseObject({
      ...inMarket,
      type: z.literal('priceAlert'),
      runner: z.looseObject(runner),
      direction: z.enum(['atOrAbove', 'atOrBelow']),
      price: number,
    }),
  ]),
  trigger: z.object({
    ...inMarket,
    type: z.enum(['stop', 'rule']),
    name: z.string(),
    status: z.enum(['armed', 'waiting', 'closing', 'stillOpen']),
    ...{ tries: amount, rounds: amount, notBefore: number },
  }),
  dutch: z.object({ ...inMarket, legs: z.array(z.object(stake)), orderRefs: z.array(id), removed: z.array(id) }),
  alert: z.looseObject({ id, at: number, kind: id, title: id, message: z.string(), urgent: z.boolean() }),
  market: z.looseObject({
    marketId: id,
    ...{ name: z.string(), sportId: z.string(), marketType: z.string(), bettingType: z.string(), kind: id },
    ...{ startTime: number, commissionPercent: number },
    event: z.looseObject({ id: z.string(), name: z.string() }),
    ladder: z.union([
      z.object({ type: z.enum(['CLASSIC', 'FINEST']) }),
      z.object({ type: z.literal('LINE_RANGE'), min: number, max: number, interval: number.positive() }),
    ]),
    runners: z.array(z.looseObject({ ...runner, name: z.string() })),
  }),
  settled: z.object({ marketId: id, at: number, version: number.optional() }),
  limit: z.object({
    id: z.literal('daily'),
    limit: amount.optional(),
    next: z.object({ limit: amount.optional(), at: number }).optional(),
    reachedOn: number.optional(),
  }),
  gate: z.object({ halted: z.boolean(), hour: number, transactions: amount }),
  command: z.object({ id, expiresAt: number, result: z.looseObject({ status: id }).optional() }),
};
