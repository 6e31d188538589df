import { useNow } from '../state/use-now.ts';
import { useDesk } from './desk.ts';

/** As `useNow`, by the exchange's clock: for countdowns, and beside any time that the exchange gave. */
export function useTimeOfDay(stepMs: number): number {
  const { feed } = useDesk();
  return useNow(stepMs, () => feed.timeOfDay());
}
