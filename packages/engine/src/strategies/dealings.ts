import { commissionRate, type Money } from '@greenbook/domain';
import { isDeepEqual, sortBy, sum, sumBy, unique } from 'remeda';
import type { StrategyBets } from '../api/strategies.ts';
import type { BetRecord } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';
import type { DealingsRecord } from './records.ts';
import { riskOf } from './risk.ts';
import type { Runs } from './runs.ts';

/** So many settled markets still name their strategy in History. */
const MOST_SETTLED = 2000;
const KEEP_IDLE_MS = 7 * 24 * 3_600_000;
const NONE: never[] = [];

interface DealingsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  runs: Runs;
}

/** A strategy's part of a bet. */
export interface OwnBet extends BetRecord {
  share: number;
}

const keyOf = ({ strategyId, marketId }: Pick<DealingsRecord, 'strategyId' | 'marketId'>): string =>
  `${strategyId}:${marketId}`;

/** Nothing is at stake there, and all that the record does is keep its rules from firing again. */
function isIdle({ risk, matched, closes }: DealingsRecord): boolean {
  return risk === 0 && closes.length === 0 && Object.keys(matched).length === 0;
}

/** What each strategy has done in each market: its firings, its bets and what those can lose. */
export class Dealings {
  /** Replaced on each change. */
  settledBets: StrategyBets = {};
  private readonly parts: DealingsParts;
  /** By market. Each list is replaced on a change. */
  private readonly open = new Map<string, DealingsRecord[]>();
  /** Oldest first. */
  private readonly settled = new Map<string, DealingsRecord>();
  private readonly owned = new WeakMap<BetRecord[], Map<string, OwnBet[]>>();

  constructor(parts: DealingsParts) {
    this.parts = parts;
  }

  restore(records: DealingsRecord[]): void {
    for (const record of sortBy(records, ({ at }) => at)) this.index(record);
    this.nameSettledBets();
  }

  marketIds(): string[] {
    return [...this.open.keys()];
  }

  /** Those whose result has not been counted. */
  inMarket(marketId: string): DealingsRecord[] {
    return this.open.get(marketId) ?? NONE;
  }

  get(strategyId: string, marketId: string): DealingsRecord | undefined {
    return this.open.get(marketId)?.find((record) => record.strategyId === strategyId);
  }

  of(strategyId: string): DealingsRecord[] {
    return [...this.open.values()].flat().filter((record) => record.strategyId === strategyId);
  }

  holds(strategyId: string, marketId: string): boolean {
    const record = this.get(strategyId, marketId);
    return record !== undefined && !isIdle(record);
  }

  /** The close of a market in which nothing matched may never be seen, so its record goes by age. */
  forgetIdle(strategyId: string, isWatched: (marketId: string) => boolean): void {
    const before = this.parts.context.timeOfDay() - KEEP_IDLE_MS;
    for (const { marketId } of this.of(strategyId).filter((record) => record.at < before && isIdle(record))) {
      if (!isWatched(marketId)) this.change(strategyId, marketId, { settled: true });
    }
  }

  isSettled(strategyId: string, marketId: string): boolean {
    return this.settled.has(keyOf({ strategyId, marketId }));
  }

  atRisk(strategyId: string): Money {
    return sumBy(this.of(strategyId), ({ risk }) => risk);
  }

  /** The strategy's own bets. The list keeps its identity until a bet in the market changes. */
  bets(strategyId: string, marketId: string): OwnBet[] {
    const all = this.parts.blotter.inMarket(marketId);
    if (all.length === 0) return NONE;
    let byStrategy = this.owned.get(all);
    if (!byStrategy) this.owned.set(all, (byStrategy = new Map<string, OwnBet[]>()));
    let own = byStrategy.get(strategyId);
    if (!own) byStrategy.set(strategyId, (own = all.flatMap((bet) => this.partOf(bet, strategyId) ?? [])));
    return own;
  }

  /** Changes the record, which is begun if there is none. */
  change(strategyId: string, marketId: string, fields: Partial<DealingsRecord>): void {
    const { context, runs } = this.parts;
    const record = { ...(this.get(strategyId, marketId) ?? this.begin(strategyId, marketId)), ...fields };
    const isForgotten = record.settled && Object.keys(record.matched).length === 0;
    context.store.put('dealings', keyOf(record), isForgotten ? null : record);
    this.index(record);
    if (isForgotten) this.settled.delete(keyOf(record));
    else if (record.settled) this.nameSettledBets();
    runs.changed.emit(strategyId);
  }

  /** Brings each strategy's risk and matched bets up to date. The record outlasts the blotter's copy of the bets. */
  follow(marketId: string): void {
    const { blotter, directory, runs } = this.parts;
    if (!this.open.has(marketId) && runs.all().length === 0) return;
    const all = blotter.inMarket(marketId);
    for (const strategyId of unique(all.flatMap(({ firing }) => firing?.strategyId ?? []))) {
      if (this.isSettled(strategyId, marketId)) continue;
      const before = this.get(strategyId, marketId);
      if (!before && blotter.settled.has(marketId)) continue;
      const bets = this.bets(strategyId, marketId);
      const matched = Object.fromEntries(
        bets.flatMap(({ betId, sizeMatched, share }) =>
          betId !== undefined && sizeMatched > 0 ? [[betId, share]] : [],
        ),
      );
      const risk = riskOf(directory.shape(marketId), bets);
      if (before?.risk === risk && isDeepEqual(before.matched, matched)) continue;
      // With bets and no record, the record was lost, and so was the knowledge of what has fired.
      this.change(strategyId, marketId, { risk, matched, atLimit: before?.atLimit ?? true });
    }
  }

  private begin(strategyId: string, marketId: string): DealingsRecord {
    const { context, directory, runs } = this.parts;
    const market = directory.get(marketId);
    return {
      ...{ strategyId, marketId, fired: [], closes: [], atLimit: false, risk: 0, matched: {}, settled: false },
      name: runs.get(strategyId)?.strategy.name ?? 'A strategy',
      at: context.timeOfDay(),
      commissionPercent: market ? commissionRate(market, context.ports.account.discountPercent) : 0,
    };
  }

  private partOf(bet: BetRecord, strategyId: string): OwnBet | undefined {
    const isOwn = (each: BetRecord | undefined): boolean => each?.firing?.strategyId === strategyId;
    const covers = Object.entries(bet.covers ?? {});
    if (covers.length < 2) return isOwn(bet) ? { ...bet, share: 1 } : undefined;
    const own = covers.filter(([entryId]) => isOwn(this.parts.blotter.get(entryId)));
    if (own.length === 0) return undefined;
    const share = sum(own.map(([, cover]) => cover)) / sum(covers.map(([, cover]) => cover));
    const part = (size: Money): Money => Math.round(size * share);
    return { ...bet, share, sizeMatched: part(bet.sizeMatched), sizeRemaining: part(bet.sizeRemaining) };
  }

  private index(record: DealingsRecord): void {
    const others = this.inMarket(record.marketId).filter(({ strategyId }) => strategyId !== record.strategyId);
    const open = record.settled ? others : [...others, record];
    if (open.length > 0) this.open.set(record.marketId, open);
    else this.open.delete(record.marketId);
    if (record.settled) this.settled.set(keyOf(record), record);
  }

  private nameSettledBets(): void {
    const named: StrategyBets = {};
    for (const [key, { marketId, name, matched }] of this.settled) {
      if (this.settled.size > MOST_SETTLED) {
        this.settled.delete(key);
        this.parts.context.store.put('dealings', key, null);
        continue;
      }
      const names = { ...named[marketId], ...Object.fromEntries(Object.keys(matched).map((betId) => [betId, name])) };
      const before = this.settledBets[marketId];
      named[marketId] = before && isDeepEqual(before, names) ? before : names;
    }
    this.settledBets = named;
  }
}
