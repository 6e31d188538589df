// For each call that finds markets, prices or the account: the client must give what the recorded result says.
import assert from 'node:assert/strict';
import { createCatalogue, listProfitAndLoss } from '@greenbook/betfair';
import { findRunner, type Levels } from '@greenbook/domain';
import type { Choice } from '@greenbook/engine/ports';
import { sortBy } from 'remeda';
import { hundredths, type Playback } from './playback.ts';

/** `result` is as recorded, so each reader states the shape that it expects. */
export type Reader = (result: never, playback: Playback) => Promise<void>;

interface Named {
  id: string;
  name: string;
}

interface Entry {
  marketId: string;
  marketName: string;
  marketStartTime?: string;
  totalMatched?: number;
  event?: Named;
  description?: { bettingType: string; marketType: string; marketBaseRate: number; turnInPlayEnabled: boolean };
  runners?: { selectionId: number; handicap?: number; runnerName: string; sortPriority: number }[];
}

type Offers = { price: number; size: number }[] | undefined;

interface Book {
  marketId: string;
  status: string;
  inplay: boolean;
  betDelay: number;
  version: number;
  totalMatched?: number;
  runners?: {
    selectionId: number;
    handicap?: number;
    status: string;
    lastPriceTraded?: number;
    ex?: { availableToBack: Offers; availableToLay: Offers; tradedVolume: Offers };
  }[];
}

function sameCounts(choices: Choice[], recorded: [id: string, marketCount: number][]): void {
  assert.deepEqual(new Map(choices.map(({ id, marketCount }) => [id, marketCount])), new Map(recorded));
}

function pairsOf({ prices, sizes }: Levels): unknown[] {
  return prices.map((price, i) => [price, sizes[i]]);
}

function sameOffers(levels: Levels, offers: Offers = [], direction: 1 | -1): void {
  const sorted = sortBy(offers, ({ price }) => price * direction).filter(({ size }) => size > 0);
  assert.deepEqual(
    pairsOf(levels),
    sorted.map(({ price, size }) => [hundredths(price), hundredths(size)]),
  );
}

async function listMarketCatalogue(entries: Entry[], { link }: Playback): Promise<void> {
  const catalogue = createCatalogue(link);
  const { markets } = await catalogue.listMarkets({}, { sort: 'startTime' });
  assert.equal(markets.length, entries.length);
  for (const { marketId, marketName, marketStartTime, totalMatched, event } of entries) {
    const summary = markets.find((each) => each.marketId === marketId);
    assert.deepEqual([summary?.name, summary?.totalMatched], [marketName, hundredths(totalMatched)]);
    if (marketStartTime) assert.equal(summary?.startTime, Date.parse(marketStartTime));
    if (event) assert.equal(summary?.event.name, event.name);
  }
  if (!entries.every(({ description }) => description)) return;
  const described = await catalogue.getMarkets(entries.map(({ marketId }) => marketId));
  entries.forEach(({ description, runners = [] }, i) => {
    assert.deepEqual(described[i], {
      ...described[i],
      bettingType: description?.bettingType,
      marketType: description?.marketType,
      commissionPercent: description?.marketBaseRate,
      turnsInPlay: description?.turnInPlayEnabled,
      runners: sortBy(runners, ({ sortPriority }) => sortPriority).map(({ selectionId, handicap = 0, runnerName }) => ({
        selectionId,
        handicap,
        name: runnerName,
      })),
    });
  });
}

async function listMarketBook(books: Book[], playback: Playback): Promise<void> {
  const feed = await playback.watch(books.map(({ marketId }) => marketId));
  await playback.clock.advance(1000);
  for (const { marketId, status, inplay, betDelay, version, totalMatched, runners = [] } of books) {
    const book = feed.book(marketId);
    assert.ok(book, `${marketId} has no book`);
    assert.deepEqual(
      [book.status, book.inPlay, book.betDelaySeconds, book.version, book.totalMatched, book.runners.length],
      [status, inplay, betDelay, version, hundredths(totalMatched), runners.length],
    );
    for (const { selectionId, handicap = 0, ex, ...recorded } of runners) {
      const runner = findRunner(book, { selectionId, handicap });
      assert.ok(runner, `${marketId} lacks ${selectionId}`);
      assert.deepEqual(
        [runner.status, runner.lastTraded ?? 0],
        [recorded.status, hundredths(recorded.lastPriceTraded)],
      );
      sameOffers(runner.availableToBack, ex?.availableToBack, -1);
      sameOffers(runner.availableToLay, ex?.availableToLay, 1);
      sameOffers(runner.traded, ex?.tradedVolume, 1);
    }
  }
}

export const MARKET_READERS = {
  listMarketCatalogue,
  listMarketBook,

  async listEventTypes(rows: { eventType: Named; marketCount: number }[], { link }: Playback) {
    sameCounts(
      await createCatalogue(link).listSports({}),
      rows.map((row) => [row.eventType.id, row.marketCount]),
    );
  },

  async listCountries(rows: { countryCode: string; marketCount: number }[], { link }: Playback) {
    sameCounts(
      await createCatalogue(link).listCountries({}),
      rows.map((row) => [row.countryCode, row.marketCount]),
    );
  },

  async listMarketTypes(rows: { marketType: string; marketCount: number }[], { link }: Playback) {
    sameCounts(
      await createCatalogue(link).listMarketTypes({}),
      rows.map((row) => [row.marketType, row.marketCount]),
    );
  },

  /** Events are read for a search, which then asks for the markets of those that match. */
  async listEvents(rows: { event: Named }[], { link, asked }: Playback) {
    for (const { event } of rows) {
      await createCatalogue(link).listMarkets({ text: event.name, inPlayOnly: true }, { sort: 'startTime' });
      assert.match(JSON.stringify(asked.at(-1)?.params.filter), new RegExp(`"${event.id}"`), event.name);
    }
  },

  async listMarketProfitAndLoss(
    rows: { marketId: string; profitAndLosses?: { selectionId: number; ifWin?: number }[] }[],
    { link }: Playback,
  ) {
    const read = await listProfitAndLoss(link, ['1.1']);
    assert.deepEqual(
      read.map((row) => [row.marketId, row.profitAndLosses.map((each) => [each.selectionId, each.ifWin])]),
      rows.map(({ marketId, profitAndLosses = [] }) => [
        marketId,
        profitAndLosses.map((each) => [each.selectionId, hundredths(each.ifWin)]),
      ]),
    );
  },

  async getAccountDetails(details: { currencyCode: string; discountRate?: number }, { link }: Playback) {
    const { stakeRules, discountPercent } = await link.readAccount();
    assert.deepEqual([stakeRules.currency, discountPercent], [details.currencyCode, details.discountRate ?? 0]);
  },
} satisfies Record<string, Reader>;
