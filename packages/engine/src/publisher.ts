import { worstCase } from '@greenbook/domain';
import { isDeepEqual, isShallowEqual } from 'remeda';
import type { EngineState, MarketTrading } from './api/state.ts';
import { holdsMoney } from './bets/bet.ts';
import type { CashOuts } from './closing/cash-outs.ts';
import type { Rules } from './closing/rules.ts';
import type { Core } from './core.ts';
import type { Exits } from './exits/exits.ts';
import { protectionOf } from './exits/protection.ts';
import type { Conditions } from './markets/conditions.ts';
import type { WatchList } from './markets/watch-list.ts';
import { Signal } from './ports/index.ts';

type Account = Pick<EngineState, 'recoveryFault' | 'funds' | 'slow' | 'lossLimit'>;

export interface PublisherParts {
  conditions: Conditions;
  exits: Exits;
  rules: Rules;
  cashOuts: CashOuts;
  watchList: WatchList;
  account(): Account;
}

/** Builds the state from the markets that have changed. Whatever has not keeps its identity. */
export class Publisher {
  readonly published = new Signal();
  private readonly core: Core;
  private readonly parts: PublisherParts;
  private readonly dirty = new Set<string>();
  private readonly armedIn = new Map<string, number>();
  private armed = 0;
  private current: EngineState;
  private announced: EngineState;

  constructor(core: Core, parts: PublisherParts) {
    this.core = core;
    this.parts = parts;
    this.current = this.compose({});
    this.announced = this.current;
  }

  changed(marketId: string): void {
    this.dirty.add(marketId);
  }

  state(): EngineState {
    const next = this.compose(this.trading());
    if (!isShallowEqual(next, this.current)) this.current = next;
    return this.current;
  }

  publish(): void {
    if (this.state() === this.announced) return;
    this.announced = this.current;
    this.published.emit();
  }

  private compose(trading: EngineState['trading']): EngineState {
    const { phase, directory, alerts } = this.core;
    return {
      phase,
      ...this.parts.account(),
      markets: directory.markets,
      trading,
      armed: this.armed,
      alerts: alerts.list,
    };
  }

  private trading(): EngineState['trading'] {
    const before = this.current.trading;
    let trading = before;
    for (const marketId of this.dirty) {
      const next = this.marketTrading(marketId, before[marketId]);
      if (next === before[marketId]) continue;
      if (trading === before) trading = { ...before };
      if (next) trading[marketId] = next;
      else delete trading[marketId];
    }
    this.dirty.clear();
    return trading;
  }

  private marketTrading(marketId: string, before: MarketTrading | undefined): MarketTrading | undefined {
    const { ledger, directory, parts } = this.core;
    const { conditions, exits, cashOuts } = this.parts;
    const bets = ledger.inMarket(marketId);
    const rules = this.parts.rules.inMarket(marketId);
    const settled = ledger.settledAt.has(marketId);
    const held = settled ? [] : bets.filter(holdsMoney);
    const { stops, guarded, armed } = exits.view(marketId);
    const liveRules = rules.filter(({ status }) => status !== 'missed');
    this.setNeeds(marketId, armed + liveRules.length, held.length > 0);
    if (bets.length === 0 && rules.length === 0) return undefined;

    const shape = directory.shape(marketId);
    const watchful = conditions.isWatchful(marketId);
    const guardedByRule =
      watchful &&
      liveRules.some(
        ({ type, status }) => (type === 'cashOutAtLoss' && status !== 'waiting') || type === 'cashOutBeforeOff',
      );
    const next: MarketTrading = {
      ...{ marketId, bets, rules, settled },
      stops: before && isDeepEqual(before.stops, stops) ? before.stops : stops,
      protection: protectionOf({
        shape,
        rules: parts.account.stakeRules,
        bets: held,
        guarded: watchful ? guarded : [],
        guardedByRule,
      }),
      worstCase: worstCase(shape, held),
      cashingOut: cashOuts.isRunning(marketId),
      receipt: cashOuts.receipts.get(marketId),
    };
    return before && isShallowEqual(before, next) ? before : next;
  }

  private setNeeds(marketId: string, armed: number, holds: boolean): void {
    this.armed += armed - (this.armedIn.get(marketId) ?? 0);
    if (armed > 0) this.armedIn.set(marketId, armed);
    else this.armedIn.delete(marketId);
    this.parts.watchList.setNeed(marketId, armed > 0 ? 'armed' : holds ? 'position' : undefined);
  }
}
