export interface Addresses {
  /** The stand-in exchange. Undefined means Betfair itself. */
  standIn: { exchange: string; stream: string } | undefined;
  /** Undefined where Scores and sync are not set up. */
  backend: string | undefined;
}
