// Makes the client send every request that it has, and the stand-in every kind of reply.
import { createCatalogue, createOrderVenue, createPriceFeed, listProfitAndLoss, signIn } from '@greenbook/betfair';
import type { OrderVenue, PlaceInstruction } from '@greenbook/engine/ports';
import { createScriptedMarkets, type ScriptedMarket } from '@greenbook/simulator';
import { createStandIn } from '@greenbook/standin';
import type { Definitions } from './definitions.ts';
import { ENDPOINTS, linkOver, manualClock, transportOver } from './rig.ts';
import { Tap } from './tap.ts';

const PRICED = { back: [[300, 10_000]], lay: [[305, 10_000]], virtualBack: [[302, 500]] } as const;
const EVERY_PRICE = { priceData: ['EX_ALL_OFFERS', 'EX_TRADED', 'SP_AVAILABLE', 'SP_TRADED'], virtualise: true };
const EVERY_ENTRY = [
  'COMPETITION',
  'EVENT',
  'EVENT_TYPE',
  'MARKET_START_TIME',
  'MARKET_DESCRIPTION',
  'RUNNER_METADATA',
];

/** What other clients ask of the stand-in, and ours does not. */
function otherCalls(marketId: string): [operation: string, params: object][] {
  const own = { orderProjection: 'ALL', matchProjection: 'NO_ROLLUP', partitionMatchedByStrategyRef: true };
  const atTheOff = { selectionId: 101, side: 'BACK' };
  const instructions = [
    { ...atTheOff, orderType: 'MARKET_ON_CLOSE', marketOnCloseOrder: { liability: 10 } },
    { ...atTheOff, orderType: 'LIMIT_ON_CLOSE', limitOnCloseOrder: { liability: 10, price: 2 } },
  ];
  return [
    ['placeOrders', { marketId, instructions, customerStrategyRef: 'other' }],
    ['listCompetitions', { filter: {} }],
    ['listVenues', { filter: {} }],
    ['listTimeRanges', { filter: {}, granularity: 'HOURS' }],
    ['listMarketCatalogue', { filter: {}, marketProjection: EVERY_ENTRY, maxResults: 10 }],
    ['listMarketBook', { marketIds: [marketId], priceProjection: EVERY_PRICE, ...own }],
    ['listRunnerBook', { marketId, selectionId: 101, priceProjection: EVERY_PRICE, ...own }],
    ['listCurrentOrders', { includeItemDescription: true }],
    ['listMarketProfitAndLoss', { marketIds: [marketId], netOfCommission: true }],
    ['listMarketBook', { marketIds: ['none'] }],
  ];
}

export function post(tap: Tap, token: string, request: { method: string; params: object }): Promise<Response> {
  const api = /^(Account|Heartbeat)/.exec(request.method)?.[0].toLowerCase() ?? 'betting';
  return tap.fetch(ENDPOINTS.betting.replace('betting', api), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Application': 'key', 'X-Authentication': token },
    body: JSON.stringify({ jsonrpc: '2.0', id: 1, ...request }),
  });
}

async function trade(venue: OrderVenue, market: ScriptedMarket, price: number): Promise<void> {
  const { marketId } = market;
  const place = (...bets: Partial<PlaceInstruction>[]) =>
    venue.place({
      marketId,
      marketVersion: market.book.version,
      instructions: bets.map((bet, i) => ({
        ...market.runner(0),
        side: 'BACK',
        price,
        size: 1000,
        persistence: 'LAPSE',
        orderRef: `bet${i}`,
        ...bet,
      })),
    });
  const placed = await place({}, { price: price + 100 }, { price: price + 100 }, { fillOrKill: { minFill: 200 } });
  const [, moved = '', cancelled = ''] = placed.map((each) => (each.status === 'accepted' ? each.order.betId : ''));
  await place({ size: 1 }, {});
  await place({ size: 100_000_000 });
  await venue.setPersistence(marketId, [moved], 'PERSIST');
  await venue.replace(marketId, market.book.version, [{ betId: moved, newPrice: price + 200 }]);
  await venue.replace(marketId, market.book.version, [{ betId: moved, newPrice: price + 200 }]);
  await venue.cancel(marketId, [cancelled, moved]);
  await venue.listOrders({ marketIds: [marketId], orderRefs: ['bet0'] });
  await venue.listEndedOrders({ betIds: [cancelled] });
  await venue.listEndedOrders({ orderRefs: ['bet2'] });
}

export async function tradeForADay(definitions: Definitions): Promise<Tap> {
  const clock = manualClock();
  const source = createScriptedMarkets(clock);
  const standIn = await createStandIn({ clock, source, currency: 'AUD', rate: 2, segmentSize: 1 });
  const tap = new Tap(standIn, definitions);
  const race = source.add({ offers: [PRICED], bspMarket: true, competition: 'Cup', event: { venue: 'Park' } });
  const handicap = source.add({ kind: 'HANDICAP', offers: [PRICED] });
  const line = source.add({ kind: 'LINE', offers: [{ back: [[15_050, 10_000]] }] });
  const marketIds = [race, handicap, line, source.add({ kind: 'UNSUPPORTED' })].map(({ marketId }) => marketId);

  const transport = transportOver(clock, tap.fetch);
  await signIn(transport, { username: 'demo', password: 'wrong' });
  const session = await signIn(transport, { username: 'demo', password: 'demo' });
  if (session.status !== 'signedIn') throw new Error(session.message);
  const link = linkOver(transport, session.token, tap.openSocket);
  const catalogue = createCatalogue(link);
  const query = { sportIds: ['1'], countries: ['GB'], marketTypes: ['MATCH_ODDS'], text: 'home', startsFrom: 0 };
  await catalogue.listMarkets({ ...query, startsBy: clock.now() + 1e8 }, { sort: 'volume' });
  await catalogue.listMarkets({}, { sort: 'startTime', all: true });
  await Promise.all([catalogue.listSports({}), catalogue.listCountries({}), catalogue.listMarketTypes({})]);
  await catalogue.getMarkets(marketIds);
  createPriceFeed(link, await link.readAccount()).watch(marketIds);
  const venue = createOrderVenue(link);
  venue.subscribe(() => undefined);
  await clock.advance(3000);

  race.trade(0, 300, 2000);
  await Promise.all([trade(venue, race, 300), trade(venue, handicap, 300), trade(venue, line, 15_050)]);
  await listProfitAndLoss(link, marketIds);
  for (const [operation, params] of otherCalls(race.marketId)) {
    await post(tap, session.token, { method: `SportsAPING/v1.0/${operation}`, params });
  }
  // Polling takes over, and then the stream resumes by its clocks.
  standIn.stream.refuse('UNEXPECTED_ERROR');
  await clock.advance(3000);
  standIn.stream.allow();
  await clock.advance(10_000);

  race.removeRunner(1, 10);
  race.goal();
  race.update((book) => book.runners.forEach((runner) => (runner.startingPrice = 310)));
  race.turnInPlay();
  await venue.cancelAll({ marketId: handicap.marketId });
  await venue.cancelAll('account');
  race.close([0]);
  line.close({ line: 14_000 });
  await clock.advance(0);
  await venue.listSettledMarkets({ from: 0, to: clock.now() });
  await venue.listSettledBets(race.marketId);
  await venue.funds();
  await link.signOut();
  await post(tap, session.token, { method: 'AccountAPING/v1.0/getAccountFunds', params: {} });
  standIn.stop();
  return tap;
}
