import { useNavigator } from '../../state/routes.ts';
import type { TapProps } from '../../ui/tap.tsx';
import { useDesk } from '../desk.ts';

/** By then the market's screen is watching it. */
const HANDOVER_MS = 1000;

/** For a control that opens a market. The exchange's answers are on their way before the screen renders. */
export function useMarketLink(marketId: string): Pick<TapProps, 'onPressIn' | 'onPress'> {
  const { engine } = useDesk();
  const navigator = useNavigator();
  return {
    // A browser otherwise reports a touch 50 ms after it lands.
    ...{ delayPressIn: 0 },
    // This may be the start of a scroll, so the stream's subscription waits. The screen reports a load that fails.
    onPressIn: () => void engine.loadMarket(marketId).catch(() => undefined),
    onPress() {
      setTimeout(engine.watch(marketId, 'open'), HANDOVER_MS);
      navigator.navigate('Market', { marketId });
    },
  };
}
