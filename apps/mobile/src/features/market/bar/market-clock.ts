import { useEffect, useRef } from 'react';
import { warn } from '../../../platform/haptics';
import { formatDuration, minutesAndSeconds } from '../../../state/format.ts';

const SECOND = 1000;
const MINUTE = 60_000;
/** A start that is later than this is not about to come. */
const LATEST_MS = 30 * MINUTE;

/** In order. The clock is amber from `near`, and red from `imminent`. */
const STAGES = ['far', 'near', 'imminent', 'due'] as const;
export type Stage = (typeof STAGES)[number];

export function stageOf(msToOff: number): Stage {
  if (msToOff > 2 * MINUTE || msToOff < -LATEST_MS) return 'far';
  return msToOff > 30 * SECOND ? 'near' : msToOff > 0 ? 'imminent' : 'due';
}

export function countdown(msToOff: number): string {
  if (msToOff < -LATEST_MS) return 'Due to start';
  if (msToOff <= 0) return `Due off +${minutesAndSeconds(-msToOff)}`;
  const seconds = msToOff >= MINUTE && msToOff < 10 * MINUTE ? ` ${Math.floor(msToOff / SECOND) % 60}s` : '';
  return `Starts in ${formatDuration(msToOff)}${seconds}`;
}

/** Whether the clock needs its seconds now, or will within a minute or two. */
export function isCounting(msToOff: number): boolean {
  return msToOff < 12 * MINUTE && msToOff > -LATEST_MS - MINUTE;
}

/** Buzzes as the clock passes into each stage with a position open. */
export function useOffBuzz(stage: Stage, open: boolean): void {
  const before = useRef(stage);
  useEffect(() => {
    if (open && STAGES.indexOf(stage) > STAGES.indexOf(before.current)) warn();
    before.current = stage;
  }, [stage, open]);
}
