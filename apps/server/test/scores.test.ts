import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import Fastify from 'fastify';
import { migrate } from '../src/database/migrate.ts';
import { openEmbedded, openPostgres } from '../src/database/open-database.ts';
import { cachedFeed } from '../src/scores/cached-feed.ts';
import { footballData } from '../src/scores/football-data.ts';
import { matchesOfDay, scoresRoute } from '../src/scores/scores-route.ts';
import { createScratchDatabase, providerRecord, startFakeProvider } from '../src/testing/index.ts';
import { POSTGRES } from './backend.ts';

const HOUR = 3_600_000;
const NOON = Date.parse('2030-04-06T12:00:00Z');
const { log } = Fastify();

let provider;
const fetchScores = () => footballData(provider.env.FOOTBALL_DATA_URL, provider.env.FOOTBALL_DATA_TOKEN);
const ask = async (now = NOON) => (await fetchScores()(now, new AbortController().signal)).matches;

beforeEach(async () => {
  provider = await startFakeProvider([{ id: 1, kickoff: NOON, goals: [1, 0] }]);
});
afterEach(() => provider.close());

test("the provider's statuses become the four of ours, and matches that will not be played are left out", async () => {
  const expected = {
    SCHEDULED: 'SCHEDULED',
    TIMED: 'SCHEDULED',
    IN_PLAY: 'IN_PLAY',
    EXTRA_TIME: 'IN_PLAY',
    PENALTY_SHOOTOUT: 'IN_PLAY',
    PAUSED: 'PAUSED',
    SUSPENDED: 'PAUSED',
    FINISHED: 'FINISHED',
    AWARDED: 'FINISHED',
  };
  provider.matches = [...Object.keys(expected), 'POSTPONED', 'CANCELLED'].map((status, id) => ({
    id,
    kickoff: NOON,
    status,
  }));
  assert.deepEqual(
    (await ask()).map(({ status }) => status),
    Object.values(expected),
  );
});

test('a match has a minute only when the plan gives one and it is under way', async () => {
  provider.matches = [{}, { minute: 37 }, { minute: '90' }, { minute: 90, status: 'FINISHED' }].map((more, id) => ({
    id,
    kickoff: NOON,
    goals: [1, 0],
    ...more,
  }));
  const matches = await ask();
  assert.deepEqual(
    matches.map(({ minute }) => minute),
    [null, 37, 90, null],
  );
  assert.deepEqual(matches[1], {
    matchId: 1,
    competition: 'Albion Premier League',
    home: 'Ashcombe FC',
    away: 'Northwick FC',
    homeScore: 1,
    awayScore: 0,
    status: 'IN_PLAY',
    minute: 37,
    kickoff: '2030-04-06T12:00:00Z',
  });
});

test('penalties are not goals, and an odd record or an undrawn tie costs only itself', async () => {
  const score = {
    duration: 'PENALTY_SHOOTOUT',
    fullTime: { home: 7, away: 6 },
    regularTime: { home: 1, away: 1 },
    extraTime: { home: 1, away: 1 },
  };
  const matches = [
    { ...providerRecord({ id: 1, kickoff: NOON }), score },
    { id: 'x' },
    providerRecord({ id: 3, kickoff: NOON, home: null }),
  ];
  provider.misbehave = (response) => response.end(JSON.stringify({ matches }));
  assert.deepEqual(
    (await ask()).map(({ homeScore, awayScore }) => [homeScore, awayScore]),
    [[2, 2]],
  );
});

test('one request gives each time zone the whole of its own day, at any hour', async () => {
  provider.matches = Array.from({ length: 24 * 8 }, (_, id) => ({
    id,
    kickoff: NOON + (id - 96) * HOUR,
    status: 'FINISHED',
  }));
  for (const now of [NOON - 12 * HOUR, NOON - HOUR, NOON + 11.9 * HOUR]) {
    const matches = await ask(now);
    for (const [timeZone, offset] of [
      ['Pacific/Kiritimati', 14],
      ['UTC', 0],
      ['Pacific/Pago_Pago', -11],
    ]) {
      const midnight = Math.floor((now + offset * HOUR) / (24 * HOUR)) * 24 * HOUR - offset * HOUR;
      const kickoffs = matchesOfDay(matches, timeZone, now).map(({ kickoff }) => Date.parse(kickoff));
      assert.deepEqual(
        kickoffs,
        Array.from({ length: 24 }, (_, hour) => midnight + hour * HOUR),
      );
    }
  }
});

test('a match in play outlasts midnight, but not one whose status has stuck', async () => {
  const now = NOON + 12.5 * HOUR;
  provider.matches = [1, 9].map((id) => ({ id, kickoff: now - id * HOUR }));
  assert.deepEqual(
    matchesOfDay(await ask(now), 'UTC', now).map(({ matchId }) => matchId),
    [1],
  );
});

for (const postgres of [false, true]) {
  describe(`the shared cache on ${postgres ? 'PostgreSQL' : 'PGlite'}`, {
    skip: postgres && !POSTGRES && 'set TEST_DATABASE_URL',
  }, () => {
    let scratch, database, now, copies;
    const copy = (options) => {
      copies.push(
        cachedFeed({ db: database.db, provider: fetchScores(), log, now: () => now, patienceMs: 60_000, ...options }),
      );
      return copies.at(-1);
    };
    const summary = async (feed) => {
      const { matches, delayed, fetchedAt } = await feed.latest();
      return { goals: matches[0].homeScore, delayed, age: now - fetchedAt };
    };

    before(async () => {
      scratch = postgres ? await createScratchDatabase(POSTGRES) : undefined;
      database = postgres ? openPostgres(scratch.url, log) : await openEmbedded(null);
      await migrate(database.db);
    });
    beforeEach(async () => {
      [now, copies] = [NOON, []];
      await database.db.updateTable('scores_cache').set({ matches: null, next_fetch_at: 0, failures: 0 }).execute();
    });
    afterEach(() => Promise.all(copies.map((each) => each.close())));
    after(async () => {
      await database.close();
      await scratch?.drop();
    });

    test('many callers on two copies cost the provider three requests a minute, and all see the goal', async () => {
      const both = [copy(), copy()];
      for (let seconds = 0; seconds < 60; seconds += 5, now += 5000) {
        provider.matches[0].goals = [seconds, 0];
        const seen = await Promise.all([...both, ...both, ...both].map(summary));
        for (const each of seen)
          assert.deepEqual(each, { goals: seconds - (seconds % 20), delayed: false, age: (seconds % 20) * 1000 });
      }
      assert.equal(provider.requests, 3);
    });

    for (const [fault, misbehave] of Object.entries({
      down: (response) => response.destroy(),
      failing: (response) => response.writeHead(500).end(),
      'not sending JSON': (response) => response.end('<html>'),
      'sending another shape': (response) => response.end('{"matches":[{"game":1}]}'),
      redirecting: (response) => response.writeHead(302, { location: '/v4/other' }).end(),
    })) {
      test(`a provider that is ${fault} gives the last good scores, marked delayed until it recovers`, async () => {
        const feed = copy();
        await feed.latest();
        provider.misbehave = misbehave;
        now += 30_000;
        for (const each of [feed, copy()])
          assert.deepEqual(await summary(each), { goals: 1, delayed: true, age: 30_000 });
        assert.equal(provider.requests, 2);
        provider.misbehave = undefined;
        now += 20_000;
        assert.deepEqual(await summary(feed), { goals: 1, delayed: false, age: 0 });
      });
    }

    test('a provider that hangs holds no caller up', async () => {
      await copy().latest();
      const asked = new Promise((resolve) => {
        provider.misbehave = resolve;
      });
      now += 30_000;
      const feed = copy({ patienceMs: 1 });
      void feed.latest();
      await asked;
      assert.deepEqual(await summary(feed), { goals: 1, delayed: true, age: 30_000 });
    });

    test('after a 429 no copy asks again until the provider says so', async () => {
      provider.misbehave = (response) => response.writeHead(429, { 'x-requestcounter-reset': '55' }).end();
      assert.equal(await copy().latest(), null);
      provider.misbehave = undefined;
      now += 54_000;
      assert.equal(await copy().latest(), null);
      now += 1000;
      assert.equal((await summary(copy())).delayed, false);
      assert.equal(provider.requests, 2);
    });

    test('the route gives source, age and delay in headers, and refuses an unknown time zone', async () => {
      const app = Fastify();
      scoresRoute(app, copy());
      now = Date.now() - 90_000;
      provider.matches = [{ id: 1, kickoff: now, goals: [1, 0] }];
      const fresh = await app.inject('/scores/today?tz=Asia/Tokyo');
      assert.deepEqual(
        [fresh.headers['x-scores-source'], fresh.headers['x-scores-delayed']],
        ['football-data.org', 'false'],
      );
      provider.close();
      now += 90_000;
      const late = await app.inject('/scores/today?tz=Asia/Tokyo');
      assert.deepEqual([late.json()[0].homeScore, late.headers['x-scores-delayed']], [1, 'true']);
      assert.ok(Number(late.headers['x-scores-age']) >= 90);
      assert.equal((await app.inject('/scores/today?tz=Middle/Earth')).statusCode, 400);
    });
  });
}
