import type { Exchange } from '../exchange.ts';
import type { RequestLog } from '../request-log.ts';
import { Connection, type Peer, type Shared } from './connection.ts';
import type { Snapshots } from './order-topic.ts';
import { ResumePoints } from './resume-points.ts';

/** The exchange's stream with no transport, and the ways to make it go wrong. */
export class StreamSide {
  private readonly shared: Shared;
  private refusing = false;
  private accepted = 0;

  constructor(exchange: Exchange, log: RequestLog) {
    const resumePoints = new ResumePoints();
    this.shared = { exchange, log, resumePoints, connections: new Set(), late: false, refusal: undefined };
  }

  /** Undefined while connections are refused. */
  accept(peer: Peer): Connection | undefined {
    return this.refusing ? undefined : new Connection(this.shared, peer, `standin-${++this.accepted}`);
  }

  get connectionCount(): number {
    return this.shared.connections.size;
  }

  /** Closes every connection with no word. */
  break(): void {
    for (const connection of this.shared.connections) connection.close();
  }

  /** Closes every connection with this error. */
  fail(errorCode: string): void {
    for (const connection of this.shared.connections) connection.fail(errorCode);
  }

  /** Breaks the stream and keeps it down: it takes no connection, or fails each authentication with the code. */
  refuse(errorCode?: string): void {
    this.refusing = errorCode === undefined;
    this.shared.refusal = errorCode;
    this.break();
  }

  allow(): void {
    this.refusing = false;
    this.shared.refusal = undefined;
  }

  /** The present connections stay open but fall silent for good, as when a phone changes mast. */
  stall(): void {
    for (const connection of this.shared.connections) connection.stalled = true;
  }

  /** From now on, the present connections deliver each line this late, as when a queue builds up on the way. */
  lag(lagMs: number): void {
    for (const connection of this.shared.connections) connection.lagMs = lagMs;
  }

  /** Sends any text as a line to every connection. */
  sendLine(text: string): void {
    for (const connection of this.shared.connections) connection.sendText(`${text}\r\n`);
  }

  /** Marks messages with status 503, starting with a heartbeat now. */
  setLate(late: boolean): void {
    this.shared.late = late;
    for (const connection of this.shared.connections) connection.heartbeat();
  }

  /** Sends each change to the orders, on resuming too, as an image: unmatched orders and matched totals only. */
  setSnapshots(snapshots: Snapshots): void {
    this.shared.snapshots = snapshots;
  }

  /** The next attempt to resume gets INVALID_CLOCK. */
  forgetClocks(): void {
    this.shared.resumePoints.clear();
  }
}
