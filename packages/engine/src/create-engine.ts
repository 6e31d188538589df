import { tellResults, tellSettled } from './account/settled-news.ts';
import type { Action, Command } from './api/commands.ts';
import type { EngineParts, LocalEngine } from './api/engine.ts';
import type { ResultOf } from './api/results.ts';
import { type Assembly, assemble } from './assembly.ts';
import { tellNews } from './bets/news.ts';
import { tellStorageHealth } from './journal/storage-news.ts';
import { refusal } from './results.ts';
import { Context } from './runtime/context.ts';

function connect(parts: Assembly): void {
  const { context, blotter, directory, funds, accountReads, recovery, steps, housekeeping, publisher } = parts;
  context.queue.marketChanged.on((marketId) => steps.changed(marketId));
  context.queue.drained.on(() => {
    steps.turnEnded();
    housekeeping.changed();
    publisher.publish();
  });
  context.store.healthChanged.on(() => {
    tellStorageHealth(context);
    recovery.stepAll();
  });
  blotter.betChanged.on((bet, before) => {
    directory.keep(bet.marketId);
    tellNews(parts, bet, before);
    const moved =
      bet.sizeRemaining !== before?.sizeRemaining ||
      bet.sizeMatched !== before.sizeMatched ||
      bet.averagePriceMatched !== before.averagePriceMatched;
    if (bet.state !== 'PENDING' && (moved || bet.state !== before.state)) funds.outdate();
  });
  blotter.marketSettled.on((marketId) => {
    tellSettled(parts, marketId);
    accountReads.settled();
  });
  parts.limit.resultsRead.on((results) => tellResults(parts, results));
}

/** Starts in `recovering`: call `recover` to bring it to `ready`. */
export function createEngine(parts: EngineParts): LocalEngine {
  const context = new Context(parts);
  const assembly = assemble(context);
  const { directory, reconciler, accountReads, recovery, publisher, watchList, steps, commands } = assembly;
  const { queue, alerts } = context;
  connect(assembly);
  const subscriptions = [
    parts.feed.subscribe((marketId) => queue.take(() => steps.priced(marketId))),
    parts.venue.subscribe((event) =>
      queue.take(() => {
        reconciler.take(event);
        accountReads.take(event);
      }),
    ),
  ];
  const inTurn = <T>(event: () => T | Promise<T>): Promise<T> =>
    new Promise((resolve) => queue.take(() => resolve(event())));

  return {
    send: <A extends Action>(command: Command<A>) =>
      inTurn(() => (context.phase === 'stopped' ? refusal('STOPPED') : commands.take(command))) as Promise<ResultOf<A>>,
    state: () => publisher.state(),
    subscribe: (listener) => publisher.published.on(listener),
    onAlert: (listener) => alerts.raised.on((alert) => context.phase !== 'stopped' && listener(alert)),
    alertsTold: () => alerts.told,
    watch(marketId, interest) {
      directory.need(marketId);
      return watchList.add(marketId, interest);
    },
    loadMarket: (marketId) => directory.load(marketId),
    recover: () => inTurn(() => recovery.recover()),
    setOnline: (online) => queue.take(() => recovery.setOnline(online)),
    setPolicy: (policy) =>
      queue.take(() => {
        context.policy = policy;
        assembly.standingRule.followPolicy();
        recovery.stepAll();
      }),
    stop: () =>
      queue.take(() => {
        for (const unsubscribe of subscriptions) unsubscribe();
        context.timers.stop();
        watchList.stop();
        recovery.enter('stopped');
      }),
  };
}
