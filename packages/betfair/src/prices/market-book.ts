import {
  emptyLevels,
  emptyMarketBook,
  emptyRunnerBook,
  fromDecimal,
  type Levels,
  type MarketBook,
  type RunnerBook,
  runnerKey,
} from '@greenbook/domain';
import { z } from 'zod';
import { MARKET_STATUSES, RUNNER_STATUSES } from '../decoder/definition.ts';
import { amount, optionalPrice } from '../decoder/orders.ts';
import { nextRevision } from '../decoder/revision.ts';
import type { BetfairLink } from '../link.ts';
import type { Lane } from '../rpc/budget.ts';
import { handicap, listOf } from '../rpc/fields.ts';
import { SHORT_TIMEOUT_MS } from '../rpc/http.ts';

/** Each level is resent whenever one above it comes or goes, so ten would cost a fifth more data than five. */
export const CROSS_MATCHED_LEVELS = 5;

const offers = listOf(z.object({ price: z.number(), size: z.number().nonnegative() }));

const polledRunner = z.object({
  selectionId: z.number(),
  handicap,
  status: z.enum(RUNNER_STATUSES),
  adjustmentFactor: z.number().optional(),
  lastPriceTraded: optionalPrice,
  totalMatched: amount,
  sp: z.object({ actualSP: optionalPrice, nearPrice: optionalPrice }).optional(),
  ex: z.object({ availableToBack: offers, availableToLay: offers, tradedVolume: offers }).optional(),
});

const polledBook = z.object({
  marketId: z.string(),
  isMarketDataDelayed: z.boolean().default(false),
  status: z.enum(MARKET_STATUSES),
  suspendReason: z.string().optional(),
  betDelay: z.number().default(0),
  betDelayModels: z.array(z.string()).optional(),
  inplay: z.boolean().default(false),
  bspReconciled: z.boolean().default(false),
  complete: z.boolean().default(true),
  runnersVoidable: z.boolean().default(false),
  crossMatching: z.boolean().default(false),
  numberOfWinners: z.number().default(1),
  totalMatched: amount,
  version: z.number().default(0),
  runners: listOf(polledRunner),
});
const polledBooks = z.array(polledBook);

export type PolledBook = z.output<typeof polledBook>;
type PolledRunner = z.output<typeof polledRunner>;

/** The caller keeps the markets within the request's weight. */
export async function listMarketBook(
  link: BetfairLink,
  lane: Lane,
  marketIds: string[],
  params: object = {},
): Promise<PolledBook[]> {
  const ask = (ids: string[]): Promise<PolledBook[]> =>
    link.read(lane, {
      method: 'listMarketBook',
      params: { marketIds: ids, ...params },
      result: polledBooks,
      timeoutMs: SHORT_TIMEOUT_MS,
    });
  const books = await ask(marketIds);
  const missing = marketIds.filter((id) => !books.some(({ marketId }) => marketId === id));
  // A reply that has open markets leaves the closed ones out.
  return missing.length > 0 && missing.length < marketIds.length ? [...books, ...(await ask(missing))] : books;
}

/** Sorted here, since the order of a line market's offers is not documented. */
function toLevels(entries: { price: number; size: number }[] | undefined, direction: 1 | -1): Levels {
  if (entries === undefined) return emptyLevels();
  const sorted = entries.filter(({ size }) => size > 0).sort((a, b) => direction * (a.price - b.price));
  return { prices: sorted.map(({ price }) => fromDecimal(price)), sizes: sorted.map(({ size }) => fromDecimal(size)) };
}

function toRunner(
  real: PolledRunner,
  virtual: PolledRunner | undefined,
  atTheOff: PolledRunner | undefined,
): RunnerBook {
  const { actualSP: startingPrice, nearPrice } = atTheOff?.sp ?? {};
  return {
    ...emptyRunnerBook(real),
    status: real.status,
    adjustmentFactor: real.adjustmentFactor,
    lastTraded: real.lastPriceTraded ? fromDecimal(real.lastPriceTraded) : undefined,
    totalMatched: real.totalMatched,
    startingPrice: startingPrice ? fromDecimal(startingPrice) : undefined,
    projectedPrice: nearPrice && !startingPrice ? fromDecimal(nearPrice) : undefined,
    availableToBack: toLevels(real.ex?.availableToBack, -1),
    availableToLay: toLevels(real.ex?.availableToLay, 1),
    virtualToBack: toLevels(virtual?.ex?.availableToBack, -1),
    virtualToLay: toLevels(virtual?.ex?.availableToLay, 1),
    traded: toLevels(real.ex?.tradedVolume, 1),
  };
}

function byKey(book: PolledBook | undefined): Map<string, PolledRunner> {
  return new Map(book?.runners.map((runner) => [runnerKey(runner), runner]));
}

/** One book from the replies with real offers, with virtual ones, and with starting prices. */
export function toBook(
  real: PolledBook,
  virtual: PolledBook | undefined,
  atTheOff: PolledBook | undefined,
): MarketBook {
  const virtualRunners = byKey(real.crossMatching && virtual?.version === real.version ? virtual : undefined);
  const startingPrices = byKey(atTheOff);
  return {
    ...emptyMarketBook(real.marketId),
    status: real.status,
    suspendReason: real.suspendReason,
    inPlay: real.inplay,
    betDelaySeconds: real.betDelay,
    betDelayModels: real.betDelayModels,
    version: real.version,
    numberOfWinners: real.numberOfWinners,
    complete: real.complete,
    runnersVoidable: real.runnersVoidable,
    crossMatching: real.crossMatching,
    totalMatched: real.totalMatched,
    runners: real.runners.map((runner) =>
      toRunner(runner, virtualRunners.get(runnerKey(runner)), startingPrices.get(runnerKey(runner))),
    ),
  };
}

/** Native JSON is the quickest deep comparison on a phone. */
function same(before: object | undefined, after: object, leaving: object): boolean {
  return JSON.stringify({ ...before, ...leaving }) === JSON.stringify({ ...after, ...leaving });
}

/** Gives `before` itself if nothing has changed. Otherwise only the runners that changed get a new revision. */
export function revise(before: MarketBook | undefined, after: MarketBook): MarketBook {
  const revision = nextRevision();
  const earlier = new Map(before?.runners.map((runner) => [runner.key, runner]));
  const runners = after.runners.map((runner) => {
    const old = earlier.get(runner.key);
    return old && same(old, runner, { revision }) ? old : { ...runner, revision };
  });
  // Only the stream reports the start time.
  const book = { ...after, startTime: before?.startTime, runners, revision };
  const runnersKept = runners.length === earlier.size && runners.every((runner, i) => runner === before?.runners[i]);
  return before && runnersKept && same(before, book, { revision, runners: [] }) ? before : book;
}
