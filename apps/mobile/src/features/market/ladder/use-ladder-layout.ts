import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from 'remeda';
import { useAppSelector } from '../../../state/store.ts';
import { space, TARGET } from '../../../ui/theme.ts';
import { narrowestLadder } from './columns.ts';
import type { StripRoom } from './strip-layout.ts';

export const SIDE_WIDTH = 272;
const LOWEST_STACK = 520;
const TABLET_WIDTH = 640;
/** The status strip, the header, the two bars and the stakes. */
const BARS_HEIGHT = 192;
/** Five rows of prices, with their heads and the rail. */
const LOWEST_LADDER = 288;
const MOST_STRIP_ROWS = 3;

interface LadderLayout {
  /** The screen is too low for bars above the ladder, so they stand beside it. */
  sideways: boolean;
  roomForTwo: boolean;
  strip: StripRoom;
}

export function useLadderLayout(): LadderLayout {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [width, height] = [window.width - left - right, window.height - top - bottom];
  const pane = useAppSelector(({ device }) => narrowestLadder(device.ladderColumns));
  return useMemo(() => {
    const sideways = height < LOWEST_STACK && width > height;
    const rows = Math.floor((height - BARS_HEIGHT - (sideways ? 0 : LOWEST_LADDER)) / TARGET);
    return {
      sideways,
      roomForTwo: width >= (sideways ? SIDE_WIDTH + 2 * (pane + space.xs) : TABLET_WIDTH),
      strip: {
        width: sideways ? SIDE_WIDTH : width,
        mostRows: clamp(rows, { min: 1, max: sideways ? Infinity : MOST_STRIP_ROWS }),
        beside: sideways,
      },
    };
  }, [width, height, pane]);
}
