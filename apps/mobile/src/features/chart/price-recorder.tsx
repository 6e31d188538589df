import { useEffect } from 'react';
import { useAppSelector } from '../../state/store.ts';
import { usePins } from '../../trading/pins/use-pins.ts';
import { usePriceHistory } from '../../trading/price-history/use-price-history.ts';

/** Records prices for as long as a desk is open. */
export function PriceRecorder(): null {
  const history = usePriceHistory();
  const pins = usePins();
  const foreground = useAppSelector(({ session }) => session.foreground);
  useEffect(() => history.start(), [history]);
  useEffect(() => pins.start(), [pins]);
  useEffect(() => {
    // The system may end the app from here on without warning.
    if (!foreground) void history.save();
  }, [history, foreground]);
  return null;
}
