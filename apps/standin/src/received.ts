import type { Fault } from './faults.ts';

/** A request that has been read and logged. `answer` carries it out, unless `fault` gives the answer. */
export interface Received {
  operations: string[];
  answer(fault?: Fault): Promise<unknown>;
  /** Called once the reply has gone. */
  done?(): void;
}
