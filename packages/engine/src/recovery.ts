import type { FundsWatch } from './account/funds.ts';
import type { DailyLimit } from './account/loss-limit.ts';
import type { EngineState } from './api/state.ts';
import type { Blotter } from './bets/blotter.ts';
import type { Reconciler } from './bets/reconciler.ts';
import type { Offsets } from './exits/offsets.ts';
import type { Stops } from './exits/stops.ts';
import type { Saved } from './journal/records.ts';
import { tellDamaged } from './journal/storage-news.ts';
import type { Directory } from './markets/directory.ts';
import { backOffMs, ExchangeError } from './ports/index.ts';
import { codeOf } from './results.ts';
import type { Rules } from './rules/rules.ts';
import { batched } from './runtime/batched.ts';
import type { Context } from './runtime/context.ts';
import type { Strategies } from './strategies/strategies.ts';

const SESSION_FAULTS = new Set(['INVALID_SESSION_INFORMATION', 'NO_SESSION']);
/** A poor link may be up for only seconds at a time. */
const LONGEST_RETRY_MS = 4000;

interface RecoveryParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  reconciler: Reconciler;
  offsets: Offsets;
  stops: Stops;
  rules: Rules;
  strategies: Strategies;
  funds: FundsWatch;
  limit: DailyLimit;
  /** Hands each part its records. */
  restore(saved: Saved): void;
}

/** The one way to `ready`, for start-up, foreground, reconnection and a fresh sign-in. */
export class Recovery {
  /** Why it is not ending. */
  fault: string | undefined;
  private readonly parts: RecoveryParts;
  private readonly attempt = batched(() => this.run());
  /** Rises with each call, so that an attempt which began before the latest cannot end it. */
  private calls = 0;
  private failures = 0;
  private accountRead: Promise<unknown> | undefined;

  constructor(parts: RecoveryParts) {
    const { context } = parts;
    this.parts = parts;
    // Without a session nothing can be sent, and the state must not claim otherwise.
    context.callFailed.on((code) => {
      if (SESSION_FAULTS.has(code) && context.phase === 'ready') context.queue.take(() => void this.recover());
    });
  }

  async recover(): Promise<void> {
    const { context, reconciler, stops, limit } = this.parts;
    if (context.phase === 'ready') this.enter('recovering');
    reconciler.doubt();
    stops.wasAway();
    limit.outdate();
    this.calls++;
    this.failures = 0;
    await this.attempt();
    await this.accountRead;
  }

  setOnline(online: boolean): void {
    const { context } = this.parts;
    if (context.phase === 'stopped' || online === context.connected) return;
    this.fault = undefined;
    this.enter(online ? 'recovering' : 'offline');
    if (online) void this.recover();
  }

  enter(phase: EngineState['phase']): void {
    this.parts.context.phase = phase;
    this.stepAll();
  }

  stepAll(): void {
    const { context, blotter, rules, strategies } = this.parts;
    context.queue.changed();
    for (const marketId of [...blotter.marketIds(), ...rules.marketIds(), ...strategies.marketIds()])
      context.queue.changed(marketId);
  }

  private async run(): Promise<void> {
    const { context, blotter, directory, reconciler, offsets, funds, limit } = this.parts;
    const { calls } = this;
    context.timers.clear('recovery');
    try {
      if (!context.store.loaded && context.phase !== 'stopped') await this.restore();
      if (context.phase !== 'recovering') return;
      // The balance and the day's results hold up only the bets that depend on them.
      this.accountRead = Promise.all([funds.read(), limit.read()]);
      const fault = await reconciler.read();
      if (fault) throw new ExchangeError(fault);
      for (const marketId of blotter.marketIds()) directory.keep(marketId);
      await directory.catchUp();
      if (context.phase !== 'recovering' || calls !== this.calls) return;
      this.fault = undefined;
      offsets.retryFailed();
      this.enter('ready');
    } catch (error) {
      this.fault = codeOf(error);
      context.timers.after('recovery', backOffMs(++this.failures + 1, LONGEST_RETRY_MS), () => void this.attempt());
      context.queue.changed();
    }
  }

  private async restore(): Promise<void> {
    const { context, stops } = this.parts;
    const { saved, damaged } = await context.store.load();
    // In the same turn as the restoring, or a report in between would list our own bets twice.
    context.store.loaded = true;
    this.parts.restore(saved);
    stops.wasAway();
    tellDamaged(context.alerts, damaged);
    this.stepAll();
  }
}
