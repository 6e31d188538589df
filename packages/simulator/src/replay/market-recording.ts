import { type CachedMarket, type ChangeMessage, MarketCache, type MarketChange } from '@greenbook/betfair/decoder';
import type { Market, Money } from '@greenbook/domain';
import { type StoredText, textOf } from './text-store.ts';

/** A stretch of one market's messages, which can be played without those before it. */
export interface Block {
  /** The time of its first message. */
  from: number;
  /** The market as it stood before that, as JSON. Absent from the first block. */
  image: StoredText | undefined;
  /** Each line is a time, a space and a message. Text is far smaller than the objects that it parses to. */
  lines: StoredText;
}

/** One market's part of a recording. Times are the recording's own. */
export interface MarketRecording {
  /** Its start time is the scheduled off, or the real one if that came sooner. */
  market: Market;
  blocks: Block[];
  /** When the market was first defined. */
  from: number;
  inPlayAt: number | undefined;
  /** Undefined if the recording stops before the result. */
  closedAt: number | undefined;
  /** When it closes in a replay: with no result, soon after its file ends, and void. */
  endsAt: number;
  lastPriceAt: number;
  /** The fullest real offers that it holds: every level, the best few, or none. */
  depth: 'full' | 'best' | 'none';
  /** About once a minute, so that a list can be drawn without playing every market. */
  volumes: { at: number; totalMatched: Money }[];
}

/** Plays a recording forwards. */
export class MarketReader {
  private readonly recorded: MarketRecording;
  private readonly cache = new MarketCache();
  private blockIndex = -1;
  private lines: string[] = [];
  private lineIndex = 0;

  constructor(recorded: MarketRecording) {
    this.recorded = recorded;
  }

  get market(): CachedMarket | undefined {
    return this.cache.markets.get(this.recorded.market.marketId);
  }

  /** The time of the next message; Infinity at the end. */
  get nextAt(): number {
    const line = this.lines[this.lineIndex];
    return line === undefined ? (this.recorded.blocks[this.blockIndex + 1]?.from ?? Infinity) : parseInt(line, 10);
  }

  step(): void {
    if (this.lineIndex === this.lines.length) this.open(this.blockIndex + 1);
    const line = this.lines[this.lineIndex++] as string;
    this.cache.apply(JSON.parse(line.slice(line.indexOf(' '))) as ChangeMessage);
  }

  /** Goes to a time by way of the nearest image, so the cost does not grow with the distance. */
  seek(time: number): void {
    const index = this.recorded.blocks.findLastIndex((block) => block.from <= time);
    const image = this.recorded.blocks[index]?.image;
    if (index > this.blockIndex && image !== undefined) {
      this.cache.apply({ op: 'mcm', mc: [JSON.parse(textOf(image)) as MarketChange] });
      this.open(index);
    }
    while (this.nextAt <= time) this.step();
  }

  private open(index: number): void {
    this.lines = textOf((this.recorded.blocks[index] as Block).lines).split('\n');
    this.blockIndex = index;
    this.lineIndex = 0;
  }
}
