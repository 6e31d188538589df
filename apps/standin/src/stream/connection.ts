import type { Unsubscribe } from '@greenbook/simulator';
import { clamp, isPlainObject } from 'remeda';
import type { Exchange } from '../exchange.ts';
import type { LoggedRequest, RequestLog } from '../request-log.ts';
import { parseJson } from '../wire.ts';
import type { MarketState } from './market-change.ts';
import { MarketTopic, subscribedMarkets } from './market-topic.ts';
import { OrderTopic, type Snapshots } from './order-topic.ts';
import { type MarketSubscription, type OrderSubscription, type StreamRequest, streamRequest } from './requests.ts';
import type { ResumePoints } from './resume-points.ts';
import { Subscription } from './subscription.ts';
import { Told } from './topic.ts';

/** The client's end, as a transport gives it. */
export interface Peer {
  send(text: string): void;
  close(): void;
}

/** What the connections of one stream share. */
export interface Shared {
  exchange: Exchange;
  log: RequestLog;
  resumePoints: ResumePoints;
  connections: Set<Connection>;
  late: boolean;
  snapshots?: Snapshots;
  /** The code that authentication fails with. */
  refusal: string | undefined;
}

export const LINE_LIMIT = 64 * 1024;
const IDLE_MS = 15_000;
const DELAYED = { connections: 2, conflateMs: 180_000 };

class StreamError extends Error {}

export class Connection {
  /** Nothing is sent, though the socket stays open. */
  stalled = false;
  /** How long each line takes to arrive. Lines keep their order. */
  lagMs = 0;
  private lastDueAt = 0;
  private readonly shared: Shared;
  private readonly peer: Peer;
  private readonly connectionId: string;
  private readonly subscriptions = new Map<string, Subscription>();
  private appKey: string | undefined;
  private unread = '';
  private cancelIdle: Unsubscribe | undefined;

  constructor(shared: Shared, peer: Peer, connectionId: string) {
    this.shared = shared;
    this.peer = peer;
    this.connectionId = connectionId;
    shared.connections.add(this);
    this.send({ op: 'connection', connectionId });
    this.restartIdle();
  }

  receive(text: string): void {
    const lines = (this.unread + text).split('\n');
    if (lines.some((line) => line.length > LINE_LIMIT)) this.fail('INVALID_INPUT');
    this.unread = lines.pop() as string;
    for (const line of lines) if (this.open && line.trim()) this.read(line);
  }

  sendText(text: string): void {
    if (!this.open || this.stalled) return;
    const { clock } = this.shared.exchange;
    if (this.lagMs === 0 && this.lastDueAt === 0) return this.peer.send(text);
    this.lastDueAt = Math.max(this.lastDueAt, clock.now() + this.lagMs);
    clock.after(this.lastDueAt - clock.now(), () => this.open && this.peer.send(text));
  }

  heartbeat(): void {
    for (const subscription of this.subscriptions.values()) subscription.heartbeat();
  }

  fail(errorCode: string, id?: unknown): void {
    const connectionClosed = errorCode !== 'SUBSCRIPTION_LIMIT_EXCEEDED';
    const { connectionId } = this;
    const errorMessage = errorCode.toLowerCase().replaceAll('_', ' ');
    this.send({ op: 'status', id, statusCode: 'FAILURE', errorCode, errorMessage, connectionClosed, connectionId });
    if (connectionClosed) this.close();
  }

  close(): void {
    if (!this.shared.connections.delete(this)) return;
    this.cancelIdle?.();
    for (const subscription of this.subscriptions.values()) subscription.close();
    this.peer.close();
  }

  private get open(): boolean {
    return this.shared.connections.has(this);
  }

  private send(message: object): void {
    this.sendText(`${JSON.stringify(message)}\r\n`);
  }

  private succeed(id: unknown, connectionsAvailable?: number): void {
    this.send({ op: 'status', id, statusCode: 'SUCCESS', connectionClosed: false, connectionsAvailable });
  }

  private restartIdle(): void {
    this.cancelIdle?.();
    if (this.subscriptions.size > 0) return;
    this.cancelIdle = this.shared.exchange.clock.after(IDLE_MS, () => this.fail('TIMEOUT'));
  }

  private read(line: string): void {
    let sent: unknown;
    try {
      sent = parseJson(line);
    } catch {
      this.fail('INVALID_INPUT');
      return;
    }
    const id = isPlainObject(sent) ? sent.id : undefined;
    const { data: request } = streamRequest.safeParse(sent);
    if (!request) {
      this.fail('INVALID_REQUEST', id);
      return;
    }
    const entry = this.record(request);
    try {
      this.act(request, id);
      this.restartIdle();
    } catch (error) {
      if (!(error instanceof StreamError)) throw error;
      entry.error = error.message;
      this.fail(error.message, id);
    }
  }

  private record(request: StreamRequest): LoggedRequest {
    const signingIn = request.op === 'authentication';
    return this.shared.log.add({
      at: this.shared.exchange.clock.now(),
      operation: request.op === 'heartbeat' ? 'streamHeartbeat' : request.op,
      appKey: signingIn ? request.appKey : this.appKey,
      params: signingIn ? {} : request,
    });
  }

  private act(request: StreamRequest, id: unknown): void {
    if (request.op === 'authentication') this.authenticate(request.appKey, request.session, id);
    else if (!this.appKey) throw new StreamError('NOT_AUTHORIZED');
    else if (request.op === 'heartbeat') this.succeed(id);
    else this.subscribe(request, id);
  }

  private authenticate(appKey: string | undefined, token: string | undefined, id: unknown): void {
    const { exchange, connections, refusal } = this.shared;
    if (this.appKey) throw new StreamError('INVALID_REQUEST');
    const fault = refusal ?? exchange.sessions.accessFault({ appKey, token });
    if (fault) throw new StreamError(fault);
    const limit = exchange.sessions.isDelayed(appKey) ? DELAYED.connections : exchange.settings.streamConnectionLimit;
    const others = [...connections].filter((other) => other !== this && other.appKey === appKey).length;
    if (others >= limit) throw new StreamError('MAX_CONNECTION_LIMIT_EXCEEDED');
    this.appKey = appKey;
    this.succeed(id, limit - others - 1);
  }

  private subscribe(request: MarketSubscription | OrderSubscription, id: unknown): void {
    const { exchange, resumePoints } = this.shared;
    const ofMarkets = request.op === 'marketSubscription';
    if (ofMarkets && subscribedMarkets(request.marketFilter, exchange).length > exchange.settings.streamMarketLimit) {
      throw new StreamError('SUBSCRIPTION_LIMIT_EXCEEDED');
    }
    const filter = JSON.stringify(ofMarkets ? [request.marketFilter, request.marketDataFilter] : request.orderFilter);
    const resumed = (request.clk ?? request.initialClk) !== undefined;
    const told = resumed ? resumePoints.find(request, filter) : new Told();
    if (!told) throw new StreamError('INVALID_CLOCK');
    const topic = ofMarkets
      ? new MarketTopic(exchange, request, told as Told<MarketState>)
      : new OrderTopic(exchange, request.orderFilter, told as Told<string>, () => this.shared.snapshots);
    this.succeed(id);
    // The new one opens first, so that markets in both are watched throughout.
    const replaced = this.subscriptions.get(request.op);
    const subscription = new Subscription(exchange, topic, {
      op: ofMarkets ? 'mcm' : 'ocm',
      id,
      heartbeatMs: clamp(request.heartbeatMs ?? 5000, { min: 500, max: 5000 }),
      conflateMs: Math.max(request.conflateMs ?? 0, exchange.sessions.isDelayed(this.appKey) ? DELAYED.conflateMs : 0),
      segmented: request.segmentationEnabled ?? false,
      initialClk: resumePoints.add(told, filter),
      resumed,
      isLate: () => this.shared.late,
      send: (message) => this.send(message),
    });
    replaced?.close();
    this.subscriptions.set(request.op, subscription);
  }
}
