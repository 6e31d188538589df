import { AccountReads } from './account/account-reads.ts';
import { FundsWatch } from './account/funds.ts';
import { DailyLimit } from './account/loss-limit.ts';
import { act } from './actions.ts';
import { Automation } from './automation.ts';
import { Blotter } from './bets/blotter.ts';
import { Reconciler } from './bets/reconciler.ts';
import { Closer } from './closing/closer.ts';
import { Dutches } from './closing/dutches.ts';
import { Receipts } from './closing/receipts.ts';
import { TraderCloses } from './closing/trader-closes.ts';
import { CommandLog } from './command-log.ts';
import { Brackets } from './exits/brackets.ts';
import { Offsets } from './exits/offsets.ts';
import { StopEdits } from './exits/stop-edits.ts';
import { Stops } from './exits/stops.ts';
import { GateMemory } from './gate/gate-memory.ts';
import type { Trader } from './gate/one-click.ts';
import { Housekeeping } from './housekeeping.ts';
import type { Saved } from './journal/records.ts';
import { MarketSteps } from './market-steps.ts';
import { Conditions } from './markets/conditions.ts';
import { Directory } from './markets/directory.ts';
import { MarketNews } from './markets/market-news.ts';
import { OwnOffers } from './markets/own-offers.ts';
import { WatchList } from './markets/watch-list.ts';
import { Amending } from './orders/amending.ts';
import { Calls } from './orders/calls.ts';
import { Cancelling } from './orders/cancelling.ts';
import { Placing } from './orders/placing.ts';
import { Sender } from './orders/sender.ts';
import { Publisher } from './publisher.ts';
import { Recovery } from './recovery.ts';
import { RuleWatch } from './rules/rule-watch.ts';
import { Rules } from './rules/rules.ts';
import { StandingRule } from './rules/standing-rule.ts';
import type { Context } from './runtime/context.ts';
import { assembleStrategies } from './strategies/assembly.ts';
import { TriggerNews } from './triggers/trigger-news.ts';
import { Triggers } from './triggers/triggers.ts';

export interface Assembly {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  reconciler: Reconciler;
  watchList: WatchList;
  funds: FundsWatch;
  limit: DailyLimit;
  accountReads: AccountReads;
  recovery: Recovery;
  publisher: Publisher;
  steps: MarketSteps;
  housekeeping: Housekeeping;
  standingRule: StandingRule;
  commands: CommandLog;
}

/** Builds the engine's parts, each from those before it. Each part's own interface says which it uses. */
export function assemble(context: Context): Assembly {
  const { account, format, feed } = context.ports;
  const directory = new Directory(context);
  const blotter = new Blotter(context, (marketId) => directory.kind(marketId));
  const reconciler = new Reconciler(context, blotter);
  const known = {
    ...{ context, directory, blotter, reconciler },
    conditions: new Conditions({ context, directory, blotter, reconciler }),
    ownOffers: new OwnOffers(context, blotter),
    watchList: new WatchList(feed),
    dutches: new Dutches(context, directory),
    funds: new FundsWatch(context),
    limit: new DailyLimit(context),
    gateMemory: new GateMemory(context),
    calls: new Calls(context),
    trader: (): Trader => ({ state: publisher.state(), account, format }),
  };
  const sending = { ...known, sender: new Sender(known), cancelling: new Cancelling(known) };
  const closing = {
    ...sending,
    closer: new Closer(sending),
    receipts: new Receipts(known),
    brackets: new Brackets(known),
    rules: new Rules(known),
    triggers: new Triggers(context, new TriggerNews(known)),
  };
  const exits = {
    ...closing,
    offsets: new Offsets(closing),
    stops: new Stops(closing),
    ruleWatch: new RuleWatch(closing),
    ...assembleStrategies({ ...closing, republish: (marketId) => publisher.update(marketId) }),
  };
  const traderCloses = new TraderCloses(closing);
  const actions = {
    ...exits,
    traderCloses,
    placing: new Placing(closing),
    amending: new Amending({ ...closing, traderCloses }),
    stopEdits: new StopEdits(closing),
  };
  const commands = new CommandLog(context, (action) => act(actions, action));

  const standingRule = new StandingRule(closing);

  function restore(saved: Saved): void {
    context.alerts.restore(saved.alert);
    directory.restore(saved.market);
    blotter.restore(saved);
    commands.restore(saved.command);
    known.dutches.restore(saved.dutch);
    known.limit.restore(saved.limit[0]);
    known.gateMemory.restore(saved.gate[0]);
    closing.brackets.restore(saved.bracket);
    closing.rules.restore(saved.rule);
    closing.triggers.restore(saved.trigger);
    standingRule.followPolicy();
    exits.strategies.restore(saved);
  }

  const running = { ...exits, automation: new Automation(exits), recovery: new Recovery({ ...exits, restore }) };
  const publisher: Publisher = new Publisher(running);
  return {
    ...{ ...running, publisher, commands },
    accountReads: new AccountReads(known),
    steps: new MarketSteps({ ...running, publisher, marketNews: new MarketNews(known) }),
    standingRule,
    housekeeping: new Housekeeping(closing),
  };
}
