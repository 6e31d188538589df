import type { MarketSummary } from '@greenbook/domain';
import type { Choice, MarketPage } from '@greenbook/engine/ports';
import { z } from 'zod';
import type { BetfairLink } from '../link.ts';
import { listChoices } from './choices.ts';
import { entry, HEADING_PROJECTION, toSummary } from './entries.ts';
import type { MarketFilter } from './market-filter.ts';

/** The exchange has no paging, and gives no sign that it cut a list. */
export const PAGE_SIZE = 1000;
/** Leaves room for markets that open between the count and the listing. */
const PART_SIZE = 900;

const entries = z.array(entry);
const ids = z.array(z.object({ marketId: z.string() }));

export interface Listing {
  sort: 'FIRST_TO_START' | 'MAXIMUM_TRADED';
  minMatched: number;
}

export async function firstPage(link: BetfairLink, filter: MarketFilter, listing: Listing): Promise<MarketPage> {
  // The exchange cannot filter by volume, but with the busiest first it cuts only the quietest.
  const sort = listing.minMatched > 0 ? 'MAXIMUM_TRADED' : listing.sort;
  const list = <T>(result: z.ZodType<T>, params: object): Promise<T> =>
    link.read('catalogue', {
      method: 'listMarketCatalogue',
      params: { sort, maxResults: PAGE_SIZE, ...params },
      result,
    });
  // An entry has no in-play flag. The same query for in-play markets alone gives every flag in one call.
  const [listed, live] = await Promise.all([
    list(entries, { filter, marketProjection: HEADING_PROJECTION }),
    filter.inPlayOnly ? undefined : list(ids, { filter: { ...filter, inPlayOnly: true } }),
  ]);
  const inPlay = new Set((live ?? listed).map(({ marketId }) => marketId));
  const markets: MarketSummary[] = listed
    .filter(({ totalMatched }) => totalMatched >= listing.minMatched)
    .map((each) => toSummary(each, inPlay.has(each.marketId)));
  return { markets, cut: markets.length >= PAGE_SIZE };
}

/** Groups the choices so that each group's markets fit a page, unless one choice alone is too many. */
function pack(choices: Choice[]): string[][] {
  const groups: string[][] = [];
  let room = 0;
  for (const { id, marketCount } of choices) {
    if (groups.length === 0 || marketCount > room) {
      groups.push([]);
      room = PART_SIZE;
    }
    groups.at(-1)?.push(id);
    room -= marketCount;
  }
  return groups;
}

/** Narrower filters that between them cover this one: by event, then by market type. */
async function split(link: BetfairLink, filter: MarketFilter): Promise<MarketFilter[]> {
  const byEvent = pack(await listChoices(link, 'listEvents', filter));
  if (byEvent.length > 1) return byEvent.map((eventIds) => ({ ...filter, eventIds }));
  return pack(await listChoices(link, 'listMarketTypes', filter)).map((marketTypeCodes) => ({
    ...filter,
    marketTypeCodes,
  }));
}

export function joinPages(pages: MarketPage[]): MarketPage {
  return { markets: pages.flatMap(({ markets }) => markets), cut: pages.some(({ cut }) => cut) };
}

export async function everyPage(
  link: BetfairLink,
  filter: MarketFilter,
  listing: Listing,
  splits = 3,
): Promise<MarketPage> {
  const page = await firstPage(link, filter, listing);
  const parts = page.cut && splits > 0 ? await split(link, filter) : [];
  if (parts.length < 2) return page;
  return joinPages(await Promise.all(parts.map((part) => everyPage(link, part, listing, splits - 1))));
}
