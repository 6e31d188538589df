import { emptyMarketBook, type Market, type MarketBook } from '@greenbook/domain';
import { type Listing, listing } from '../market-source.ts';
import { type Tape, TapeReader } from './tape.ts';
import type { Timeline } from './timeline.ts';

/** A recording as it plays. `start` is the position on its timeline at which the replay begins. */
export interface Reel {
  timeline: Timeline;
  start: number;
}

/** Where a replay has got to: `played` is the distance from its beginning, and `now` the present. */
export interface Moment {
  played: number;
  now: number;
}

/** One recorded market, moved to the present. It is decoded only while it is watched. */
export class Track {
  readonly marketId: string;
  /** Undefined unless it is watched. */
  book: MarketBook | undefined;
  private readonly tape: Tape;
  private readonly reel: Reel;
  private reader: TapeReader | undefined;
  private revision = 0;

  constructor(tape: Tape, reel: Reel) {
    this.marketId = tape.market.marketId;
    this.tape = tape;
    this.reel = reel;
  }

  /** The recording's own time. */
  timeAt(played: number): number {
    return this.reel.timeline.timeAt(this.reel.start + played);
  }

  /** How far into the replay it is this long before the off. Undefined if the prices stop before then. */
  playedBeforeOff(ms: number): number | undefined {
    const time = this.tape.off - ms;
    return time < this.tape.lastPriceAt ? this.reel.timeline.positionOf(time) - this.reel.start : undefined;
  }

  msToOff(played: number): number {
    return this.tape.market.startTime - this.timeAt(played);
  }

  isClosed(played: number): boolean {
    return this.timeAt(played) >= (this.tape.closedAt ?? Infinity);
  }

  market(moment: Moment): Market {
    return { ...this.tape.market, startTime: this.startTime(moment) };
  }

  listing(moment: Moment): Listing {
    const { inPlayAt = Infinity, volumes } = this.tape;
    const time = this.timeAt(moment.played);
    const matched = this.book?.totalMatched ?? volumes.findLast(({ at }) => at <= time)?.totalMatched ?? 0;
    return listing(this.market(moment), time >= inPlayAt, matched);
  }

  /** Opens the market, or skips ahead in it, without playing what lies between. */
  seek(moment: Moment): void {
    this.reader ??= new TapeReader(this.tape);
    this.reader.seek(Math.max(this.tape.from, this.timeAt(moment.played)));
    this.show(this.reader, moment);
  }

  close(): void {
    this.reader = undefined;
    this.book = undefined;
  }

  /** Plays the next message if it is due. False if nothing changed. */
  step(moment: Moment): boolean {
    const { reader, book } = this;
    if (!reader) return false;
    const due = reader.nextAt <= this.timeAt(moment.played);
    if (due) reader.step();
    else if (book?.status === this.status(reader, moment.played) && book.startTime === this.startTime(moment))
      return false;
    this.show(reader, moment);
    return true;
  }

  /** How far into the replay its book next changes; Infinity if it never will. */
  nextChange(played: number): number {
    const { timeline, start } = this.reel;
    if (!this.reader) return Infinity;
    const next = this.timeAt(played) < this.tape.from ? this.tape.from : this.reader.nextAt;
    if (next < Infinity) return timeline.positionOf(next) - start;
    return this.book?.status === 'OPEN' ? timeline.length - start : Infinity;
  }

  private startTime({ played, now }: Moment): number {
    return Math.round((now + this.msToOff(played)) / 1000) * 1000;
  }

  /** Outside its recorded time a market takes no bets, since its prices would be frozen. */
  private status(reader: TapeReader, played: number): MarketBook['status'] {
    const recorded = reader.market?.book.status ?? 'INACTIVE';
    if (this.timeAt(played) < this.tape.from) return 'INACTIVE';
    return recorded === 'OPEN' && this.reel.start + played >= this.reel.timeline.length ? 'SUSPENDED' : recorded;
  }

  private show(reader: TapeReader, moment: Moment): void {
    const { market } = reader;
    if (!market) return;
    if (this.tape.depth === 'best') {
      for (const runner of market.book.runners) {
        runner.availableToBack = runner.bestToBack;
        runner.availableToLay = runner.bestToLay;
      }
    }
    this.book = Object.assign(this.book ?? emptyMarketBook(this.marketId), market.book, {
      status: this.status(reader, moment.played),
      startTime: this.startTime(moment),
      revision: ++this.revision,
    });
  }
}
