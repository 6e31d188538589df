import { AccountReads } from './account/account-reads.ts';
import { FundsWatch } from './account/funds.ts';
import { DailyLimit } from './account/loss-limit.ts';
import { Automation } from './automation.ts';
import { Reconciler } from './bets/reconciler.ts';
import { CashOuts } from './closing/cash-outs.ts';
import { Rules } from './closing/rules.ts';
import type { Core } from './core.ts';
import type { ExitParts } from './exits/exit-parts.ts';
import { Exits } from './exits/exits.ts';
import { Plans } from './exits/plans.ts';
import { Housekeeping } from './housekeeping.ts';
import { Conditions } from './markets/conditions.ts';
import { WatchList } from './markets/watch-list.ts';
import { Amending } from './orders/amending.ts';
import { Calls } from './orders/calls.ts';
import { Cancelling } from './orders/cancelling.ts';
import { Placing } from './orders/placing.ts';
import { Sender } from './orders/sender.ts';
import { Publisher } from './publisher.ts';
import { Recovery } from './recovery.ts';

export interface Assembly extends ExitParts {
  funds: FundsWatch;
  limit: DailyLimit;
  account: AccountReads;
  watchList: WatchList;
  placing: Placing;
  amending: Amending;
  cashOuts: CashOuts;
  exits: Exits;
  rules: Rules;
  automation: Automation;
  recovery: Recovery;
  publisher: Publisher;
  housekeeping: Housekeeping;
}

/** Builds the engine's parts, each from those before it. */
export function assemble(core: Core): Assembly {
  const calls = new Calls(core);
  const funds = new FundsWatch(core);
  const limit = new DailyLimit(core);
  const reconciler = new Reconciler(core);
  const watchList = new WatchList(core.parts.feed);
  const acting: ExitParts = {
    reconciler,
    conditions: new Conditions(core),
    sender: new Sender(core, reconciler, calls),
    cancelling: new Cancelling(core, reconciler, calls),
    plans: new Plans(core),
    wake: (marketId, at) => automation.wake(marketId, at),
  };
  const cashOuts = new CashOuts(core, acting);
  const exits = new Exits(core, acting, (marketId, runner) => cashOuts.isRunning(marketId, runner));
  const rules = new Rules(core, acting, cashOuts);
  const parts = { ...acting, calls, funds, limit, watchList, cashOuts, exits, rules };
  const automation = new Automation(core, parts);
  const recovery = new Recovery(core, parts);
  const account = () => ({
    recoveryFault: recovery.fault,
    funds: funds.funds,
    slow: calls.slow,
    lossLimit: limit.state,
  });
  return {
    ...parts,
    automation,
    recovery,
    account: new AccountReads(core, parts),
    placing: new Placing(core, parts),
    amending: new Amending(core, parts),
    publisher: new Publisher(core, { ...parts, account }),
    housekeeping: new Housekeeping(core, parts),
  };
}
