import type { MarketBook } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';
import type { Stretch } from './stretch.ts';

const STRETCH_MS = 5 * 60_000;
/** A longer break between samples is a gap in the record. */
const LONGEST_BREAK_MS = 10_000;

type MatchedBet = Pick<Bet, 'id' | 'sizeMatched'>;

/** Turns samples of one market into stretches. */
export class MarketRecord {
  stretch: Stretch | undefined;
  private revision: number | undefined;
  private bets: readonly MatchedBet[] | undefined;

  /** Gives the stretch that it wrote to. */
  sample(now: number, book: MarketBook, bets: readonly MatchedBet[]): Stretch {
    const stretch = this.stretchFor(now);
    stretch.to = now;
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

  private stretchFor(now: number): Stretch {
    const { stretch } = this;
    const unbroken = stretch !== undefined && now >= stretch.to && now - stretch.to <= LONGEST_BREAK_MS;
    if (unbroken && now - stretch.from < STRETCH_MS) return stretch;
    this.revision = undefined;
    return (this.stretch = { from: unbroken ? stretch.to : now, to: now, prices: {}, matchedAt: {} });
  }
}
