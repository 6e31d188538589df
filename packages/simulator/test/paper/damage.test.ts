import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { rig } from './rig.ts';

/** A win of 20 less 5% commission, and a bet resting in each of two other markets. */
async function traded() {
  const self = await rig();
  self.market.setPrices(0, 300, 305);
  await self.bet('BACK', 1000, 300);
  self.market.close([0]);
  for (const on of [self.markets.add(), self.markets.add()]) await self.bet('BACK', 1000, 5000, { on });
  await setImmediate();
  return self;
}

test('whichever practice record is damaged, and however, it is set aside and named once, and the rest open', async () => {
  const damages = [(text) => text.slice(0, -9), () => 'null', () => '{}'];
  for (const kind of ['account', 'market', 'desk', 'bet', 'result', 'cleared']) {
    for (const damage of damages) {
      const self = await traded();
      const { records } = self.journal;
      const [key, text] = [...records].find(([each]) => each.startsWith(`paper/${kind}/`));
      await self.restart(() => records.set(key, damage(text)));
      assert.match(self.exchange.damaged[0], /practice/, key);
      assert.equal(records.get(`damaged/${key}`), damage(text));
      assert.equal(self.exchange.balance(), 101_900);
      assert.equal(self.exchange.orders().length, ['market', 'desk', 'bet'].includes(kind) ? 1 : 2);
      await self.restart();
      assert.deepEqual([self.exchange.damaged, self.exchange.balance()], [[], 101_900]);
    }
  }
});
