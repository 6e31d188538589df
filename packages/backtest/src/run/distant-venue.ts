import type { OrderVenue } from '@greenbook/engine';
import type { RecordingClock } from './recording-clock.ts';

/** From the exchange to the engine: a reply or a report. A read takes this each way. */
const ONE_WAY_MS = 60;

/** The paper exchange delays an order on its way in. This delays the rest: replies, reports and reads. */
export function distantVenue(venue: OrderVenue, clock: RecordingClock, sentAt: Map<string, number>): OrderVenue {
  const travel = (): Promise<void> => new Promise((arrive) => clock.after(ONE_WAY_MS, arrive));

  function answered<Args extends unknown[], Reply>(call: (...args: Args) => Promise<Reply>) {
    return async (...args: Args): Promise<Reply> => {
      clock.busy = true;
      const reply = await call(...args);
      await travel();
      return reply;
    };
  }

  function read<Args extends unknown[], Reply>(call: (...args: Args) => Promise<Reply>) {
    return answered((...args: Args) => travel().then(() => call(...args)));
  }

  return {
    ...venue,
    place: answered((request) => {
      for (const { orderRef } of request.instructions) sentAt.set(orderRef, clock.now());
      return venue.place(request);
    }),
    cancel: answered(venue.cancel),
    cancelAll: answered(venue.cancelAll),
    replace: answered(venue.replace),
    setPersistence: answered(venue.setPersistence),
    listOrders: read(venue.listOrders),
    listEndedOrders: read(venue.listEndedOrders),
    funds: read(venue.funds),
    listSettledMarkets: read(venue.listSettledMarkets),
    listSettledBets: read(venue.listSettledBets),
    subscribe: (listener) => venue.subscribe((event) => void clock.after(ONE_WAY_MS, () => listener(event))),
  };
}
