import { sortBy } from 'remeda';
import type { Alert } from '../api/state.ts';
import type { AlertRecord } from '../journal/records.ts';
import type { Store } from '../journal/store.ts';
import { Signal } from '../ports/index.ts';
import type { Queue } from './queue.ts';

const MOST_KEPT = 100;

/** Titles reach the lock screen, so they are fixed words. */
const KINDS: Record<Alert['kind'], readonly [title: string, urgent: boolean]> = {
  matched: ['Bet matched', false],
  voided: ['Bet voided', true],
  betFailed: ['Bet not placed', true],
  betSurfaced: ['Bet placed after all', true],
  betFound: ['Bet found', false],
  cancelAgain: ['Bets still unmatched', true],
  startingPrice: ['Starting-price bet', true],
  exitLapsed: ['Exit lapsed', true],
  exitFailed: ['Exit not placed', true],
  stopFired: ['Stop fired', true],
  stopWaiting: ['Stop is waiting', true],
  stopUnfilled: ['Position still open', true],
  ruleFired: ['Automatic cash-out', true],
  ruleWaiting: ['Cash-out is waiting', true],
  ruleUnfilled: ['Position still open', true],
  ruleMissed: ['Rule missed', true],
  priceAlert: ['Price reached', false],
  incident: ['Goal', false],
  reopened: ['Market reopened', false],
  off: ['In play', false],
  nonRunner: ['Non-runner', false],
  strategyAlert: ['Strategy alert', false],
  strategyHalted: ['Strategy halted', true],
  settled: ['Market closed', false],
  lossLimit: ['Daily loss limit reached', true],
  storage: ['Storage problem', true],
  marketFault: ['Market not watched', true],
};

export interface News {
  kind: Alert['kind'];
  marketId?: string | undefined;
  message: string;
  title?: string | undefined;
}

interface AlertsParts {
  ports: { newId(): string };
  store: Store;
  queue: Queue;
  timeOfDay(): number;
}

export class Alerts {
  /** Newest first. */
  list: AlertRecord[] = [];
  readonly raised = new Signal<[Alert]>();
  /** The latest alert's announcement. Writes end in order, so the earlier ones come first. */
  told = Promise.resolve();
  private readonly parts: AlertsParts;

  constructor(parts: AlertsParts) {
    this.parts = parts;
  }

  restore(alerts: AlertRecord[]): void {
    this.list = sortBy(alerts, [({ at }) => at, 'desc']);
  }

  /**
   * An alert is stored in one write with the change that caused it, and announced only then. A restart therefore
   * finds either both, or neither and nothing announced.
   */
  raise({ kind, marketId, message, title = KINDS[kind][0] }: News, topic?: string): void {
    const { store, ports, queue } = this.parts;
    const at = this.parts.timeOfDay();
    const alert = { id: ports.newId(), at, kind, marketId, title, message, urgent: KINDS[kind][1], topic };
    this.list = [alert, ...this.list];
    if (this.list.length > MOST_KEPT) {
      // One that is still being followed stays, or it would be raised a second time.
      const oldest = this.list.findLastIndex((each) => each.topic === undefined);
      for (const { id } of oldest > 0 ? this.list.splice(oldest, 1) : []) store.put('alert', id, null);
    }
    store.put('alert', alert.id, alert);
    queue.changed();
    // The write waits for the rest of this turn's changes. If it fails, the trader must still hear.
    this.told = Promise.resolve()
      .then(store.commit)
      .then(() => this.raised.emit(alert));
  }

  /** Raises the topic's alert, or rewrites the one that stands. */
  follow(topic: string, news: News): void {
    const standing = this.on(topic);
    if (!standing) this.raise(news, topic);
    else if (standing.message !== news.message) this.replace({ ...standing, message: news.message });
  }

  on(topic: string): AlertRecord | undefined {
    return this.list.find((alert) => alert.topic === topic);
  }

  /** Gives the topic's alert its last words. With none, what it warned of is simply over. */
  end(topic: string, message?: string): void {
    const standing = this.on(topic);
    if (standing) this.replace({ ...standing, topic: undefined, ...(message ? { message } : { over: true }) });
  }

  private replace(alert: AlertRecord): void {
    this.list = this.list.map((each) => (each.id === alert.id ? alert : each));
    this.parts.store.put('alert', alert.id, alert);
    this.parts.queue.changed();
  }
}
