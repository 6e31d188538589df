import { useEffect } from 'react';
import { useAppSelector } from '../../state/store.ts';
import { useCharting } from './use-charting.ts';

/** Records prices for as long as a desk is open. */
export function PriceRecorder(): null {
  const { history, pins } = useCharting();
  const foreground = useAppSelector(({ session }) => session.foreground);
  useEffect(() => history.start(), [history]);
  useEffect(() => pins.start(), [pins]);
  useEffect(() => {
    // The system may end the app from here on without warning.
    if (!foreground) void history.save();
  }, [history, foreground]);
  return null;
}
