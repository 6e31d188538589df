import { imageOf, MarketCache, type MarketDefinition, type RunnerDefinition } from '@greenbook/betfair/decoder';
import { runnerKey } from '@greenbook/domain';
import { sortBy } from 'remeda';
import { type Block, type MarketRecording } from './market-recording.ts';
import type { TimedMessage } from './read-messages.ts';
import { recordedMarket } from './recorded-market.ts';
import type { TextStore } from './text-store.ts';

/** Opening a market decodes one block at most. */
const BLOCK_LENGTH = 128 * 1024;
const VOLUME_EVERY_MS = 60_000;
/** No longer than a timeline runs on after its last message. */
const VOID_AFTER_MS = 10_000;

/** Takes one market's messages as a file is read. It applies each, so that a bad one is found now and not in play. */
export class MarketRecorder {
  /** The time of the latest message. */
  until = 0;
  /** The time of the last message, for any market, in the files that hold this one. */
  fileEnd = 0;
  /** False for a file of last traded prices. */
  hasOffers = false;
  private readonly marketId: string;
  private readonly texts: TextStore;
  private readonly cache = new MarketCache();
  private readonly runners = new Map<string, RunnerDefinition>();
  private readonly blocks: Block[] = [];
  private readonly volumes: MarketRecording['volumes'] = [];
  private open: (Omit<Block, 'lines'> & { lines: string[]; length: number }) | undefined;
  private defined: { at: number; definition: MarketDefinition } | undefined;
  private inPlayAt: number | undefined;
  private closedAt: number | undefined;
  private lastPriceAt = 0;
  private depth: MarketRecording['depth'] = 'none';

  constructor(marketId: string, texts: TextStore) {
    this.texts = texts;
    this.marketId = marketId;
  }

  get isDefined(): boolean {
    return this.defined !== undefined;
  }

  /** `json` is the message as text. A message stamped earlier than the one before it plays straight after that one. */
  write(message: TimedMessage, json: string): void {
    const at = (this.until = Math.max(this.until, Math.round(message.pt)));
    if (!this.open) {
      const before = this.cache.markets.get(this.marketId);
      this.open = { from: at, image: before && this.texts.keep(JSON.stringify(imageOf(before))), lines: [], length: 0 };
    }
    const [market] = this.cache.apply(message);
    this.open.lines.push(`${at} ${json}`);
    this.open.length += json.length;
    if (this.open.length >= BLOCK_LENGTH) this.seal();

    for (const { marketDefinition, rc } of message.mc) {
      if (marketDefinition) this.define(marketDefinition, at);
      if (rc?.length && market?.book.status === 'OPEN') this.lastPriceAt = at;
      if (this.depth === 'full') continue;
      for (const change of rc ?? []) {
        if (change.atb?.length || change.atl?.length) this.depth = 'full';
        else if (this.depth === 'none' && (change.batb?.length || change.batl?.length)) this.depth = 'best';
        this.hasOffers ||= this.depth !== 'none' || Boolean(change.bdatb?.length || change.bdatl?.length);
      }
    }
    if (market && at - (this.volumes.at(-1)?.at ?? 0) >= VOLUME_EVERY_MS) {
      this.volumes.push({ at, totalMatched: market.book.totalMatched });
    }
  }

  private define(definition: MarketDefinition, at: number): void {
    this.defined = { at: this.defined?.at ?? at, definition };
    if (definition.inPlay) this.inPlayAt ??= at;
    this.closedAt = definition.status === 'CLOSED' ? (this.closedAt ?? at) : undefined;
    // The order is the first definition's, which cannot hint at the result. Some files name runners only in the last.
    for (const runner of sortBy(definition.runners ?? [], (each) => each.sortPriority ?? 0)) {
      const key = runnerKey({ selectionId: runner.id, handicap: runner.hc ?? 0 });
      if (runner.name || !this.runners.has(key)) this.runners.set(key, runner);
    }
  }

  seal(): void {
    if (!this.open) return;
    const { from, image, lines } = this.open;
    this.blocks.push({ from, image, lines: this.texts.keep(lines.join('\n')) });
    this.open = undefined;
  }

  /** Undefined for a market that was never defined, of which too little is known to trade it. */
  finish(): MarketRecording | undefined {
    if (!this.defined) return undefined;
    this.seal();
    const { at: from, definition } = this.defined;
    const { blocks, inPlayAt, closedAt, lastPriceAt, depth, volumes } = this;
    const scheduled = Date.parse(definition.marketTime ?? '') || (inPlayAt ?? from);
    const off = Math.min(scheduled, inPlayAt ?? Infinity);
    const market = recordedMarket(this.marketId, definition, [...this.runners.values()], off);
    const endsAt = closedAt ?? this.fileEnd + VOID_AFTER_MS;
    return { market, blocks, from, inPlayAt, closedAt, endsAt, lastPriceAt, depth, volumes };
  }
}
