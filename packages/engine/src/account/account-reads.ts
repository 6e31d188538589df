import type { VenueEvent } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import type { FundsWatch } from './funds.ts';
import type { DailyLimit } from './loss-limit.ts';

/** The exchange's list of results can trail a market's close. */
const RESULT_DELAYS_MS = [0, 5000, 60_000];

interface AccountReadsParts {
  context: Context;
  funds: FundsWatch;
  limit: DailyLimit;
}

/** Reads the balance and the day's result again whenever a market may have settled, even one whose bets we never saw. */
export class AccountReads {
  private readonly parts: AccountReadsParts;

  constructor(parts: AccountReadsParts) {
    this.parts = parts;
  }

  take({ type }: VenueEvent): void {
    if (type === 'marketClosed' || type === 'resync') this.settled();
    else if (type === 'accountDue') this.read();
  }

  settled(): void {
    const { context } = this.parts;
    const second = Math.floor(context.now() / 1000);
    for (const delayMs of RESULT_DELAYS_MS)
      context.timers.after(`results:${delayMs}:${second}`, delayMs, () => this.read());
  }

  private read(): void {
    this.parts.funds.outdate();
    void this.parts.limit.read();
  }
}
