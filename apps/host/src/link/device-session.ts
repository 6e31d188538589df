import { type Clock, ExchangeError, explain, type Result, type Unsubscribe } from '@greenbook/engine';
import { actionSchema, CALLS, type DeviceFrame, type Method, type Problem, WRITES } from '@greenbook/host-link';
import type { z } from 'zod';
import type { Device } from '../storage/devices.ts';
import type { Peer, ServedDesk } from './served-desk.ts';
import { Updates } from './updates.ts';

const MOST_CALLS_AT_ONCE = 100;
/** Less than this is the exchange's time being learnt more exactly. */
const SETBACK_MS = 500;

const READ_ONLY = { code: 'READ_ONLY', message: 'This device is paired to watch only, so nothing was done.' };

type Frame<Type> = Extract<DeviceFrame, { type: Type }>;

/** The first thing wrong, with the field that it is in. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ').slice(0, 300);
}

function problemOf(error: unknown): Problem {
  if (error instanceof ExchangeError) return { code: error.code, message: explain(error.code) };
  return { code: 'HOST_FAULT', message: `Your host could not do that. ${(error as Error).message}` };
}

/** One connection of a device that has shown its key. */
export class DeviceSession {
  readonly device: Device;
  private readonly desk: ServedDesk;
  private readonly peer: Peer;
  private readonly updates: Updates;
  private readonly clock: Clock;
  private mostAheadMs: number;
  private watches: Unsubscribe[] = [];
  private calls = 0;
  private ended = false;

  constructor(device: Device, desk: ServedDesk, peer: Peer, clock: Clock) {
    this.device = device;
    this.desk = desk;
    this.peer = peer;
    this.clock = clock;
    this.mostAheadMs = desk.feed.timeOfDay() - clock.now();
    this.updates = new Updates(desk, peer, clock, { name: device.name, readOnly: device.readOnly });
  }

  receive(frame: Frame<'command' | 'call' | 'watch' | 'ack' | 'ping'>): void {
    switch (frame.type) {
      case 'command':
        return void this.command(frame).then((result) => this.answer({ type: 'result', id: frame.id, result }));
      case 'call':
        return void this.call(frame).then((outcome) => this.answer({ type: 'reply', id: frame.id, ...outcome }));
      case 'watch':
        return this.watch(frame);
      case 'ack':
        return this.updates.acknowledged();
      case 'ping':
        return this.peer.send(JSON.stringify({ type: 'pong', time: this.desk.feed.timeOfDay() }));
    }
  }

  /** Whether the host has found the exchange's time to be earlier than it told this device, whose expiries are then too late. */
  hasWrongTime(): boolean {
    const aheadMs = this.desk.feed.timeOfDay() - this.clock.now();
    this.mostAheadMs = Math.max(this.mostAheadMs, aheadMs);
    return this.mostAheadMs - aheadMs > SETBACK_MS;
  }

  end(): void {
    this.ended = true;
    this.updates.stop();
    for (const unwatch of this.watches) unwatch();
  }

  private answer(frame: Parameters<Updates['answer']>[0]): void {
    if (!this.ended) this.updates.answer(frame);
  }

  private command({ id, expiresAt, action }: Frame<'command'>): Promise<Result> {
    if (this.device.readOnly) return Promise.resolve({ status: 'refused', ...READ_ONLY });
    const { data, error } = actionSchema.safeParse(action);
    if (error) return Promise.resolve({ status: 'refused', code: 'BAD_COMMAND', message: describeIssue(error) });
    // Two devices may choose the same id.
    return this.desk.engine.send({ id: `${this.device.id}:${id}`, expiresAt, action: data });
  }

  private async call({ method, params }: Frame<'call'>): Promise<{ result: unknown } | { error: Problem }> {
    if (!Object.hasOwn(CALLS, method)) return { error: { code: 'BAD_CALL', message: 'There is no such method.' } };
    if (this.device.readOnly && Object.hasOwn(WRITES, method)) return { error: READ_ONLY };
    const { data, error } = CALLS[method as Method].safeParse(params);
    if (error) return { error: { code: 'BAD_CALL', message: describeIssue(error) } };
    if (this.calls >= MOST_CALLS_AT_ONCE)
      return { error: { code: 'TOO_FAST', message: 'Too many calls are waiting.' } };
    this.calls++;
    try {
      return { result: await this.desk.calls[method as Method](data as never) };
    } catch (failure) {
      return { error: problemOf(failure) };
    } finally {
      this.calls--;
    }
  }

  /** The new watches come first, so that a market in both lists is never let go. */
  private watch({ open, background }: Frame<'watch'>): void {
    const { engine } = this.desk;
    const before = this.watches;
    this.watches = [
      ...open.map((marketId) => engine.watch(marketId, 'open')),
      ...background.map((marketId) => engine.watch(marketId, 'background')),
    ];
    for (const unwatch of before) unwatch();
    this.updates.watch(open, background);
  }
}
