import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { scorelineGrid } from '@greenbook/domain';
import { ManualClock } from '@greenbook/engine/testing';
import { createScriptedMarkets } from '@greenbook/simulator';
import { createStandIn } from '@greenbook/standin';

const QUOTED = [0, 1, 2, 3].flatMap((home) => [0, 1, 2, 3].map((away) => `${home} - ${away}`));
const LINES = [-1.5, -1.25, -1, -0.75, -0.5, -0.25, 0, 0.25, 0.5];
const result = (home, away) => (home === away ? 2 : home > away ? 0 : 1);
const only = (winner) => (home, away, index) => (index === winner(home, away) ? 'WINNER' : 'LOSER');

/** Each market's script, and the status that the exchange gives each runner at a score. */
const MARKETS = [
  [{}, only(result)],
  ...[0, 2, 8].map((goals) => [
    { marketType: `OVER_UNDER_${goals}5`, runners: [`Under ${goals}.5 Goals`, `Over ${goals}.5 Goals`] },
    only((home, away) => (home + away > goals ? 1 : 0)),
  ]),
  [
    { marketType: 'BOTH_TEAMS_TO_SCORE', runners: ['Yes', 'No'], commissionPercent: 2.5 },
    only((home, away) => (home && away ? 0 : 1)),
  ],
  [
    { marketType: 'CORRECT_SCORE', runners: [...QUOTED, 'Any Other Home Win', 'Any Other Away Win', 'Any Other Draw'] },
    only((home, away) => (Math.max(home, away) > 3 ? 16 + result(home, away) : 4 * home + away)),
  ],
  [
    {
      kind: 'HANDICAP',
      numberOfWinners: 0,
      runners: LINES.flatMap((line) => [
        { selectionId: 1, name: 'Home', handicap: line },
        { selectionId: 2, name: 'Away', handicap: 0 - line },
      ]),
    },
    (home, away, index) =>
      ['LOSER', 'REMOVED', 'WINNER'][1 + Math.sign((home - away + LINES[index >> 1]) * (index % 2 ? -1 : 1))],
  ],
];

async function quotedAndSettled(home, away) {
  const clock = new ManualClock(1_800_000_000_000, setImmediate);
  const source = createScriptedMarkets(clock);
  const exchange = await createStandIn({ clock, source, balance: 10_000_000 });
  const markets = MARKETS.map(([script]) => source.add(script));
  for (const market of markets) {
    for (const index of market.market.runners.keys()) {
      const side = index % 3 === 1 ? 'LAY' : 'BACK';
      const bet = {
        marketId: market.marketId,
        ...market.runner(index),
        side,
        price: 202 + 4 * index,
        size: 333 + 71 * index,
      };
      exchange.paper.fillBet((await exchange.placeElsewhere(bet)).betId);
    }
  }
  const positions = markets.map(({ market, book, marketId }) => ({
    market,
    book,
    orders: exchange.paper.orders().filter((order) => order.marketId === marketId),
  }));
  const quoted = scorelineGrid(positions, 6)[home][away];

  markets.forEach((market, i) =>
    market.update((book) => {
      for (const [index, runner] of book.runners.entries()) runner.status = MARKETS[i][1](home, away, index);
      book.status = 'CLOSED';
    }),
  );
  await clock.advance(1000);
  const profit = exchange.paper.clearedOrders().reduce((sum, order) => sum + order.profit, 0);
  const settled = { home, away, profit, profitAfterCommission: exchange.paper.balance() - 10_000_000 };
  exchange.stop();
  return [quoted, settled];
}

test('the scoreline grid equals the simulator’s settlement for every score up to 6-6', async () => {
  for (let home = 0; home <= 6; home++) {
    for (let away = 0; away <= 6; away++) assert.deepEqual(...(await quotedAndSettled(home, away)));
  }
});
