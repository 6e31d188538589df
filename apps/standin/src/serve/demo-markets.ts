import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  type Clock,
  createGeneratedDay,
  createReplay,
  type Fixture,
  type GeneratedDay,
  loadRecording,
  mergeSources,
  type Recording,
  RecordingError,
} from '@greenbook/simulator';

const SEED = 1;

async function readRecording(path: string): Promise<Recording> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new RecordingError(path, 'There is no such file.');
  const tail = await buffer(createReadStream(path, { start: Math.max(0, file.size - 4) }));
  return loadRecording(createReadStream(path), { name: basename(path), size: file.size, tail });
}

/** A generated day, with any recordings beside it. Rejects with a RecordingError that says what is wrong with a file. */
export async function loadDemoMarkets(
  fixtures: readonly Fixture[],
  paths: readonly string[],
): Promise<{ source(clock: Clock): GeneratedDay; notes: string[]; replayedEventIds: string[] }> {
  const recordings: Recording[] = [];
  for (const path of paths) recordings.push(await readRecording(path));
  return {
    notes: recordings.flatMap(({ notes }) => notes),
    replayedEventIds: [...new Set(recordings.flatMap(({ tapes }) => tapes.map(({ market }) => market.event.id)))],
    source(clock) {
      const day = createGeneratedDay({ clock, seed: SEED, fixtures });
      return recordings.length > 0 ? { ...day, ...mergeSources([createReplay({ recordings, clock }), day]) } : day;
    },
  };
}
