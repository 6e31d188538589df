import { type Market, type RunnerId, runnerKey, ticksBetween } from '@greenbook/domain';
import { memo, type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { counted } from '../../state/format.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { Text } from '../../ui/text.tsx';
import { useDesk } from '../desk.ts';
import { usePriceHistory } from './use-price-history.ts';

/** The ticks that a runner's last traded price has risen in the last minute. It changes at most once a second. */
export function useMove(market: Market, runner: RunnerId): number {
  const history = usePriceHistory();
  const { frames } = useDesk();
  const onScreen = useOnScreen();
  const subscribe = useCallback(
    (changed: () => void) => (onScreen ? history.subscribe(() => frames.withGlance(changed)) : () => undefined),
    [history, frames, onScreen],
  );
  return useSyncExternalStore(subscribe, () => {
    const trail = history.lastMinute(market.marketId, runnerKey(runner));
    const [first, last] = [trail[0], trail.at(-1)];
    return first && last ? ticksBetween(market.ladder, first.price, last.price) : 0;
  });
}

/** A move of this many ticks stands out. */
const LARGE = 5;

/** "↓3" for a price that has come in by three ticks, and nothing for one that has not moved. */
export const Move = memo(function Move(props: {
  market: Market;
  runner: RunnerId;
  testID?: string;
}): ReactElement | null {
  const ticks = useMove(props.market, props.runner);
  if (ticks === 0) return null;
  const size = Math.abs(ticks);
  return (
    <Text
      size="micro"
      strong={size >= LARGE}
      color={size >= LARGE ? 'text' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={{ flexShrink: 0 }}
      testID={props.testID}
      aria-label={`${ticks > 0 ? 'Up' : 'Down'} ${counted(size, 'tick')} in a minute`}
    >
      {`${ticks > 0 ? '↑' : '↓'}${size}`}
    </Text>
  );
});
