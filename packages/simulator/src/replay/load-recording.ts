import { sumBy } from 'remeda';
import { type ArchiveEntry, bytesOf, type RecordingFile, visitEntries } from './archive.ts';
import { RECORDING_LIMITS } from './limits.ts';
import type { MarketRecorder } from './market-recorder.ts';
import type { MarketRecording } from './market-recording.ts';
import { readMessages } from './read-messages.ts';
import { RecordingBuilder } from './recording-builder.ts';
import { NotARecording, OverLimit, RecordingError, tooLarge } from './recording-error.ts';
import { type FileFacts, willPassLimit } from './size-forecast.ts';
import { type Overflow, TextStore } from './text-store.ts';
import type { Timeline } from './timeline.ts';
import type { Member, Pull } from './unpack/bytes.ts';
import { formatOf, HEAD_BYTES, unpack } from './unpack/unpack.ts';

export interface Recording {
  name: string;
  /** One for each market, and at least one. */
  markets: MarketRecording[];
  timeline: Timeline;
  /** Sentences for the trader about what was left out or cannot be traded. */
  notes: string[];
}

export interface LoadProgress {
  /** Of the file as it is stored. */
  bytesRead: number;
  unpackedBytes: number;
}

/** The facts are optional: with them, a file over the limit is refused early. */
export interface LoadOptions extends FileFacts {
  /** The file's name, for messages. Its format is told from its content. */
  name: string;
  /** Where a large file's text goes. By default it is deflated and stays in memory. */
  overflow?: Overflow;
  /** Loading waits for it, so it can let a screen draw; if it throws, loading stops with that error. */
  onProgress?: (progress: LoadProgress) => void | Promise<void>;
}

const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function notesOn(recorders: MarketRecorder[], markets: MarketRecording[], skipped: NotARecording[]): string[] {
  const notes: string[] = [];
  const share = (count: number): string =>
    count >= markets.length ? 'This recording' : `For ${countOf(count, 'market')}, this recording`;
  const bare = recorders.filter((recorder) => recorder.isDefined && !recorder.hasOffers).length;
  const unfinished = markets.filter((recorded) => recorded.closedAt === undefined).length;
  const undefinedCount = recorders.length - markets.length;
  if (bare > 0) notes.push(`${share(bare)} has no depth to trade on: it holds last traded prices at most.`);
  if (unfinished > 0) notes.push(`${share(unfinished)} stops before the result, so bets there will be void.`);
  if (undefinedCount > 0) notes.push(`Left out ${countOf(undefinedCount, 'market')} with no market definition.`);
  if (skipped[0]) notes.push(`Skipped ${countOf(skipped.length, 'file')} with no prices. ${skipped[0].message}`);
  return notes;
}

/** Opens each file that goes into a recording. */
type Files = (open: (file: Member) => Promise<void>, report: () => Promise<void>) => Promise<void>;

/** Where files were picked out of an archive, one that cannot be read costs only itself. */
async function load(files: Files, options: LoadOptions, picked = false): Promise<Recording> {
  const { name, onProgress } = options;
  const builder = new RecordingBuilder(name, new TextStore(options.overflow));
  const skipped: NotARecording[] = [];
  const damaged: RecordingError[] = [];
  const cutOff = new Map<string, string>();
  let bytesRead = 0;
  let unpackedBytes = 0;

  const report = async (): Promise<void> => onProgress?.({ bytesRead, unpackedBytes });

  async function onFile(file: string, pullText: Pull): Promise<void> {
    const reporting: Pull = async () => {
      const bytes = await pullText();
      unpackedBytes += bytes?.length ?? 0;
      if (unpackedBytes > RECORDING_LIMITS.unpackedBytes || willPassLimit(options, bytesRead, unpackedBytes))
        throw tooLarge(name);
      await builder.sealBlocks(report);
      await report();
      return bytes;
    };
    try {
      await readMessages(file, reporting, {
        onMessage: (message, line) => builder.add(message, line),
        onCutOffLine: (lineNumber) => cutOff.set(file, `${file}, line ${lineNumber}`),
      });
    } catch (error) {
      if (!(error instanceof NotARecording) || file === name) throw error;
      skipped.push(error);
    }
    await builder.endFile(report);
  }

  async function open(file: Member): Promise<void> {
    const pull: Pull = async () => {
      const bytes = await file.pull();
      bytesRead += bytes?.length ?? 0;
      return bytes;
    };
    try {
      await unpack({ ...file, pull }, { onFile, onCutOff: (place) => cutOff.set(place, cutOff.get(place) ?? place) });
    } catch (error) {
      if (!picked || !(error instanceof RecordingError) || error instanceof OverLimit) throw error;
      damaged.push(error);
      await builder.endFile(report);
    }
  }

  await files(open, report);

  const recorders = [...builder.recorders.values()];
  const markets = recorders.flatMap((recorder) => recorder.finish() ?? []);
  const cutPlace = [...cutOff.values()].at(-1);
  if (markets.length === 0) {
    if (cutPlace) throw new RecordingError(cutPlace, 'it is cut off before its first whole market. Download it again.');
    if (recorders.length > 0)
      throw new RecordingError(name, 'no market in it has a definition. Record with EX_MARKET_DEF.');
    throw (
      damaged[0] ??
      skipped[0] ??
      new RecordingError(name, bytesRead === 0 ? 'the file is empty.' : 'it holds no market messages.')
    );
  }
  const notes = notesOn(recorders, markets, skipped);
  if (damaged[0])
    notes.unshift(`${countOf(damaged.length, 'file')} could not be read to the end. ${damaged[0].message}`);
  if (cutPlace) notes.unshift(`${cutPlace} is cut off. Everything before the cut will play.`);
  return { name, markets, timeline: builder.activity.toTimeline(), notes };
}

/** Reads a Betfair historic or recorded stream file, packed or not. Rejects with a RecordingError. */
export async function loadRecording(chunks: AsyncIterable<Uint8Array>, options: LoadOptions): Promise<Recording> {
  const source = chunks[Symbol.asyncIterator]();
  const pull: Pull = async () => (await source.next()).value as Uint8Array | undefined;
  try {
    return await load((open) => open({ name: options.name, size: options.size, pull }), options);
  } finally {
    await source.return?.();
  }
}

type FileOptions = Pick<LoadOptions, 'overflow' | 'onProgress'>;

/** As `loadRecording`, for a whole file. */
export async function loadFile(file: RecordingFile, options: FileOptions = {}): Promise<Recording> {
  const { name, size } = file;
  const isGzip = formatOf(await file.read(0, HEAD_BYTES)) === 'gzip';
  const gzipTail = isGzip ? await file.read(Math.max(0, size - 4), 4) : undefined;
  return load((open) => open({ name, size, pull: bytesOf(file) }), { ...options, name, size, gzipTail });
}

/** Makes one recording of some of an archive's entries. The limits apply to those alone. */
export function loadEntries(
  file: RecordingFile,
  entries: readonly ArchiveEntry[],
  options: FileOptions = {},
): Promise<Recording> {
  const facts = { name: file.name, size: sumBy(entries, ({ size }) => size) };
  return load((open, report) => visitEntries(file, entries, open, report), { ...options, ...facts }, true);
}
