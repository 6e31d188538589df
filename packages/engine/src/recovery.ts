import type { FundsWatch } from './account/funds.ts';
import type { DailyLimit } from './account/loss-limit.ts';
import { batched } from './batched.ts';
import type { Reconciler } from './bets/reconciler.ts';
import type { Rules } from './closing/rules.ts';
import type { Core } from './core.ts';
import type { Exits } from './exits/exits.ts';
import type { Plans } from './exits/plans.ts';
import { codeOf } from './outcomes.ts';
import { ExchangeError } from './ports/index.ts';
import { backOffMs } from './timers.ts';

const SESSION_FAULTS = new Set(['INVALID_SESSION_INFORMATION', 'NO_SESSION']);

export interface RecoveryParts {
  reconciler: Reconciler;
  plans: Plans;
  exits: Exits;
  rules: Rules;
  funds: FundsWatch;
  limit: DailyLimit;
}

/** The one way to `ready`, for start-up, foreground, reconnection and a fresh sign-in. */
export class Recovery {
  /** Why it is not ending. */
  fault: string | undefined;
  private readonly core: Core;
  private readonly parts: RecoveryParts;
  private readonly attempt = batched(() => this.run());
  /** Rises with each call, so that an attempt which began before the latest cannot end it. */
  private calls = 0;
  private failures = 0;

  constructor(core: Core, parts: RecoveryParts) {
    this.core = core;
    this.parts = parts;
    // Without a session nothing can be sent, and the state must not claim otherwise.
    core.faulted.on((code) => {
      if (SESSION_FAULTS.has(code) && core.phase === 'ready') void Promise.resolve().then(() => this.recover());
    });
  }

  recover(): Promise<void> {
    if (this.core.phase === 'ready') this.enter('recovering');
    this.calls++;
    this.failures = 0;
    return this.attempt();
  }

  setOnline(online: boolean): void {
    if (this.core.phase === 'stopped' || online === this.core.connected) return;
    this.fault = undefined;
    this.enter(online ? 'recovering' : 'offline');
    if (online) void this.recover();
  }

  enter(phase: Core['phase']): void {
    const { core } = this;
    core.phase = phase;
    core.changed.emit();
    for (const marketId of [...core.ledger.marketIds(), ...this.parts.rules.marketIds()]) core.changed.emit(marketId);
  }

  private async run(): Promise<void> {
    const { core, calls } = this;
    core.timers.clear('recovery');
    try {
      if (!core.store.loaded && core.phase !== 'stopped') await this.restore();
      if (core.phase !== 'recovering') return;
      await this.catchUp();
      if (core.phase !== 'recovering' || calls !== this.calls) return;
      this.fault = undefined;
      this.parts.exits.resume();
      this.enter('ready');
    } catch (error) {
      this.fault = codeOf(error);
      core.timers.after('recovery', backOffMs(++this.failures), () => void this.attempt());
      core.changed.emit();
    }
  }

  private async restore(): Promise<void> {
    const { core } = this;
    const { plans, rules, limit } = this.parts;
    const { saved, damaged } = await core.store.load();
    // In the same turn as the restoring, or a report in between would list our own bets twice.
    core.store.loaded = true;
    core.alerts.restore(saved.alert);
    core.directory.restore(saved.market);
    core.ledger.restore(saved);
    plans.restore(saved.plan);
    rules.restore(saved.rule);
    limit.restore(saved.limit[0]);
    if (damaged) {
      core.alerts.raise(
        'storage',
        undefined,
        'Some saved records could not be read. Your bets come from the exchange, but check your stops, rules and loss limit.',
      );
    }
  }

  private async catchUp(): Promise<void> {
    const { ledger, directory } = this.core;
    const { reconciler, funds, limit } = this.parts;
    // The day's results hold up placing only where a limit depends on them.
    const results = limit.state.limit === undefined ? limit.refresh() : limit.read();
    const [fault] = await Promise.all([reconciler.read('all'), funds.read(), results]);
    if (fault) throw new ExchangeError(fault);
    for (const marketId of ledger.marketIds()) directory.keep(marketId);
    await directory.catchUp();
  }
}
