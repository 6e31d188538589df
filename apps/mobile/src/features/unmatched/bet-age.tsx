import type { Bet } from '@greenbook/engine';
import { formatDuration } from '../../state/format.ts';
import { useTimeOfDay } from '../../trading/use-time-of-day.ts';

/** The time since a bet was placed, or what is left of its bet delay. It alone renders as time passes. */
export function BetAge({ bet }: { bet: Bet }): string {
  const now = useTimeOfDay(1000);
  const delayMs = (bet.delayEndsAt ?? 0) - now;
  return delayMs > 0 ? `bet delay ${formatDuration(delayMs)}` : formatDuration(now - bet.placedAt);
}
