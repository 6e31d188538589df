import type { ChangeMessage } from '../decoder/messages.ts';
import { Segments } from '../decoder/segments.ts';

/** Whoever keeps the cache that a subscription fills. */
export interface Reader {
  /** A subscription starts afresh, with no clocks. */
  clear(): void;
  /** Throws MalformedMessage. `live` is false for the parts of an image or of a catch-up. */
  apply(message: ChangeMessage, live: boolean): void;
  /** The cache is whole and current, from an image or by resuming. */
  caughtUp(): void;
  /** The stream cannot be had for now. If `corrupt`, the cache may be wrong. */
  lost(corrupt: boolean): void;
  /** The exchange refused the number of markets, and kept the connection. */
  overLimit?(): void;
}

export interface SubscriptionRequest {
  op: 'marketSubscription' | 'orderSubscription';
  heartbeatMs: number;
  [field: string]: unknown;
}

/** With a heartbeat every two seconds, a stream any later than this would leave prices over five seconds old. */
const LONGEST_LAG_MS = 3000;
const FIRST_REPLY_MS = 10_000;
const LONGEST_HEARTBEAT_MS = 30_000;
/** We ask for no conflation, so this much of it is a delayed key's. */
const DELAYED_CONFLATION_MS = 1000;

/** One subscription's place in the stream: its id, its clocks and its health. It outlives a connection. */
export class Subscription {
  readonly reader: Reader;
  /** What is wanted. The connection sends it when it differs from what was sent. */
  request: SubscriptionRequest | undefined;
  live = false;
  /** Status 503: the exchange's data is running behind. */
  late = false;
  delayed = false;
  heardAt = 0;
  /** How long the last message took to arrive. */
  lagMs = 0;
  /** Messages come too long after they were published. Only a new connection skips the queue. */
  behind = false;
  heartbeatMs = 0;
  /** Sent, and not yet answered with a change. */
  private asked: { id: number; request: SubscriptionRequest; at: number; resuming: boolean } | undefined;
  /** Whose changes the cache takes. It carries on until its successor answers, so that its books miss nothing. */
  private activeId: number | undefined;
  private activeRequest: SubscriptionRequest | undefined;
  private clocks: { initialClk?: string; clk?: string } = {};
  private segments = new Segments();
  private imageOpen = false;

  constructor(reader: Reader) {
    this.reader = reader;
  }

  /** Whether a message is part way through arriving. */
  get midMessage(): boolean {
    return this.segments.open;
  }

  /** Whether this connection carries it, wanted or not. */
  get sent(): boolean {
    return this.asked !== undefined || this.activeId !== undefined;
  }

  /** Whether the cache holds what is wanted. */
  get settled(): boolean {
    return this.live && this.request === this.activeRequest;
  }

  /** One request at a time: quick changes of mind end as one. */
  get due(): boolean {
    if (this.request === undefined || this.asked !== undefined) return false;
    return this.activeId === undefined || (this.live && this.request !== this.activeRequest);
  }

  /** When silence means that it is dead. Bytes of an unfinished line, at `busyAt`, count as life. */
  deadline(busyAt: number): number {
    if (this.asked) return Math.max(this.asked.at, busyAt) + FIRST_REPLY_MS;
    return this.activeId === undefined ? Infinity : Math.max(this.heardAt, busyAt) + 2 * this.heartbeatMs;
  }

  ask(id: number, now: number): object {
    const request = this.request as SubscriptionRequest;
    const { initialClk, clk } = this.clocks;
    const resuming = request === this.activeRequest && !this.imageOpen && initialClk != null && clk != null;
    this.asked = { id, request, at: now, resuming };
    return { ...request, id, segmentationEnabled: true, ...(resuming && { initialClk, clk }) };
  }

  refuse(): void {
    this.asked = undefined;
    this.reader.overLimit?.();
  }

  receive(message: ChangeMessage, now: number, lagMs: number): void {
    const id = message.id ?? this.activeId ?? this.asked?.id;
    if (id === this.asked?.id) this.activate();
    if (id === undefined || id !== this.activeId) return;
    this.segments.starts(message);
    this.heardAt = now;
    this.lagMs = lagMs;
    this.late = message.status === 503;
    if (message.ct === 'SUB_IMAGE') {
      this.live = false;
      this.imageOpen = true;
    }
    if (!this.live) this.readTerms(message);
    // A large image takes its time on a slow link, and is worth finishing: the next connection resumes from it.
    this.behind = lagMs > LONGEST_LAG_MS && !this.delayed && !this.late && !this.segments.open;
    if (this.behind) this.live = false;
    this.reader.apply(message, this.live);
    if (typeof message.initialClk === 'string') this.clocks.initialClk = message.initialClk;
    if (this.segments.open) return;
    if (typeof message.clk === 'string') this.clocks.clk = message.clk;
    if (this.live || id !== this.activeId) return;
    this.imageOpen = false;
    if (this.behind) return;
    this.live = true;
    this.reader.caughtUp();
  }

  /** The next request brings a whole image. */
  forgetClocks(): void {
    this.activeRequest = undefined;
  }

  disconnect(): void {
    this.live = this.behind = false;
    this.asked = this.activeId = undefined;
  }

  private activate(): void {
    if (this.asked === undefined) return;
    const { id, request, resuming } = this.asked;
    this.asked = undefined;
    this.activeId = id;
    this.activeRequest = request;
    this.heartbeatMs = request.heartbeatMs;
    this.segments = new Segments();
    this.live = false;
    if (resuming) return;
    this.imageOpen = true;
    this.clocks = {};
    this.reader.clear();
  }

  /** The exchange echoes the intervals that are really in force. */
  private readTerms({ heartbeatMs, conflateMs }: ChangeMessage): void {
    if (typeof heartbeatMs === 'number' && heartbeatMs > 0)
      this.heartbeatMs = Math.min(heartbeatMs, LONGEST_HEARTBEAT_MS);
    if (typeof conflateMs === 'number') this.delayed = conflateMs >= DELAYED_CONFLATION_MS;
  }
}
