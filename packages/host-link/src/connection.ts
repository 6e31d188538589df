import { backOffMs, type Clock, Timer } from '@greenbook/engine';
import { decode } from '@msgpack/msgpack';
import {
  type DeviceFrame,
  HEARTBEAT_MS,
  type HostFrame,
  LINK_VERSION,
  type PriceFrame,
  type Problem,
  UPDATES_PER_ACK,
} from './frames.ts';
import { HostTime } from './host-time.ts';
import type { LinkSocket, OpenLinkSocket } from './socket.ts';

const SILENCE_MS = 3 * HEARTBEAT_MS;
const SET_UP_MS = 15_000;
const PING_MS = 60_000;
const LONGEST_RETRY_MS = 5000;
/** A connection that lasted this long was sound, so its loss starts the back-off afresh. */
const STABLE_MS = 5000;

export interface ConnectionParts {
  openSocket: OpenLinkSocket;
  clock: Clock;
  key: string;
}

export interface ConnectionEvents {
  onFrame(frame: HostFrame): void;
  onPrices(frame: PriceFrame): void;
  /** With a refusal, no more tries follow. */
  onLost(refusal: Problem | undefined): void;
}

/** The socket to a host. It notices silence, mends itself, and answers for the flow of updates. */
export class Connection {
  readonly time: HostTime;
  /** The host has welcomed this device, and has not been lost since. */
  up = false;
  private readonly parts: ConnectionParts;
  private readonly events: ConnectionEvents;
  private readonly timer: Timer;
  private socket: LinkSocket | undefined;
  private ended = false;
  private online = true;
  private failures = 0;
  private updates = 0;
  private startedAt = 0;
  private heardAt = 0;
  private askedAt = 0;
  private asking = false;

  constructor(parts: ConnectionParts, events: ConnectionEvents) {
    this.parts = parts;
    this.events = events;
    this.time = new HostTime(parts.clock);
    this.timer = new Timer(parts.clock);
    this.connect();
  }

  send(frame: DeviceFrame): void {
    if (this.up) this.socket?.send(JSON.stringify(frame));
    // A link can fail one way only, and a close may rightly take long to answer.
    if (this.up && frame.type === 'command') this.ping();
  }

  wake(): void {
    if (this.ended || !this.online) return;
    this.failures = 0;
    // Timers stand still while the app sleeps, so the socket may have died unnoticed.
    if (this.up) this.watch();
    if (this.up) this.ping();
    else if (!this.socket) this.connect();
  }

  /** With no network the socket is given up at once, so that no tap goes into it. */
  setOnline(online: boolean): void {
    this.online = online;
    if (online) this.wake();
    else if (!this.ended) this.lose();
  }

  close(): void {
    this.ended = true;
    this.disconnect();
  }

  private connect(): void {
    const { clock, key, openSocket } = this.parts;
    this.startedAt = clock.now();
    this.updates = 0;
    const socket: LinkSocket = openSocket({
      onOpen: () => {
        if (this.socket !== socket) return;
        this.askedAt = clock.now();
        socket.send(JSON.stringify({ type: 'hello', version: LINK_VERSION, key } satisfies DeviceFrame));
      },
      onFrame: (frame) => this.socket === socket && this.receive(frame),
      onClose: () => this.socket === socket && this.lose(),
    });
    this.socket = socket;
    this.timer.set(SET_UP_MS, () => this.lose());
  }

  private receive(data: string | Uint8Array): void {
    this.heardAt = this.parts.clock.now();
    if (typeof data !== 'string') {
      this.acknowledge();
      return this.events.onPrices(decode(data) as PriceFrame);
    }
    const frame = JSON.parse(data) as HostFrame;
    if (frame.type === 'closing') {
      return this.lose(frame.code === 'NOT_PAIRED' || frame.code === 'WRONG_VERSION' ? frame : undefined);
    }
    if (frame.type === 'welcome' || frame.type === 'pong') {
      this.time.answered(frame.time, this.askedAt);
      this.asking = false;
      this.up = true;
      this.watch();
    }
    if (frame.type === 'state') this.acknowledge();
    this.events.onFrame(frame);
  }

  private acknowledge(): void {
    if (++this.updates % UPDATES_PER_ACK === 0) this.send({ type: 'ack' });
  }

  private ping(): void {
    if (this.asking) return;
    this.asking = true;
    this.askedAt = this.parts.clock.now();
    this.send({ type: 'ping' });
  }

  private watch(): void {
    const now = this.parts.clock.now();
    const leftMs = (this.asking ? Math.min(this.askedAt, this.heardAt) : this.heardAt) + SILENCE_MS - now;
    if (leftMs <= 0) return this.lose();
    if (now - this.askedAt >= PING_MS) this.ping();
    this.timer.set(leftMs, () => this.watch());
  }

  private lose(refusal?: Problem): void {
    const stable = this.up && this.parts.clock.now() - this.startedAt >= STABLE_MS;
    this.disconnect();
    this.failures = stable ? 0 : this.failures + 1;
    this.ended = refusal !== undefined;
    if (!this.ended && this.online) this.timer.set(backOffMs(this.failures, LONGEST_RETRY_MS), () => this.connect());
    this.events.onLost(refusal && { code: refusal.code, message: refusal.message });
  }

  private disconnect(): void {
    const { socket } = this;
    this.socket = undefined;
    this.up = false;
    this.timer.clear();
    socket?.close();
  }
}
