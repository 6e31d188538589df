import { type Clock, Timer, type Unsubscribe } from '@greenbook/engine';
import {
  diff,
  encodePrices,
  HEARTBEAT_MS,
  type HostFrame,
  type HostState,
  type PriceFrame,
  UPDATES_PER_ACK,
  type Welcome,
} from '@greenbook/host-link';
import { SentMarket } from './sent-market.ts';
import type { Peer, ServedDesk } from './served-desk.ts';

/** The least time between two frames of one market's prices: for one that is open on screen, and for the others. */
const OPEN_MS = 50;
const BACKGROUND_MS = 500;
/** A feed confirms its books without telling, so they are looked at this often. */
const LOOK_MS = 500;
const MOST_UNANSWERED = 2 * UPDATES_PER_ACK;

/**
 * Keeps one device up to date. Nothing is queued for it: each update is the difference between what it holds and the
 * latest, and none is sent while too many are unanswered. So a slow device costs the engine nothing.
 */
export class Updates {
  private readonly desk: ServedDesk;
  private readonly peer: Peer;
  private readonly clock: Clock;
  private readonly timer: Timer;
  private readonly stops: Unsubscribe[];
  private readonly markets = new Map<string, SentMarket>();
  private watched = { open: new Set<string>(), background: new Set<string>() };
  private state: HostState;
  private frameTime: number;
  private pricesSentAt: number;
  private dueAt = Infinity;
  private unanswered = 0;
  private lastSlot = 0;

  constructor(desk: ServedDesk, peer: Peer, clock: Clock, device: Welcome['device']) {
    this.desk = desk;
    this.peer = peer;
    this.clock = clock;
    this.timer = new Timer(clock);
    this.state = desk.state();
    this.frameTime = Math.floor(desk.feed.timeOfDay());
    this.pricesSentAt = clock.now();
    this.send({ type: 'welcome', time: this.frameTime, device, desk: desk.info, state: this.state });
    // A timer, so that no update is worked out while a bet is on its way to the exchange.
    this.stops = [
      desk.subscribe(() => this.updateBy(0)),
      desk.feed.subscribe((marketId) => {
        const market = this.markets.get(marketId);
        if (market) this.updateBy(market.sentAt + this.intervalOf(marketId));
      }),
    ];
    this.updateBy(0);
  }

  watch(open: string[], background: string[]): void {
    this.watched = { open: new Set(open), background: new Set(background) };
    this.updateBy(0);
  }

  acknowledged(): void {
    const wasHeld = this.unanswered >= MOST_UNANSWERED;
    this.unanswered = Math.max(0, this.unanswered - UPDATES_PER_ACK);
    if (wasHeld) this.updateBy(0);
  }

  /** An answer comes after the state that it speaks of. */
  answer(frame: HostFrame): void {
    this.sendState();
    this.send(frame);
  }

  stop(): void {
    this.dueAt = -Infinity;
    this.timer.clear();
    for (const stop of this.stops) stop();
  }

  private send(frame: HostFrame): void {
    this.peer.send(JSON.stringify(frame));
  }

  private intervalOf(marketId: string): number {
    return this.watched.open.has(marketId) ? OPEN_MS : BACKGROUND_MS;
  }

  private updateBy(at: number): void {
    if (at >= this.dueAt || this.unanswered >= MOST_UNANSWERED) return;
    this.dueAt = at;
    this.timer.set(at - this.clock.now(), () => {
      this.dueAt = Infinity;
      this.sendState();
      this.sendPrices();
    });
  }

  private sendState(): void {
    const state = this.desk.state();
    const patch = diff(this.state, state);
    this.state = state;
    if (patch.length === 0) return;
    this.unanswered++;
    this.send({ type: 'state', patch });
  }

  /** A position's prices go to every device, since its figures show on every tab. */
  private wantedMarkets(): Set<string> {
    const traded = Object.values(this.state.engine.trading).filter(({ settled }) => !settled);
    return new Set([...this.watched.open, ...this.watched.background, ...traded.map(({ marketId }) => marketId)]);
  }

  private sendPrices(): void {
    const { feed } = this.desk;
    const now = this.clock.now();
    const time = Math.floor(feed.timeOfDay());
    const frame: PriceFrame = [time - this.frameTime];
    const wanted = this.wantedMarkets();
    let nextAt = now + (wanted.size > 0 ? LOOK_MS : HEARTBEAT_MS);
    for (const [marketId, { slot }] of this.markets) {
      if (!wanted.has(marketId) && this.markets.delete(marketId)) frame.push([slot, { marketId: null }]);
    }
    for (const marketId of wanted) {
      const market = this.markets.get(marketId) ?? new SentMarket(marketId, this.lastSlot++);
      this.markets.set(marketId, market);
      const readyAt = market.sentAt + this.intervalOf(marketId);
      const changes = readyAt > now ? [] : market.catchUp(feed, now);
      if (readyAt > now) nextAt = Math.min(nextAt, readyAt);
      if (changes.length > 0) frame.push([market.slot, ...changes]);
    }
    if (frame.length > 1 || now - this.pricesSentAt >= HEARTBEAT_MS) {
      this.frameTime = time;
      this.pricesSentAt = now;
      this.unanswered++;
      this.peer.send(encodePrices(frame));
    }
    this.updateBy(Math.min(nextAt, this.pricesSentAt + HEARTBEAT_MS));
  }
}
