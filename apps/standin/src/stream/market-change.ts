import {
  displayedOffers,
  emptyLevels,
  type Levels,
  type Market,
  type MarketBook,
  type Money,
  PAYOFFS,
  type RunnerBook,
  toDecimal,
} from '@greenbook/domain';
import { activeRunners, isoDate, keyLine, optionalDecimal } from '../wire.ts';
import type { MarketSubscription } from './requests.ts';

type DataFilter = MarketSubscription['marketDataFilter'];

/** The price ladders, each with the field that asks for it. Those with a depth are keyed by level. */
const LADDERS: [
  name: string,
  field: DataFilter['fields'][number],
  read: (runner: RunnerBook, depth: number) => Levels,
][] = [
  ['atb', 'EX_ALL_OFFERS', (runner) => runner.availableToBack],
  ['atl', 'EX_ALL_OFFERS', (runner) => runner.availableToLay],
  ['trd', 'EX_TRADED', (runner) => runner.traded],
  ['batb', 'EX_BEST_OFFERS', (runner) => runner.availableToBack],
  ['batl', 'EX_BEST_OFFERS', (runner) => runner.availableToLay],
  ['bdatb', 'EX_BEST_OFFERS_DISP', (runner, depth) => displayedOffers(runner, 'BACK', depth)],
  ['bdatl', 'EX_BEST_OFFERS_DISP', (runner, depth) => displayedOffers(runner, 'LAY', depth)],
];

interface RunnerState {
  book: RunnerBook;
  revision: number;
  ladders: Record<string, Levels>;
  ltp: number | undefined;
  spn: number | undefined;
  tv: number | undefined;
}

/** A market as its client knows it. Never changed once made, so that subscriptions can share it. */
export interface MarketState {
  definition: string;
  tv: number | undefined;
  runners: Map<string, RunnerState>;
}

export interface View extends DataFilter {
  /** Units of the account's currency to the pound. */
  rate: number;
}

const NONE = emptyLevels();

function priceDelta(before: Levels, after: Levels, pounds: (size: Money) => number): number[][] {
  const gone = new Map(before.prices.map((price, index) => [price, before.sizes[index]]));
  const delta: number[][] = [];
  after.prices.forEach((price, index) => {
    const size = after.sizes[index] as Money;
    if (gone.get(price) !== size) delta.push([toDecimal(price), pounds(size)]);
    gone.delete(price);
  });
  for (const price of gone.keys()) delta.push([toDecimal(price), 0]);
  return delta;
}

function levelDelta(before: Levels, after: Levels, pounds: (size: Money) => number): number[][] {
  const delta: number[][] = [];
  for (let level = 0; level < Math.max(before.prices.length, after.prices.length); level++) {
    const [price, size] = [after.prices[level], after.sizes[level]];
    if (price === before.prices[level] && size === before.sizes[level]) continue;
    delta.push([level, toDecimal(price ?? 0), pounds(size ?? 0)]);
  }
  return delta;
}

/** A penny at least, since a size of zero would remove the level. */
function inPounds({ rate }: View): (size: Money) => number {
  return (size) => toDecimal(size > 0 ? Math.max(1, Math.round(size / rate)) : 0);
}

function runnerChange(runner: RunnerBook, before: RunnerState | undefined, view: View): [RunnerState, object?] {
  if (before?.book === runner && before.revision === runner.revision) return [before];
  const pounds = inPounds(view);
  const state: RunnerState = {
    book: runner,
    revision: runner.revision,
    ladders: {},
    ltp: view.fields.includes('EX_LTP') ? optionalDecimal(runner.lastTraded) : undefined,
    spn: view.fields.includes('SP_PROJECTED') ? optionalDecimal(runner.projectedPrice) : undefined,
    tv: view.fields.includes('EX_TRADED_VOL') ? pounds(runner.totalMatched) : undefined,
  };
  const change: Record<string, unknown> = {};
  for (const [name, field, read] of LADDERS) {
    if (!view.fields.includes(field)) continue;
    const byLevel = field.startsWith('EX_BEST');
    const depth = byLevel ? view.ladderLevels : Infinity;
    const { prices, sizes } = read(runner, depth);
    const levels = { prices: prices.slice(0, depth), sizes: sizes.slice(0, depth) };
    const delta = (byLevel ? levelDelta : priceDelta)(before?.ladders[name] ?? NONE, levels, pounds);
    state.ladders[name] = levels;
    if (delta.length > 0) change[name] = delta;
  }
  if (state.ltp !== before?.ltp) change.ltp = state.ltp ?? 0;
  if (state.spn !== before?.spn) change.spn = state.spn ?? 'NaN';
  if ((state.tv ?? 0) !== (before?.tv ?? 0)) change.tv = state.tv;
  if (Object.keys(change).length === 0) return [state];
  return [state, { ...change, id: runner.selectionId, hc: runner.handicap || undefined }];
}

function definitionOf(market: Market, book: MarketBook): object {
  const { ladder, event } = market;
  const startTime = isoDate(book.startTime ?? market.startTime);
  const line = keyLine(market, book);
  return {
    bspMarket: market.bspMarket,
    turnInPlayEnabled: market.turnsInPlay,
    persistenceEnabled: market.persistenceEnabled,
    marketBaseRate: market.commissionPercent,
    eventId: event.id,
    eventTypeId: market.sportId,
    numberOfWinners: book.numberOfWinners,
    bettingType: market.bettingType,
    marketType: market.marketType,
    eachWayDivisor: PAYOFFS[market.kind].placeDivisor,
    marketTime: startTime,
    suspendTime: startTime,
    bspReconciled: market.bspMarket && book.inPlay,
    complete: book.complete,
    inPlay: book.inPlay,
    crossMatching: book.crossMatching,
    runnersVoidable: book.runnersVoidable,
    numberOfActiveRunners: activeRunners(book).length,
    betDelay: book.betDelaySeconds,
    status: book.status,
    suspendReason: book.suspendReason,
    runners: book.runners.map((runner, index) => ({
      status: runner.status,
      sortPriority: index + 1,
      id: runner.selectionId,
      hc: runner.handicap || undefined,
      adjustmentFactor: runner.adjustmentFactor,
      bsp: optionalDecimal(runner.startingPrice),
    })),
    regulators: ['MR_INT'],
    venue: event.venue,
    countryCode: event.countryCode,
    discountAllowed: market.discountAllowed,
    timezone: 'GMT',
    openDate: startTime,
    version: book.version,
    priceLadderDefinition: { type: ladder.type },
    keyLineDefinition: line && { kl: line.map(({ selectionId, handicap }) => ({ id: selectionId, hc: handicap })) },
    ...(ladder.type === 'LINE_RANGE' && {
      lineMinUnit: toDecimal(ladder.min),
      lineMaxUnit: toDecimal(ladder.max),
      lineInterval: toDecimal(ladder.interval),
    }),
  };
}

/** Changes whenever the definition does, and is far cheaper to make. */
function definitionKey(book: MarketBook): string {
  const { version, status, suspendReason, inPlay, betDelaySeconds, startTime, complete, numberOfWinners } = book;
  const runners = book.runners.map((runner) => `${runner.status}${runner.adjustmentFactor}${runner.startingPrice}`);
  return [
    version,
    status,
    suspendReason,
    inPlay,
    betDelaySeconds,
    startTime,
    complete,
    numberOfWinners,
    book.crossMatching,
    book.runnersVoidable,
    runners,
  ].join();
}

/** The change that takes a client from `before` to this book, if any. With no `before` it is an image. */
export function marketChange(
  market: Market,
  book: MarketBook,
  before: MarketState | undefined,
  view: View,
): [MarketState, object?] {
  const state: MarketState = {
    definition: view.fields.includes('EX_MARKET_DEF') ? definitionKey(book) : '',
    tv: view.fields.includes('EX_TRADED_VOL') ? inPounds(view)(book.totalMatched) : undefined,
    runners: new Map(),
  };
  const rc = book.runners.flatMap((runner) => {
    const [runnerState, change] = runnerChange(runner, before?.runners.get(runner.key), view);
    state.runners.set(runner.key, runnerState);
    return change ?? [];
  });
  const redefined = state.definition !== (before?.definition ?? '');
  if (before && !redefined && rc.length === 0 && state.tv === before.tv) return [state];
  const change = {
    id: book.marketId,
    marketDefinition: redefined ? definitionOf(market, book) : undefined,
    rc: rc.length > 0 ? rc : undefined,
    img: before ? undefined : true,
    tv: state.tv === before?.tv ? undefined : state.tv,
  };
  return [state, change];
}
