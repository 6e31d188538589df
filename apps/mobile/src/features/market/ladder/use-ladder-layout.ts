import { useMemo } from 'react';
import { clamp } from 'remeda';
import { useAppSelector } from '../../../state/store.ts';
import { space, TARGET } from '../../../ui/theme.ts';
import { useRoom } from '../../../ui/use-room.ts';
import { narrowestLadder } from './columns.ts';
import type { StripRoom } from './strip-layout.ts';

export const SIDE_WIDTH = 272;
const LOWEST_STACK = 520;
const TABLET_WIDTH = 640;
/** The status strip, the header, the two bars, the tactics and the stakes. */
const BARS_HEIGHT = 232;
/** Six rows of prices, with their heads and the rail. */
const LOWEST_LADDER = 332;
const MOST_STRIP_ROWS = 3;

interface LadderLayout {
  /** The screen is too low for bars above the ladder, so they stand beside it. */
  sideways: boolean;
  roomForTwo: boolean;
  strip: StripRoom;
  /** The width of the tactics' row, or 0 where it would cost the ladder too many prices. */
  tacticsRoom: number;
}

export function useLadderLayout(): LadderLayout {
  const { width, height, low } = useRoom();
  const compact = useAppSelector(({ device }) => device.compactLadder);
  const pane = useAppSelector(({ device }) => narrowestLadder(device.ladderColumns));
  return useMemo(() => {
    const sideways = height < LOWEST_STACK && width > height;
    const rows = Math.floor((height - BARS_HEIGHT - (sideways ? 0 : LOWEST_LADDER)) / TARGET);
    return {
      sideways,
      tacticsRoom: sideways ? SIDE_WIDTH : low ? 0 : width,
      roomForTwo: width >= (sideways ? SIDE_WIDTH + 2 * (pane + space.xs) : TABLET_WIDTH),
      strip: {
        width: sideways ? SIDE_WIDTH : width,
        mostRows: clamp(rows, { min: 1, max: sideways ? Infinity : compact ? 1 : MOST_STRIP_ROWS }),
        beside: sideways,
      },
    };
  }, [width, height, low, compact, pane]);
}
