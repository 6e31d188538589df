import type { Clock, Unsubscribe } from '@greenbook/engine/ports';
import { clamp, firstBy } from 'remeda';
import { localFeed } from '../local-feed.ts';
import type { MarketSource } from '../market-source.ts';
import type { Recording } from './load-recording.ts';
import { MarketPlayer, type Moment, type Playback } from './market-player.ts';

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
  /** Negative after the off. */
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
function playbackOf({ markets, timeline }: Recording): Playback {
  const lively = markets.filter((recorded) => recorded.lastPriceAt > recorded.market.startTime - JUMP_TO_MS);
  const top = Math.min(...markets.map((recorded) => recorded.from));
  const first = firstBy(lively, (recorded) => recorded.market.startTime);
  return {
    timeline,
    start: timeline.positionOf(first ? Math.max(first.from, first.market.startTime - START_AT_MS) : top),
  };
}

/** Plays recordings as if they were happening now. */
export function createReplay({ recordings, clock }: ReplayParts): Replay {
  const players = new Map<string, MarketPlayer>();
  let length = 0;
  for (const recording of recordings) {
    const playback = playbackOf(recording);
    length = Math.max(length, playback.timeline.length - playback.start);
    for (const recorded of recording.markets) {
      const { marketId } = recorded.market;
      if (!players.has(marketId)) players.set(marketId, new MarketPlayer(recorded, playback));
    }
  }

  const feed = localFeed(clock, { watch, book: (marketId) => players.get(marketId)?.book });
  let watched = new Set<MarketPlayer>();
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
    for (const player of watched) while (player.step(at)) feed.notify(player.marketId);
    schedule();
  }

  function schedule(): void {
    cancel?.();
    const { played } = moment();
    const next = Math.min(...[...watched].map((player) => player.nextChange(played)));
    if (next === Infinity) return;
    cancel = clock.after(paused ? PUT_BACK_MS : Math.max(SHORTEST_WAIT_MS, Math.ceil((next - played) / speed)), play);
  }

  function watch(marketIds: readonly string[]): void {
    const before = watched;
    watched = new Set(marketIds.flatMap((marketId) => players.get(marketId) ?? []));
    const dropped = [...before].filter((player) => !watched.has(player));
    const added = [...watched].filter((player) => !before.has(player));
    for (const player of dropped) player.close();
    for (const player of added) player.seek(moment());
    schedule();
    for (const player of [...dropped, ...added]) feed.notify(player.marketId);
  }

  function jumpTarget(player: MarketPlayer, played: number): number | undefined {
    const target = player.playedBeforeOff(JUMP_TO_MS);
    return target !== undefined && target > played ? target : undefined;
  }

  function subject(marketId: string | undefined, played: number): MarketPlayer {
    const named = players.get(marketId ?? '');
    if (named && !named.isClosed(played)) return named;
    const all = [...players.values()];
    const open = all.filter((player) => !player.isClosed(played));
    const toCome = open.filter((player) => player.msToOff(played) > 0);
    return firstBy(toCome, (player) => player.msToOff(played)) ?? open[0] ?? (all[0] as MarketPlayer);
  }

  return {
    feed,
    list() {
      const at = moment();
      return [...players.values()].filter((player) => !player.isClosed(at.played)).map((player) => player.listing(at));
    },
    market: (marketId) => players.get(marketId)?.market(moment()),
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
      for (const player of watched) player.close();
      for (const player of watched) feed.notify(player.marketId);
      for (const player of watched) player.seek(anchor);
      schedule();
      for (const player of watched) feed.notify(player.marketId);
    },
    position(marketId) {
      const { played } = moment();
      const player = subject(marketId, played);
      return {
        paused,
        speed,
        ended: played >= length,
        progress: played / length,
        recordedTime: player.timeAt(played),
        msToOff: player.msToOff(played),
        canJump: jumpTarget(player, played) !== undefined,
      };
    },
  };
}
