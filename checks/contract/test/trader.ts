import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { ManualClock } from '@greenbook/engine/testing';
import { createScriptedMarkets } from '@greenbook/simulator';

const STEP_MS = 50;
const PATIENCE_MS = 30_000;

/** Uses a venue through its port alone, moving the clock for as long as it waits. */
export async function trader(context, openVenue, script = {}) {
  const clock = new ManualClock(Date.UTC(2026, 5, 1, 12), setImmediate);
  const markets = createScriptedMarkets(clock);
  const market = markets.add(script);
  const { venue, voidBet, close } = await openVenue(clock, markets);
  context.after(close);

  async function until(condition) {
    for (let waited = 0; !condition(); waited += STEP_MS) {
      assert.ok(waited < PATIENCE_MS, `Waited in vain for ${condition}`);
      await clock.advance(STEP_MS);
    }
  }

  async function call(method, ...parts) {
    let done = false;
    const answer = venue[method](...parts);
    const finish = () => (done = true);
    answer.then(finish, finish);
    await until(() => done);
    return answer;
  }

  const events = [];
  venue.subscribe((event) => events.push(event));
  await clock.advance(STEP_MS);
  let refs = 0;

  const instruction = (side, size, price, more = {}) => ({
    ...market.runner(0),
    side,
    size,
    price,
    orderRef: `ref${++refs}`,
    persistence: 'LAPSE',
    ...more,
  });
  const place = (instructions, on = market, marketVersion = on.book.version) =>
    call('place', { marketId: on.marketId, marketVersion, instructions });

  return {
    clock,
    markets,
    market,
    voidBet,
    call,
    instruction,
    place,
    async bet(side, size, price, { on, ...more } = {}) {
      const [outcome] = await place([instruction(side, size, price, more)], on);
      assert.equal(outcome.status, 'accepted', outcome.code);
      return outcome.order;
    },
    /** The venue may list an ended bet as current or only as ended, but one list must have it. */
    async read(betId) {
      const orders = [...(await call('listOrders', {})), ...(await call('listEndedOrders', { betIds: [betId] }))];
      return orders.find((order) => order.betId === betId);
    },
    reported: (isIt) => until(() => events.some((event) => event.orders?.some(isIt))),
  };
}
