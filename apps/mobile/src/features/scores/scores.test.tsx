import { sampleMatches } from '@greenbook/contract';
import { screen } from '@testing-library/react-native';
import { signIn, startPhone, tap } from '../../../test/phone.tsx';
import { BackendError } from '../../state/backend.ts';
import { readScores } from './read-scores.ts';

const MINUTE = 60_000;

function setUp() {
  const server = {
    now: 0,
    askedAt: [],
    fault: undefined,
    body: sampleMatches(0),
    delayed: 'false',
    reading: undefined,
  };
  async function call() {
    server.askedAt.push(server.now / MINUTE);
    if (server.fault) throw server.fault;
    const headers = {
      'x-scores-source': 'football-data.org',
      'x-scores-age': '15',
      'x-scores-delayed': server.delayed,
    };
    return { body: server.body, headers: new Headers(headers) };
  }
  async function read(at = server.reading?.dueAt ?? 0) {
    server.now = at;
    return (server.reading = await readScores(call, () => server.now, server.reading));
  }
  return { server, read };
}

test('a failing server is asked less and less often, the last scores stay, and one success restores the pace', async () => {
  const { server, read } = setUp();
  await read();
  server.body = [{ matchId: 'wrong' }];
  for (let tries = 0; tries < 5; tries++) await read();
  expect(server.reading).toMatchObject({ delayed: true, scores: { matches: sampleMatches(0), asOf: -15_000 } });
  server.body = [];
  await read();
  expect((await read()).delayed).toBe(false);
  expect(server.askedAt).toEqual([0, 1, 3, 7, 15, 25, 35, 36]);
});

test('"Try again" waits out a 429, and the server can mark its own scores delayed', async () => {
  const { server, read } = setUp();
  server.fault = new BackendError({ code: 'TOO_MANY_REQUESTS', message: '' }, 5 * MINUTE);
  await read();
  await read(4 * MINUTE);
  Object.assign(server, { fault: undefined, delayed: 'true' });
  expect(await read()).toMatchObject({ delayed: true, scores: { source: 'football-data.org' } });
  expect(server.askedAt).toEqual([0, 5]);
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
