import { batched } from '../batched.ts';
import { ExchangeError, type Journal, type JournalWrite, Signal } from '../ports/index.ts';
import { backOffMs, type Timers } from '../timers.ts';
import { JOURNAL_VERSION, parseRecords, type RecordKind, type Records, type Saved, VERSION_KEY } from './records.ts';

/**
 * The journal, written behind. Each write carries everything unsaved, so the journal always holds the engine as it
 * stood at one moment: never an exit without its entry, nor a fill without its alert.
 */
export class Store {
  loaded = false;
  /** Writes have begun to fail. */
  readonly failing = new Signal();
  /** Resolves true once all that was put so far would survive a kill. */
  readonly commit = batched(() => this.write());
  private readonly journal: Journal;
  private readonly timers: Timers;
  private unsaved = new Map<string, object | number | null>();
  private scheduled = false;
  private urgent = false;
  private failures = 0;

  constructor(journal: Journal, timers: Timers) {
    this.journal = journal;
    this.timers = timers;
  }

  async load(): Promise<{ saved: Saved; damaged: boolean }> {
    const texts = await this.journal.load().catch(() => {
      throw new ExchangeError('JOURNAL_UNREADABLE');
    });
    const version = texts.get(VERSION_KEY);
    if (Number(version) > JOURNAL_VERSION) throw new ExchangeError('JOURNAL_TOO_NEW');
    if (version !== String(JOURNAL_VERSION)) this.unsaved.set(VERSION_KEY, JOURNAL_VERSION);
    const { saved, damaged } = parseRecords(texts);
    for (const key of damaged) this.unsaved.set(key, null);
    return { saved, damaged: damaged.length > 0 };
  }

  /** Null deletes the record. */
  put<Kind extends RecordKind>(kind: Kind, id: string, record: Records[Kind] | null): void {
    this.unsaved.set(`${kind}:${id}`, record);
    if (this.scheduled) return;
    this.scheduled = true;
    void Promise.resolve().then(() => {
      this.scheduled = false;
      if (this.unsaved.size > 0) void this.commit();
    });
  }

  /** A bet is waiting for the next write. */
  hurry(): void {
    this.urgent = true;
  }

  private async write(): Promise<boolean> {
    const { urgent } = this;
    this.urgent = false;
    if (!this.loaded) return false;
    if (this.unsaved.size === 0) return true;
    const batch = this.unsaved;
    this.unsaved = new Map();
    const writes = [...batch].map(
      ([key, record]): JournalWrite => [key, record === null ? null : JSON.stringify(record)],
    );
    try {
      await this.journal.write(writes, { urgent });
      this.failures = 0;
      return true;
    } catch {
      this.unsaved = new Map([...batch, ...this.unsaved]);
      this.timers.after('journal', backOffMs(++this.failures), () => void this.commit());
      if (this.failures === 1) this.failing.emit();
      return false;
    }
  }
}
