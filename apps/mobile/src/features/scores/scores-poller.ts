import {
  type LiveMatch,
  liveMatchSchema,
  SCORES_HEADERS,
  type ScoresSource,
  scoresSourceSchema,
} from '@greenbook/contract';
import type { Clock } from '@greenbook/engine';
import { z } from 'zod';
import { backendErrorOf, type CallBackend } from '../../state/backend.ts';
import { Watched } from '../../state/watched.ts';

const POLL_MS = 60_000;
const MAX_BACK_OFF_MS = 10 * 60_000;

export interface Scores {
  matches: LiveMatch[];
  source: ScoresSource | 'generated';
  /** When the source gave them, by this device's clock. */
  asOf: number;
}

export interface ScoresState {
  /** The last good scores. */
  scores?: Scores;
  delayed: boolean;
}

const matchesSchema = z.array(liveMatchSchema);

/** Polls while at least one screen wants scores, and keeps its pace however often screens come and go. */
export class ScoresPoller {
  readonly state = new Watched<ScoresState>({ delayed: false });
  private readonly call: CallBackend;
  private readonly clock: Clock;
  private wanted = 0;
  private failures = 0;
  private dueAt = 0;
  private refusedUntil = 0;
  private polling: Promise<void> | undefined;
  private cancel: (() => void) | undefined;

  constructor(call: CallBackend, clock: Clock) {
    this.call = call;
    this.clock = clock;
  }

  /** Returns the release. */
  want(): () => void {
    this.wanted++;
    this.schedule();
    return () => {
      this.wanted--;
      this.schedule();
    };
  }

  /** Asks now, unless the server has told us to wait. */
  refresh(): Promise<void> {
    if (this.clock.now() < this.refusedUntil) return Promise.resolve();
    this.polling ??= this.poll().finally(() => {
      this.polling = undefined;
      this.schedule();
    });
    return this.polling;
  }

  private schedule(): void {
    this.cancel?.();
    if (this.wanted === 0 || this.polling) return;
    this.cancel = this.clock.after(Math.max(0, this.dueAt - this.clock.now()), () => {
      this.refusedUntil = 0;
      void this.refresh();
    });
  }

  private async poll(): Promise<void> {
    try {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      const { body, headers } = await this.call(`/scores/today?tz=${encodeURIComponent(timeZone)}`);
      const scores = {
        matches: matchesSchema.parse(body),
        source: scoresSourceSchema.parse(headers.get(SCORES_HEADERS.source)),
        asOf: this.clock.now() - Number(headers.get(SCORES_HEADERS.age)) * 1000,
      };
      this.failures = 0;
      this.dueAt = this.clock.now() + POLL_MS;
      this.state.set({ scores, delayed: headers.get(SCORES_HEADERS.delayed) === 'true' });
    } catch (error) {
      this.failures++;
      this.refusedUntil = this.clock.now() + Math.min(backendErrorOf(error).waitMs, MAX_BACK_OFF_MS);
      this.dueAt = Math.max(
        this.refusedUntil,
        this.clock.now() + Math.min(POLL_MS * 2 ** this.failures, MAX_BACK_OFF_MS),
      );
      this.state.set({ ...this.state.get(), delayed: true });
    }
  }
}
