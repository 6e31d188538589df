import assert from 'node:assert/strict';
import { startServer } from '@greenbook/server';
import { startFakeProvider } from '@greenbook/server/testing';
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
        await app.expectText('match-focus', 'Real Valdemora CF v CD Montesol');
        await app.expectVisible(`market-row-${nextWeek.marketId}`);
        await app.expectCount(ROWS, 1);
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
