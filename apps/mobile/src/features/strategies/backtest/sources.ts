import { SAMPLE_FIXTURES } from '@greenbook/contract';
import { GENERATED_DAY_SEED } from '@greenbook/desk';
import {
  daysOf,
  generatedMarkets,
  listArchive,
  loadEntries,
  loadRecording,
  type PackedFile,
  type Recording,
  visitEntries,
} from '@greenbook/simulator';
import { type Strategy, tradesMarket, watchLeadMs } from '@greenbook/strategy';
import { sumBy } from 'remeda';
import type { PickedFile } from '../../../platform/picked-file.ts';
import { scratchFile } from '../../../platform/scratch-file';

/** Loads the file that held a market, to replay it. */
export type LoadReplay = () => Promise<Recording>;

/** `share` is how much of the whole source the file is, from 0 to 1. */
export type Visit = (file: PackedFile, load: LoadReplay, share: number) => Promise<void>;

/** Files to back-test. */
export interface Source {
  name: string;
  /** `onPause` lets the screen draw. Resolves with what could not be read. */
  read(strategies: Strategy[], visit: Visit, onPause: () => Promise<void>): Promise<string[]>;
  close(): void;
}

const HOUR_MS = 3_600_000;
/** A replay starts this long before the off. */
const REPLAY_LEAD_MS = 10 * 60_000;

async function* chunksOf({ pull }: PackedFile): AsyncGenerator<Uint8Array> {
  for (let bytes = await pull(); bytes; bytes = await pull()) yield bytes;
}

/** The generated markets of the last few whole hours. */
export function generatedSource(hours: number, now: number): Source {
  const until = now - (now % HOUR_MS);
  return {
    name: `${hours} h of generated markets`,
    async read(strategies, visit) {
      const leadMs = Math.max(...strategies.map(watchLeadMs));
      const markets = generatedMarkets(GENERATED_DAY_SEED, until - hours * HOUR_MS, until, SAMPLE_FIXTURES).filter(
        ({ market }) => strategies.some((strategy) => tradesMarket(strategy, market)),
      );
      for (const { record } of markets) {
        const load: LoadReplay = () => {
          const file = record(REPLAY_LEAD_MS);
          return loadRecording(chunksOf(file), { name: file.name, overflow: scratchFile() });
        };
        await visit(record(leadMs), load, 1 / markets.length);
      }
      return [];
    },
    close: () => undefined,
  };
}

export function fileSource(file: PickedFile): Source {
  return {
    name: file.name,
    async read(_strategies, visit, onPause) {
      const listed = await listArchive(file, onPause);
      const entries = daysOf(listed.entries).flatMap((day) => day.entries);
      const bytes = sumBy(entries, ({ size }) => size) || 1;
      await visitEntries(
        file,
        entries,
        (packed, entry) =>
          visit(packed, () => loadEntries(file, [entry], { overflow: scratchFile() }), entry.size / bytes),
        onPause,
      );
      return listed.incomplete
        ? [`${file.name}: the archive is cut off or damaged after ${entries.length} files.`]
        : [];
    },
    close: () => file.close(),
  };
}
