/** A record's key with its JSON text, or with null to delete it. */
export type JournalWrite = readonly [key: string, value: string | null];

/** Durable keyed records. Each mode and account has its own. */
export interface Journal {
  load(): Promise<Map<string, string>>;
  /**
   * All or nothing, in the order of the calls. It resolves once the writes would survive a kill. A bet is waiting for an
   * urgent write, so that one may hold up the screen. It rejects with its cause as a sentence for the trader.
   */
  write(writes: readonly JournalWrite[], options?: { urgent: boolean }): Promise<void>;
}
