import type { Persistence, Stake } from '@greenbook/domain';
import { ANY_VERSION, type Clock, type MarketSource, type PaperExchange } from '@greenbook/simulator';
import type { Bet } from './bet-records.ts';
import { openExchange } from './exchange.ts';
import { type Fault, Faults, type InjectedFault } from './faults.ts';
import { type DatedReply, type HttpRequest, HttpSide } from './http.ts';
import { inMemoryFetch, inMemorySockets, type OpenSocket } from './in-memory.ts';
import { type LoggedRequest, RequestLog } from './request-log.ts';
import { type Settings, type StandInSettings, withDefaults } from './settings.ts';
import { StreamSide } from './stream/stream-side.ts';

export interface StandIn {
  fetch: typeof fetch;
  openSocket: OpenSocket;
  /** For a transport. */
  handle(request: HttpRequest): Promise<DatedReply | 'dropped'>;
  stream: StreamSide;

  settings: Settings;
  /** For `fillBet`, `voidBet`, `setBalance`, and cancelling as another device would. */
  paper: PaperExchange;
  /** Every bet of an unsettled market, oldest first. */
  bets(): Bet[];
  /** Places a bet as another device would, and throws if it is refused. */
  placeElsewhere(bet: Stake & { marketId: string; persistence?: Persistence; orderRef?: string }): Promise<Bet>;
  /** The requests for these operations, or for all. */
  requests(...operations: string[]): LoggedRequest[];
  inject(fault: Fault): InjectedFault;
  /** Releases held calls too. */
  clearFaults(): void;
  /** A session's token, with no sign-in. */
  issueToken(): string;
  /** The live tokens, for a test that looks for leaks. */
  tokens(): string[];
  /** Ends every session, and tells each stream connection so. */
  expireSessions(): void;
  stop(): void;
}

/** The whole exchange with no transport. The source is the caller's to stop. */
export async function createStandIn(parts: StandInSettings & { clock: Clock; source: MarketSource }): Promise<StandIn> {
  const exchange = await openExchange(parts.clock, parts.source, withDefaults(parts));
  const { settings, paper, betRecords, sessions, books } = exchange;
  const faults = new Faults();
  const log = new RequestLog();
  const http = new HttpSide(exchange, faults, log);
  const stream = new StreamSide(exchange, log);

  return {
    fetch: inMemoryFetch(http),
    openSocket: inMemorySockets(stream),
    handle: (request) => http.handle(request),
    stream,
    settings,
    paper,
    bets: () => betRecords.current(),
    async placeElsewhere({ marketId, persistence = 'LAPSE', orderRef, ...stake }) {
      const instruction = {
        ...stake,
        persistence,
        orderRef: betRecords.register({ orderRef, strategyRef: undefined }),
      };
      const [outcome] = await paper.venue.place({ marketId, marketVersion: ANY_VERSION, instructions: [instruction] });
      if (outcome?.status !== 'accepted') throw new Error(`The bet was refused: ${outcome?.code}.`);
      return betRecords.describe(outcome.order);
    },
    requests: (...operations) => log.read(operations),
    inject: (fault) => faults.inject(fault),
    clearFaults: () => faults.clear(),
    issueToken: () => sessions.issue(),
    tokens: () => sessions.tokens(),
    expireSessions() {
      sessions.expireAll();
      stream.fail('INVALID_SESSION_INFORMATION');
    },
    stop() {
      stream.break();
      http.stop();
      books.stop();
      paper.stop();
    },
  };
}
