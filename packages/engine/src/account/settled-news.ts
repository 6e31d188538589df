import type { SettledMarket } from '@greenbook/domain';
import type { Blotter } from '../bets/blotter.ts';
import { describeProfit } from '../explain.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';

/** A market with no result by then has had its bets voided, or awaits one from the trader. */
const LONGEST_WAIT_MS = 60_000;

interface Parts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
}

export function tellSettled({ context, blotter, directory }: Parts, marketId: string): void {
  if (blotter.matched(marketId).length === 0) return;
  const message = `Closed: ${directory.marketName(marketId)}. Its result goes to History.`;
  context.alerts.follow(`settled ${marketId}`, { kind: 'settled', marketId, message });
}

/** Writes the exchange's own figure into each such alert, as the day's results bring it. */
export function tellResults({ context, directory }: Parts, results: readonly SettledMarket[]): void {
  for (const { kind, topic, marketId = '', message, at } of context.alerts.list) {
    if (kind !== 'settled' || topic === undefined) continue;
    const result = results.find((each) => each.marketId === marketId);
    const figure = result && describeProfit(result.profit - result.commission, context.ports.format);
    if (figure) context.alerts.end(topic, `Settled at ${figure} after commission: ${directory.marketName(marketId)}.`);
    else if (context.timeOfDay() - at >= LONGEST_WAIT_MS) context.alerts.end(topic, message);
  }
}
