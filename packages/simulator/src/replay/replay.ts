import type { Clock, Unsubscribe } from '@greenbook/engine/ports';
import { clamp, firstBy } from 'remeda';
import { localFeed } from '../local-feed.ts';
import type { MarketSource } from '../market-source.ts';
import type { Recording } from './load-recording.ts';
import { type Moment, type Reel, Track } from './track.ts';

const REPLAY_SPEED = { min: 1, max: 50 } as const;
const JUMP_TO_MS = 5 * 60_000;
const START_AT_MS = 10 * 60_000;
/** Messages closer together than this are played in one turn. */
const SHORTEST_WAIT_MS = 25;
/** A pause keeps putting the off back, or a rule that is timed from it would fire early. */
const PUT_BACK_MS = 1000;

export interface ReplayPosition {
  paused: boolean;
  speed: number;
  ended: boolean;
  /** From 0 to 1. */
  progress: number;
  /** The date and time in the recording. */
  recordedTime: number;
  /** Negative after the scheduled off. */
  msToOff: number;
  canJump: boolean;
}

/** Where an open market is named, the answer is about that one; otherwise about the next to go off. */
export interface Replay extends MarketSource {
  setPaused(paused: boolean): void;
  setSpeed(speed: number): void;
  /** Skips to five minutes before the off. It never goes back, since bets would then know the future. */
  jumpToOff(marketId?: string): void;
  position(marketId?: string): ReplayPosition;
}

export interface ReplayParts {
  /** They play side by side, each from its own starting point. At least one. */
  recordings: readonly Recording[];
  clock: Clock;
}

/** Ten minutes before the first off, unless the prices stop about then or sooner: then from the top. */
function reelOf({ tapes, timeline }: Recording): Reel {
  const lively = tapes.filter((tape) => tape.lastPriceAt > tape.off - JUMP_TO_MS);
  const top = Math.min(...tapes.map((tape) => tape.from));
  const first = firstBy(lively, (tape) => tape.off);
  return { timeline, start: timeline.positionOf(first ? Math.max(first.from, first.off - START_AT_MS) : top) };
}

/** Plays recordings as if they were happening now. */
export function createReplay({ recordings, clock }: ReplayParts): Replay {
  const tracks = new Map<string, Track>();
  let length = 0;
  for (const recording of recordings) {
    const reel = reelOf(recording);
    length = Math.max(length, reel.timeline.length - reel.start);
    for (const tape of recording.tapes) {
      const { marketId } = tape.market;
      if (!tracks.has(marketId)) tracks.set(marketId, new Track(tape, reel));
    }
  }

  const feed = localFeed(clock, { watch, book: (marketId) => tracks.get(marketId)?.book });
  let watched = new Set<Track>();
  let anchor: Moment = { played: 0, now: clock.now() };
  let paused = false;
  let speed = 1;
  let cancel: Unsubscribe | undefined;

  function moment(): Moment {
    const now = clock.now();
    const since = paused ? 0 : Math.floor(Math.max(0, now - anchor.now) * speed);
    return { played: Math.min(length, anchor.played + since), now };
  }

  // Every message is published, at any speed, so that a practice bet meets each price and suspension.
  function play(): void {
    const at = moment();
    for (const track of watched) while (track.step(at)) feed.notify(track.marketId);
    schedule();
  }

  function schedule(): void {
    cancel?.();
    const { played } = moment();
    const next = Math.min(...[...watched].map((track) => track.nextChange(played)));
    if (next === Infinity) return;
    cancel = clock.after(paused ? PUT_BACK_MS : Math.max(SHORTEST_WAIT_MS, Math.ceil((next - played) / speed)), play);
  }

  function watch(marketIds: readonly string[]): void {
    const before = watched;
    watched = new Set(marketIds.flatMap((marketId) => tracks.get(marketId) ?? []));
    const dropped = [...before].filter((track) => !watched.has(track));
    const added = [...watched].filter((track) => !before.has(track));
    for (const track of dropped) track.close();
    for (const track of added) track.seek(moment());
    schedule();
    for (const track of [...dropped, ...added]) feed.notify(track.marketId);
  }

  function jumpTarget(track: Track, played: number): number | undefined {
    const target = track.playedBeforeOff(JUMP_TO_MS);
    return target !== undefined && target > played ? target : undefined;
  }

  function subject(marketId: string | undefined, played: number): Track {
    const named = tracks.get(marketId ?? '');
    if (named && !named.isClosed(played)) return named;
    const all = [...tracks.values()];
    const open = all.filter((track) => !track.isClosed(played));
    const toCome = open.filter((track) => track.msToOff(played) > 0);
    return firstBy(toCome, (track) => track.msToOff(played)) ?? open[0] ?? (all[0] as Track);
  }

  return {
    feed,
    list() {
      const at = moment();
      return [...tracks.values()].filter((track) => !track.isClosed(at.played)).map((track) => track.listing(at));
    },
    market: (marketId) => tracks.get(marketId)?.market(moment()),
    stop: () => watch([]),
    setPaused(value) {
      anchor = moment();
      paused = value;
      play();
    },
    setSpeed(value) {
      anchor = moment();
      speed = clamp(value || 1, REPLAY_SPEED);
      play();
    },
    jumpToOff(marketId) {
      const { played, now } = moment();
      const target = jumpTarget(subject(marketId, played), played);
      if (target === undefined) return;
      anchor = { played: target, now };
      // Dropping the books tells practice that a suspension may have come and gone.
      for (const track of watched) track.close();
      for (const track of watched) feed.notify(track.marketId);
      for (const track of watched) track.seek(anchor);
      schedule();
      for (const track of watched) feed.notify(track.marketId);
    },
    position(marketId) {
      const { played } = moment();
      const track = subject(marketId, played);
      return {
        paused,
        speed,
        ended: played >= length,
        progress: played / length,
        recordedTime: track.timeAt(played),
        msToOff: track.msToOff(played),
        canJump: jumpTarget(track, played) !== undefined,
      };
    },
  };
}
