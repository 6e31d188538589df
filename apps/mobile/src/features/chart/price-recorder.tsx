import { useEffect, useSyncExternalStore } from 'react';
import { damageFound } from '../../state/damage.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { useNextRaces } from '../../trading/markets/use-next-races.ts';
import { usePins } from '../../trading/pins/use-pins.ts';
import { recordLost, usePriceHistory } from '../../trading/price-history/use-price-history.ts';

/** Records prices for as long as a desk is open. */
export function PriceRecorder(): null {
  const history = usePriceHistory();
  const pins = usePins();
  const foreground = useAppSelector(({ session }) => session.foreground);
  useNextRaces(
    useAppSelector(({ device }) => device.sportId),
    0,
    foreground,
  );
  useEffect(() => history.start(), [history]);
  useEffect(() => pins.start(), [pins]);
  useEffect(() => {
    // The system may end the app from here on without warning.
    if (!foreground) void history.save();
  }, [history, foreground]);
  const dispatch = useAppDispatch();
  const lost = useSyncExternalStore(recordLost.subscribe, recordLost.get);
  useEffect(() => {
    if (!lost) return;
    dispatch(damageFound(["the charts' record of prices"]));
    recordLost.set(false);
  }, [dispatch, lost]);
  return null;
}
