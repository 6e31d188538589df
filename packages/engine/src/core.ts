import { Alerts } from './alerts.ts';
import type { EngineParts } from './api/engine.ts';
import type { Policy } from './api/policy.ts';
import type { EngineState } from './api/state.ts';
import { Ledger } from './bets/ledger.ts';
import { Store } from './journal/store.ts';
import { Directory } from './markets/directory.ts';
import { Signal } from './ports/index.ts';
import { Timers } from './timers.ts';

/** What every part of the engine shares. */
export class Core {
  readonly parts: EngineParts;
  policy: Policy;
  phase: EngineState['phase'] = 'recovering';
  /** Something that is published has changed: in this market, or with none given, outside any. */
  readonly changed = new Signal<[marketId?: string]>();
  /** An exchange call failed with this code. */
  readonly faulted = new Signal<[code: string]>();
  readonly timers: Timers;
  readonly store: Store;
  readonly alerts: Alerts;
  readonly ledger: Ledger;
  readonly directory: Directory;

  constructor(parts: EngineParts) {
    this.parts = parts;
    this.policy = parts.policy;
    this.timers = new Timers(parts.clock);
    this.store = new Store(parts.journal, this.timers);
    this.alerts = new Alerts(this);
    this.ledger = new Ledger(this);
    this.directory = new Directory(this);
  }

  now(): number {
    return this.parts.clock.now();
  }

  /** Whether a call to the exchange is worth making. */
  get connected(): boolean {
    return this.phase === 'ready' || this.phase === 'recovering';
  }
}
