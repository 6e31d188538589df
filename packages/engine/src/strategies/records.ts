import type { Money, RunnerId } from '@greenbook/domain';
import { type Fired, strategySchema } from '@greenbook/strategy';
import { z } from 'zod';
import type { FiringTag, StrategyLogEntry, StrategyRun } from '../api/strategies.ts';

export type RunRecord = Pick<StrategyRun, 'id' | 'strategy' | 'startedAt' | 'status' | 'problem' | 'profit'>;

export interface LogRecord extends StrategyLogEntry {
  strategyId: string;
  /** Rises through one strategy's log. */
  number: number;
}

/** A runner that a rule has asked to close, until it is closed. */
export interface CloseTask extends RunnerId {
  firing: FiringTag;
}

/** What one strategy has done in one market. It outlives a stop and a fresh start, so no entry is made twice. */
export interface DealingsRecord {
  strategyId: string;
  marketId: string;
  /** The strategy's name. */
  name: string;
  /** When it last fired. */
  at: number;
  fired: Fired[];
  closes: CloseTask[];
  /** It has reached its limit for one market, and enters no more. */
  atLimit: boolean;
  risk: Money;
  /** Its matched bets by the exchange's id, each with the share that is the strategy's: one stop can serve several owners. */
  matched: Record<string, number>;
  commissionPercent: number;
  /** Its result has been counted. */
  settled: boolean;
}

export interface StrategyRecords {
  strategy: RunRecord;
  strategyLog: LogRecord;
  dealings: DealingsRecord;
}

const id = z.string().min(1);
const number = z.number();

export const FIRING_TAG = z.object({ id, strategyId: id, strategy: id, rule: id });

export const STRATEGY_SCHEMAS: Record<keyof StrategyRecords, z.ZodType> = {
  strategy: z.object({
    id,
    strategy: strategySchema,
    startedAt: number,
    status: z.enum(['running', 'halted', 'stopped']),
    problem: id.optional(),
    profit: z.int(),
  }),
  strategyLog: z.object({ id, strategyId: id, number, at: number, market: id.optional(), message: id }),
  dealings: z.object({
    ...{ strategyId: id, marketId: id, name: id, at: number, atLimit: z.boolean(), settled: z.boolean() },
    fired: z.array(z.object({ rule: id, runners: z.array(id), at: number })),
    closes: z.array(z.object({ selectionId: z.int(), handicap: number, firing: FIRING_TAG })),
    risk: z.int().nonnegative(),
    matched: z.record(id, number),
    commissionPercent: number,
  }),
};
