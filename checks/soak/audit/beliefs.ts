// What an engine that hears late could take for the present. Its book and each of its bets may be of a different moment.
import type { Order } from '@greenbook/domain';
import type { Moment } from './market-history.ts';
import { lessOurs } from './prices.ts';

/** Each moment's bets, and then with one of them as it was at another: a reply overtakes the stream, or one report is late. */
function* betsOf(moments: readonly Moment[]): Generator<readonly Order[]> {
  const lists = [...new Set(moments.map(({ bets }) => bets))];
  yield* lists;
  for (const bets of lists) {
    for (const others of lists) {
      for (const betId of new Set([...bets, ...others].map((bet) => bet.betId))) {
        const isIt = (bet: Order) => bet.betId === betId;
        const [own, other] = [bets.find(isIt), others.find(isIt)];
        if (own?.sizeMatched !== other?.sizeMatched || own?.averagePriceMatched !== other?.averagePriceMatched)
          yield [...bets.filter((bet) => bet !== own), ...(other ? [other] : [])];
      }
    }
  }
}

export function holdsAtSome(moments: readonly Moment[], holds: (belief: Moment) => boolean): boolean {
  if (moments.some(holds)) return true;
  for (const bets of betsOf(moments)) {
    for (const moment of moments) {
      // An old book still shows what has since matched of our bets, as if it were other people's.
      const prices = new Map([...moment.offers].map(([id, offers]) => [id, lessOurs(id, offers, bets)]));
      if (holds({ ...moment, bets }) || holds({ ...moment, bets, prices })) return true;
    }
  }
  return false;
}
