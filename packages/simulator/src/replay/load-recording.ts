import { MalformedMessage, type MarketChange } from '@greenbook/betfair/decoder';
import { RECORDING_LIMITS } from './limits.ts';
import { readMessages, type TimedMessage } from './read-messages.ts';
import { NotARecording, RecordingError, tooLarge } from './recording-error.ts';
import { type Overflow, Shelf } from './shelf.ts';
import { type FileFacts, willPassLimit } from './size-forecast.ts';
import type { Tape } from './tape.ts';
import { TapeWriter } from './tape-writer.ts';
import { Activity, type Timeline } from './timeline.ts';
import type { Pull } from './unpack/bytes.ts';
import { unpack } from './unpack/unpack.ts';

export interface Recording {
  name: string;
  /** One for each market, and at least one. */
  tapes: Tape[];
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

/** Each market's last block waits in memory, and a file of many markets could hold most of its text that way. */
const SEAL_ALL_EVERY = 8 * 1024 * 1024;

/** Sorts a file's messages into a tape for each market. */
class Library {
  readonly writers = new Map<string, TapeWriter>();
  readonly activity = new Activity();
  private readonly name: string;
  private readonly shelf: Shelf;
  private sinceSealed = 0;
  /** For each market of the current file, how far earlier files had recorded it. */
  private readonly recordedUntil = new Map<TapeWriter, number>();

  constructor(name: string, shelf: Shelf) {
    this.shelf = shelf;
    this.name = name;
  }

  add(message: TimedMessage, line: string): void {
    const { mc } = message;
    if (!Array.isArray(mc)) throw new MalformedMessage('mc');
    const byMarket = new Map<string, MarketChange[]>();
    for (const change of mc as (MarketChange | null)[]) {
      if (typeof change?.id !== 'string') throw new MalformedMessage('market id');
      if (!byMarket.get(change.id)?.push(change)) byMarket.set(change.id, [change]);
    }
    for (const [marketId, changes] of byMarket) {
      const writer = this.writerOf(marketId);
      // Betfair's downloads hold each market twice: in a file of its own and in its event's.
      if (!this.recordedUntil.has(writer)) this.recordedUntil.set(writer, writer.until);
      if (message.pt <= (this.recordedUntil.get(writer) as number)) continue;
      const own = byMarket.size === 1 ? message : { op: 'mcm', pt: message.pt, ct: message.ct, mc: changes };
      writer.write(own, own === message ? line : JSON.stringify(own));
      this.activity.note(writer.until);
    }
    this.sinceSealed += line.length;
  }

  /** Seals the waiting blocks if that is due, pausing after each, since together they are seconds of work. */
  async sealBlocks(pause: () => Promise<void>, due = this.sinceSealed >= SEAL_ALL_EVERY): Promise<void> {
    if (!due) return;
    this.sinceSealed = 0;
    for (const writer of this.recordedUntil.keys()) {
      writer.seal();
      await pause();
    }
  }

  async endFile(pause: () => Promise<void>): Promise<void> {
    await this.sealBlocks(pause, true);
    this.recordedUntil.clear();
  }

  private writerOf(marketId: string): TapeWriter {
    let writer = this.writers.get(marketId);
    if (writer) return writer;
    if (this.writers.size === RECORDING_LIMITS.markets) {
      throw new RecordingError(this.name, `it holds more than the limit of ${RECORDING_LIMITS.markets} markets.`);
    }
    writer = new TapeWriter(marketId, this.shelf);
    this.writers.set(marketId, writer);
    return writer;
  }
}

const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function notesOn(writers: TapeWriter[], tapes: Tape[], skipped: NotARecording[]): string[] {
  const notes: string[] = [];
  const share = (count: number): string =>
    count >= tapes.length ? 'This recording' : `For ${countOf(count, 'market')}, this recording`;
  const bare = writers.filter((writer) => writer.isDefined && !writer.hasOffers).length;
  const unfinished = tapes.filter((tape) => tape.closedAt === undefined).length;
  const undefinedCount = writers.length - tapes.length;
  if (bare > 0) notes.push(`${share(bare)} has no depth to trade on: it holds last traded prices at most.`);
  if (unfinished > 0) notes.push(`${share(unfinished)} stops before the result, so bets cannot be settled.`);
  if (undefinedCount > 0) notes.push(`Left out ${countOf(undefinedCount, 'market')} with no market definition.`);
  if (skipped[0]) notes.push(`Skipped ${countOf(skipped.length, 'file')} with no prices. ${skipped[0].message}`);
  return notes;
}

/** Reads a Betfair historic or recorded stream file, packed or not. Rejects with a RecordingError. */
export async function loadRecording(chunks: AsyncIterable<Uint8Array>, options: LoadOptions): Promise<Recording> {
  const { name, size, onProgress } = options;
  const library = new Library(name, new Shelf(options.overflow));
  const skipped: NotARecording[] = [];
  const cutOff = new Map<string, string>();
  const source = chunks[Symbol.asyncIterator]();
  let bytesRead = 0;
  let unpackedBytes = 0;

  const pull: Pull = async () => {
    const next = await source.next();
    if (next.done) return undefined;
    bytesRead += next.value.length;
    return next.value;
  };

  const report = async (): Promise<void> => onProgress?.({ bytesRead, unpackedBytes });

  async function onFile(file: string, pullText: Pull): Promise<void> {
    const reporting: Pull = async () => {
      const bytes = await pullText();
      unpackedBytes += bytes?.length ?? 0;
      if (willPassLimit(options, bytesRead, unpackedBytes)) throw tooLarge(name);
      await library.sealBlocks(report);
      await report();
      return bytes;
    };
    try {
      await readMessages(file, reporting, {
        onMessage: (message, line) => library.add(message, line),
        onCutOffLine: (lineNumber) => cutOff.set(file, `${file}, line ${lineNumber}`),
      });
    } catch (error) {
      if (!(error instanceof NotARecording) || file === name) throw error;
      skipped.push(error);
    }
    await library.endFile(report);
  }

  try {
    await unpack({ name, size, pull }, { onFile, onCutOff: (file) => cutOff.set(file, cutOff.get(file) ?? file) });
  } finally {
    await source.return?.();
  }

  const writers = [...library.writers.values()];
  const tapes = writers.flatMap((writer) => writer.finish() ?? []);
  const cutPlace = [...cutOff.values()].at(-1);
  if (tapes.length === 0) {
    if (cutPlace) throw new RecordingError(cutPlace, 'it is cut off before its first whole market. Download it again.');
    if (writers.length > 0)
      throw new RecordingError(name, 'no market in it has a definition. Record with EX_MARKET_DEF.');
    throw (
      skipped[0] ?? new RecordingError(name, bytesRead === 0 ? 'the file is empty.' : 'it holds no market messages.')
    );
  }
  const notes = notesOn(writers, tapes, skipped);
  if (cutPlace) notes.unshift(`${cutPlace} is cut off. Everything before the cut will play.`);
  return { name, tapes, timeline: library.activity.toTimeline(), notes };
}
