import { type Engine, type Journal, type PriceFeed, Signal, type Unsubscribe } from '@greenbook/engine';
import { sortBy } from 'remeda';
import { z } from 'zod';

export const MAX_PINS = 20;
const VERSION = 1;

interface Parts {
  engine: Pick<Engine, 'watch' | 'loadMarket'>;
  feed: Pick<PriceFeed, 'book' | 'subscribe'>;
  journal: Journal;
  now(): number;
  onDamage?(): void;
}

const pinSchema = z.object({ version: z.int(), at: z.number().optional() });

function readPin(json: string): Partial<z.infer<typeof pinSchema>> {
  try {
    return pinSchema.parse(JSON.parse(json));
  } catch {
    return {};
  }
}

/** Markets that stay watched, and so recorded and on the watch list, with their screens closed. A pin goes when its market closes. */
export class Pins {
  /** A new list with each change. */
  marketIds: string[] = [];
  private readonly parts: Parts;
  /** Oldest first. */
  private readonly watches = new Map<string, Unsubscribe>();
  private readonly signal = new Signal();

  constructor(parts: Parts) {
    this.parts = parts;
  }

  start(): Unsubscribe {
    const { feed, journal } = this.parts;
    let stopped = false;
    const unsubscribe = feed.subscribe((marketId) => {
      if (this.has(marketId) && feed.book(marketId)?.status === 'CLOSED') this.forget(marketId);
    });
    // Pins that cannot be read show as unpinned, and can be made again.
    void journal
      .load()
      .then((saved) => stopped || this.restore(saved))
      .catch(() => undefined);
    return () => {
      stopped = true;
      unsubscribe();
      for (const unwatch of this.watches.values()) unwatch();
      this.watches.clear();
    };
  }

  has(marketId: string): boolean {
    return this.watches.has(marketId);
  }

  subscribe = (listener: () => void): Unsubscribe => {
    return this.signal.on(listener);
  };

  /** Past the limit the oldest pin gives way. Resolves with whether one did. */
  async pin(marketId: string): Promise<boolean> {
    const [oldest] = this.watches.size >= MAX_PINS ? this.watches.keys() : [];
    if (oldest !== undefined) this.forget(oldest);
    this.watch(marketId);
    await this.parts.journal.write([[marketId, JSON.stringify({ version: VERSION, at: this.parts.now() })]]);
    return oldest !== undefined;
  }

  unpin(marketId: string): Promise<void> {
    const unwatch = this.watches.get(marketId);
    this.watches.delete(marketId);
    unwatch?.();
    this.changed();
    return this.parts.journal.write([[marketId, null]]);
  }

  /** If the write fails, the next start finds the market closed and tries again. */
  private forget(marketId: string): void {
    this.unpin(marketId).catch(() => undefined);
  }

  private watch(marketId: string): void {
    if (!this.has(marketId)) this.watches.set(marketId, this.parts.engine.watch(marketId, 'background'));
    this.changed();
  }

  private changed(): void {
    this.marketIds = [...this.watches.keys()];
    this.signal.emit();
  }

  private restore(saved: Map<string, string>): void {
    const pins = [...saved].map(([marketId, json]) => ({ marketId, ...readPin(json) }));
    const damaged = pins.filter(({ version }) => version === undefined);
    for (const { marketId } of damaged) this.forget(marketId);
    if (damaged.length > 0) this.parts.onDamage?.();
    for (const { marketId } of sortBy(
      pins.filter(({ version }) => version === VERSION),
      ({ at = 0 }) => at,
    )) {
      this.watch(marketId);
      // With no signal there is no answer, and the pin stays.
      void this.parts.engine.loadMarket(marketId).then(
        (market) => market ?? this.forget(marketId),
        () => undefined,
      );
    }
  }
}
