import type { Money } from '@greenbook/domain';
import { isDeepEqual, sumBy } from 'remeda';
import type { ActionResult } from '../api/intents.ts';
import type { LossLimit } from '../api/state.ts';
import type { Core } from '../core.ts';
import { DONE, failure, refusal } from '../outcomes.ts';
import { backOffMs } from '../timers.ts';

const HOUR_MS = 3_600_000;
const LOOSENING_MS = 24 * HOUR_MS;

export interface StoredLimit extends Pick<LossLimit, 'limit' | 'next'> {
  id: 'daily';
  /** The start of the day on which it was last reached. A later win does not lift it. */
  reachedOn: number | undefined;
}

/** The daily loss limit, against the day's settled results. */
export class DailyLimit {
  state: LossLimit = { limit: undefined, next: undefined, profitToday: 0, reached: false };
  private readonly core: Core;
  private stored: StoredLimit = { id: 'daily', limit: undefined, next: undefined, reachedOn: undefined };
  private result = { day: 0, profit: 0 };
  private reads = 0;
  private newestRead = 0;
  private failures = 0;

  constructor(core: Core) {
    this.core = core;
  }

  restore(stored: StoredLimit | undefined): void {
    if (stored) this.stored = stored;
    this.update();
  }

  async set(limit: Money | undefined): Promise<ActionResult> {
    const { core, stored } = this;
    if (!core.store.loaded) return refusal('RECOVERING');
    if (limit !== undefined && !(Number.isSafeInteger(limit) && limit > 0)) return refusal('INVALID_AMOUNT');
    const tightens = (limit ?? Infinity) <= (stored.limit ?? Infinity);
    if (tightens) this.save({ ...stored, limit, next: undefined });
    else if (!stored.next || stored.next.limit !== limit)
      this.save({ ...stored, next: { limit, at: core.now() + LOOSENING_MS } });
    this.update();
    this.refresh();
    return (await core.store.commit()) ? DONE : failure('NOT_SAVED');
  }

  /** Rejects with an ExchangeError. */
  async read(): Promise<void> {
    const { parts } = this.core;
    const day = parts.startOfDay(this.core.now());
    const read = ++this.reads;
    const markets = await parts.venue.listSettledMarkets({ from: day, to: this.dayAfter(day) });
    this.failures = 0;
    if (read < this.newestRead) return;
    this.newestRead = read;
    this.result = { day, profit: sumBy(markets, ({ profit, commission }) => profit - commission) };
    this.update();
  }

  /** Reads in the background, until it succeeds. */
  refresh(): void {
    if (!this.core.connected) return;
    this.read().catch(() =>
      this.core.timers.after('results', backOffMs(++this.failures, 60_000), () => this.refresh()),
    );
  }

  /** Days differ in length where the clocks change. */
  private dayAfter(day: number): number {
    return this.core.parts.startOfDay(day + 36 * HOUR_MS);
  }

  private save(stored: StoredLimit): void {
    this.stored = stored;
    this.core.store.put('limit', stored.id, stored);
  }

  private update(): void {
    const { core } = this;
    const today = core.parts.startOfDay(core.now());
    if (this.stored.next && core.now() >= this.stored.next.at) {
      this.save({ ...this.stored, limit: this.stored.next.limit, next: undefined, reachedOn: undefined });
    }
    const { limit, next } = this.stored;
    const profitToday = this.result.day === today ? this.result.profit : 0;
    if (limit !== undefined && profitToday <= -limit && this.stored.reachedOn !== today) {
      this.save({ ...this.stored, reachedOn: today });
      const lost = core.parts.format.money(-profitToday);
      core.alerts.raise(
        'lossLimit',
        undefined,
        `You have lost ${lost} today. Until tomorrow, only bets that lower a market's worst case can be placed.`,
      );
    }
    const state = { limit, next, profitToday, reached: this.stored.reachedOn === today };
    if (next || state.reached || profitToday !== 0) {
      core.timers.at('limit', Math.min(next?.at ?? Infinity, this.dayAfter(today)), () => this.update());
    }
    if (isDeepEqual(state, this.state)) return;
    this.state = state;
    core.changed.emit();
  }
}
