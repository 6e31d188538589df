import type { Clock } from '@greenbook/simulator';
import { sleep } from './exchange.ts';

/** Something that goes wrong with a call. It is held, then delayed, and then meets at most one of the other effects. */
export interface Fault {
  /** Operation names, such as `placeOrders` or `login`. Every call by default. */
  on?: string | string[];
  /** Whether it strikes before the exchange acts, which is the default, or after. */
  at?: 'request' | 'reply';
  /** Once by default. */
  times?: number;
  /** Waits for `release`. */
  hold?: boolean;
  delayMs?: number;
  /** The connection is lost. */
  drop?: boolean;
  /** An HTTP status, with a page of HTML. */
  status?: number;
  /** Sent in place of the reply. */
  body?: string;
  /** An exception's code, such as SERVICE_BUSY, or an identity call's error. */
  error?: string;
  /** An order call's report: TIMEOUT, or the code of a failure, such as INSUFFICIENT_FUNDS. */
  report?: string;
  /** The exchange acts on a failed request all the same, this much later. */
  actsAfterMs?: number;
}

export class InjectedFault {
  readonly fault: Fault;
  /** How many calls it has struck. */
  hits = 0;
  private removed = false;
  private readonly held: (() => void)[] = [];

  constructor(fault: Fault) {
    this.fault = fault;
  }

  get spent(): boolean {
    return this.removed || this.hits >= (this.fault.times ?? 1);
  }

  /** Lets held calls go on, and strikes no more. */
  release(): void {
    this.removed = true;
    for (const resume of this.held.splice(0)) resume();
  }

  strikes(operation: string): boolean {
    const { on } = this.fault;
    return on === undefined || [on].flat().includes(operation);
  }

  async wait(clock: Clock): Promise<void> {
    if (this.fault.hold && !this.removed) await new Promise<void>((resume) => this.held.push(resume));
    if (this.fault.delayMs) await sleep(clock, this.fault.delayMs);
  }
}

export class Faults {
  private injected: InjectedFault[] = [];

  inject(fault: Fault): InjectedFault {
    const injected = new InjectedFault(fault);
    this.injected.push(injected);
    return injected;
  }

  /** The oldest fault that strikes one of a request's operations. */
  take(operations: string[]): InjectedFault | undefined {
    const found = this.injected.find((each) => !each.spent && operations.some((name) => each.strikes(name)));
    if (found) found.hits++;
    return found;
  }

  clear(): void {
    for (const injected of this.injected) injected.release();
    this.injected = [];
  }
}
