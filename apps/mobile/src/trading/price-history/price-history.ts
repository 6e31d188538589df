import type { RunnerKey } from '@greenbook/domain';
import { type Bet, type Clock, type PriceFeed, Signal, type Unsubscribe } from '@greenbook/engine';
import type { RecordedStretch } from '@greenbook/host-link';
import { sortBy, uniqueBy } from 'remeda';
import { fillGaps } from './fill-gaps.ts';
import type { HistoryStore, MarketStretch } from './history-store.ts';
import { LONGEST_BREAK_MS, MarketRecord, type TrailPoint } from './market-record.ts';
import type { Stretch } from './stretch.ts';

const SAMPLE_MS = 1000;
const SAVE_MS = 15_000;
/** While saving fails, this many stretches wait in memory for it to work again. */
const MOST_UNSAVED = 1000;

interface Parts {
  feed: Pick<PriceFeed, 'book' | 'freshness' | 'subscribe'>;
  betsIn(marketId: string): readonly Pick<Bet, 'id' | 'sizeMatched'>[];
  store: HistoryStore;
  /** A host's record, which covers the time when this device was away. */
  recorded?: ((marketId: string, runner: RunnerKey) => Promise<RecordedStretch[]>) | undefined;
  clock: Clock;
}

/** One runner's record. Its stretches grow in place, and each change is announced with a new object. */
export interface RunnerHistory {
  stretches: Stretch[];
  /** The device's storage failed, so part of the record may be missing. */
  faulty: boolean;
}

interface Follower {
  marketId: string;
  stretches: Stretch[];
  announce(): void;
}

/** Records every market that has a book, by looking once a second. A price change costs it one look-up. */
export class PriceHistory {
  private readonly parts: Parts;
  private readonly records = new Map<string, MarketRecord>();
  private readonly unsaved = new Map<Stretch, string>();
  private readonly followers = new Set<Follower>();
  private readonly changed = new Signal();
  private cancelTimer: Unsubscribe | undefined;
  private saving = Promise.resolve();
  private savedAt = 0;
  private saveFailed = false;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  start(): Unsubscribe {
    const unsubscribe = this.parts.feed.subscribe((marketId) => {
      if (!this.records.has(marketId)) this.track(marketId);
    });
    return () => {
      unsubscribe();
      this.cancelTimer?.();
      this.cancelTimer = undefined;
      this.records.clear();
      void this.save();
    };
  }

  /** Tells of each round of samples, once a second. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    return this.changed.on(listener);
  };

  /** Empty while the record has stopped, since an old minute is not the last one. */
  lastMinute(marketId: string, runner: RunnerKey): TrailPoint[] {
    const record = this.records.get(marketId);
    const running = record?.stretch && this.parts.clock.now() - record.stretch.to <= LONGEST_BREAK_MS;
    return running ? record.lastMinute(runner) : [];
  }

  /** Undefined unless this device saw the market turn in play. */
  inPlayAt(marketId: string): number | undefined {
    return this.records.get(marketId)?.inPlayAt;
  }

  /** Tells of a runner's record once it has been read, and again with each sample. */
  follow(marketId: string, runner: RunnerKey, listener: (history: RunnerHistory) => void): Unsubscribe {
    let read: 'reading' | 'done' | 'failed' = 'reading';
    const follower: Follower = {
      marketId,
      stretches: [...this.unsaved].flatMap(([stretch, id]) => (id === marketId ? [stretch] : [])),
      announce: () => {
        if (read === 'reading' || !this.followers.has(follower)) return;
        listener({ stretches: follower.stretches, faulty: read === 'failed' || this.saveFailed });
      },
    };
    const current = this.records.get(marketId)?.stretch;
    if (current && !this.unsaved.has(current)) follower.stretches.push(current);
    this.followers.add(follower);
    if (!this.records.has(marketId)) this.track(marketId);
    void this.saving
      .then(() => this.parts.store.read(marketId, runner))
      .catch(() => undefined)
      .then(async (saved) => {
        const all = uniqueBy([...follower.stretches, ...(saved ?? [])], (stretch) => stretch.from);
        follower.stretches = sortBy(all, (stretch) => stretch.from);
        read = saved ? 'done' : 'failed';
        follower.announce();
        const recorded = await this.parts.recorded?.(marketId, runner).catch(() => undefined);
        if (!recorded) return;
        follower.stretches = fillGaps(follower.stretches, recorded, runner);
        follower.announce();
      });
    return () => this.followers.delete(follower);
  }

  save(): Promise<void> {
    const batch = [...this.unsaved].map(([stretch, marketId]): MarketStretch => [marketId, stretch]);
    this.unsaved.clear();
    this.savedAt = this.parts.clock.now();
    if (batch.length > 0) this.saving = this.saving.then(() => this.write(batch));
    return this.saving;
  }

  private async write(batch: MarketStretch[]): Promise<void> {
    try {
      await this.parts.store.save(batch);
      this.saveFailed = false;
    } catch {
      this.saveFailed = true;
      for (const [marketId, stretch] of batch.slice(-MOST_UNSAVED)) this.unsaved.set(stretch, marketId);
    }
  }

  private track(marketId: string): void {
    const record = new MarketRecord();
    this.records.set(marketId, record);
    this.sample(marketId, record);
    this.cancelTimer ??= this.parts.clock.after(SAMPLE_MS, () => this.tick());
  }

  private tick(): void {
    const { clock } = this.parts;
    for (const [marketId, record] of this.records) this.sample(marketId, record);
    this.changed.emit();
    const idle = this.records.size === 0;
    if (idle || Math.abs(clock.now() - this.savedAt) >= SAVE_MS) void this.save();
    this.cancelTimer = idle ? undefined : clock.after(SAMPLE_MS, () => this.tick());
  }

  private sample(marketId: string, record: MarketRecord): void {
    const { feed, clock } = this.parts;
    const now = clock.now();
    const book = feed.book(marketId);
    if (!book || book.status === 'CLOSED') {
      this.records.delete(marketId);
      return;
    }
    // A stale book says nothing of what is trading now, so the record is left with a gap.
    if (now >= (feed.freshness(marketId)?.staleAt ?? 0)) return;
    const stretch = record.sample(now, book, this.parts.betsIn(marketId));
    this.unsaved.set(stretch, marketId);
    for (const follower of this.followers) {
      if (follower.marketId !== marketId) continue;
      if (!follower.stretches.includes(stretch)) follower.stretches.push(stretch);
      follower.announce();
    }
  }
}
