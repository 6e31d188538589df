export interface Addresses {
  /** The stand-in exchange. Undefined means Betfair itself. With no stream, it is polled. */
  standIn: { exchange: string; stream?: string; replayedEventIds?: string[] } | undefined;
  /** Undefined where Scores and sync are not set up. */
  backend: string | undefined;
}
