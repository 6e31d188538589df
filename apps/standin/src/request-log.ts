export interface LoggedRequest {
  at: number;
  /** Such as `login`, `placeOrders` or the stream's `marketSubscription`. */
  operation: string;
  appKey: string | undefined;
  /** As sent. An identity call and the stream's authentication have none, so no password or token is kept. */
  params: Record<string, unknown>;
  /** The code that it was refused with. */
  error?: string;
}

/** A stand-in can run for days, so it keeps between one and two times this many. */
const KEPT = 20_000;

export class RequestLog {
  private readonly entries: LoggedRequest[] = [];

  add(entry: LoggedRequest): LoggedRequest {
    if (this.entries.length >= 2 * KEPT) this.entries.splice(0, KEPT);
    this.entries.push(entry);
    return entry;
  }

  read(operations: string[]): LoggedRequest[] {
    return this.entries.filter(({ operation }) => operations.length === 0 || operations.includes(operation));
  }
}
