import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  type Clock,
  createGeneratedDay,
  createReplay,
  type Fixture,
  loadRecording,
  type MarketSource,
  type Recording,
  RecordingError,
} from '@greenbook/simulator';

const SEED = 1;

async function readRecording(path: string): Promise<Recording> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new RecordingError(path, 'There is no such file.');
  return loadRecording(createReadStream(path), { name: basename(path), size: file.size });
}

/** The recordings, or with none a generated day. Rejects with a RecordingError that says what is wrong with a file. */
export async function loadDemoMarkets(
  fixtures: readonly Fixture[],
  paths: readonly string[],
): Promise<{ source(clock: Clock): MarketSource; notes: string[] }> {
  const recordings: Recording[] = [];
  for (const path of paths) recordings.push(await readRecording(path));
  return {
    notes: recordings.flatMap(({ notes }) => notes),
    source: (clock) =>
      recordings.length > 0 ? createReplay({ recordings, clock }) : createGeneratedDay({ clock, seed: SEED, fixtures }),
  };
}
