import type { GateRecord } from '../journal/records.ts';
import type { Context } from '../runtime/context.ts';

const HOUR_MS = 3_600_000;

/** What the gate remembers: whether trading is halted, and Betfair's count of this clock hour's transactions. */
export class GateMemory {
  private readonly context: Context;
  private record: GateRecord = { halted: false, hour: 0, transactions: 0 };

  constructor(context: Context) {
    this.context = context;
  }

  get halted(): boolean {
    return this.record.halted;
  }

  get transactionsThisHour(): number {
    return this.record.hour === this.hour() ? this.record.transactions : 0;
  }

  restore(record: GateRecord | undefined): void {
    if (!record) return;
    this.record = record;
    this.publishNextHour();
  }

  setHalted(halted: boolean): void {
    this.save({ ...this.record, halted });
  }

  /** Betfair counts each bet that is placed or moved, and each instruction that fails. */
  count(transactions: number): void {
    if (transactions === 0 || !this.context.store.loaded) return;
    this.save({ ...this.record, hour: this.hour(), transactions: this.transactionsThisHour + transactions });
    this.publishNextHour();
  }

  private hour(): number {
    return Math.floor(this.context.timeOfDay() / HOUR_MS);
  }

  private publishNextHour(): void {
    const { context } = this;
    context.timers.after('hour', HOUR_MS - (context.timeOfDay() % HOUR_MS), () => {
      context.queue.changed();
      if (this.transactionsThisHour > 0) this.publishNextHour();
    });
  }

  private save(record: GateRecord): void {
    this.record = record;
    this.context.store.put('gate', 'gate', record);
    this.context.queue.changed();
  }
}
