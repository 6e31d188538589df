import type { MarketBook, Price, RunnerKey } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';
import type { Stretch } from './stretch.ts';

const STRETCH_MS = 5 * 60_000;
/** A longer break between samples is a gap in the record. */
export const LONGEST_BREAK_MS = 10_000;

export const TRAIL_SECONDS = 60;

export interface TrailPoint {
  secondsAgo: number;
  price: Price;
}

type MatchedBet = Pick<Bet, 'id' | 'sizeMatched'>;

/** Turns samples of one market into stretches. */
export class MarketRecord {
  stretch: Stretch | undefined;
  /** When it was seen to turn in play. */
  inPlayAt: number | undefined;
  /** The stretch before, unless a gap lies between them. */
  private earlier: Stretch | undefined;
  private seenBeforeOff = false;
  private revision: number | undefined;
  private bets: readonly MatchedBet[] | undefined;

  /** Gives the stretch that it wrote to. */
  sample(now: number, book: MarketBook, bets: readonly MatchedBet[]): Stretch {
    const stretch = this.stretchFor(now);
    stretch.to = now;
    if (book.inPlay && this.seenBeforeOff) this.inPlayAt ??= now;
    this.seenBeforeOff = !book.inPlay;
    if (book.revision !== this.revision) {
      this.revision = book.revision;
      const second = Math.floor((now - stretch.from) / 1000);
      for (const { key, lastTraded } of book.runners) {
        if (lastTraded === undefined) continue;
        const points = (stretch.prices[key] ??= []);
        if (points[points.length - 1] !== lastTraded) points.push(second, lastTraded);
      }
    }
    if (this.bets && bets !== this.bets) {
      const before = new Map(this.bets.map((bet) => [bet.id, bet.sizeMatched]));
      for (const { id, sizeMatched } of bets) if (sizeMatched > (before.get(id) ?? 0)) stretch.matchedAt[id] = now;
    }
    this.bets = bets;
    return stretch;
  }

  /** A runner's last traded prices over the last minute of the record, oldest first. The first stood as it began. */
  lastMinute(runner: RunnerKey): TrailPoint[] {
    const end = this.stretch?.to ?? 0;
    const trail: TrailPoint[] = [];
    for (const stretch of [this.stretch, this.earlier]) {
      const points = stretch?.prices[runner] ?? [];
      for (let at = points.length - 2; stretch && at >= 0; at -= 2) {
        const secondsAgo = Math.floor((end - stretch.from) / 1000) - (points[at] as number);
        trail.unshift({ secondsAgo: Math.min(TRAIL_SECONDS, secondsAgo), price: points[at + 1] as Price });
        if (secondsAgo >= TRAIL_SECONDS) return trail;
      }
    }
    return trail;
  }

  private stretchFor(now: number): Stretch {
    const { stretch } = this;
    const unbroken = stretch !== undefined && now >= stretch.to && now - stretch.to <= LONGEST_BREAK_MS;
    if (unbroken && now - stretch.from < STRETCH_MS) return stretch;
    this.revision = undefined;
    this.earlier = unbroken ? stretch : undefined;
    return (this.stretch = { from: unbroken ? stretch.to : now, to: now, prices: {}, matchedAt: {} });
  }
}
