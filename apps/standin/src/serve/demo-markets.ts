import {
  type Clock,
  createGeneratedDay,
  createReplay,
  type Fixture,
  type GeneratedDay,
  loadFile,
  mergeSources,
  type Recording,
} from '@greenbook/simulator';
import { withDiskFile } from '@greenbook/simulator/node';

const SEED = 1;

/** A generated day, with any recordings beside it. Rejects with a RecordingError that says what is wrong with a file. */
export async function loadDemoMarkets(
  fixtures: readonly Fixture[],
  paths: readonly string[],
): Promise<{ source(clock: Clock): GeneratedDay; notes: string[]; replayedEventIds: string[] }> {
  const recordings: Recording[] = [];
  for (const path of paths) recordings.push(await withDiskFile(path, loadFile));
  return {
    notes: recordings.flatMap(({ notes }) => notes),
    replayedEventIds: [...new Set(recordings.flatMap(({ markets }) => markets.map(({ market }) => market.event.id)))],
    source(clock) {
      const day = createGeneratedDay({ clock, seed: SEED, fixtures });
      return recordings.length > 0 ? { ...day, ...mergeSources([createReplay({ recordings, clock }), day]) } : day;
    },
  };
}
