import { type CachedMarket, type ChangeMessage, MarketCache, type MarketChange } from '@greenbook/betfair/decoder';
import type { Market, Money } from '@greenbook/domain';
import { type Shelved, textOf } from './shelf.ts';

/** A stretch of one market's messages, which can be played without those before it. */
export interface Block {
  /** The time of its first message. */
  from: number;
  /** The market as it stood before that, as JSON. Absent from the first block. */
  image: Shelved | undefined;
  /** Each line is a time, a space and a message. Text is far smaller than the objects that it parses to. */
  lines: Shelved;
}

/** One market's part of a recording. Times are the recording's own. */
export interface Tape {
  market: Market;
  blocks: Block[];
  /** When the market was first defined. */
  from: number;
  /** The scheduled off, or the real one if that came sooner. */
  off: number;
  inPlayAt: number | undefined;
  closedAt: number | undefined;
  lastPriceAt: number;
  /** The fullest real offers that it holds: every level, the best few, or none. */
  depth: 'full' | 'best' | 'none';
  /** About once a minute, so that a list can be drawn without playing every market. */
  volumes: { at: number; totalMatched: Money }[];
}

/** Plays a tape forwards. */
export class TapeReader {
  private readonly tape: Tape;
  private readonly cache = new MarketCache();
  private blockIndex = -1;
  private lines: string[] = [];
  private lineIndex = 0;

  constructor(tape: Tape) {
    this.tape = tape;
  }

  get market(): CachedMarket | undefined {
    return this.cache.markets.get(this.tape.market.marketId);
  }

  /** The time of the next message; Infinity at the end. */
  get nextAt(): number {
    const line = this.lines[this.lineIndex];
    return line === undefined ? (this.tape.blocks[this.blockIndex + 1]?.from ?? Infinity) : parseInt(line, 10);
  }

  step(): void {
    if (this.lineIndex === this.lines.length) this.open(this.blockIndex + 1);
    const line = this.lines[this.lineIndex++] as string;
    this.cache.apply(JSON.parse(line.slice(line.indexOf(' '))) as ChangeMessage);
  }

  /** Goes to a time by way of the nearest image, so the cost does not grow with the distance. */
  seek(time: number): void {
    const index = this.tape.blocks.findLastIndex((block) => block.from <= time);
    const image = this.tape.blocks[index]?.image;
    if (index > this.blockIndex && image !== undefined) {
      this.cache.apply({ op: 'mcm', mc: [JSON.parse(textOf(image)) as MarketChange] });
      this.open(index);
    }
    while (this.nextAt <= time) this.step();
  }

  private open(index: number): void {
    this.lines = textOf((this.tape.blocks[index] as Block).lines).split('\n');
    this.blockIndex = index;
    this.lineIndex = 0;
  }
}
