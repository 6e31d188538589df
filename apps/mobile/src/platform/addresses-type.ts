export interface Addresses {
  /** The stand-in exchange. Undefined means Betfair itself. With no stream, it is polled. */
  standIn: { exchange: string; stream?: string; replayedEventIds?: string[] } | undefined;
  /** The page is a host's own, so it trades only through that host. `code` came in a pairing link. */
  ownHost?: { address: string; code: string | undefined };
  /** Undefined where Scores and sync are not set up. */
  backend: string | undefined;
}
