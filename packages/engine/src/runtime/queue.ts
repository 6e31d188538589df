import { Signal } from '../ports/index.ts';

/**
 * Takes commands, reports, prices and timers one at a time, in the order in which they came. After each, the markets
 * that it changed are stepped until none changes any more, and only then is the state published.
 */
export class Queue {
  readonly marketChanged = new Signal<[marketId: string]>();
  /** Everything has been taken and stepped, and something changed. */
  readonly drained = new Signal();
  private events: (() => void)[] = [];
  private readonly toStep = new Set<string>();
  private anyChange = false;
  private running = false;
  private scheduled = false;

  take(event: () => void): void {
    this.events.push(event);
    this.run();
  }

  /** Something that is published has changed: in this market, or with none given, outside any. */
  changed(marketId?: string): void {
    if (marketId !== undefined) this.toStep.add(marketId);
    this.anyChange = true;
    // The reply to one of our own calls is an event too, and ends when its promise's turn does.
    if (!this.running) this.runSoon();
  }

  private runSoon(): void {
    if (this.scheduled) return;
    this.scheduled = true;
    void Promise.resolve().then(() => {
      this.scheduled = false;
      this.run();
    });
  }

  private run(): void {
    if (this.running) return;
    this.running = true;
    try {
      while (this.next());
    } finally {
      this.running = false;
      // A listener threw, and what is left must not wait for the next event.
      if (this.anyChange || this.events.length > 0) this.runSoon();
    }
  }

  private next(): boolean {
    for (const marketId of this.toStep) {
      this.toStep.delete(marketId);
      this.marketChanged.emit(marketId);
    }
    const event = this.events.shift();
    if (event) event();
    else if (!this.anyChange) return false;
    else {
      this.anyChange = false;
      this.drained.emit();
    }
    return true;
  }
}
