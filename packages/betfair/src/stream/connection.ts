import { backOffMs, ExchangeError, Signal, Timer } from '@greenbook/engine/ports';
import { isDeepEqual } from 'remeda';
import type { LinkParts, OpenSocket, StreamSocket } from '../api.ts';
import { MalformedMessage, parseLine, type StreamMessage } from '../decoder/messages.ts';
import type { ExchangeTime } from '../exchange-time.ts';
import { quotable } from '../rpc/fields.ts';
import { endsSession, type Session } from '../session/session.ts';
import { LineSplitter } from './lines.ts';
import type { StreamFault, StreamStatus } from './status.ts';
import { type Reader, Subscription } from './subscription.ts';

const SET_UP_MS = 10_000;
const LONGEST_BACK_OFF_MS = 60_000;
/** A connection that lasted this long was sound, so its loss starts the back-off afresh. */
const STABLE_MS = 30_000;
/** An unwanted subscription is kept this long, for a trader who is between two markets. */
const LINGER_MS = 10_000;

/** One try at the stream, from opening the socket to losing it. */
interface Attempt {
  token: string;
  startedAt: number;
  lines: LineSplitter;
  socket: StreamSocket | undefined;
  authenticationId: number | undefined;
  authenticated: boolean;
  /** When the last chunk came, if it left a line unfinished. */
  busyAt: number;
}

/** The one connection that carries both subscriptions. It is open only while one is wanted, and mends itself. */
export class StreamConnection {
  status: StreamStatus = { state: 'idle' };
  readonly statusChanged = new Signal();
  private readonly parts: LinkParts;
  private readonly time: ExchangeTime;
  private readonly session: Session;
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly retry: Timer;
  private readonly watchdog: Timer;
  private readonly linger: Timer;
  private attempt: Attempt | undefined;
  private fault: StreamFault | undefined;
  private connectionId: string | undefined;
  private failures = 0;
  private lastId = 0;

  constructor(parts: LinkParts, session: Session, time: ExchangeTime) {
    this.time = time;
    this.parts = parts;
    this.session = session;
    this.retry = new Timer(parts.clock);
    this.watchdog = new Timer(parts.clock);
    this.linger = new Timer(parts.clock);
  }

  /** Whether a subscription made now should answer soon, so that polling can hold off a moment. */
  get promising(): boolean {
    return this.parts.openSocket !== undefined && (this.failures === 0 || this.attempt?.authenticated === true);
  }

  add(op: 'mcm' | 'ocm', reader: Reader): Subscription {
    const subscription = new Subscription(reader);
    this.subscriptions.set(op, subscription);
    return subscription;
  }

  /** Brings the connection in line with what the subscriptions want. */
  sync(): void {
    this.subscribe();
    this.publishStatus();
  }

  private subscribe(): void {
    const { attempt, parts, session } = this;
    const all = [...this.subscriptions.values()];
    const wanted = all.some(({ request }) => request !== undefined);
    if (attempt === undefined) {
      if (wanted && !this.retry.pending && parts.openSocket && session.token)
        this.connect(parts.openSocket, session.token);
      return;
    }
    // The stream has no way to unsubscribe, and an empty filter means every market: only a new connection will do.
    if (wanted && all.every(({ request, sent }) => request !== undefined || !sent)) this.linger.clear();
    else if (!this.linger.pending) this.linger.set(LINGER_MS, () => this.restart());
    if (!attempt.authenticated) return;
    for (const subscription of all) {
      if (subscription.due) this.send(subscription.ask(++this.lastId, parts.clock.now()));
    }
    this.watch();
  }

  restart(): void {
    this.failures = 0;
    this.drop(false, 0);
  }

  wake(): void {
    // Timers stand still while the app sleeps, so the socket may have died unnoticed.
    this.watch();
    this.failures = 0;
    this.retry.clear();
    this.sync();
  }

  close(): void {
    this.disconnect();
    this.retry.clear();
    this.subscriptions.clear();
  }

  private connect(openSocket: OpenSocket, token: string): void {
    const attempt: Attempt = {
      token,
      startedAt: this.parts.clock.now(),
      lines: new LineSplitter(),
      socket: undefined,
      authenticationId: undefined,
      authenticated: false,
      busyAt: 0,
    };
    this.attempt = attempt;
    this.watch();
    const failWith = (code: string): void => {
      if (this.attempt === attempt) this.fail({ code });
    };
    const onClose = (): void => failWith('CONNECTION_LOST');
    openSocket({ onData: (text) => this.onData(attempt, text), onClose }).then(
      (socket) => {
        if (this.attempt !== attempt) return socket.close();
        attempt.socket = socket;
        attempt.authenticationId = ++this.lastId;
        this.send({ op: 'authentication', id: this.lastId, appKey: this.parts.appKey.trim(), session: token });
      },
      (error: unknown) => failWith(error instanceof ExchangeError ? error.code : 'UNREACHABLE'),
    );
  }

  private send(request: object): void {
    this.attempt?.socket?.write(`${JSON.stringify(request)}\r\n`);
  }

  private onData(attempt: Attempt, text: string): void {
    if (this.attempt !== attempt) return;
    const now = this.parts.clock.now();
    try {
      const lines = attempt.lines.split(text);
      attempt.busyAt = attempt.lines.midLine ? now : 0;
      for (let i = 0; i < lines.length && this.attempt === attempt; i++) {
        const message = parseLine(lines[i] as string);
        if (message === undefined) continue;
        const subscription = this.subscriptions.get(message.op);
        if (subscription !== undefined) this.onChange(subscription, message, now);
        else if (message.op === 'status') this.onStatus(attempt, message);
        else if (message.op === 'connection') this.connectionId = quotable(message.connectionId, []);
      }
    } catch (error) {
      // Whatever the cause, changes have been missed, and any cache may be wrong.
      if (this.attempt === attempt)
        this.fail({ code: 'BAD_MESSAGE', detail: error instanceof MalformedMessage ? error.message : undefined }, true);
      if (!(error instanceof MalformedMessage)) throw error;
    }
  }

  private onChange(subscription: Subscription, message: StreamMessage, now: number): void {
    const wasLive = subscription.live;
    subscription.receive(message, now, typeof message.pt === 'number' ? this.time.lagMs(message.pt, now) : 0);
    if (subscription.behind) this.fail({ code: 'BEHIND' });
    else if (!wasLive || message.ct !== undefined) this.sync();
  }

  private onStatus(attempt: Attempt, { id, statusCode, errorCode, errorMessage }: StreamMessage): void {
    if (statusCode === 'SUCCESS') {
      attempt.authenticated ||= attempt.socket !== undefined && (id == null || id === attempt.authenticationId);
      this.sync();
    } else if (errorCode === 'SUBSCRIPTION_LIMIT_EXCEEDED') {
      this.subscriptions.get('mcm')?.refuse();
    } else {
      if (errorCode === 'INVALID_CLOCK') this.forgetClocks();
      if (endsSession(errorCode)) this.session.expire(attempt.token);
      const detail = quotable(errorMessage, [attempt.token, this.parts.appKey.trim()]);
      if (this.attempt === attempt) this.fail({ code: quotable(errorCode, []) ?? 'FAILURE', detail });
    }
  }

  /** Looks at the deadline when it falls, which spares setting a timer for each message. */
  private watch(): void {
    const { attempt } = this;
    if (attempt === undefined) return;
    const deadline = attempt.authenticated
      ? Math.min(...[...this.subscriptions.values()].map((each) => each.deadline(attempt.busyAt)))
      : attempt.startedAt + SET_UP_MS;
    const leftMs = deadline - this.parts.clock.now();
    if (leftMs <= 0) this.fail({ code: attempt.socket ? 'SILENT' : 'UNREACHABLE' });
    else if (leftMs < Infinity) this.watchdog.set(leftMs, () => this.watch());
  }

  private fail(fault: StreamFault, corrupt = false): void {
    this.fault = fault;
    const stable = this.parts.clock.now() - (this.attempt?.startedAt ?? Infinity) >= STABLE_MS;
    this.failures = stable ? 1 : this.failures + 1;
    this.drop(corrupt, backOffMs(this.failures, LONGEST_BACK_OFF_MS));
  }

  private drop(corrupt: boolean, retryMs: number): void {
    this.disconnect();
    this.retry.set(retryMs, () => this.sync());
    if (corrupt) this.forgetClocks();
    for (const subscription of this.subscriptions.values()) subscription.reader.lost(corrupt);
    this.publishStatus();
  }

  private publishStatus(): void {
    const all = [...this.subscriptions.values()];
    const wanted = all.filter(({ request }) => request !== undefined);
    if (wanted.length > 0 && wanted.every(({ live }) => live)) this.fault = undefined;
    const { connectionId } = this;
    const fault = all.some(({ delayed }) => delayed)
      ? { code: 'DELAYED_KEY' }
      : this.parts.openSocket
        ? wanted[0] && this.fault
        : { code: 'NO_SOCKET' };
    const working = wanted.every(({ live }) => live) ? 'streaming' : 'connecting';
    const status: StreamStatus = { state: fault ? 'polling' : wanted[0] ? working : 'idle', fault, connectionId };
    if (isDeepEqual(status, this.status)) return;
    this.status = status;
    this.statusChanged.emit();
  }

  private forgetClocks(): void {
    for (const subscription of this.subscriptions.values()) subscription.forgetClocks();
  }

  private disconnect(): void {
    const socket = this.attempt?.socket;
    this.attempt = undefined;
    socket?.close();
    this.watchdog.clear();
    this.linger.clear();
    for (const subscription of this.subscriptions.values()) subscription.disconnect();
  }
}
