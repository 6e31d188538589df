import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestPrice, isOnLadder, SPORT } from '@greenbook/domain';
import { ManualClock } from '@greenbook/engine/testing';
import * as fc from 'fast-check';
import { catalogueOf, createGeneratedDay, createScriptedMarkets, mergeSources } from '../../src/index.ts';

const MINUTE = 60_000;
const NOON = Date.UTC(2027, 2, 1, 12);
const anyTime = fc.integer({ min: NOON, max: NOON + 400 * 1440 * MINUTE });
const runs = (numRuns) => ({ numRuns, seed: 7 });

function dayAt(time, seed = 1, fixtures?) {
  const clock = new ManualClock(time, () => Promise.resolve());
  const day = createGeneratedDay({ clock, seed, fixtures });
  const markets = day.list().map(({ market }) => market);
  const open = ({ marketId }) => {
    day.feed.watch([marketId]);
    return day.feed.book(marketId);
  };
  return { clock, day, markets, open };
}

const withoutRevisions = (book) => JSON.parse(JSON.stringify(book, (key, value) => (key === 'revision' ? 0 : value)));
const winners = (market, book) =>
  market.runners.filter((_, i) => book.runners[i].status === 'WINNER').map(({ name }) => name);
/** The chance that a runner's two best prices allow. */
const chances = (runner) => [100 / (bestPrice(runner, 'LAY') ?? Infinity), 100 / (bestPrice(runner, 'BACK') ?? 100)];

test('at any time of day, soccer, tennis and cricket are in play and a race is minutes from settling', async () => {
  await fc.assert(
    fc.property(anyTime, (time) => {
      const listed = dayAt(time).day.list();
      for (const sportId of [SPORT.soccer, SPORT.cricket]) {
        assert.ok(listed.some(({ summary }) => summary.sportId === sportId && summary.inPlay));
      }
      assert.ok(listed.some(({ summary }) => summary.sportId === SPORT.tennis && summary.startTime <= time));
      const { market } = listed.find(
        ({ market }) => market.marketType === 'WIN' && market.startTime > time && market.startTime <= time + 2 * MINUTE,
      );
      assert.equal(winners(market, dayAt(time + 4 * MINUTE).open(market)).length, 1);
    }),
    runs(40),
  );
});

test('a market opened afresh equals one that was watched all along', async () => {
  await fc.assert(
    fc.asyncProperty(anyTime, fc.nat(), fc.integer({ min: 1, max: 3 * MINUTE }), async (time, choice, wait) => {
      const { clock, markets, open } = dayAt(time);
      const soon = markets.filter(({ startTime }) => startTime < time + 3 * MINUTE);
      const market = soon[choice % soon.length];
      const book = open(market);
      await clock.advance(wait);
      assert.deepEqual(withoutRevisions(dayAt(time + wait).open(market)), withoutRevisions(book));
    }),
    runs(40),
  );
});

test('every book is sorted, on its ladder, uncrossed, and offers no sure win', async () => {
  await fc.assert(
    fc.property(anyTime, (time) => {
      const { markets, open } = dayAt(time);
      for (const market of markets) {
        const book = open(market);
        for (const { availableToBack: backs, availableToLay: lays, traded, totalMatched } of book.runners) {
          const rising = [...backs.prices.toReversed(), ...lays.prices];
          assert.ok(rising.every((price, i) => isOnLadder(market.ladder, price) && (i === 0 || price > rising[i - 1])));
          assert.ok([...backs.sizes, ...lays.sizes].every((size) => Number.isInteger(size) && size > 0));
          assert.ok(
            traded.sizes.every((size) => size % 2 === 0),
            'volume counts both sides',
          );
          assert.equal(
            traded.sizes.reduce((sum, size) => sum + size, 0),
            totalMatched,
          );
        }
        if (market.kind !== 'ODDS' || book.status !== 'OPEN') continue;
        const active = book.runners.filter(({ status }) => status === 'ACTIVE').map(chances);
        assert.ok(active.reduce((sum, [least]) => sum + least, 0) <= book.numberOfWinners + 1e-3, market.marketId);
        assert.ok(active.reduce((sum, [, most]) => sum + most, 0) >= book.numberOfWinners - 1e-3, market.marketId);
      }
    }),
    runs(4),
  );
});

test("a match's markets agree with each other and with the score", () => {
  let compared = 0;
  for (const time of [NOON + 7 * MINUTE, NOON + 500 * MINUTE]) {
    const { day, markets, open } = dayAt(time);
    for (const score of day.scores().filter(({ status }) => status === 'IN_PLAY')) {
      const runnersOf = (type) => {
        const market = markets.find(
          (each) => each.event.name === `${score.home} v ${score.away}` && each.marketType === type,
        );
        return market && open(market).runners.map((runner, i) => ({ ...market.runners[i], chances: chances(runner) }));
      };
      const scores = runnersOf('CORRECT_SCORE');
      const agree = (runner, names) => {
        if (!runner) return;
        const parts = scores.filter(({ name }) => names.test(name)).map((each) => each.chances);
        assert.ok(parts.reduce((sum, [least]) => sum + least, 0) <= runner.chances[1] + 1e-3);
        assert.ok(parts.reduce((sum, [, most]) => sum + most, 0) >= runner.chances[0] - 1e-3);
        compared++;
      };
      const homeWins = /^(1 - 0|2 - [01]|3 - [012]|Any Other Home Win)$/;
      agree(runnersOf('MATCH_ODDS')[0], homeWins);
      agree(runnersOf('MATCH_ODDS')[2], /^(\d) - \1$|Any Other Draw/);
      agree(runnersOf('OVER_UNDER_25')?.[0], /^(0 - [012]|1 - [01]|2 - 0)$/);
      agree(
        runnersOf('ASIAN_HANDICAP').find(({ name, handicap }) => name === score.home && handicap === -0.5),
        homeWins,
      );
      for (const { name, chances } of scores.slice(0, 16)) {
        const [home, away] = name.split(' - ').map(Number);
        if (home < score.homeScore || away < score.awayScore) assert.equal(chances[0], 0, `${name} cannot be laid`);
      }
    }
  }
  assert.ok(compared > 30);
});

test('a goal suspends the match, and a year later its markets still settle by the final score', async () => {
  const kickoff = new Date(NOON).toISOString();
  const final = dayAt(NOON + 120 * MINUTE)
    .day.scores()
    .find((score) => score.kickoff === kickoff);
  const { homeScore: home, awayScore: away } = final;
  assert.ok(final.status === 'FINISHED' && home + away > 0);

  const { clock, day, markets, open } = dayAt(NOON - MINUTE);
  const marketOf = (type) => markets.find((each) => each.event.name.startsWith(final.home) && each.marketType === type);
  const book = open(marketOf('MATCH_ODDS'));
  const goalsSeen = new Set();
  day.feed.subscribe(() => {
    if (book.suspendReason === 'Goal') goalsSeen.add(`${book.status} ${book.version}`);
  });
  await clock.advance(120 * MINUTE);
  assert.equal(goalsSeen.size, home + away);
  assert.ok([...goalsSeen].every((seen) => seen.startsWith('SUSPENDED')));

  const later = dayAt(NOON + 365 * 1440 * MINUTE);
  const winnerOf = (type) => winners(later.day.market(marketOf(type).marketId), later.open(marketOf(type)));
  assert.deepEqual(winnerOf('MATCH_ODDS'), [home === away ? 'The Draw' : home > away ? final.home : final.away]);
  assert.deepEqual(winnerOf('CORRECT_SCORE'), [`${home} - ${away}`]);
  assert.deepEqual(winnerOf('OVER_UNDER_25'), [`${home + away > 2 ? 'Over' : 'Under'} 2.5 Goals`]);
  assert.deepEqual(winnerOf('BOTH_TEAMS_TO_SCORE'), [home > 0 && away > 0 ? 'Yes' : 'No']);
});

test('favourites win about as often as their prices say, before the off and in running', () => {
  for (const sinceOff of [-5000, 50_000]) {
    let [expected, won] = [0, 0];
    for (let race = 0; race < 300; race++) {
      const off = NOON + race * 4 * MINUTE;
      const { markets, open } = dayAt(off + sinceOff);
      const market = markets.find((each) => each.startTime === off && each.marketType === 'WIN');
      const middles = open(market).runners.map((runner) =>
        bestPrice(runner, 'LAY') ? (chances(runner)[0] + chances(runner)[1]) / 2 : 0,
      );
      const favourite = middles.indexOf(Math.max(...middles));
      expected += middles[favourite];
      won += Number(dayAt(off + 2 * MINUTE).open(market).runners[favourite].status === 'WINNER');
    }
    assert.ok(Math.abs(won - expected) < 25, `${won} won, against ${expected}`);
  }
});

test("a runs line keeps its result secret until it closes, and ends on the line's last price", () => {
  const { day, markets } = dayAt(NOON);
  const line = markets.find(({ kind, startTime }) => kind === 'LINE' && startTime > NOON);
  assert.equal(day.lineResult(line.marketId), undefined);
  const runsScored = dayAt(NOON + 120 * MINUTE).day.lineResult(line.marketId);
  const [lastBall] = dayAt(line.startTime + 12 * MINUTE - 1000).open(line).runners;
  assert.ok(Math.abs(bestPrice(lastBall, 'BACK') - runsScored) <= 800);
});

test('nothing runs unless a market is watched', () => {
  let timers = 0;
  const clock = { now: () => NOON, after: () => (timers++, () => timers--) };
  const day = createGeneratedDay({ clock, seed: 1 });
  const [first, second] = day.list().map(({ market }) => market.marketId);
  assert.equal(timers, 0);
  day.feed.watch([first, second, '1.234']);
  assert.equal(timers, 2);
  day.stop();
  assert.equal(timers, 0);
  assert.equal(day.feed.book(first), undefined);
});

test('the given fixtures are played, and no team plays twice at once', () => {
  const { day } = dayAt(NOON, 1, [{ competition: 'Cup', home: 'Left FC', away: 'Right FC' }]);
  const teams = day.scores().flatMap(({ home, away }) => [home, away]);
  assert.ok(teams.includes('Left FC'));
  assert.equal(new Set(teams).size, teams.length);
});

test('merged sources are searched as one catalogue, and each feeds its own markets', async () => {
  const { clock, day, markets } = dayAt(NOON);
  const scripted = createScriptedMarkets(clock);
  const merged = mergeSources([scripted, day]);
  const catalogue = catalogueOf(merged);
  const { marketId } = scripted.add({ event: { id: '5', name: 'Atlético Norte v Bodø' } });
  const found = await catalogue.listMarkets({ text: 'BODO atlet' }, { sort: 'volume' });
  assert.deepEqual(
    found.markets.map((market) => market.marketId),
    [marketId],
  );
  assert.equal(await catalogue.countMarkets({}), markets.length + 1);
  assert.deepEqual((await catalogue.listMarketTypes({ sportIds: [SPORT.horseRacing] })).map(({ id }) => id).sort(), [
    'EACH_WAY',
    'PLACE',
    'WIN',
  ]);

  merged.feed.watch([marketId, markets[0].marketId]);
  assert.equal(merged.feed.book(marketId).marketId, marketId);
  assert.equal(merged.feed.book(markets[0].marketId), day.feed.book(markets[0].marketId));
  await clock.advance(200 * MINUTE);
  assert.deepEqual(await catalogue.getMarkets([markets[0].marketId]), []);
});
