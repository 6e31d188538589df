import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayedOffers } from '@greenbook/domain';
import { TYPICAL_LATENCY } from '../../src/paper/index.ts';
import { rig } from './rig.ts';

const offering = (back, lay = []) => ({ offers: [{ back, lay }] });

test('the same displayed money is matched once, however often it is polled', async () => {
  const { market, bet } = await rig(offering([[300, 1000]]));
  const back = await bet('BACK', 5000, 300);
  for (let poll = 0; poll < 5; poll++) market.setOffers(0, { back: [[300, 1000]] });
  assert.equal(back().sizeMatched, 1000);
  assert.equal((await bet('BACK', 500, 300))().sizeMatched, 0);

  market.setOffers(0, { back: [[300, 1400]] });
  assert.equal(back().sizeMatched, 1400, 'new money at the price is there to take');
  market.setOffers(0, { back: [] });
  market.setOffers(0, { back: [[300, 1000]] });
  assert.equal(back().sizeMatched, 2400, 'and so is money that arrives after the level has emptied');
});

test('a resting bet matches at its own price when a better offer arrives', async () => {
  const { market, bet } = await rig();
  const back = await bet('BACK', 10_000, 101);
  market.setOffers(0, { back: [[102, 20_000]] });
  assert.deepEqual([back().sizeMatched, back().averagePriceMatched], [10_000, 101]);
});

test('money that filled a resting bet does not fill it again when it trades', async () => {
  const { market, bet } = await rig();
  const back = await bet('BACK', 5000, 300);
  market.setOffers(0, { back: [[300, 1000]] });
  market.trade(0, 300, 2000, { back: [] });
  assert.equal(back().sizeMatched, 1000);
});

test('the rest of a bet that took an offer waits with nothing ahead, and all later volume counts', async () => {
  const { market, bet } = await rig(offering([[300, 1000]]));
  const back = await bet('BACK', 5000, 300);
  market.trade(0, 300, 2600, { back: [] });
  assert.equal(back().sizeMatched, 2300);
});

test('a backer who came for money that we took meets our own lay there', async () => {
  const { market, bet } = await rig(offering([[300, 1000]]));
  await bet('BACK', 1000, 300);
  const lay = await bet('LAY', 1000, 300);
  market.trade(0, 300, 2000, { back: [] });
  assert.equal(lay().sizeMatched, 1000);
});

test('a market that turns in play with no suspension lapses, keeps and delays as any other', async () => {
  const { market, bet, place, clock } = await rig(offering([[290, 5000]]));
  const lapsing = await bet('BACK', 1000, 300);
  const kept = await bet('BACK', 1000, 300, { persistence: 'PERSIST' });
  const marketVersion = market.book.version;
  market.update((book) => Object.assign(book, { inPlay: true, betDelaySeconds: 5, version: marketVersion + 1 }));
  assert.deepEqual([lapsing().sizeLapsed, kept().sizeRemaining], [1000, 1000]);

  const answers = [];
  for (const options of [{ marketVersion }, {}])
    void place('BACK', 1000, 290, options).then((each) => answers.push(each));
  await clock.advance(4999);
  assert.deepEqual(answers, []);
  await clock.advance(1);
  assert.deepEqual(
    answers.map(({ status, code }) => code ?? status),
    ['BET_TAKEN_OR_LAPSED', 'accepted'],
  );
});

test('fill or kill matches what it may at once, and nothing later', async () => {
  for (const [fillOrKill, matched] of [
    [{ minFill: 100 }, 9969],
    [{}, 0],
  ]) {
    const { market, bet } = await rig(offering([[250, 9969]]));
    const back = await bet('BACK', 100_000, 250, { fillOrKill });
    market.trade(0, 250, 50_000, { back: [[250, 500_000]] });
    const { sizeMatched, sizeCancelled, sizeRemaining } = back();
    assert.deepEqual([sizeMatched, sizeCancelled, sizeRemaining], [matched, 100_000 - matched, 0]);
  }
});

test('the price of a fill-or-kill bet bounds its average', async () => {
  const { bet } = await rig(
    offering([
      [310, 1000],
      [290, 5000],
    ]),
  );
  const back = await bet('BACK', 5000, 300, { fillOrKill: { minFill: 100 } });
  assert.deepEqual([back().sizeMatched, back().averagePriceMatched], [2000, 300]);
});

test('traded volume counts both sides, and clears the queue first', async () => {
  const { market, bet } = await rig(offering([], [[300, 10_000]]));
  const back = await bet('BACK', 2000, 300);
  market.trade(0, 300, 10_005);
  assert.equal(back().sizeMatched, 0);
  market.trade(0, 300, 12_000);
  assert.equal(back().sizeMatched, 1002);
  market.trade(0, 298, 50_000);
  assert.equal(back().sizeMatched, 1002, 'trades at a lower price never reach it');
  market.trade(0, 305, 1);
  assert.equal(back().sizeMatched, 1003, 'the odd half penny is carried');
});

test('a traded ladder that arrives late is not taken for new trades', async () => {
  const { market, bet } = await rig();
  market.update((book) => (book.runners[0].totalMatched = 90_000));
  const back = await bet('BACK', 2000, 300);
  market.trade(0, 300, 90_000);
  assert.equal(back().sizeMatched, 0);
  market.trade(0, 300, 1000);
  assert.equal(back().sizeMatched, 500);
});

test('money cancelled ahead of a bet moves it up, and money behind it does not move it back', async () => {
  const { market, bet } = await rig(offering([[300, 10_000]]));
  const lay = await bet('LAY', 2000, 300);
  market.setOffers(0, { back: [[300, 1000]] });
  market.setOffers(0, { back: [[300, 90_000]] });
  market.trade(0, 300, 3000);
  assert.equal(lay().sizeMatched, 500);
});

test('own bets fill by price, then time, and share the volume', async () => {
  const { market, bet } = await rig();
  const bets = [await bet('BACK', 1000, 305), await bet('BACK', 1000, 300), await bet('BACK', 1000, 300)];
  market.trade(0, 305, 3000);
  assert.deepEqual(
    bets.map((each) => each().sizeMatched),
    [0, 1000, 500],
  );
});

test('a bet takes each level at that level’s price, cross-matched ones too', async () => {
  const { bet } = await rig({
    offers: [
      {
        back: [
          [300, 500],
          [290, 500],
        ],
        virtualBack: [
          [310, 1000],
          [300, 1000],
        ],
      },
    ],
  });
  const back = await bet('BACK', 5000, 290);
  assert.deepEqual([back().sizeMatched, back().averagePriceMatched], [2500, 302]);
});

test('the trader’s own back and lay match each other', async () => {
  const { bet } = await rig();
  const back = await bet('BACK', 1000, 300);
  const lay = await bet('LAY', 400, 320);
  assert.deepEqual([back().sizeMatched, lay().sizeMatched, lay().averagePriceMatched], [400, 400, 300]);
});

test('the book shows own bets and lacks taken money, and is otherwise the source’s', async () => {
  const { market, bet, exchange, venue } = await rig(
    offering(
      [
        [300, 1000],
        [298, 700],
      ],
      [[310, 900]],
    ),
  );
  const seen = () => exchange.feed.book(market.marketId);
  let told = 0;
  exchange.feed.subscribe(() => told++);
  exchange.feed.watch([market.marketId]);
  assert.equal(seen(), market.book);

  told = 0;
  await bet('BACK', 1500, 300);
  const [runner, other] = seen().runners;
  assert.equal(told, 1);
  assert.deepEqual(displayedOffers(runner, 'BACK'), { prices: [298], sizes: [700] });
  assert.deepEqual(displayedOffers(runner, 'LAY'), { prices: [300, 310], sizes: [500, 900] });
  assert.notEqual(runner.revision, market.book.runners[0].revision);
  assert.equal(other, market.book.runners[1]);
  assert.deepEqual(market.book.runners[0].availableToBack.sizes, [1000, 700]);

  await venue.cancelAll('account');
  assert.deepEqual(seen().runners[0].availableToLay.prices, [310]);
  market.setOffers(0, { back: [[298, 700]] });
  assert.equal(seen(), market.book);
});

test('a bet meets the book as it stands after the latency and the bet delay, with its money set aside', async () => {
  const script = { ...offering([[300, 1000]]), inPlay: true, betDelaySeconds: 5 };
  const { market, place, clock, venue } = await rig(script, { latency: TYPICAL_LATENCY });
  const placing = place('BACK', 1000, 300);
  await clock.advance(5119);
  assert.deepEqual(await venue.listOrders({}), []);
  assert.deepEqual(await venue.funds(), { available: 99_000, exposure: 1000 });
  market.setOffers(0, { back: [[300, 400]] });
  await clock.advance(1);
  assert.equal((await placing).order.sizeMatched, 400);
});
