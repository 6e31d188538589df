import type { Unsubscribe } from '@greenbook/simulator';
import type { Exchange } from '../exchange.ts';

const REPEAT_WINDOW_MS = 60_000;
const INSTRUCTIONS_A_SECOND = 1000;

/** What the exchange remembers from one call to the next, besides bets. */
export class CallHistory {
  /** Whether a cancel of the whole account is under way. */
  cancellingAll = false;
  private readonly exchange: Exchange;
  /** Oldest first. */
  private readonly customerRefs = new Map<string, number>();
  private second = { start: -Infinity, instructions: 0 };
  private stopHeartbeat: Unsubscribe | undefined;
  private heartbeatAction = 'NONE';

  constructor(exchange: Exchange) {
    this.exchange = exchange;
  }

  isRepeat(customerRef: string): boolean {
    const now = this.exchange.clock.now();
    for (const [ref, at] of this.customerRefs) {
      if (now - at < REPEAT_WINDOW_MS) break;
      this.customerRefs.delete(ref);
    }
    if (this.customerRefs.has(customerRef)) return true;
    this.customerRefs.set(customerRef, now);
    return false;
  }

  admitsInstructions(count: number): boolean {
    const now = this.exchange.clock.now();
    if (now - this.second.start >= 1000) this.second = { start: now, instructions: 0 };
    if (this.second.instructions + count > INSTRUCTIONS_A_SECOND) return false;
    this.second.instructions += count;
    return true;
  }

  /** Restarts the countdown to cancelling everything, or with 0 ends it. Gives what was done since the last beat. */
  heartbeat(seconds: number): string {
    const { clock, paper } = this.exchange;
    const action = this.heartbeatAction;
    this.heartbeatAction = 'NONE';
    this.stop();
    if (seconds === 0) return action;
    this.stopHeartbeat = clock.after(seconds * 1000, () => {
      this.heartbeatAction = 'CANCELLATION_REQUEST_SUBMITTED';
      void paper.venue.cancelAll('account').then(({ status }) => {
        this.heartbeatAction = status === 'accepted' ? 'ALL_BETS_CANCELLED' : 'SOME_BETS_NOT_CANCELLED';
      });
    });
    return action;
  }

  stop(): void {
    this.stopHeartbeat?.();
  }
}
