import { useDesk } from '../desk.ts';
import { useTimeOfDay } from '../use-time-of-day.ts';

/** Goes inside a Text. The date comes first unless it is today. */
export function StartTime({ at }: { at: number }): string {
  return useDesk().format.when(at, useTimeOfDay(60_000));
}
