import { positionOf, worstCase } from '@greenbook/domain';
import { isShallowEqual } from 'remeda';
import type { FundsWatch } from './account/funds.ts';
import type { DailyLimit } from './account/loss-limit.ts';
import { INITIAL_STATE } from './api/initial-state.ts';
import type { EngineState, MarketTrading } from './api/state.ts';
import type { Automation } from './automation.ts';
import { countedOnce } from './bets/bet.ts';
import type { Blotter } from './bets/blotter.ts';
import type { Closer } from './closing/closer.ts';
import type { Dutches } from './closing/dutches.ts';
import type { Receipts } from './closing/receipts.ts';
import { protectionOf } from './exits/protection.ts';
import type { GateMemory } from './gate/gate-memory.ts';
import { unmatchedPart } from './gate/limits.ts';
import type { Directory } from './markets/directory.ts';
import type { WatchList } from './markets/watch-list.ts';
import type { Calls } from './orders/calls.ts';
import { Signal } from './ports/index.ts';
import type { Recovery } from './recovery.ts';
import type { Context } from './runtime/context.ts';
import type { Strategies } from './strategies/strategies.ts';

interface PublisherParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  automation: Automation;
  closer: Closer;
  receipts: Receipts;
  dutches: Dutches;
  watchList: WatchList;
  funds: FundsWatch;
  limit: DailyLimit;
  gateMemory: GateMemory;
  calls: Calls;
  recovery: Recovery;
  strategies: Strategies;
}

/** Builds the state from the markets that have changed. Whatever has not keeps its identity. */
export class Publisher {
  readonly published = new Signal();
  private readonly parts: PublisherParts;
  /** The markets whose trading differs from `current`. Undefined has none. */
  private readonly updated = new Map<string, MarketTrading | undefined>();
  private readonly armedIn = new Map<string, number>();
  private armed = 0;
  private current = INITIAL_STATE;
  private announced = INITIAL_STATE;

  constructor(parts: PublisherParts) {
    this.parts = parts;
  }

  state(): EngineState {
    const { context, directory, funds, limit, gateMemory, calls, recovery } = this.parts;
    const strategies = this.parts.strategies.state();
    const next: EngineState = {
      phase: context.phase,
      recoveryFault: recovery.fault,
      funds: funds.funds,
      fundsCurrent: funds.isCurrent,
      policy: context.policy,
      distrustsDelayedPrices: context.ports.distrustDelayedPrices,
      halted: gateMemory.halted,
      transactionsThisHour: gateMemory.transactionsThisHour,
      markets: directory.markets,
      trading: this.trading(),
      strategies: strategies.runs,
      strategyBets: strategies.bets,
      armed: this.armed + strategies.active,
      slow: calls.slow,
      lossLimit: limit.state,
      alerts: context.alerts.list,
    };
    if (!isShallowEqual(next, this.current)) this.current = next;
    return this.current;
  }

  publish(): void {
    if (this.state() === this.announced) return;
    this.announced = this.current;
    this.published.emit();
  }

  /** After a market's step. */
  update(marketId: string): void {
    const { context, blotter, directory, automation, limit } = this.parts;
    const armed = automation.armedIn(marketId);
    const lists = this.lists(marketId);
    const bets = blotter.inMarket(marketId);
    const [matched, unmatched] = lists.settled ? [[], []] : [blotter.projected(marketId), blotter.unmatched(marketId)];
    // A bet that turns up in a closed market may mean that it has reopened, which only its prices can tell.
    const closedAt = blotter.settled.get(marketId)?.at ?? Infinity;
    this.setNeeds(
      marketId,
      armed.count,
      matched.length + unmatched.length > 0 || lists.closing || (bets.at(-1)?.sentAt ?? 0) > closedAt,
    );
    if (bets.length + armed.rules.length === 0) {
      limit.follow(marketId, undefined);
      return this.set(marketId, undefined);
    }
    const shape = directory.shape(marketId);
    const rules = context.ports.account.stakeRules;
    const { best, ifStands, awaitsStartingPrice } = positionOf(shape, lists.matched);
    limit.follow(marketId, { best: awaitsStartingPrice ? best : ifStands.best, lastBetAt: bets.at(-1)?.placedAt ?? 0 });
    this.set(marketId, {
      ...lists,
      protection: protectionOf({ ...armed, shape, rules, matched, unmatched }),
      reason: armed.reason,
      worstCase: worstCase(shape, [...matched, ...countedOnce(unmatched).map(unmatchedPart)]),
    });
  }

  /** The market's step threw. Its bets are still shown, and nothing is claimed for them. */
  fault(marketId: string): void {
    const worst = this.latest(marketId)?.worstCase ?? 0;
    this.set(marketId, { ...this.lists(marketId), protection: 'unguarded', reason: 'MARKET_FAULT', worstCase: worst });
    this.parts.context.queue.changed();
  }

  private lists(marketId: string): Omit<MarketTrading, 'protection' | 'reason' | 'worstCase'> {
    const { blotter, automation, closer, receipts, dutches } = this.parts;
    const { stops, rules } = automation.armedIn(marketId);
    return {
      ...{ marketId, stops, rules },
      bets: blotter.inMarket(marketId),
      unmatched: blotter.unmatched(marketId),
      awaitingSp: blotter.awaitingSp(marketId),
      matched: blotter.matched(marketId),
      dutches: dutches.inMarket(marketId),
      settled: blotter.settled.has(marketId),
      closing: closer.closing(marketId).some((by) => by !== 'stop'),
      receipt: receipts.of(marketId),
    };
  }

  private latest(marketId: string): MarketTrading | undefined {
    return this.updated.has(marketId) ? this.updated.get(marketId) : this.current.trading[marketId];
  }

  private set(marketId: string, next: MarketTrading | undefined): void {
    if (isShallowEqual(next, this.current.trading[marketId])) this.updated.delete(marketId);
    else this.updated.set(marketId, next);
  }

  private trading(): EngineState['trading'] {
    if (this.updated.size === 0) return this.current.trading;
    const trading = { ...this.current.trading };
    for (const [marketId, next] of this.updated) {
      if (next) trading[marketId] = next;
      else delete trading[marketId];
    }
    this.updated.clear();
    return trading;
  }

  private setNeeds(marketId: string, armed: number, holds: boolean): void {
    this.armed += armed - (this.armedIn.get(marketId) ?? 0);
    if (armed > 0) this.armedIn.set(marketId, armed);
    else this.armedIn.delete(marketId);
    this.parts.watchList.setNeed(marketId, armed > 0 ? 'armed' : holds ? 'position' : undefined);
  }
}
