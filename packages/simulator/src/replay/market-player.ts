import { emptyMarketBook, type Market, type MarketBook } from '@greenbook/domain';
import { type Listing, listing } from '../market-source.ts';
import { MarketReader, type MarketRecording } from './market-recording.ts';
import type { Timeline } from './timeline.ts';

/** A recording as it plays. `start` is the position on its timeline at which the replay begins. */
export interface Playback {
  timeline: Timeline;
  start: number;
}

/** Where a replay has got to: `played` is the distance from its beginning, and `now` the present. */
export interface Moment {
  played: number;
  now: number;
}

/** One recorded market, moved to the present. It is decoded only while it is watched. */
export class MarketPlayer {
  readonly marketId: string;
  /** Undefined unless it is watched. */
  book: MarketBook | undefined;
  private readonly recorded: MarketRecording;
  private readonly playback: Playback;
  private reader: MarketReader | undefined;
  private revision = 0;

  constructor(recorded: MarketRecording, playback: Playback) {
    this.marketId = recorded.market.marketId;
    this.recorded = recorded;
    this.playback = playback;
  }

  /** The recording's own time. */
  timeAt(played: number): number {
    return this.playback.timeline.timeAt(this.playback.start + played);
  }

  /** How far into the replay it is this long before the off. Undefined if the prices stop before then. */
  playedBeforeOff(ms: number): number | undefined {
    const time = this.recorded.market.startTime - ms;
    return time < this.recorded.lastPriceAt ? this.playback.timeline.positionOf(time) - this.playback.start : undefined;
  }

  msToOff(played: number): number {
    return this.recorded.market.startTime - this.timeAt(played);
  }

  isClosed(played: number): boolean {
    return this.timeAt(played) >= this.recorded.endsAt;
  }

  market(moment: Moment): Market {
    return { ...this.recorded.market, startTime: this.startTime(moment) };
  }

  listing(moment: Moment): Listing {
    const { inPlayAt = Infinity, volumes } = this.recorded;
    const time = this.timeAt(moment.played);
    const matched = this.book?.totalMatched ?? volumes.findLast(({ at }) => at <= time)?.totalMatched ?? 0;
    return listing(this.market(moment), time >= inPlayAt, matched);
  }

  /** Opens the market, or skips ahead in it, without playing what lies between. */
  seek(moment: Moment): void {
    this.reader ??= new MarketReader(this.recorded);
    this.reader.seek(Math.max(this.recorded.from, this.timeAt(moment.played)));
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
    const { timeline, start } = this.playback;
    if (!this.reader) return Infinity;
    const next = this.timeAt(played) < this.recorded.from ? this.recorded.from : this.reader.nextAt;
    if (next < Infinity) return timeline.positionOf(next) - start;
    return this.book?.status === 'CLOSED' ? Infinity : timeline.positionOf(this.recorded.endsAt) - start;
  }

  private startTime({ played, now }: Moment): number {
    return Math.round((now + this.msToOff(played)) / 1000) * 1000;
  }

  /** Outside its recorded time a market takes no bets, since its prices would be frozen. */
  private status(reader: MarketReader, played: number): MarketBook['status'] {
    if (this.timeAt(played) < this.recorded.from) return 'INACTIVE';
    return this.isVoid(played) ? 'CLOSED' : (reader.market?.book.status ?? 'INACTIVE');
  }

  /** Its result will never come, so its bets must not stay tied up. */
  private isVoid(played: number): boolean {
    return this.recorded.closedAt === undefined && this.isClosed(played);
  }

  private show(reader: MarketReader, moment: Moment): void {
    const { market } = reader;
    if (!market) return;
    if (this.recorded.depth === 'best') {
      for (const runner of market.book.runners) {
        runner.availableToBack = runner.bestToBack;
        runner.availableToLay = runner.bestToLay;
      }
    }
    if (this.isVoid(moment.played)) for (const runner of market.book.runners) runner.status = 'REMOVED';
    this.book = Object.assign(this.book ?? emptyMarketBook(this.marketId), market.book, {
      status: this.status(reader, moment.played),
      startTime: this.startTime(moment),
      revision: ++this.revision,
    });
  }
}
