import type { Market, Price } from '@greenbook/domain';
import type { Alert, Stop } from '../api/state.ts';
import type { Core } from '../core.ts';
import { type ExitParts, hasWaitedTooLong } from './exit-parts.ts';
import type { Holding } from './holdings.ts';
import { type StopMachine, ticksAgainst } from './plan.ts';

const FIRST_PAUSE_MS = 10_000;
const LONGEST_PAUSE_MS = 300_000;

const OBSTACLES = {
  tooSmall: 'What is left is too small to close.',
  noMoney: 'There was not enough money within its slippage limit. It stays armed and will try again.',
};

export type Obstacle = keyof typeof OBSTACLES | { refused: string };

/** One stop's stored machine with its transitions, and what need not outlive the app. */
export class StopRun {
  holding: Holding;
  /** It has not seen a fit price since the engine last recovered. */
  away = false;
  /** A cancel, a read or a closing order is out. */
  working = false;
  /** It has cancelled the offset, which is not placed again while the trigger holds. */
  hasFired = false;
  notBefore = 0;
  readAt = -Infinity;
  /** Cancels or reads that have failed in a row. */
  failures = 0;
  readonly stop: StopMachine;
  private readonly core: Core;
  private readonly parts: ExitParts;
  private readonly market: Market;
  private waitingSince: number | undefined;
  private rounds = 0;

  constructor(core: Core, parts: ExitParts, market: Market, holding: Holding, stop: StopMachine) {
    this.core = core;
    this.parts = parts;
    this.market = market;
    this.holding = holding;
    this.stop = stop;
  }

  get trigger(): Price {
    return this.stop.trigger ?? ticksAgainst(this.market.ladder, this.holding.entry, this.stop.ticks);
  }

  get status(): Stop['status'] {
    if (this.holding.open === 0) return 'pending';
    if (this.stop.phase !== 'armed') return this.stop.phase;
    return this.waitingSince === undefined ? 'armed' : 'waiting';
  }

  /** It has waited so long that the trader was told, and so cannot be said to guard anything. */
  get isHeldUp(): boolean {
    return this.waitingSince !== undefined && this.stop.told.includes('stopWaiting');
  }

  /** The trigger does not hold, or nothing is open. */
  rest(): void {
    this.stopWaiting();
    this.hasFired = false;
    this.rounds = 0;
    this.notBefore = 0;
    if (this.stop.phase !== 'armed' || this.stop.told.length > 0) this.change({ phase: 'armed', orders: 0, told: [] });
  }

  fire(): void {
    this.hasFired = true;
    this.readAt = -Infinity;
    this.change({ phase: 'closing', orders: 0 });
  }

  /** The prices turned unfit while it was closing. If it has sent nothing yet, the trigger must hold again. */
  hold(): void {
    if (this.stop.orders === 0) this.change({ phase: 'armed' });
  }

  /** After a recovery the trigger must hold again, whatever was under way. */
  resume(): void {
    this.away = true;
    this.notBefore = 0;
    if (this.stop.phase === 'closing') this.change({ phase: 'armed', orders: 0 });
  }

  wait(reason: string): void {
    const { core } = this;
    const { marketId } = this.holding.plan;
    if (this.waitingSince === undefined) core.changed.emit(marketId);
    this.waitingSince ??= core.now();
    if (hasWaitedTooLong(core, this.parts, marketId, this.waitingSince))
      this.tell('stopWaiting', `is waiting: ${reason}. The position is still open.`);
  }

  stopWaiting(): void {
    if (this.waitingSince !== undefined) this.core.changed.emit(this.holding.plan.marketId);
    this.waitingSince = undefined;
  }

  sending(price: Price): void {
    const { format } = this.core.parts;
    const late = this.away ? ' late, since its trigger was passed while the app was away' : '';
    const prices = `Its trigger was ${format.price(this.trigger)}, and it is closing at ${format.price(price)}.`;
    this.tell('stopFired', `fired${late}. ${prices}`, this.away ? 'Stop fired late' : undefined);
    this.away = false;
    this.readAt = -Infinity;
    this.stopWaiting();
    this.change({ orders: this.stop.orders + 1 });
  }

  /** Each round that fails doubles the pause before the next, so that a stop that cannot fill does not flood the account. */
  giveUp(obstacle: Obstacle, pauseMs = Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** this.rounds++)): void {
    this.notBefore = this.core.now() + pauseMs;
    this.stopWaiting();
    const why =
      typeof obstacle === 'string' ? OBSTACLES[obstacle] : `${obstacle.refused} It stays armed and will try again.`;
    this.tell('stopUnfilled', `could not close, and the position is still open. ${why}`);
    if (this.stop.phase !== 'stillOpen') this.change({ phase: 'stillOpen' });
  }

  async work(job: () => Promise<void>): Promise<void> {
    this.working = true;
    await job();
    this.working = false;
    this.core.changed.emit(this.holding.plan.marketId);
  }

  change(change: Partial<StopMachine>): void {
    Object.assign(this.stop, change);
    this.parts.plans.save(this.holding.plan);
  }

  private tell(kind: Alert['kind'], news: string, title?: string): void {
    if (this.stop.told.includes(kind)) return;
    const { alerts, directory } = this.core;
    const { plan } = this.holding;
    this.change({ told: [...this.stop.told, kind] });
    const where = `${directory.runnerName(plan.marketId, plan)} (${directory.marketName(plan.marketId)})`;
    alerts.raise(kind, plan.marketId, `The stop on ${where} ${news}`, title);
  }
}
