import { LineSplitter, type OpenSocket } from '@greenbook/betfair';
import {
  type CachedMarket,
  imageOf,
  MarketCache,
  type MarketChange,
  type MarketDefinition,
  parseLine,
} from '@greenbook/betfair/decoder';
import { type Market, sameRunner } from '@greenbook/domain';
import { type Clock, Signal, Timer } from '@greenbook/engine';
import type { RecordingsFolder } from './recordings-folder.ts';

export const FLUSH_MS = 5000;
/** While the disk is this far behind, the stream is let go. */
const MOST_WAITING_CHARACTERS = 32 * 1024 * 1024;

interface Parts {
  folder: RecordingsFolder;
  clock: Clock;
  market(marketId: string): Market | undefined;
  /** Whether the stream is keeping the market current. */
  isStreamed(marketId: string): boolean;
}

interface Waiting {
  /** The first begins with an image. */
  standsAlone: boolean;
  changes: { pt: number; change: MarketChange }[];
}

/** The live stream has no names. Betfair's historical files have them here, and replay reads them. */
function withNames(definition: MarketDefinition, market: Market): MarketDefinition {
  const runners = definition.runners?.map((runner) => {
    const id = { selectionId: runner.id, handicap: runner.hc ?? 0 };
    return { ...runner, name: market.runners.find((each) => sameRunner(each, id))?.name };
  });
  return { ...definition, name: market.name, eventName: market.event.name, runners };
}

/** Writes the market changes of the host's stream as Betfair's stream files. Orders and sign-in are never written. */
export class Recorder {
  /** Why the last write failed. */
  fault: string | undefined;
  readonly changed = new Signal();
  private readonly parts: Parts;
  private readonly timer: Timer;
  private cache = new MarketCache();
  private waiting = new Map<string, Waiting>();
  /** Markets whose files have every change since an image. */
  private readonly following = new Set<string>();
  private chunks: { lines: LineSplitter; text: string }[] = [];
  private characters = 0;
  private lastTime = 0;
  private writing = Promise.resolve();

  constructor(parts: Parts) {
    this.parts = parts;
    this.timer = new Timer(parts.clock);
    this.flushSoon();
  }

  /** Text is only put by here, and read later, so that recording never stands between a price and its stop. */
  tap(openSocket: OpenSocket): OpenSocket {
    return (handlers) => {
      const lines = new LineSplitter();
      const onData = (text: string): void => {
        handlers.onData(text);
        if (this.chunks.push({ lines, text }) === 1) setImmediate(() => this.read());
      };
      return openSocket({ ...handlers, onData });
    };
  }

  /** Resolves once all that has been heard is in the files. */
  flush(): Promise<void> {
    this.read();
    return (this.writing = this.writing.then(() => this.write()));
  }

  stop(): Promise<void> {
    this.timer.clear();
    return this.flush();
  }

  private flushSoon(): void {
    this.timer.set(FLUSH_MS, () => {
      this.flushSoon();
      void this.flush();
    });
  }

  private read(): void {
    for (const { lines, text } of this.chunks.splice(0)) {
      this.characters += text.length;
      try {
        for (const line of lines.split(text)) this.take(line);
      } catch {
        // The client meets the same fault, and asks for a new image.
        this.cache = new MarketCache();
        this.following.clear();
      }
    }
  }

  private take(line: string): void {
    const message = parseLine(line);
    if (message?.op !== 'mcm' || message.pt === undefined) return;
    const { pt, mc = [] } = message;
    this.lastTime = pt;
    this.cache.apply(message);
    if (this.characters > MOST_WAITING_CHARACTERS) return this.following.clear();
    for (const change of mc) {
      const { id } = change;
      const market = this.cache.markets.get(id);
      if (!market?.definition || !/^\d+\.\d+$/.test(id) || this.parts.folder.isClosed(id)) continue;
      const waiting = this.waiting.get(id) ?? { standsAlone: !this.following.has(id), changes: [] };
      const whole = this.following.has(id) || (change.img && change.marketDefinition);
      waiting.changes.push({ pt, change: whole ? change : imageOf(market) });
      this.waiting.set(id, waiting);
      this.following.add(id);
    }
  }

  private textOf(marketId: string, { changes }: Waiting): string {
    const market = this.parts.market(marketId);
    const lines = changes.map(({ pt, change }) => {
      const { marketDefinition: definition } = change;
      const named = market && definition ? { ...change, marketDefinition: withNames(definition, market) } : change;
      return `${JSON.stringify({ op: 'mcm', pt, mc: [named] })}\n`;
    });
    return lines.join('');
  }

  private async write(): Promise<void> {
    const { folder, isStreamed } = this.parts;
    const { waiting, cache } = this;
    this.waiting = new Map();
    this.characters = 0;
    // A heartbeat tells a quiet market from a gap in the record.
    const heartbeat = `${JSON.stringify({ op: 'mcm', pt: this.lastTime, ct: 'HEARTBEAT' })}\n`;
    const quiet = [...this.following].filter((marketId) => !waiting.has(marketId));
    const isClosed = (market?: CachedMarket): boolean => market?.book.status === 'CLOSED';
    const texts = [
      ...[...waiting].map(([id, each]) => [id, this.textOf(id, each), each.standsAlone] as const),
      ...quiet.filter(isStreamed).map((id) => [id, heartbeat, false] as const),
    ];
    const closed = new Set([...waiting.keys()].filter((id) => isClosed(cache.markets.get(id))));
    for (const id of quiet) if (!cache.markets.has(id)) this.following.delete(id);
    let fault: string | undefined;
    for (const [marketId, text, standsAlone] of texts) {
      try {
        const written = await folder.append(marketId, text, standsAlone);
        if (written && closed.has(marketId)) await folder.close(marketId);
        if (!written || closed.has(marketId)) this.letGo(marketId);
      } catch (error) {
        fault = (error as Error).message;
        this.letGo(marketId);
      }
    }
    if (texts.length === 0 || (fault === undefined) === (this.fault === undefined)) return;
    this.fault = fault;
    this.changed.emit();
  }

  /** Whatever is written for it next begins with an image. */
  private letGo(marketId: string): void {
    this.following.delete(marketId);
    this.waiting.delete(marketId);
  }
}
