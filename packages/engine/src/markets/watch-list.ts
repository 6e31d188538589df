import { isDeepEqual } from 'remeda';
import type { PriceFeed, Unsubscribe } from '../ports/index.ts';

/** Why the engine itself needs a market's prices. */
export type Need = 'armed' | 'position';

type Interest = 'open' | 'background';

/** Tells the feed which markets matter, most important first, since the stream carries only so many. */
export class WatchList {
  private readonly feed: PriceFeed;
  private readonly needs = new Map<string, Need>();
  private readonly interests: Record<Interest, Map<string, number>> = { open: new Map(), background: new Map() };
  private sent: string[] = [];
  private dirty = false;
  private stopped = false;

  constructor(feed: PriceFeed) {
    this.feed = feed;
  }

  has(marketId: string): boolean {
    return this.interests.open.has(marketId) || this.interests.background.has(marketId);
  }

  add(marketId: string, interest: Interest): Unsubscribe {
    const counts = this.interests[interest];
    counts.set(marketId, (counts.get(marketId) ?? 0) + 1);
    this.sendSoon();
    // The trader is waiting for an opened market; a list's rows can go together.
    if (interest === 'open') this.send();
    let released = false;
    return () => {
      if (released) return;
      released = true;
      const left = (counts.get(marketId) as number) - 1;
      if (left > 0) counts.set(marketId, left);
      else counts.delete(marketId);
      this.sendSoon();
    };
  }

  setNeed(marketId: string, need: Need | undefined): void {
    if (this.needs.get(marketId) === need) return;
    if (need) this.needs.set(marketId, need);
    else this.needs.delete(marketId);
    this.sendSoon();
  }

  stop(): void {
    if (this.sent.length > 0 && !this.stopped) this.feed.watch([]);
    this.stopped = true;
  }

  private sendSoon(): void {
    if (this.dirty) return;
    this.dirty = true;
    void Promise.resolve().then(() => this.send());
  }

  private send(): void {
    if (!this.dirty || this.stopped) return;
    this.dirty = false;
    const needing = (need: Need) => [...this.needs.keys()].filter((marketId) => this.needs.get(marketId) === need);
    const { open, background } = this.interests;
    const marketIds = [...new Set([...needing('armed'), ...open.keys(), ...needing('position'), ...background.keys()])];
    if (isDeepEqual(marketIds, this.sent)) return;
    this.sent = marketIds;
    this.feed.watch(marketIds);
  }
}
