import type { Bet } from '@greenbook/engine';
import { formatDuration } from '../../state/format.ts';
import { useNow } from '../../state/use-now.ts';

/** The time since a bet was placed, or what is left of its bet delay. It alone renders as time passes. */
export function BetAge({ bet }: { bet: Bet }): string {
  const now = useNow(1000);
  const delayMs = (bet.delayEndsAt ?? 0) - now;
  return delayMs > 0 ? `bet delay ${formatDuration(delayMs)}` : formatDuration(now - bet.placedAt);
}
