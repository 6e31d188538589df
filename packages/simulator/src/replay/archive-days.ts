import type { MarketDefinition } from '@greenbook/betfair/decoder';
import type { Market } from '@greenbook/domain';
import { sortBy } from 'remeda';
import type { ArchiveEntry } from './archive.ts';
import { streamMessages } from './read-messages.ts';
import { recordedMarket } from './recorded-market.ts';
import { RecordingError } from './recording-error.ts';
import type { Member } from './unpack/bytes.ts';

export interface ArchiveDay {
  /** YYYY-MM-DD. Undefined for the files that are not in Betfair's folders. */
  date: string | undefined;
  entries: ArchiveEntry[];
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
/** Betfair's are `PRO/2021/Jun/1/<event id>/<market id>.bz2`. */
const DAY_FOLDER = new RegExp(`(?:^|/)(\\d{4})/(${MONTHS.join('|')})/(\\d{1,2})/`);
const MARKET_FILE = /^(.*\/)\d\.\d+(\.[a-z\d]+)*$/i;
const EVENT_FILE = /^((?:.*\/)?(\d+)\/)\2(\.[a-z][a-z\d]*)*$/i;

function dateOf(path: string): string | undefined {
  const [, year, month = '', day = ''] = DAY_FOLDER.exec(path) ?? [];
  return year && `${year}-${String(MONTHS.indexOf(month) + 1).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Oldest first. An event's file is left out where its markets have their own, since it repeats them. */
export function daysOf(entries: readonly ArchiveEntry[]): ArchiveDay[] {
  const foldersOfMarkets = new Set(entries.flatMap(({ path }) => MARKET_FILE.exec(path)?.[1] ?? []));
  const days = new Map<string | undefined, ArchiveEntry[]>();
  for (const entry of entries) {
    if (foldersOfMarkets.has(EVENT_FILE.exec(entry.path)?.[1] ?? '')) continue;
    const date = dateOf(entry.path);
    if (!days.get(date)?.push(entry)) days.set(date, [entry]);
  }
  return sortBy(
    [...days].map(([date, held]) => ({ date, entries: held })),
    ({ date }) => date ?? '~',
  );
}

/** The first market of a file, from its start alone. Undefined if the file has none, or cannot be read. */
export async function firstMarketOf(member: Member): Promise<Market | undefined> {
  const found: { id: string; definition: MarketDefinition; at: number }[] = [];
  const enough = new RecordingError(member.name, 'the rest is not needed.');
  await streamMessages(member, {
    onMessage({ mc, pt }) {
      const change = Array.isArray(mc)
        ? mc.find((each) => typeof each?.id === 'string' && each.marketDefinition)
        : undefined;
      if (!change?.marketDefinition) return;
      found.push({ id: change.id, definition: change.marketDefinition, at: pt });
      throw enough;
    },
  }).catch((error: unknown) => {
    if (!(error instanceof RecordingError)) throw error;
  });
  const [first] = found;
  return (
    first && recordedMarket(first.id, first.definition, [], Date.parse(first.definition.marketTime ?? '') || first.at)
  );
}
