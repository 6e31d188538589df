/** What one subscription has told its client, so that only changes are sent, and a later connection can resume. */
export class Told<State> {
  /** The number of the message being made. */
  sequence = 0;
  private readonly entries = new Map<string, { sequence: number; state: State | undefined }>();

  get(key: string): State | undefined {
    return this.entries.get(key)?.state;
  }

  set(key: string, state: State): void {
    this.entries.set(key, { sequence: this.sequence, state });
  }

  keys(): Iterable<string> {
    return this.entries.keys();
  }

  /** What a client can be trusted to know if it read no further than this message. */
  upTo(sequence: number): Told<State> {
    const copy = new Told<State>();
    for (const [key, entry] of this.entries) {
      copy.entries.set(key, { sequence: 0, state: entry.sequence <= sequence ? entry.state : undefined });
    }
    return copy;
  }
}

/** The markets or the orders of one subscription. */
export interface Topic {
  readonly told: Told<unknown>;
  /** `onChange` is called whenever `changes` may have something new. */
  open(onChange: () => void): void;
  /** What the client has not been told. */
  changes(image: boolean): object[];
  /** Looks for news that no event announces, and says whether there is any. */
  review?(): boolean;
  close(): void;
}
