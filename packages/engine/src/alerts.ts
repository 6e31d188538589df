import { sortBy } from 'remeda';
import type { Alert } from './api/state.ts';
import type { Core } from './core.ts';
import { Signal } from './ports/index.ts';

const MOST_KEPT = 100;
/** Storage that fails now and then is one piece of news. */
const STORAGE_QUIET_MS = 60_000;

/** Titles reach the lock screen, so they are fixed words. */
const KINDS: Record<Alert['kind'], readonly [title: string, urgent: boolean]> = {
  matched: ['Bet matched', false],
  voided: ['Bet voided', true],
  betFailed: ['Bet not placed', true],
  betSurfaced: ['Bet placed after all', true],
  exitLapsed: ['Exit lapsed', true],
  exitFailed: ['Exit not placed', true],
  stopFired: ['Stop fired', true],
  stopWaiting: ['Stop is waiting', true],
  stopUnfilled: ['Position still open', true],
  ruleFired: ['Automatic cash-out', true],
  ruleWaiting: ['Cash-out is waiting', true],
  ruleMissed: ['Rule missed', true],
  priceAlert: ['Price reached', false],
  settled: ['Market closed', false],
  lossLimit: ['Daily loss limit reached', true],
  storage: ['Storage problem', true],
};

export class Alerts {
  /** Newest first. */
  list: Alert[] = [];
  readonly raised = new Signal<[Alert]>();
  /** The latest alert's announcement. Writes end in order, so the earlier ones come first. */
  told = Promise.resolve();
  private readonly core: Core;

  constructor(core: Core) {
    this.core = core;
    core.store.failing.on(() => {
      const told = this.list.find(({ kind }) => kind === 'storage');
      if (told && core.now() - told.at < STORAGE_QUIET_MS) return;
      this.raise(
        'storage',
        undefined,
        'The phone could not save. Until it can, no bet or exit is sent; cancelling still works. Free some space.',
      );
    });
  }

  restore(alerts: Alert[]): void {
    this.list = sortBy(alerts, [({ at }) => at, 'desc']);
  }

  /**
   * An alert is stored in one write with the change that caused it, and announced only then. A restart therefore
   * finds either both, or neither and nothing announced.
   */
  raise(kind: Alert['kind'], marketId: string | undefined, message: string, title = KINDS[kind][0]): void {
    const { store, parts } = this.core;
    const alert: Alert = {
      id: parts.newId(),
      at: this.core.now(),
      kind,
      marketId,
      title,
      message,
      urgent: KINDS[kind][1],
    };
    for (const dropped of this.list.slice(MOST_KEPT - 1)) store.put('alert', dropped.id, null);
    this.list = [alert, ...this.list.slice(0, MOST_KEPT - 1)];
    store.put('alert', alert.id, alert);
    this.core.changed.emit();
    // The write waits for the rest of this turn's changes. If it fails, the trader must still hear.
    this.told = Promise.resolve()
      .then(store.commit)
      .then(() => {
        if (this.core.phase !== 'stopped') this.raised.emit(alert);
      });
  }
}
