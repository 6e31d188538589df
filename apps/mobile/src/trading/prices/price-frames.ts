import type { Market, MarketBook } from '@greenbook/domain';
import type { Clock, Engine, PriceFeed, Prices, Unsubscribe } from '@greenbook/engine';

/**
 * How soon a listener hears of a new price.
 * - `paint`: at once, unless something has been painted since the last frame. It answers true if it painted.
 * - `frame`: at the next frame.
 * - `glance`: at the next frame after a lull, and a few times a second in a busy market.
 */
export type Pace = 'paint' | 'frame' | 'glance';

type Listeners = Set<() => unknown>;

/** All listeners hear of a change in any of this at the next frame, and together. */
interface MarketState extends Partial<Pick<MarketBook, 'version' | 'status' | 'inPlay'>> {
  delayed: boolean | undefined;
  stale: boolean;
  staleAt: number;
}

interface Audience extends Record<Pace, Listeners> {
  state?: MarketState;
  cancelStaleTimer?: Unsubscribe;
}

const GLANCE_MS = 400;

/** Tells screens that a market moved, or turned stale, no more often than each can use however fast its prices change. */
export class PriceFrames {
  private readonly feed: Omit<PriceFeed, 'watch'>;
  private readonly clock: Clock;
  private readonly audiences = new Map<string, Audience>();
  private readonly due: Record<Pace, Set<Listeners>> = { paint: new Set(), frame: new Set(), glance: new Set() };
  private frameAsked = false;
  private paintWaits = false;
  private glanceWaits = false;
  /** Rises with each frame. */
  frame = 0;

  constructor({ feed, engine }: { feed: Omit<PriceFeed, 'watch'>; engine: Pick<Engine, 'subscribe'> }, clock: Clock) {
    this.feed = feed;
    this.clock = clock;
    feed.subscribe((marketId) => this.moved(marketId));
    // A price may have fired a stop, whose bet must leave first.
    engine.subscribe(() => this.holdPaint());
  }

  /** What the engine judges a market by, as it is now. */
  prices(market: Market): Prices {
    const { marketId } = market;
    return { market, book: this.feed.book(marketId), freshness: this.feed.freshness(marketId), now: this.clock.now() };
  }

  isStale(marketId: string): boolean {
    return this.clock.now() >= (this.feed.freshness(marketId)?.staleAt ?? 0);
  }

  subscribe(marketId: string, pace: Pace, listener: () => unknown): Unsubscribe {
    const audience = this.audiences.get(marketId) ?? { paint: new Set(), frame: new Set(), glance: new Set() };
    this.audiences.set(marketId, audience);
    audience[pace].add(listener);
    if (!audience.state) this.followState(marketId, audience);
    // The book may have moved between the subscriber's render and now.
    this.atNextFrame(audience[pace]);
    return () => {
      audience[pace].delete(listener);
      if (audience.paint.size + audience.frame.size + audience.glance.size > 0) return;
      audience.cancelStaleTimer?.();
      this.audiences.delete(marketId);
    };
  }

  /** For a glanced figure with some other cause than a price: it shares the next glance's render, if one is due. */
  withGlance(listener: () => void): void {
    if (this.due.glance.size === 0) listener();
    else this.due.glance.add(new Set([listener]));
  }

  private moved(marketId: string): void {
    const audience = this.audiences.get(marketId);
    if (!audience) return;
    if (!this.isAsItWas(marketId, audience.state)) return this.stateChanged(marketId, audience);
    const { due } = this;
    if (audience.frame.size > 0) this.atNextFrame(audience.frame);
    if (audience.glance.size > 0) {
      due.glance.add(audience.glance);
      if (!this.glanceWaits) this.askForFrame();
    }
    if (audience.paint.size === 0) return;
    // After the rest of the message, and the engine's answer to it.
    if (due.paint.size === 0 && !this.paintWaits) queueMicrotask(this.paintEarly);
    due.paint.add(audience.paint);
  }

  private isAsItWas(marketId: string, state: MarketState | undefined): boolean {
    const book = this.feed.book(marketId);
    const freshness = this.feed.freshness(marketId);
    if (!state || state.stale || !book || !freshness) return false;
    if (freshness.delayed !== state.delayed || freshness.staleAt < state.staleAt) return false;
    return book.version === state.version && book.status === state.status && book.inPlay === state.inPlay;
  }

  private stateChanged(marketId: string, audience: Audience): void {
    this.followState(marketId, audience);
    this.due.paint.add(audience.paint);
    this.holdPaint();
    this.atNextFrame(audience.frame);
    this.atNextFrame(audience.glance);
  }

  private followState(marketId: string, audience: Audience): void {
    const { version, status, inPlay } = this.feed.book(marketId) ?? {};
    const { delayed, staleAt = 0 } = this.feed.freshness(marketId) ?? {};
    const freshForMs = staleAt - this.clock.now();
    audience.state = { version, status, inPlay, delayed, staleAt, stale: freshForMs <= 0 };
    audience.cancelStaleTimer?.();
    if (freshForMs <= 0 || freshForMs === Infinity) return;
    audience.cancelStaleTimer = this.clock.after(freshForMs, () =>
      this.isStale(marketId) ? this.stateChanged(marketId, audience) : this.followState(marketId, audience),
    );
  }

  /** A phone draws on another thread, so a picture that waited for a frame would be seen only in the one after. */
  private readonly paintEarly = (): void => {
    if (!this.paintWaits && this.tell('paint')) this.holdPaint();
  };

  private holdPaint(): void {
    if (this.audiences.size === 0) return;
    this.paintWaits = true;
    this.askForFrame();
  }

  private atNextFrame(listeners: Listeners): void {
    this.due.frame.add(listeners);
    this.askForFrame();
  }

  private askForFrame(): void {
    if (this.frameAsked) return;
    this.frameAsked = true;
    requestAnimationFrame(this.onFrame);
  }

  private readonly onFrame = (): void => {
    this.frame++;
    this.frameAsked = this.paintWaits = false;
    this.tell('paint');
    this.tell('frame');
    if (this.glanceWaits || this.due.glance.size === 0) return;
    // One pause for them all, so that they share a render and a layout.
    this.glanceWaits = true;
    setTimeout(() => {
      this.glanceWaits = false;
      if (this.due.glance.size > 0) this.askForFrame();
    }, GLANCE_MS);
    this.tell('glance');
  };

  /** True if any of them painted. */
  private tell(pace: Pace): boolean {
    const due = this.due[pace];
    if (due.size === 0) return false;
    const groups = [...due];
    due.clear();
    let painted = false;
    for (const listeners of groups) for (const listener of listeners) if (listener() === true) painted = true;
    return painted;
  }
}
