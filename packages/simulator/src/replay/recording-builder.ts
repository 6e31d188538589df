import { MalformedMessage, type MarketChange } from '@greenbook/betfair/decoder';
import { RECORDING_LIMITS } from './limits.ts';
import { MarketRecorder } from './market-recorder.ts';
import type { TimedMessage } from './read-messages.ts';
import { OverLimit } from './recording-error.ts';
import type { TextStore } from './text-store.ts';
import { Activity } from './timeline.ts';

/** Each market's last block waits in memory, and a file of many markets could hold most of its text that way. */
const SEAL_ALL_EVERY = 8 * 1024 * 1024;

/** Sorts a file's messages into a recording for each market. */
export class RecordingBuilder {
  readonly recorders = new Map<string, MarketRecorder>();
  readonly activity = new Activity();
  private readonly name: string;
  private readonly texts: TextStore;
  private sinceSealed = 0;
  /** For each market of the current file, how far earlier files had recorded it. */
  private readonly recordedUntil = new Map<MarketRecorder, number>();

  constructor(name: string, texts: TextStore) {
    this.texts = texts;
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
      const recorder = this.recorderOf(marketId);
      // Betfair's downloads hold each market twice: in a file of its own and in its event's.
      if (!this.recordedUntil.has(recorder)) this.recordedUntil.set(recorder, recorder.until);
      if (message.pt <= (this.recordedUntil.get(recorder) as number)) continue;
      const own = byMarket.size === 1 ? message : { op: 'mcm', pt: message.pt, ct: message.ct, mc: changes };
      recorder.write(own, own === message ? line : JSON.stringify(own));
      this.activity.note(recorder.until);
    }
    this.sinceSealed += line.length;
  }

  /** Seals the waiting blocks if that is due, pausing after each, since together they are seconds of work. */
  async sealBlocks(pause: () => Promise<void>, due = this.sinceSealed >= SEAL_ALL_EVERY): Promise<void> {
    if (!due) return;
    this.sinceSealed = 0;
    for (const recorder of this.recordedUntil.keys()) {
      recorder.seal();
      await pause();
    }
  }

  async endFile(pause: () => Promise<void>): Promise<void> {
    await this.sealBlocks(pause, true);
    const recorders = [...this.recordedUntil.keys()];
    const end = Math.max(...recorders.map(({ until }) => until));
    for (const recorder of recorders) recorder.fileEnd = Math.max(recorder.fileEnd, end);
    this.recordedUntil.clear();
  }

  private recorderOf(marketId: string): MarketRecorder {
    let recorder = this.recorders.get(marketId);
    if (recorder) return recorder;
    if (this.recorders.size === RECORDING_LIMITS.markets) {
      throw new OverLimit(
        this.name,
        `it holds more than the limit of ${RECORDING_LIMITS.markets} markets. Open fewer at a time.`,
      );
    }
    recorder = new MarketRecorder(marketId, this.texts);
    this.recorders.set(marketId, recorder);
    return recorder;
  }
}
