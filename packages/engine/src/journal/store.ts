import { backOffMs, ExchangeError, type Journal, type JournalWrite, Signal } from '../ports/index.ts';
import { batched } from '../runtime/batched.ts';
import type { Timers } from '../runtime/timers.ts';
import { JOURNAL_VERSION, readJournal, VERSION_KEY } from './read.ts';
import type { RecordKind, Records, Saved } from './records.ts';

/** Exits wait for the journal, so it is tried again soon. */
const LONGEST_RETRY_MS = 2000;

/**
 * The journal, written behind. Each write carries everything unsaved, so the journal always holds the engine as it
 * stood at one moment: never an exit without its entry, nor a fill without its alert.
 */
export class Store {
  loaded = false;
  /** Why the last write failed, in the journal's own sentence. */
  cause = '';
  /** Writes have begun to fail, or to work again. */
  readonly healthChanged = new Signal();
  /** Resolves true once all that was put so far would survive a kill. */
  readonly commit = batched(() => this.write());
  private readonly journal: Journal;
  private readonly timers: Timers;
  private unsaved = new Map<string, unknown>();
  private scheduled = false;
  private urgent = false;
  private failures = 0;

  constructor(journal: Journal, timers: Timers) {
    this.journal = journal;
    this.timers = timers;
  }

  get failing(): boolean {
    return this.failures > 0;
  }

  /** `damaged` has the kind of each record that could not be read, and was set aside. */
  async load(): Promise<{ saved: Saved; damaged: string[] }> {
    const texts = await this.journal.load().catch(() => {
      throw new ExchangeError('JOURNAL_UNREADABLE');
    });
    if (Number(texts.get(VERSION_KEY)) > JOURNAL_VERSION) throw new ExchangeError('JOURNAL_TOO_NEW');
    const { saved, damaged, rewrites } = readJournal(texts);
    for (const [key, record] of rewrites) this.unsaved.set(key, record);
    return { saved, damaged };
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
      const wasFailing = this.failing;
      this.failures = 0;
      if (wasFailing) this.healthChanged.emit();
      return true;
    } catch (error) {
      this.cause = error instanceof Error ? error.message : String(error);
      this.unsaved = new Map([...batch, ...this.unsaved]);
      this.timers.after('journal', backOffMs(++this.failures, LONGEST_RETRY_MS), () => void this.commit());
      if (this.failures === 1) this.healthChanged.emit();
      return false;
    }
  }
}
