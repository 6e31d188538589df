import type { Journal, JournalWrite } from '../ports/index.ts';

export class MemoryJournal implements Journal {
  readonly records = new Map<string, string>();

  load(): Promise<Map<string, string>> {
    return Promise.resolve(new Map(this.records));
  }

  write(writes: readonly JournalWrite[]): Promise<void> {
    for (const [key, value] of writes) {
      if (value === null) this.records.delete(key);
      else this.records.set(key, value);
    }
    return Promise.resolve();
  }
}
