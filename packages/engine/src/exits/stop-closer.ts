import { bestPrice, findRunner, opposite, sameRunner, takes } from '@greenbook/domain';
import { type BetRecord, isCloser, isInDoubt, isResting } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import { explain } from '../explain.ts';
import type { Tradable } from '../markets/conditions.ts';
import { backOffMs } from '../timers.ts';
import { type ExitParts, isStakeFault } from './exit-parts.ts';
import { restingOn, stopOrder } from './stop-order.ts';
import type { StopRun } from './stop-run.ts';

/** How long a closing order may rest before it is cancelled and priced afresh. */
const REST_MS = 1000;
/** A read of the orders that is older than this is made again before closing. */
const READ_HOLDS_MS = 500;

/** A fired stop's way out: cancel what rests, learn the final position from the exchange, then close what is open. */
export class StopCloser {
  private readonly core: Core;
  private readonly parts: ExitParts;

  constructor(core: Core, parts: ExitParts) {
    this.core = core;
    this.parts = parts;
  }

  /** `fit` is the market while its prices are fit to close on. */
  step(run: StopRun, fit: Tradable | undefined): void {
    const { core } = this;
    const { holding, stop } = run;
    if (!holding.exits.some((bet) => bet.state === 'PENDING')) run.wait('it has fired, but has not been able to close');
    if (run.working || core.phase !== 'ready' || holding.unsettled) return;
    if (core.now() < run.notBefore) return this.parts.wake(holding.plan.marketId, run.notBefore);
    const rivals = this.rivals(run);
    if (rivals.some(isInDoubt)) return;
    const resting = rivals.filter(isResting);
    const last = holding.exits.findLast(({ purpose }) => purpose === 'stop');
    if (resting.length > 0) void this.prepare(run, resting);
    else if (stop.orders > 0 && isStakeFault(last?.errorCode)) run.giveUp('tooSmall', Infinity);
    else if (stop.orders > core.policy.stopMaxRepricings)
      run.giveUp(last?.errorCode ? { refused: explain(last.errorCode) } : 'noMoney');
    else if (!fit) run.hold();
    else if (core.now() - run.readAt > READ_HOLDS_MS) void this.prepare(run, []);
    else if (this.parts.reconciler.isSure(holding.plan.marketId)) void this.close(run, fit);
  }

  /** The other bets that could close this position, or add to it, while the stop does. */
  private rivals({ holding: { plan, entries, exits } }: StopRun): BetRecord[] {
    const side = opposite(plan.side);
    const book = this.core.parts.feed.book(plan.marketId);
    const runner = book && findRunner(book, plan);
    const best = runner && bestPrice(runner, side);
    const others = this.core.ledger.inMarket(plan.marketId).filter((bet) => {
      if (bet.sizeRemaining === 0 || bet.parentId !== undefined) return false;
      if (!sameRunner(bet, plan)) return bet.purpose === 'cashOut';
      return (
        isCloser(bet) || (bet.side === side && isInDoubt(bet) && (best === undefined || takes(side, bet.price, best)))
      );
    });
    return [...entries.filter(isResting), ...exits, ...others];
  }

  private prepare(run: StopRun, resting: BetRecord[]): Promise<void> {
    const { cancelling, reconciler } = this.parts;
    return run.work(async () => {
      const [fault] = await Promise.all([
        reconciler.read([run.holding.plan.marketId]),
        cancelling.cancelBets(resting, 'engine'),
      ]);
      const done = !fault && resting.every(({ id }) => !this.core.ledger.get(id)?.sizeRemaining);
      run.failures = done ? 0 : run.failures + 1;
      if (done) run.readAt = this.core.now();
      else run.notBefore = this.core.now() + backOffMs(run.failures, 4000);
    });
  }

  private async close(run: StopRun, fit: Tradable): Promise<void> {
    const { core } = this;
    const order = stopOrder(core, fit, run.holding);
    if ('obstacle' in order) return run.giveUp(order.obstacle);
    const { coverRatio, legs } = order;
    const { plan } = run.holding;
    // Matched against the trader's own bet, it would close nothing.
    const inTheWay = restingOn(core, plan).filter((bet) =>
      legs.some((leg) => leg.side !== bet.side && takes(leg.side, leg.deepestPrice, bet.price)),
    );
    if (inTheWay.length > 0) return this.prepare(run, inTheWay);
    const parentId = plan.id;
    const bets = legs.map(
      (leg) =>
        ({ ...leg, id: core.parts.newId(), purpose: 'stop', parentId, coverRatio, persistence: 'LAPSE' }) as const,
    );
    run.sending(legs[0]?.deepestPrice ?? run.trigger);
    await run.work(async () => {
      await this.parts.sender.send(bets, { book: fit.book, marketVersion: fit.book.version }).answered;
      run.notBefore = core.now() + REST_MS;
    });
  }
}
