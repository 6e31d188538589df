import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asMatched, asUnmatched } from '@greenbook/domain';
import { firingText, nextCheckFor, waitText } from '../src/index.ts';
import { format, OFF, race } from './market.ts';

const when = (...conditions) => race({ if: conditions });
const BACK_ASH = { selectionId: 1, handicap: 0, side: 'BACK', price: 400, size: 1000 };

test('runners are chosen by rank, card, name, hand and holding, and never a non-runner', () => {
  const choices = [
    [{ type: 'rank', from: 1, to: 2 }, [2, 1], [1, 3]],
    [{ type: 'card', position: 3 }, [3], [3]],
    [{ type: 'name', name: ' birch' }, [2], []],
    [{ type: 'picked', runners: [{ selectionId: 2, name: 'Birch' }] }, [2], []],
    [{ type: 'held' }, [1], [1]],
  ];
  for (const [runners, before, after] of choices) {
    const { at, book, firesOn } = race({ runners });
    at.bets = [asMatched(BACK_ASH)];
    assert.deepEqual(firesOn(), before);
    book.runners[1].status = 'REMOVED';
    assert.deepEqual(firesOn(), after);
  }
});

test('each measure of the market and the position reads its own figure', () => {
  const readings = [
    [{ type: 'secondsToOff' }, 100],
    [{ type: 'price', price: 'lay' }, 3.05],
    [{ type: 'spread' }, 1],
    [{ type: 'runnerVolume' }, 12.5],
    [{ type: 'marketVolume' }, 99],
    [{ type: 'weightOfMoney' }, 75],
    [{ type: 'bookPercent', price: 'back' }, 95.8],
    [{ type: 'runners' }, 3],
    [{ type: 'profitIfWins' }, 30],
    [{ type: 'profitIfLoses' }, -10],
    [{ type: 'profitIfClosed' }, 3.11],
    [{ type: 'unmatchedBets' }, 1],
  ];
  for (const [measure, value] of readings) {
    for (const [is, fires] of Object.entries({ exactly: [1], atLeast: [1], atMost: [1], above: [], below: [] })) {
      const { at, book, firesOn } = race({ runners: { type: 'card', position: 1 }, if: [{ ...measure, is, value }] });
      book.totalMatched = 9900;
      book.runners[0].totalMatched = 1250;
      at.bets = [asMatched(BACK_ASH), asUnmatched(BACK_ASH)];
      assert.deepEqual(firesOn(), fires, `${measure.type} ${is}`);
    }
  }
});

test('what is not known fires nothing, also under not', () => {
  const short = { type: 'price', price: 'back', is: 'below', value: 2.5 };
  const expected = [
    [{ type: 'not', of: [short] }, [1]],
    [{ type: 'not', of: [{ type: 'all', of: [short, { type: 'inPlay' }] }] }, [1, 2, 3]],
    [{ type: 'any', of: [short, { type: 'spread', is: 'exactly', value: 1 }] }, [1, 2]],
  ];
  for (const [condition, runners] of expected) {
    const { price, firesOn } = when(condition);
    price(3, undefined, 820);
    assert.deepEqual(firesOn(), runners);
  }
});

test('a move is measured over its period, and not across a gap or a non-runner', () => {
  const breaks = [
    () => [1],
    ({ past }) => void past.interrupt(),
    ({ book }) => void (book.runners[2].status = 'REMOVED'),
  ];
  for (const between of breaks) {
    const market = when({ type: 'move', price: 'back', seconds: 10, is: 'atMost', value: -2 });
    assert.deepEqual(market.firesOn(), []);
    const expected = between(market) ?? [];
    market.price(1, 296, 298);
    assert.deepEqual(market.firesOn(9), []);
    assert.deepEqual(market.firesOn(1), expected);
    assert.deepEqual(market.firesOn(9), []);
  }
});

test('highs and lows count from the opening of the window', () => {
  for (const [type, before, after] of [
    ['belowHigh', 400, 294],
    ['aboveLow', 200, 315],
  ]) {
    const condition = { type, price: 'lastTraded', is: 'atLeast', value: 3 };
    const { price, firesOn } = race({ when: { type: 'beforeOff', seconds: 60 }, if: [condition] });
    price(1, before, before + 10);
    firesOn();
    price(1, 300, 305);
    assert.deepEqual(firesOn(40), []);
    price(1, after, after + 10);
    assert.deepEqual(firesOn(1), [1]);
  }
});

test('the off and a suspension are timed, and an off that was not seen is not known', () => {
  const conditions = [
    { type: 'moveSinceOff', price: 'back', is: 'atLeast', value: 2 },
    { type: 'secondsInPlay', is: 'atLeast', value: 20 },
    { type: 'secondsSinceSuspension', is: 'atLeast', value: 5 },
  ];
  for (const seen of [true, false]) {
    const { book, price, firesOn } = when(...conditions);
    if (seen) firesOn();
    book.inPlay = true;
    firesOn(100);
    price(1, 310, 315);
    assert.deepEqual(firesOn(19), []);
    book.status = 'SUSPENDED';
    assert.deepEqual(firesOn(1), []);
    book.status = 'OPEN';
    assert.deepEqual(firesOn(1), []);
    assert.deepEqual(firesOn(5), seen ? [1] : []);
  }
});

test('a rule fires as often as it may, and no sooner', () => {
  const { at, firesOn, decide } = race({ times: 2, waitSeconds: 5 });
  at.fired = [{ rule: 'A', runners: ['1:0'], at: at.now }];
  assert.deepEqual(firesOn(4), [2, 3]);
  assert.deepEqual(firesOn(1), [1, 2, 3]);
  at.fired = ['1:0', '2:0', '3:0'].flatMap((key) => Array(2).fill({ rule: 'A', runners: [key], at: 0 }));
  assert.deepEqual(decide(), { wait: { for: 'nothing' } });
});

test('a rule can wait for another, on its runner or anywhere in the market', () => {
  for (const [on, runners] of Object.entries({ runner: [2], market: [1, 2, 3] })) {
    const { at, firesOn } = race({ times: 2, if: [{ type: 'fired', rule: 'A', on }] });
    assert.deepEqual(firesOn(), []);
    at.fired = [{ rule: 'A', runners: ['2:0'], at: 0 }];
    assert.deepEqual(firesOn(), runners);
  }
});

test("bets are priced on other people's money and sized in each mode", () => {
  const legOf = (action, change = () => {}, fields = {}) => {
    const market = race({ runners: { type: 'card', position: 1 }, do: [action] }, fields);
    change(market);
    const [{ price, size, bspLiability }] = market.decide().firings[0].steps[0].legs;
    return bspLiability ?? [price, size];
  };
  assert.deepEqual(legOf({ type: 'lay', at: 'back', ticks: -1, stake: 9.9, staking: 'liabilityFixed' }), [298, 500]);
  assert.deepEqual(legOf({ type: 'back', at: 'lay', stake: 1.5, staking: 'percentBalance' }), [305, 1500]);
  assert.equal(legOf({ type: 'lay', at: 'startingPrice', stake: 12, staking: 'liabilityFixed' }), 1200);
  const back = { type: 'back', at: 'back', stake: 2 };
  const crossMatched = ({ book }) => (book.runners[0].virtualToBack = { prices: [305], sizes: [100] });
  assert.deepEqual(legOf(back, crossMatched), [305, 200]);
  assert.deepEqual(legOf(back, crossMatched, { offers: 'real' }), [300, 200]);
  const ownLay = ({ at, book }) => {
    book.runners[0].availableToBack = { prices: [300, 298], sizes: [500, 500] };
    at.resting = [asUnmatched({ ...BACK_ASH, side: 'LAY', price: 300, size: 500 })];
  };
  assert.deepEqual(legOf(back, ownLay), [298, 200]);
});

test('a dutch takes the runners that pass together', () => {
  const short = { type: 'price', price: 'back', is: 'below', value: 5 };
  const { decide, price } = race({
    per: 'market',
    if: [short],
    do: [{ type: 'dutch', mode: 'totalStake', amount: 10 }],
  });
  assert.deepEqual(
    decide().firings[0].steps[0].legs.map(({ size }) => size),
    [400, 600],
  );
  price(1, 600, 620);
  assert.equal(decide().wait.for, 'cannotDutch');
});

test('it says why it fires, what it waits for, and when time alone could change that', () => {
  const spread = { type: 'spread', is: 'atLeast', value: 2 };
  const rule = { when: { type: 'beforeOff', seconds: 60 }, if: [spread], do: [{ type: 'lay', at: 'lay', stake: 2 }] };
  const { strategy, at, decide, price } = race(rule);
  const waiting = () => waitText(strategy, 0, decide().wait, at, format);
  assert.equal(waiting(), 'Waiting until 60 s before the off.');
  assert.equal(nextCheckFor(strategy)(at), OFF - 60_000);
  const reason = firingText(strategy, 0, decide(40).firings[0], at, format);
  assert.equal(reason, 'lay 2. Birch for £2.00 at 2.04, as the spread is at least 2 ticks (2 ticks).');
  price(2, 200, 202);
  assert.equal(waiting(), 'Ash: waiting until the spread is at least 2 ticks (1 tick).');
  assert.equal(nextCheckFor(strategy)(at), Infinity);
});
