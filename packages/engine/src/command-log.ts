import type { Action, Command } from './api/commands.ts';
import type { Result } from './api/results.ts';
import type { CommandRecord } from './journal/records.ts';
import { failure, refusal, resultOf } from './results.ts';
import type { Context } from './runtime/context.ts';

/** An id is remembered until its command expires, so that cannot be far off. */
const LONGEST_LIFE_MS = 5 * 60_000;
/** For this long after its expiry, a repeat still gets the first result. */
const REMEMBER_MS = 60_000;

/** Acts on each command once, and never after its expiry. */
export class CommandLog {
  private readonly context: Context;
  private readonly act: (action: Action) => Result | Promise<Result>;
  private readonly known = new Map<string, { expiresAt: number; result: Promise<Result> }>();
  private readonly awaitingJournal = new Map<string, (earlier?: Result) => void>();

  constructor(context: Context, act: (action: Action) => Result | Promise<Result>) {
    this.context = context;
    this.act = act;
  }

  restore(records: CommandRecord[]): void {
    const interrupted = resultOf({ status: 'unknown', code: 'INTERRUPTED' });
    for (const { id, expiresAt, result = interrupted } of records) {
      this.awaitingJournal.get(id)?.(result);
      this.remember(id, expiresAt, Promise.resolve(result));
    }
    for (const answer of this.awaitingJournal.values()) answer();
    this.awaitingJournal.clear();
  }

  take({ id, expiresAt, action }: Command): Promise<Result> {
    const { context } = this;
    const known = this.known.get(id);
    if (known) return known.result;
    const leftMs = expiresAt - context.timeOfDay();
    if (!(leftMs >= 0)) return Promise.resolve(refusal('EXPIRED'));
    if (leftMs > LONGEST_LIFE_MS) return Promise.resolve(refusal('EXPIRY_TOO_FAR'));
    // Without the journal a repeat cannot be told, but a cancel must never wait for it.
    const result =
      context.store.loaded || action.type === 'cancel'
        ? this.run({ id, expiresAt }, action).catch(() => failure('ENGINE_FAULT'))
        : this.onceLoaded(id, leftMs);
    this.remember(id, expiresAt, result);
    return result;
  }

  /** It is not acted on, but the journal may show that it was before a restart. */
  private onceLoaded(id: string, leftMs: number): Promise<Result> {
    return new Promise((resolve) => {
      const answer = (earlier?: Result): void => resolve(earlier ?? refusal('RECOVERING'));
      this.awaitingJournal.set(id, answer);
      this.context.timers.after(`command:${id}`, leftMs, answer);
    });
  }

  /** The record goes in the same write as whatever the command sends, so a restart finds both or neither. */
  private async run(record: CommandRecord, action: Action): Promise<Result> {
    const { store } = this.context;
    store.put('command', record.id, record);
    const acted = this.act(action);
    const result = acted instanceof Promise ? await acted : acted;
    store.put('command', record.id, { ...record, result });
    return result;
  }

  private remember(id: string, expiresAt: number, result: Promise<Result>): void {
    this.known.set(id, { expiresAt, result });
    this.forgetSoon();
  }

  private forgetSoon(): void {
    const { context } = this;
    context.timers.after('commands', REMEMBER_MS, () => {
      for (const [id, { expiresAt }] of this.known) {
        if (context.timeOfDay() < expiresAt + REMEMBER_MS) continue;
        this.known.delete(id);
        context.store.put('command', id, null);
      }
      if (this.known.size > 0) this.forgetSoon();
    });
  }
}
