import type { Engine, EngineParts } from './api/engine.ts';
import { type Assembly, assemble } from './assembly.ts';
import { tellNews } from './bets/news.ts';
import { Core } from './core.ts';

/** One turn's changes are acted on and published together, once the turn has ended. */
function followChanges(core: Core, { automation, publisher, housekeeping }: Assembly): void {
  let scheduled = false;
  core.changed.on((marketId) => {
    if (marketId !== undefined) {
      automation.changed(marketId);
      publisher.changed(marketId);
    }
    if (scheduled) return;
    scheduled = true;
    void Promise.resolve().then(() => {
      try {
        automation.drain();
      } finally {
        scheduled = false;
      }
      housekeeping.changed();
      publisher.publish();
    });
  });
}

function followBets(core: Core, { funds, account }: Assembly): void {
  core.ledger.betChanged.on((bet, before) => {
    core.directory.keep(bet.marketId);
    tellNews(core, bet, before);
    const moved =
      bet.sizeRemaining !== before?.sizeRemaining ||
      bet.sizeMatched !== before.sizeMatched ||
      bet.averagePriceMatched !== before.averagePriceMatched;
    if (bet.state !== 'PENDING' && (moved || bet.state !== before.state)) funds.outdate();
  });
  core.ledger.marketSettled.on(() => account.settled());
}

/** Starts in `recovering`: call `recover` to bring it to `ready`. */
export function createEngine(parts: EngineParts): Engine {
  const core = new Core(parts);
  const assembly = assemble(core);
  const {
    automation,
    reconciler,
    recovery,
    publisher,
    watchList,
    placing,
    cancelling,
    amending,
    cashOuts,
    exits,
    rules,
    limit,
  } = assembly;
  followChanges(core, assembly);
  followBets(core, assembly);
  const subscriptions = [
    parts.feed.subscribe((marketId) => automation.priced(marketId)),
    parts.venue.subscribe((event) => {
      reconciler.take(event);
      assembly.account.take(event);
    }),
  ];

  /** What the trader did shows in the same frame. */
  function shown<T>(result: T): T {
    publisher.publish();
    return result;
  }

  return {
    state: () => publisher.state(),
    subscribe: (listener) => publisher.published.on(listener),
    onAlert: (listener) => core.alerts.raised.on(listener),
    alertsTold: () => core.alerts.told,
    recover: () => shown(recovery.recover()),
    setOnline: (online) => shown(recovery.setOnline(online)),
    setPolicy(policy) {
      core.policy = policy;
      recovery.enter(core.phase);
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      recovery.enter('stopped');
      core.timers.stop();
      shown(watchList.stop());
    },
    watch(marketId, interest) {
      core.directory.need(marketId);
      return watchList.add(marketId, interest);
    },
    loadMarket: (marketId) => core.directory.load(marketId),
    check: (intent) => placing.check(intent),
    place: (intent) => shown(placing.place(intent)),
    cancel: (scope) => shown(cancelling.cancel(scope)),
    move: (id, newPrice) => shown(amending.move(id, newPrice)),
    setPersistence: (id, persistence) => shown(amending.setPersistence(id, persistence)),
    cashOut: (request) => shown(cashOuts.cashOut(request)),
    cashOutAll: (requests) => shown(cashOuts.cashOutAll(requests)),
    moveStop: (stopId, trigger) => shown(exits.stops.move(stopId, trigger)),
    removeStop: (stopId) => shown(exits.stops.remove(stopId)),
    addRule: (rule) => shown(rules.add(rule)),
    removeRule: (ruleId) => shown(rules.remove(ruleId)),
    setLossLimit: (amount) => shown(limit.set(amount)),
  };
}
