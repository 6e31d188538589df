import type { Core } from '../core.ts';
import { codeOf } from '../outcomes.ts';
import type { Funds } from '../ports/index.ts';
import { backOffMs } from '../timers.ts';

const LEAST_GAP_MS = 500;

/** The account's balance, read again after whatever moves it. */
export class FundsWatch {
  funds: Funds | undefined;
  private readonly core: Core;
  private changes = 0;
  private changesRead = 0;
  private askedAt = -Infinity;
  private failures = 0;

  constructor(core: Core) {
    this.core = core;
  }

  /** The funds, unless something has happened since they were read. */
  get current(): Funds | undefined {
    return this.changes === this.changesRead ? this.funds : undefined;
  }

  outdate(): void {
    this.changes++;
    this.refreshAt(this.askedAt + LEAST_GAP_MS);
  }

  /** Rejects with an ExchangeError. */
  async read(): Promise<void> {
    const { changes } = this;
    this.askedAt = this.core.now();
    const funds = await this.core.parts.venue.funds();
    this.failures = 0;
    if (changes < this.changesRead) return;
    this.changesRead = changes;
    if (funds.available === this.funds?.available && funds.exposure === this.funds.exposure) return;
    this.funds = funds;
    this.core.changed.emit();
  }

  private refreshAt(at: number): void {
    this.core.timers.at('funds', Math.max(at, this.core.now()), () => {
      if (!this.core.connected) return;
      this.read().catch((error: unknown) => {
        this.refreshAt(this.core.now() + backOffMs(++this.failures));
        this.core.faulted.emit(codeOf(error));
      });
    });
  }
}
