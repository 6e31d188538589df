import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface FakeMatch {
  id: number;
  kickoff: number;
  status?: string;
  home?: string | null;
  away?: string;
  competition?: string;
  goals?: [number, number];
  minute?: number | string;
}

/** football-data.org v4 as far as its documentation goes. It shows that we handle its replies, not that it sends them. */
export interface FakeProvider {
  /** The backend's settings that lead here. */
  env: { FOOTBALL_DATA_URL: string; FOOTBALL_DATA_TOKEN: string };
  matches: FakeMatch[];
  requests: number;
  /** While set, it answers in place of the matches. */
  misbehave: ((response: ServerResponse) => void) | undefined;
  close(): void;
}

const TOKEN = 'provider-token-for-tests';

export function providerRecord(match: FakeMatch): object {
  const { id, kickoff, status = 'IN_PLAY', home = 'Ashcombe FC', away = 'Northwick FC', goals, minute } = match;
  return {
    id,
    utcDate: new Date(kickoff).toISOString().replace(/\.\d+/, ''),
    status,
    minute,
    competition: { id: 1, name: match.competition ?? 'Albion Premier League' },
    homeTeam: { id: 1, name: home },
    awayTeam: { id: 2, name: away },
    score: { winner: null, duration: 'REGULAR', fullTime: { home: goals?.[0] ?? null, away: goals?.[1] ?? null } },
  };
}

export async function startFakeProvider(matches: FakeMatch[] = []): Promise<FakeProvider> {
  const server = createServer((request, response) => {
    provider.requests++;
    if (provider.misbehave) return provider.misbehave(response);
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://provider');
    if (pathname !== '/v4/matches' || request.headers['x-auth-token'] !== TOKEN)
      return response.writeHead(400).end('{}');
    const [from, to] = [Date.parse(searchParams.get('dateFrom') ?? ''), Date.parse(searchParams.get('dateTo') ?? '')];
    const asked = provider.matches.filter(({ kickoff }) => kickoff >= from && kickoff < to);
    response.end(JSON.stringify({ matches: asked.map(providerRecord) }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const provider: FakeProvider = {
    env: {
      FOOTBALL_DATA_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      FOOTBALL_DATA_TOKEN: TOKEN,
    },
    matches,
    requests: 0,
    misbehave: undefined,
    close: () => server.close().closeAllConnections(),
  };
  return provider;
}
