import type { EngineParts } from '../api/engine.ts';
import type { Policy } from '../api/policy.ts';
import type { EngineState } from '../api/state.ts';
import { Store } from '../journal/store.ts';
import { Signal } from '../ports/index.ts';
import { Alerts } from './alerts.ts';
import { Queue } from './queue.ts';
import { Timers } from './timers.ts';

/** The ports, the settings and the plumbing. It knows nothing of bets or markets. */
export class Context {
  readonly ports: Omit<EngineParts, 'policy'>;
  policy: Policy;
  phase: EngineState['phase'] = 'recovering';
  /** An exchange call failed with this code. */
  readonly callFailed = new Signal<[code: string]>();
  readonly queue = new Queue();
  readonly timers: Timers;
  readonly store: Store;
  readonly alerts: Alerts;

  constructor(parts: EngineParts) {
    this.ports = parts;
    this.policy = parts.policy;
    this.timers = new Timers(parts.clock, (run) => this.queue.take(run));
    this.store = new Store(parts.journal, this.timers);
    this.alerts = new Alerts(this);
  }

  /** For durations. */
  now(): number {
    return this.ports.clock.now();
  }

  /** The exchange's time. */
  timeOfDay(): number {
    return this.ports.feed.timeOfDay();
  }

  /** Whether a call to the exchange is worth making. */
  get connected(): boolean {
    return this.phase === 'ready' || this.phase === 'recovering';
  }

  /** Steps the market at this time by `now`, whether or not anything has moved. */
  wake(marketId: string, at: number): void {
    if (at < Infinity) this.timers.at(`step:${marketId}`, at, () => this.queue.changed(marketId));
  }
}
