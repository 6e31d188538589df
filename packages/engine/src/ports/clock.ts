export type Unsubscribe = () => void;

/** Time is passed in, so that tests and the soak can run a day in a moment. */
export interface Clock {
  /** For durations. It starts near epoch milliseconds, and never steps when the device's clock is changed. */
  now(): number;
  /** Runs once after the delay. The result cancels it. */
  after(delayMs: number, run: () => void): Unsubscribe;
}
