import type { Clock, Unsubscribe } from '@greenbook/engine/ports';
import { localFeed } from '../local-feed.ts';
import { listing, type MarketSource } from '../market-source.ts';
import { Schedule } from './schedule.ts';
import { expectedVolume, phaseAt } from './script.ts';
import type { Fixture, GeneratedScore } from './soccer.ts';
import { Trading } from './trading.ts';

export interface GeneratedDay extends MarketSource {
  /** The soccer matches of the last three hours and the next two, as they stand. */
  scores(): GeneratedScore[];
}

export interface GeneratedDayParts {
  clock: Clock;
  /** A whole number. With the fixtures, it fixes every market and result for all time. */
  seed: number;
  fixtures?: readonly Fixture[];
}

interface Watched {
  trading: Trading;
  cancel?: Unsubscribe;
}

/** Sport that never stops, made on the device. Only watched markets are traded. */
export function createGeneratedDay({ clock, seed, fixtures = [] }: GeneratedDayParts): GeneratedDay {
  const schedule = new Schedule(seed, fixtures);
  const watched = new Map<string, Watched>();
  const feed = localFeed(clock, { watch, book: (marketId) => watched.get(marketId)?.trading.book });

  /** Brings a market up to a time and sets its next turn. True if it changed. */
  function advance(marketId: string, entry: Watched, time: number): boolean {
    const { trading } = entry;
    const changed = trading.advanceTo(time);
    if (trading.book.status === 'CLOSED') return changed;
    entry.cancel = clock.after(Math.max(0, trading.nextChangeAfter(time) - clock.now()), () => {
      const now = clock.now();
      // A suspension that the phone slept through is still shown, since it lapses bets.
      if (advance(marketId, entry, trading.suspensionBetween(time, now) ?? now)) feed.notify(marketId);
    });
    return changed;
  }

  // Listeners hear only when the set is whole, since one of them may call `watch` again.
  function watch(marketIds: readonly string[]): void {
    const wanted = new Set(marketIds);
    const changed = [...watched.keys()].filter((marketId) => !wanted.has(marketId));
    for (const marketId of changed) {
      watched.get(marketId)?.cancel?.();
      watched.delete(marketId);
    }
    for (const marketId of wanted) {
      const generated = watched.has(marketId) ? undefined : schedule.find(marketId, clock.now());
      if (!generated) continue;
      const entry = { trading: new Trading(generated) };
      watched.set(marketId, entry);
      advance(marketId, entry, clock.now());
      changed.push(marketId);
    }
    for (const marketId of changed) feed.notify(marketId);
  }

  return {
    feed,
    list() {
      const now = clock.now();
      return schedule.openAt(now).map(({ market, script }) => {
        const { inPlay } = phaseAt(script.phases, now);
        const totalMatched = feed.book(market.marketId)?.totalMatched ?? expectedVolume(script, now);
        return listing(market, inPlay, totalMatched);
      });
    },
    market: (marketId) => schedule.find(marketId, clock.now())?.market,
    lineResult(marketId) {
      const script = schedule.find(marketId, clock.now())?.script;
      return script && script.closesAt <= clock.now() ? script.line : undefined;
    },
    closesAt: (marketId) => schedule.find(marketId, clock.now())?.script.closesAt,
    scores: () => schedule.scoresAt(clock.now()),
    stop: () => watch([]),
  };
}
