import { backOffMs, type Clock, Signal, Timer } from '@greenbook/engine';

const TIMEOUT_MS = 10_000;
const LONGEST_RETRY_MS = 60_000;
const MOST_WAITING = 100;
/** ntfy's scale runs from 1 to 5. */
const PRIORITY = { urgent: 5, plain: 3 };

export interface NtfyTopic {
  /** The topic's own address, such as https://ntfy.sh/my-secret-topic. */
  url: string;
  /** For a server that wants one. */
  token?: string | undefined;
}

/** It leaves the trader's machines, so it holds no amount. */
export interface Notice {
  title: string;
  message: string;
  urgent: boolean;
}

/** Throws if the address names no topic. */
export function splitTopic(url: string): { server: string; topic: string } {
  const [, server, topic] = /^(https?:\/\/[^\s@?#/]+\/(?:[^\s?#]*\/)?)([\w-]{1,64})\/?$/.exec(url.trim()) ?? [];
  if (!server || !topic) throw new Error('Give the address of an ntfy topic, such as https://ntfy.sh/my-secret-topic.');
  return { server, topic };
}

/** Publishes to an ntfy topic, urgent notices first, and keeps trying until each has been taken. */
export class Ntfy {
  /** Why the last try failed. */
  fault: string | undefined;
  readonly changed = new Signal();
  private readonly topic: NtfyTopic;
  private readonly retry: Timer;
  private readonly stopping = new AbortController();
  private waiting: { notice: Notice; sent(): void }[] = [];
  private sending = false;
  private failures = 0;

  constructor(topic: NtfyTopic, clock: Clock) {
    splitTopic(topic.url);
    this.topic = topic;
    this.retry = new Timer(clock);
  }

  publish(notice: Notice, sent: () => void = () => undefined): void {
    const place = notice.urgent ? this.waiting.findLastIndex((each) => each.notice.urgent) + 1 : this.waiting.length;
    this.waiting.splice(place, 0, { notice, sent });
    if (this.waiting.length > MOST_WAITING) this.waiting.splice(this.waiting.at(-1)?.notice.urgent ? 0 : -1, 1);
    if (notice.urgent || !this.retry.pending) void this.sendAll();
  }

  stop(): void {
    this.stopping.abort();
    this.retry.clear();
  }

  private async sendAll(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    this.retry.clear();
    for (let next = this.waiting[0]; next; next = this.waiting[0]) {
      const fault = await this.post(next.notice);
      if (this.stopping.signal.aborted) return;
      if (fault !== this.fault) {
        this.fault = fault;
        this.changed.emit();
      }
      this.failures = fault === undefined ? 0 : this.failures + 1;
      if (fault !== undefined) {
        this.retry.set(backOffMs(this.failures, LONGEST_RETRY_MS), () => void this.sendAll());
        break;
      }
      this.waiting = this.waiting.filter((each) => each !== next);
      next.sent();
    }
    this.sending = false;
  }

  /** As JSON, so that a market's name never becomes a header. */
  private async post({ title, message, urgent }: Notice): Promise<string | undefined> {
    const { url, token } = this.topic;
    const { server, topic } = splitTopic(url);
    const priority = urgent ? PRIORITY.urgent : PRIORITY.plain;
    try {
      const reply = await fetch(server, {
        method: 'POST',
        headers: token ? { authorization: `Bearer ${token}` } : {},
        body: JSON.stringify({ topic, title, message, priority }),
        redirect: 'error',
        signal: AbortSignal.any([this.stopping.signal, AbortSignal.timeout(TIMEOUT_MS)]),
      });
      await reply.arrayBuffer();
      return reply.ok ? undefined : `it answered HTTP ${reply.status}`;
    } catch {
      return 'it cannot be reached';
    }
  }
}
