import { type Ladder, type Levels, type Price, priceAt, type RunnerBook, tickCount } from '@greenbook/domain';
import { type Key, lump, subKey, uniform } from './chance.ts';
import type { Mood } from './script.ts';

const LEVELS_A_SIDE = 20;
/** The size of a typical match near evens, as a share of a level. */
const BITE = 0.15;
const SMALLEST_STAKE = 100;

interface Trade {
  at: number;
  price: Price;
  stake: number;
}

/** A stretch of time in which the best prices hold still. */
export interface Beat {
  index: number;
  from: number;
  to: number;
  mood: Mood;
}

/** One runner's offers and trades around a fair price. */
export class RunnerFlow {
  readonly book: RunnerBook;
  private readonly key: Key;
  private readonly ladder: Ladder;
  private readonly prices: Price[];
  /** The highest tick at or below the fair price; -1 when that lies below the ladder. */
  private fairTick = 0;
  private backTick = -1;
  private layTick = -1;
  /** How much is staked here, against a runner at evens. Zero while nobody quotes it. */
  private interest = 0;
  /** This beat's trades to come, latest first. */
  private trades: Trade[] = [];
  private tradedCursor = 0;
  private drawn = '';

  constructor(book: RunnerBook, key: Key, ladder: Ladder, prices: Price[]) {
    this.book = book;
    this.key = key;
    this.ladder = ladder;
    this.prices = prices;
  }

  /** `share` is the runner's part of the market's volume. */
  startBeat(beat: Beat, fair: number, share: number): void {
    if (fair === 0) {
      this.interest = 0;
      return;
    }
    const { prices } = this;
    let tick = this.fairTick;
    while (tick >= 0 && (prices[tick] as Price) > fair) tick--;
    while (tick + 1 < prices.length && (prices[tick + 1] as Price) <= fair) tick++;
    this.fairTick = tick;
    this.interest = this.interestAt(fair);

    // Both best prices stay on their own side of the fair one, so no set of bets is a sure win.
    const bits = subKey(this.key, (beat.index + this.key) >> 2);
    // Ticks are coarser at long odds, so fewer of them stand empty.
    const gap = (beat.mood.gap / 2) * Math.sqrt(Math.min(1, this.interest));
    const last = prices.length - 1;
    this.backTick = tick < 0 ? -1 : Math.max(0, tick - emptyTicks(gap, bits));
    this.layTick = tick === last ? last + 1 : Math.min(last, tick + 1 + emptyTicks(gap, bits >>> 16));

    const stakeASide = (beat.mood.volumePerSecond * share * (beat.to - beat.from)) / 4000;
    this.planTrade(beat, 1, prices[this.backTick], stakeASide);
    this.planTrade(beat, 2, prices[this.layTick], stakeASide);
  }

  private interestAt(price: number): number {
    return this.ladder.type === 'LINE_RANGE' ? 1 : Math.max(0.02, (200 / price) ** 0.8);
  }

  private planTrade(beat: Beat, side: number, price: Price | undefined, meanStake: number): void {
    if (price === undefined) return;
    const bits = subKey(this.key + side, beat.index);
    const chance = Math.min(1, meanStake / Math.max(SMALLEST_STAKE, beat.mood.depth * this.interest * BITE));
    if (bits >>> 20 >= chance * 4096) return;
    const at = beat.from + ((beat.to - beat.from) * ((bits >>> 10) & 1023)) / 1024;
    const trade = { at, price, stake: Math.ceil((meanStake / chance) * lump(bits)) };
    const other = this.trades[0];
    if (other && other.at < at) this.trades.unshift(trade);
    else this.trades.push(trade);
  }

  /** Books the trades that are due, and gives their volume. */
  tradeUntil(time: number): number {
    const { trades } = this;
    let volume = 0;
    while (trades.length > 0 && (trades[trades.length - 1] as Trade).at <= time) {
      const { price, stake } = trades.pop() as Trade;
      // The exchange counts the backer's stake and the layer's.
      this.addVolume(price, 2 * stake);
      volume += 2 * stake;
    }
    return volume;
  }

  private addVolume(price: Price, volume: number): void {
    const { prices, sizes } = this.book.traded;
    let at = this.tradedCursor;
    while (at > 0 && (prices[at - 1] as Price) >= price) at--;
    while (at < prices.length && (prices[at] as Price) < price) at++;
    if (prices[at] === price) sizes[at] = (sizes[at] as number) + volume;
    else {
      prices.splice(at, 0, price);
      sizes.splice(at, 0, volume);
    }
    this.tradedCursor = at;
    this.book.lastTraded = price;
    this.book.totalMatched += volume;
  }

  /** Writes the offers as they stand, or none if there is no mood. True if the runner changed since the last call. */
  draw(time: number, mood: Mood | undefined): boolean {
    const quoted = mood !== undefined && this.interest > 0;
    const pulseMs = quoted ? mood.pulseMs / Math.sqrt(Math.min(1, this.interest)) : Infinity;
    const pulse = Math.floor(time / pulseMs + uniform(this.key, -1));
    const state = `${pulse} ${this.backTick} ${this.layTick} ${this.book.totalMatched} ${this.book.status}`;
    if (state === this.drawn) return false;
    this.drawn = state;
    const { availableToBack, availableToLay } = this.book;
    for (const levels of [availableToBack, availableToLay]) {
      levels.prices.length = 0;
      levels.sizes.length = 0;
    }
    if (quoted) {
      this.offer(availableToBack, this.backTick, -1, pulse, mood.depth);
      this.offer(availableToLay, this.layTick, 1, pulse, mood.depth);
    }
    this.book.revision++;
    return true;
  }

  private offer(levels: Levels, bestTick: number, step: number, pulse: number, depth: number): void {
    for (let level = 0, tick = bestTick; level < LEVELS_A_SIDE; level++, tick += step) {
      const price = this.prices[tick];
      if (price === undefined) return;
      const key = this.key + step * (tick + 3);
      // Money far from the action sits for longer.
      const bits = subKey(key, Math.floor((pulse + tick * 7) / (3 + 3 * level)));
      const resting = lump(subKey(key, Math.floor((pulse + tick * 37) / 240)));
      const mean = depth * this.interestAt(price) * (level === 0 ? 0.7 : 6 / (level + 4));
      levels.prices.push(price);
      levels.sizes.push(SMALLEST_STAKE + Math.round((mean * (lump(bits) + resting)) / 2));
    }
  }
}

function emptyTicks(mean: number, bits: number): number {
  return Math.floor(mean * lump(bits) + ((bits >>> 10) & 63) / 64);
}

export function pricesOf(ladder: Ladder): Price[] {
  return Array.from({ length: tickCount(ladder) }, (_, tick) => priceAt(ladder, tick));
}
