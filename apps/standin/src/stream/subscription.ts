import type { Unsubscribe } from '@greenbook/simulator';
import { chunk } from 'remeda';
import type { Exchange } from '../exchange.ts';
import type { Topic } from './topic.ts';

export interface Terms {
  op: 'mcm' | 'ocm';
  id: unknown;
  heartbeatMs: number;
  conflateMs: number;
  segmented: boolean;
  /** Names this subscription in its clocks. */
  initialClk: string;
  resumed: boolean;
  isLate(): boolean;
  send(message: object): void;
}

function segmentType(index: number, count: number): string | undefined {
  if (count === 1) return undefined;
  if (index === 0) return 'SEG_START';
  return index === count - 1 ? 'SEG_END' : 'SEG';
}

/** Turns a topic's changes into messages: the image, updates, conflation, segments, clocks and heartbeats. */
export class Subscription {
  private readonly exchange: Exchange;
  private readonly topic: Topic;
  private readonly terms: Terms;
  private sentAt = 0;
  private cancelBeat: Unsubscribe | undefined;
  private cancelFlush: Unsubscribe | undefined;

  constructor(exchange: Exchange, topic: Topic, terms: Terms) {
    this.exchange = exchange;
    this.topic = topic;
    this.terms = terms;
    topic.open(() => this.onChange());
    const { initialClk, conflateMs, heartbeatMs, resumed } = terms;
    this.send(topic.changes(!resumed), resumed ? 'RESUB_DELTA' : 'SUB_IMAGE', { initialClk, conflateMs, heartbeatMs });
    this.beatAfter(heartbeatMs);
  }

  heartbeat(): void {
    this.send([], 'HEARTBEAT');
  }

  close(): void {
    this.cancelBeat?.();
    this.cancelFlush?.();
    this.topic.close();
  }

  private onChange(): void {
    if (this.terms.conflateMs === 0) this.flush();
    else this.cancelFlush ??= this.exchange.clock.after(this.terms.conflateMs, () => this.flush());
  }

  private flush(): void {
    this.cancelFlush = undefined;
    const changes = this.topic.changes(false);
    if (changes.length > 0) this.send(changes);
  }

  private beatAfter(delayMs: number): void {
    const { clock } = this.exchange;
    const { heartbeatMs } = this.terms;
    this.cancelBeat = clock.after(delayMs, () => {
      if (this.topic.review?.()) this.onChange();
      if (clock.now() - this.sentAt >= heartbeatMs) this.heartbeat();
      this.beatAfter(this.sentAt + heartbeatMs - clock.now());
    });
  }

  /** Clocks go on the last segment, since a client that resumes from them must have had the whole. */
  private send(changes: object[], ct?: string, opening?: object): void {
    const { op, id, segmented, initialClk } = this.terms;
    const { clock, settings } = this.exchange;
    const segments = segmented && changes.length > 0 ? chunk(changes, settings.segmentSize) : [changes];
    const clk = `${initialClk}/${this.topic.told.sequence++}`;
    this.sentAt = clock.now();
    segments.forEach((segment, index) => {
      const last = index === segments.length - 1;
      this.terms.send({
        op,
        id,
        ...opening,
        ...(last ? { clk } : { initialClk: undefined }),
        pt: this.sentAt,
        ct,
        segmentType: segmentType(index, segments.length),
        status: this.terms.isLate() ? 503 : undefined,
        [op === 'mcm' ? 'mc' : 'oc']: segment.length > 0 ? segment : undefined,
      });
    });
  }
}
