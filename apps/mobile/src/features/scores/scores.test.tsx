import { sampleMatches } from '@greenbook/contract';
import { ManualClock } from '@greenbook/engine/testing';
import { screen } from '@testing-library/react-native';
import { signIn, startPhone, tap } from '../../../test/phone.tsx';
import { BackendError } from '../../state/backend.ts';
import { ScoresPoller } from './scores-poller.ts';

const MINUTE = 60_000;

function setUp() {
  const clock = new ManualClock(0, () => new Promise((resolve) => setImmediate(resolve)));
  const server = { askedAt: [], fault: undefined, body: sampleMatches(0), delayed: 'false' };
  const poller = new ScoresPoller(async () => {
    server.askedAt.push(clock.now() / MINUTE);
    if (server.fault) throw server.fault;
    const headers = {
      'x-scores-source': 'football-data.org',
      'x-scores-age': '15',
      'x-scores-delayed': server.delayed,
    };
    return { body: server.body, headers: new Headers(headers) };
  }, clock);
  return { clock, server, poller };
}

test('scores are polled once a minute while wanted, however many screens come and go', async () => {
  const { clock, server, poller } = setUp();
  await clock.advance(5 * MINUTE);
  const releases = [poller.want(), poller.want()];
  await clock.advance(1.5 * MINUTE);
  for (const release of releases) release();
  const release = poller.want();
  await clock.advance(MINUTE);
  release();
  await clock.advance(60 * MINUTE);
  expect(server.askedAt).toEqual([5, 6, 7]);
  expect(poller.state.get().scores.asOf).toBe(7 * MINUTE - 15_000);
});

test('a failing server is asked less and less often, the last scores stay, and one success restores the pace', async () => {
  const { clock, server, poller } = setUp();
  poller.want();
  await clock.advance(0);
  server.body = [{ matchId: 'wrong' }];
  await clock.advance(26 * MINUTE);
  expect(poller.state.get()).toMatchObject({ delayed: true, scores: { matches: sampleMatches(0) } });
  server.body = [];
  await clock.advance(10 * MINUTE);
  expect(server.askedAt).toEqual([0, 1, 3, 7, 15, 25, 35, 36]);
  expect(poller.state.get().delayed).toBe(false);
});

test('"Try again" waits out a 429, and the server can mark its own scores delayed', async () => {
  const { clock, server, poller } = setUp();
  server.fault = new BackendError({ code: 'TOO_MANY_REQUESTS', message: '' }, 5 * MINUTE);
  poller.want();
  await clock.advance(4 * MINUTE);
  await poller.refresh();
  Object.assign(server, { fault: undefined, delayed: 'true' });
  await clock.advance(MINUTE);
  expect(server.askedAt).toEqual([0, 5]);
  expect(poller.state.get()).toMatchObject({ delayed: true, scores: { source: 'football-data.org' } });
});

test('a build with no backend address says that scores and sync are not set up', async () => {
  const phone = await startPhone();
  await phone.launch();
  await signIn();
  await tap('tab-scores');
  expect(await screen.findByText('Scores are not set up')).toBeOnTheScreen();
  await tap('open-settings');
  await tap('open-account');
  expect(await screen.findByText('Sync is not set up')).toBeOnTheScreen();
});
