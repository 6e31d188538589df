import { isDeepEqual } from 'remeda';
import { backOffMs, type Funds } from '../ports/index.ts';
import { codeOf } from '../results.ts';
import type { Context } from '../runtime/context.ts';

const LEAST_GAP_MS = 500;

/** The account's balance, read again after whatever moves it. */
export class FundsWatch {
  funds: Funds | undefined;
  private readonly context: Context;
  private changes = 0;
  private changesRead = 0;
  private askedAt = -Infinity;
  private failures = 0;

  constructor(context: Context) {
    this.context = context;
  }

  /** Nothing has happened since the funds were read that could have changed them. */
  get isCurrent(): boolean {
    return this.funds !== undefined && this.changes === this.changesRead;
  }

  outdate(): void {
    this.changes++;
    this.readAt(this.askedAt + LEAST_GAP_MS);
    this.context.queue.changed();
  }

  /** A read that fails is tried again. */
  async read(): Promise<void> {
    const { changes, context } = this;
    if (!context.connected) return;
    this.askedAt = context.now();
    try {
      const funds = await context.ports.venue.funds();
      this.failures = 0;
      if (changes < this.changesRead) return;
      this.changesRead = changes;
      if (!isDeepEqual(funds, this.funds)) this.funds = funds;
      context.queue.changed();
    } catch (error) {
      this.readAt(context.now() + backOffMs(++this.failures));
      context.callFailed.emit(codeOf(error));
    }
  }

  private readAt(at: number): void {
    this.context.timers.at('funds', Math.max(at, this.context.now()), () => void this.read());
  }
}
