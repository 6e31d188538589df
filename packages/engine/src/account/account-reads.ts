import type { Core } from '../core.ts';
import type { VenueEvent } from '../ports/index.ts';
import type { FundsWatch } from './funds.ts';
import type { DailyLimit } from './loss-limit.ts';

/** The exchange's list of results can trail a market's close. */
const RESULT_DELAYS_MS = [0, 5000, 60_000];

interface AccountParts {
  funds: FundsWatch;
  limit: DailyLimit;
}

/** Reads the balance and the day's result again whenever a market may have settled, even one whose bets we never saw. */
export class AccountReads {
  private readonly core: Core;
  private readonly parts: AccountParts;

  constructor(core: Core, parts: AccountParts) {
    this.core = core;
    this.parts = parts;
  }

  take({ type }: VenueEvent): void {
    if (type === 'marketClosed' || type === 'resync') this.settled();
    else if (type === 'accountDue') this.read();
  }

  settled(): void {
    const now = this.core.now();
    for (const delayMs of RESULT_DELAYS_MS)
      this.core.timers.at(`results:${delayMs}:${Math.floor(now / 1000)}`, now + delayMs, () => this.read());
  }

  private read(): void {
    this.parts.funds.outdate();
    this.parts.limit.refresh();
  }
}
