import type { Told } from './topic.ts';

const KEPT = 32;

/** The latest subscriptions, by their initial clocks. A `clk` is that and a message's number. */
export class ResumePoints {
  private readonly points = new Map<string, { told: Told<unknown>; filter: string }>();
  private count = 0;

  add(told: Told<unknown>, filter: string): string {
    const initialClk = `clock${++this.count}`;
    this.points.set(initialClk, { told, filter });
    this.points.delete(`clock${this.count - KEPT}`);
    return initialClk;
  }

  /** Undefined unless both clocks are given, and are from a subscription with this filter. */
  find({ initialClk, clk = '' }: { initialClk?: string; clk?: string }, filter: string): Told<unknown> | undefined {
    const [name = '', sequence] = clk.split('/');
    const point = this.points.get(name);
    return initialClk && point?.filter === filter ? point.told.upTo(Number(sequence)) : undefined;
  }

  clear(): void {
    this.points.clear();
  }
}
