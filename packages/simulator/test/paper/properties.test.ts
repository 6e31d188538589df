import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { CLASSIC, priceAt, takes } from '@greenbook/domain';
import * as fc from 'fast-check';
import { ANY_VERSION } from '../../src/paper/index.ts';
import { rig } from './rig.ts';

const runner = fc.integer({ min: 0, max: 1 });
const price = fc.integer({ min: 146, max: 153 }).map((tick) => priceAt(CLASSIC, tick));
const size = fc.integer({ min: 100, max: 30_000 });
const side = fc.constantFrom('BACK', 'LAY');
const terms = fc.constantFrom({}, {}, { persistence: 'PERSIST' }, { fillOrKill: { minFill: 100 } });
const step = (weight, name, ...parts) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...parts) });

const nth = (self, index) => {
  const orders = self.exchange.orders();
  return orders[index % orders.length]?.betId ?? 'none';
};

const ACTIONS = {
  place: (self, side, size, price, runner, terms) => self.place(side, size, price, { runner, ...terms }),
  offer: (self, runner, price, size) => self.market.setPrices(runner, price, price + 10, size),
  trade: (self, runner, price, size) => self.market.trade(runner, price, size),
  cancel: (self, index) => self.venue.cancel(self.market.marketId, [nth(self, index)]),
  move: (self, index, newPrice) =>
    self.venue.replace(self.market.marketId, ANY_VERSION, [{ betId: nth(self, index), newPrice }]),
  goal(self) {
    self.market.turnInPlay();
    self.market.goal();
    self.market.reopen();
  },
  async restart(self) {
    const before = [self.exchange.orders(), await self.venue.funds()];
    await self.restart();
    assert.deepEqual([self.exchange.orders(), await self.venue.funds()], before);
  },
};

const steps = fc.array(
  fc.oneof(
    step(8, 'place', side, size, price, runner, terms),
    step(5, 'offer', runner, price, size),
    step(4, 'trade', runner, price, size),
    step(2, 'cancel', fc.nat()),
    step(2, 'move', fc.nat(), price),
    step(1, 'goal'),
    step(1, 'restart'),
  ),
  { maxLength: 50, size: 'max' },
);

function assertSound(order) {
  const sizes = [order.sizeMatched, order.sizeRemaining, order.sizeCancelled, order.sizeLapsed, order.sizeVoided];
  assert.ok(sizes.every((each) => Number.isInteger(each) && each >= 0));
  assert.equal(
    sizes.reduce((sum, each) => sum + each),
    order.size,
  );
  if (order.sizeMatched > 0) assert.ok(takes(order.side, order.price, order.averagePriceMatched));
}

test('sizes add up, no bet matches worse than its price, and money is conserved', async () => {
  const property = fc.asyncProperty(steps, fc.integer({ min: 0, max: 2 }), async (script, winner) => {
    const self = await rig();
    for (const [name, ...parts] of script) {
      await ACTIONS[name](self, ...parts);
      self.exchange.orders().forEach(assertSound);
    }
    await setImmediate();
    const orders = self.exchange.orders();
    const reported = new Map(self.events.flatMap((event) => event.orders ?? []).map((order) => [order.betId, order]));
    assert.deepEqual([...reported.values()], orders, 'every change was reported');
    const { exposure } = await self.venue.funds();

    self.exchange.feed.watch([self.market.marketId]);
    self.market.close([winner]);
    self.exchange.clearedOrders().forEach(assertSound);
    const exact = orders.reduce((sum, { side, selectionId, sizeMatched, averagePriceMatched }) => {
      const returned = selectionId === 101 + winner ? (sizeMatched * averagePriceMatched) / 100 : 0;
      return sum + (side === 'BACK' ? returned - sizeMatched : sizeMatched - returned);
    }, 0);
    const [{ profit, commission } = { profit: 0, commission: 0 }] = await self.venue.listSettledMarkets({
      from: 0,
      to: Infinity,
    });
    assert.ok(Math.abs(profit - exact) <= orders.length / 2 + 1e-6);
    assert.ok(-profit <= exposure, 'no loss exceeds the exposure');
    assert.deepEqual(await self.venue.funds(), { available: 100_000 + profit - commission, exposure: 0 });
  });
  await fc.assert(property, { seed: 5, numRuns: 200 });
});

test('bets never match more than has been offered or traded', async () => {
  const oneSided = fc.array(
    fc.oneof(
      step(3, 'place', size, price),
      step(3, 'offer', size, price),
      step(1, 'trade', size, price),
      step(1, 'poll'),
    ),
    { maxLength: 40, size: 'max' },
  );
  const property = fc.asyncProperty(oneSided, async (script) => {
    const self = await rig();
    const shown = new Map();
    let supplied = 0;
    for (const [name, size, price] of script) {
      if (name === 'place') await self.place('BACK', size, price);
      if (name === 'trade') {
        supplied += size / 2;
        self.market.trade(0, price, size);
      }
      if (name === 'offer') {
        supplied += Math.max(0, size - (shown.get(price) ?? 0));
        shown.set(price, size);
      }
      self.market.setOffers(0, { back: [...shown] });
      assert.ok(self.exchange.orders().reduce((sum, order) => sum + order.sizeMatched, 0) <= supplied);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 200 });
});
