import type { Money, SettledMarket } from '@greenbook/domain';
import { isDeepEqual, sumBy } from 'remeda';
import { INITIAL_STATE } from '../api/initial-state.ts';
import type { Refusal } from '../api/results.ts';
import type { LossLimit } from '../api/state.ts';
import type { LimitRecord } from '../journal/records.ts';
import { backOffMs, Signal } from '../ports/index.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';

const HOUR_MS = 3_600_000;
const LOOSENING_MS = 24 * HOUR_MS;

interface Held {
  /** The market's best result. Below zero, that much is lost unless the bets are voided. */
  best: Money;
  lastBetAt: number;
}

/** The daily loss limit, against the day's settled results and the losses locked in since. */
export class DailyLimit {
  state: LossLimit = INITIAL_STATE.lossLimit;
  readonly resultsRead = new Signal<[today: SettledMarket[]]>();
  private readonly context: Context;
  private stored: LimitRecord = { id: 'daily', limit: undefined, next: undefined, reachedOn: undefined };
  /** Undefined until the first read, before which the exchange's time is not known either. */
  private results: { day: number; profit: Money; marketIds: Set<string> } | undefined;
  private readonly losing = new Map<string, Held>();
  private reads = 0;
  private newestRead = 0;
  /** Results from this read on are known to be current. */
  private firstCurrentRead = 1;
  private failures = 0;

  constructor(context: Context) {
    this.context = context;
  }

  restore(stored: LimitRecord | undefined): void {
    if (stored) this.stored = stored;
    this.update();
  }

  set(limit: Money | undefined): Refusal | undefined {
    const { stored } = this;
    if (limit !== undefined && !(Number.isSafeInteger(limit) && limit > 0)) return refusal('INVALID_AMOUNT');
    if ((limit ?? Infinity) <= (stored.limit ?? Infinity)) this.save({ ...stored, limit, next: undefined });
    else if (!this.results) return refusal('RESULTS_UNREAD');
    else if (!stored.next || stored.next.limit !== limit)
      this.save({ ...stored, next: { limit, at: this.context.timeOfDay() + LOOSENING_MS } });
    this.update();
    void this.read();
    return undefined;
  }

  follow(marketId: string, held: Held | undefined): void {
    const losing = held && held.best < 0 ? held : undefined;
    if (isDeepEqual(losing, this.losing.get(marketId))) return;
    if (losing) this.losing.set(marketId, losing);
    else this.losing.delete(marketId);
    this.update();
  }

  /** Markets may have settled unseen. */
  outdate(): void {
    this.firstCurrentRead = this.reads + 1;
    this.update();
  }

  /** A read that fails is tried again. */
  async read(): Promise<void> {
    const { context } = this;
    if (!context.connected) return;
    const day = this.today();
    const read = ++this.reads;
    const markets = await context.ports.venue.listSettledMarkets({ from: day, to: this.dayAfter(day) }).catch(() => {});
    if (!markets) return context.timers.after('results', backOffMs(++this.failures), () => void this.read());
    this.failures = 0;
    if (read < this.newestRead) return;
    // The reply itself may have shown that the device's date was wrong.
    if (day !== this.today()) return this.read();
    this.newestRead = read;
    const profit = sumBy(markets, (market) => market.profit - market.commission);
    this.results = { day, profit, marketIds: new Set(markets.map(({ marketId }) => marketId)) };
    this.update();
    this.resultsRead.emit(markets);
  }

  private today(): number {
    return this.context.ports.startOfDay(this.context.timeOfDay());
  }

  /** Days differ in length where the clocks change. */
  private dayAfter(day: number): number {
    return this.context.ports.startOfDay(day + 36 * HOUR_MS);
  }

  private save(stored: LimitRecord): void {
    this.stored = stored;
    this.context.store.put('limit', stored.id, stored);
  }

  private update(): void {
    const { context, results } = this;
    const today = this.today();
    if (results && this.stored.next && context.timeOfDay() >= this.stored.next.at)
      this.save({ ...this.stored, limit: this.stored.next.limit, next: undefined, reachedOn: undefined });
    const { limit, next } = this.stored;
    const known = this.newestRead >= this.firstCurrentRead;
    const profitToday = results?.day === today ? results.profit : 0;
    const lockedLoss = sumBy([...this.losing], ([marketId, { best, lastBetAt }]) =>
      lastBetAt >= today && !results?.marketIds.has(marketId) ? -best : 0,
    );
    if (known && limit !== undefined && lockedLoss - profitToday >= limit && this.stored.reachedOn !== today) {
      this.save({ ...this.stored, reachedOn: today });
      const lost = context.ports.format.money(lockedLoss - profitToday);
      const message = `You have lost ${lost} today. Until tomorrow, you can only cancel and close.`;
      context.alerts.raise({ kind: 'lossLimit', message });
    }
    const state = { limit, next, profitToday, lockedLoss, known, reached: this.stored.reachedOn === today };
    if (results && (next || state.reached || profitToday !== 0 || lockedLoss !== 0)) {
      const changesAt = Math.min(next?.at ?? Infinity, this.dayAfter(today));
      context.timers.after('limit', changesAt - context.timeOfDay(), () => this.update());
    }
    if (isDeepEqual(state, this.state)) return;
    this.state = state;
    context.queue.changed();
  }
}
