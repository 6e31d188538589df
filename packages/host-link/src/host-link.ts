import {
  type Action,
  type Alert,
  type Command,
  type Engine,
  type EngineState,
  INITIAL_STATE,
  type ResultOf,
  Signal,
  type Unsubscribe,
} from '@greenbook/engine';
import { marketId as marketIdSchema, withoutExtras } from './action-schema.ts';
import type { Method, ParamsOf, ReplyOf } from './calls.ts';
import { Connection, type ConnectionParts } from './connection.ts';
import { type HostFrame, type HostState, MAX_WATCHED, type Problem, type Welcome } from './frames.ts';
import { applyPatch } from './json-patch.ts';
import { Outbox } from './outbox.ts';
import { RemoteFeed } from './remote-feed.ts';

/** More than the state ever holds. */
const MOST_ALERTS_REMEMBERED = 1000;

type Interest = 'open' | 'background';

export interface HostLinkParts extends ConnectionParts {
  /** The time of the last alert that this device was told of. Without it, those from before it connects are not told. */
  alertsSeenUntil?: number | undefined;
}

/** `refused` and `otherDesk` are final. The host has another desk after a change of account or a reset of practice. */
export type LinkStatus = 'connecting' | 'connected' | 'unreachable' | 'refused' | 'otherDesk';

/** The engine on a host, as a device holds it. */
export class HostLink implements Engine {
  readonly feed: RemoteFeed;
  status: LinkStatus = 'connecting';
  refusal: Problem | undefined;
  /** These two are the last that was heard, and undefined until the host first answers. */
  welcome: Pick<Welcome, 'device' | 'desk'> | undefined;
  host: HostState | undefined;
  private readonly connection: Connection;
  private readonly outbox: Outbox;
  private readonly changed = new Signal();
  private readonly alerted = new Signal<[Alert]>();
  private readonly watches = new Set<{ marketId: string; interest: Interest }>();
  private watchDue = false;
  private shown: EngineState = { ...INITIAL_STATE, phase: 'offline' };
  private seenUntil: number | undefined;
  private checkedAlerts: Alert[] | undefined;
  private readonly toldIds = new Set<string>();

  constructor(parts: HostLinkParts) {
    this.connection = new Connection(parts, {
      onFrame: (frame) => this.receive(frame),
      onPrices: (frame) => this.feed.apply(frame),
      onLost: (refusal) => this.lost(refusal),
    });
    this.outbox = new Outbox(this.connection, parts.clock);
    this.feed = new RemoteFeed(this.connection.time);
    this.seenUntil = parts.alertsSeenUntil;
  }

  send<A extends Action>(command: Command<A>): Promise<ResultOf<A>> {
    return this.outbox.send({ ...command, action: withoutExtras(command.action) }) as Promise<ResultOf<A>>;
  }

  /** Rejects with a HostError. */
  call<M extends Method>(method: M, params: ParamsOf<M>): Promise<ReplyOf<M>> {
    return this.outbox.call(method, params);
  }

  /** While the host is out of reach it is the last that was heard, with the phase `offline`. */
  state(): EngineState {
    return this.shown;
  }

  /** Also told when `status` or `host` changes. */
  subscribe(listener: () => void): Unsubscribe {
    return this.changed.on(listener);
  }

  onAlert(listener: (alert: Alert) => void): Unsubscribe {
    const unsubscribe = this.alerted.on(listener);
    void Promise.resolve().then(() => this.tellAlerts());
    return unsubscribe;
  }

  watch(marketId: string, interest: Interest): Unsubscribe {
    const watch = { marketId, interest };
    this.watches.add(watch);
    this.watchSoon();
    return () => {
      if (this.watches.delete(watch)) this.watchSoon();
    };
  }

  loadMarket(marketId: string): ReturnType<Engine['loadMarket']> {
    return this.call('loadMarket', { marketId });
  }

  /** After a return to the foreground: tries now, whatever the back-off. */
  wake(): void {
    this.connection.wake();
  }

  setOnline(online: boolean): void {
    this.connection.setOnline(online);
  }

  close(): void {
    this.connection.close();
    this.outbox.abandon();
  }

  private receive(frame: HostFrame): void {
    if (frame.type === 'welcome') this.welcomed(frame);
    else if (frame.type === 'state') this.show('connected', applyPatch(this.host, frame.patch));
    else if (frame.type === 'result' || frame.type === 'reply') this.outbox.answer(frame);
  }

  private welcomed({ device, desk, state, time }: Welcome): void {
    // A tap that was meant for one journal must never be sent again to another.
    if (this.welcome && this.welcome.desk.id !== desk.id) {
      this.close();
      return this.show('otherDesk', this.host);
    }
    this.welcome = { device, desk };
    this.seenUntil ??= time - 1;
    this.feed.restart(time);
    this.sendWatches();
    this.show('connected', state);
  }

  private lost(refusal: Problem | undefined): void {
    this.refusal = refusal;
    if (refusal) this.outbox.abandon();
    else this.outbox.lost();
    if (refusal || this.status !== 'unreachable') this.show(refusal ? 'refused' : 'unreachable', this.host);
  }

  private show(status: LinkStatus, host: HostState | undefined): void {
    this.status = status;
    this.host = host;
    this.shown = host && status === 'connected' ? host.engine : { ...this.shown, phase: 'offline' };
    // A host that has not yet read its journal could not tell a repeat from a new command.
    if (this.shown.phase === 'ready') this.outbox.resume();
    this.changed.emit();
    this.tellAlerts();
  }

  /** Read from the state, so that those raised while the link was down are told too, and each only once. */
  private tellAlerts(): void {
    const { toldIds, seenUntil = Infinity } = this;
    const alerts = this.host?.engine.alerts;
    if (!alerts || alerts === this.checkedAlerts || !this.alerted.listened) return;
    this.checkedAlerts = alerts;
    for (const alert of alerts.filter(({ id, at }) => at > seenUntil && !toldIds.has(id)).reverse()) {
      toldIds.add(alert.id);
      if (toldIds.size > MOST_ALERTS_REMEMBERED) toldIds.delete(toldIds.values().next().value as string);
      if (!alert.over) this.alerted.emit(alert);
    }
  }

  /** A screen that opens many markets makes one frame. */
  private watchSoon(): void {
    if (this.watchDue) return;
    this.watchDue = true;
    void Promise.resolve().then(() => this.sendWatches());
  }

  private sendWatches(): void {
    this.watchDue = false;
    const all = [...this.watches].filter(({ marketId }) => marketIdSchema.safeParse(marketId).success);
    const idsFor = (wanted: Interest): string[] =>
      [...new Set(all.filter(({ interest }) => interest === wanted).map(({ marketId }) => marketId))].slice(
        -MAX_WATCHED,
      );
    this.connection.send({ type: 'watch', open: idsFor('open'), background: idsFor('background') });
  }
}
