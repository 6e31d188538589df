import assert from 'node:assert/strict';
import { startServer } from '@greenbook/server';
import { type FakeMatch, startFakeProvider } from '@greenbook/server/testing';
import { expectBets, placeBet } from '../market-steps.ts';
import { matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, openTab, signIn, startPracticeOnly } from '../steps.ts';

const MINUTE = 60_000;
const ROWS = /^market-row-/;

export const scenarios: Scenario[] = [
  {
    name: 'check 10: tapping a live match opens its own markets, and its market shows the score, minute and age, even in a suspension',
    async run({ app, markets, exchange, backend }) {
      const startTime = Date.now() - 40 * MINUTE;
      const provider = await startFakeProvider([
        { id: 1, kickoff: startTime, home: 'Ashcombe United FC', away: '1. FC Rötbach 05', goals: [2, 1], minute: 37 },
        {
          id: 2,
          kickoff: startTime,
          home: 'Real Valdemora CF',
          away: 'CD Montesol',
          goals: [0, 0],
          competition: 'Liga Meridiana',
        },
        { id: 3, kickoff: startTime, status: 'FINISHED', home: 'Ashcombe Rangers', away: 'Brighton', goals: [1, 1] },
      ]);
      const server = await startServer({ port: 0, dataDir: null, env: { ...provider.env, LOG_LEVEL: 'silent' } });
      try {
        backend.use(server.url);
        const men = markets.add({ event: 'Ashcombe Utd v Rotbach', startTime, inPlay: true });
        markets.add({
          event: 'Ashcombe Utd v Rotbach',
          startTime,
          name: 'Both teams to score?',
          marketType: 'BOTH_TEAMS_TO_SCORE',
        });
        markets.add({ event: 'Ashcombe Utd (W) v Rotbach (W)', startTime, inPlay: true });
        const nextWeek = markets.add({ event: 'Valdemora v Portoluce', startTime: startTime + 7 * 24 * 60 * MINUTE });
        await signIn(app);

        await openTab(app, 'scores');
        await app.expectVisible({ text: 'Liga Meridiana' });
        await app.expectText('match-1', /37′\s*Ashcombe United FC\s*2\s*1\. FC Rötbach 05\s*1/);
        await app.expectText('match-2', 'In play');
        await app.expectText('scores-credit', 'Football data provided by the Football-Data.org API');
        await app.tap('match-1');
        await app.expectText('match-focus', 'Ashcombe Utd v Rotbach');
        await app.expectCount(ROWS, 2);

        await openMarket(app, men);
        await app.expectText('market-news', /2–1\s*37′\s*\d+s ago/);
        await matchedElsewhere(exchange, men, 0, 'BACK', 1000, 300);
        men.suspend('Goal');
        await app.expectText('market-state', 'Suspended: Goal');
        for (const figure of ['score', 'score-age', 'market-worst']) await app.expectInView(figure);
        await app.back();

        // No event fits this one, so it is searched for by name.
        await openTab(app, 'scores');
        await app.tap('match-2');
        await app.expectText('match-focus', /No market found for Real Valdemora CF v CD Montesol.*other matches/);
        await app.expectVisible(`market-row-${nextWeek.marketId}`);
        await app.expectCount(ROWS, 1);

        // This one is over, and another club of its town is in play.
        await openTab(app, 'scores');
        await app.tap('match-3');
        await app.expectText('match-focus', 'No market found for Ashcombe Rangers v Brighton');
        await app.expectText('empty', 'No open markets');
      } finally {
        provider.close();
        await server.close();
      }
    },
  },
  {
    name: 'a provider that refuses, fails or hangs leaves the last scores, marked delayed, and trading carries on',
    movesClock: true,
    async run({ app, markets, exchange, backend, advance }) {
      const startTime = Date.now() - 10 * MINUTE;
      const match: FakeMatch = { id: 1, kickoff: startTime, goals: [0, 0], minute: 10 };
      const provider = await startFakeProvider([match]);
      const env = { ...provider.env, LOG_LEVEL: 'silent' };
      let aheadMs = 0;
      const server = await startServer({ port: 0, dataDir: null, env, now: () => Date.now() + aheadMs });
      function wait(ms: number): Promise<void> {
        aheadMs += ms;
        return advance(ms);
      }
      const faults: NonNullable<typeof provider.misbehave>[] = [
        (reply) => reply.writeHead(403).end('{"message":"Your API token is invalid."}'),
        (reply) => reply.writeHead(500).end('<html>'),
        () => undefined,
      ];
      try {
        backend.use(server.url);
        const market = markets.add({
          event: 'Ashcombe v Northwick',
          startTime,
          offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }],
        });
        provider.misbehave = faults[0];
        await signIn(app);
        await openTab(app, 'scores');
        await app.expectText('scores-delayed', 'cannot be fetched just now');

        for (const [goals, fault] of faults.entries()) {
          provider.misbehave = undefined;
          match.goals = [goals, 0];
          const shown = new RegExp(`Ashcombe FC\\s*${goals}`);
          await wait(3 * MINUTE);
          await app.expectText('match-1', shown);
          await app.expectGone('scores-delayed');

          provider.misbehave = fault;
          const asked = provider.requests;
          await wait(MINUTE);
          await app.expectText('scores-delayed', 'the last that arrived');
          await app.expectText('match-1', shown);
          assert.equal(provider.requests, asked + 1);
        }
        await app.tap('match-1');
        await openMarket(app, market);
        await placeBet(app, { side: 'back', stake: '10' });
        await expectBets(exchange, ['BACK 1000@300 =1000']);
      } finally {
        provider.close();
        await server.close();
      }
    },
  },
  {
    name: 'sample scores say what they are and never show on a market, and a refused poll shows "Scores delayed"',
    movesClock: true,
    async run({ app, markets, backend, advance }) {
      const twin = markets.add({
        event: 'Ashcombe United v Northwick City',
        startTime: Date.now() - 40 * MINUTE,
        inPlay: true,
      });
      await signIn(app);
      backend.fail('/scores', 503);
      await openTab(app, 'scores');
      await app.expectText('scores-delayed', 'Scores delayed');
      backend.fail('/scores');
      await app.tap('scores-retry');
      await app.expectText('scores-sample', 'invented');
      await app.expectGone('scores-delayed');

      backend.fail('/scores', 429);
      await advance(MINUTE);
      await app.expectText('scores-delayed', 'Scores delayed');
      await app.expectText('match-900001', 'Ashcombe United');
      backend.fail('/scores');
      await advance(2 * MINUTE);
      await app.expectGone('scores-delayed');

      await app.tap('match-900001');
      await openMarket(app, twin);
      await app.expectText('market-news', 'No live score');

      // The tab and the market share one reading, and nothing is asked while neither shows.
      const polls = () => backend.requests.filter((request) => request.startsWith('GET /scores')).length;
      assert.equal(polls(), 4);
      await app.back();
      await advance(5 * MINUTE);
      await openTab(app, 'recent');
      assert.equal(polls(), 4);
    },
  },
  {
    name: 'signed-out practice has the scores of its own generated matches, with no server',
    movesClock: true,
    startsAt: '2027-01-06T12:00Z',
    async run({ app, backend }) {
      await startPracticeOnly(app);
      await openTab(app, 'scores');
      await app.tap('scores-view-inPlay');
      await app.tap({ id: /^match-\d/, index: 0 });
      await app.expectVisible('match-focus');
      await app.tap({ id: ROWS, index: 0 });
      await app.expectText('score', /^\d+–\d+$/);
      assert.deepEqual(backend.requests, []);
    },
  },
];
