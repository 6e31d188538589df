import { type Clock, type Command, ExchangeError, type Result, Timer } from '@greenbook/engine';
import type { Method, ParamsOf, ReplyOf } from './calls.ts';
import type { Connection } from './connection.ts';
import type { HostFrame } from './frames.ts';

/** How long a command that was sent waits for the link to come back and say what became of it. */
const DOUBT_MS = 10_000;
/** Well within the engine's memory. Past that, a repeat would be called expired even though the first was obeyed. */
const REMEMBERED_MS = 30_000;

const NOT_SENT: Result = {
  status: 'refused',
  code: 'HOST_UNREACHABLE',
  message: 'Your host cannot be reached, so nothing was sent.',
};
const IN_DOUBT: Result = {
  status: 'unknown',
  code: 'HOST_UNREACHABLE',
  message: 'The link to your host broke before it answered. Check your bets once it is back.',
};

/** A refused or failed call, with the host's own sentence. */
export class HostError extends ExchangeError {
  constructor(code: string, message: string) {
    super(code);
    this.message = message;
  }
}

const unreachable = (): HostError => new HostError('HOST_UNREACHABLE', 'Your host cannot be reached.');

interface Unanswered {
  command: Command;
  /** The clock's, when it was made. */
  setbacks: number;
  /** It went into a connection that has since been lost. */
  stranded: boolean;
  result: Promise<Result>;
  resolve(result: Result): void;
}

/** The commands and calls that wait for the host's answer. */
export class Outbox {
  private readonly connection: Connection;
  private readonly doubt: Timer;
  private readonly commands = new Map<string, Unanswered>();
  private readonly calls = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  private lastCall = 0;

  constructor(connection: Connection, clock: Clock) {
    this.connection = connection;
    this.doubt = new Timer(clock);
  }

  /** A tap that cannot be sent now is refused, never queued. */
  send(command: Command): Promise<Result> {
    const earlier = this.commands.get(command.id);
    if (earlier) return earlier.result;
    if (!this.connection.up) return Promise.resolve(NOT_SENT);
    this.connection.send({ type: 'command', ...command });
    let resolve!: Unanswered['resolve'];
    const result = new Promise<Result>((settle) => (resolve = settle));
    this.commands.set(command.id, {
      command,
      result,
      resolve,
      setbacks: this.connection.time.setbacks,
      stranded: false,
    });
    return result;
  }

  call<M extends Method>(method: M, params: ParamsOf<M>): Promise<ReplyOf<M>> {
    if (!this.connection.up) return Promise.reject(unreachable());
    const id = ++this.lastCall;
    this.connection.send({ type: 'call', id, method, params });
    return new Promise((resolve, reject) => this.calls.set(id, { resolve, reject }));
  }

  answer(frame: Extract<HostFrame, { type: 'result' | 'reply' }>): void {
    if (frame.type === 'result') {
      this.commands.get(frame.id)?.resolve(frame.result);
      this.commands.delete(frame.id);
      return;
    }
    const call = this.calls.get(frame.id);
    this.calls.delete(frame.id);
    if (frame.error) call?.reject(new HostError(frame.error.code, frame.error.message));
    else call?.resolve(frame.result);
  }

  /** With its id and expiry unchanged, a command that did arrive gets its first result, and a late one is refused. */
  resume(): void {
    if (!this.doubt.pending) return;
    this.doubt.clear();
    const { time } = this.connection;
    for (const unanswered of this.commands.values()) {
      const { command, stranded, setbacks } = unanswered;
      if (!stranded) continue;
      unanswered.stranded = false;
      const isSafe = setbacks === time.setbacks && time.now() <= command.expiresAt + REMEMBERED_MS;
      if (!isSafe) this.answer({ type: 'result', id: command.id, result: IN_DOUBT });
      else this.connection.send({ type: 'command', ...command });
    }
  }

  lost(): void {
    for (const call of this.calls.values()) call.reject(unreachable());
    this.calls.clear();
    for (const unanswered of this.commands.values()) unanswered.stranded = true;
    if (this.commands.size > 0 && !this.doubt.pending) this.doubt.set(DOUBT_MS, () => this.giveUp());
  }

  abandon(): void {
    this.lost();
    this.giveUp();
  }

  private giveUp(): void {
    this.doubt.clear();
    for (const { command, stranded } of this.commands.values()) {
      if (stranded) this.answer({ type: 'result', id: command.id, result: IN_DOUBT });
    }
  }
}
