import type { Money } from './units.ts';

export interface RunningPoint {
  /** How many markets had been settled. */
  markets: number;
  net: Money;
}

/**
 * The running profit from zero, oldest first. A long history is cut into `slices`, each of which keeps its lowest and
 * highest point, so that no peak or drawdown is smoothed away.
 */
export function runningProfit(profits: readonly Money[], slices: number): RunningPoint[] {
  const points: RunningPoint[] = [{ markets: 0, net: 0 }];
  const perSlice = Math.ceil(profits.length / slices);
  let net = 0;
  for (let start = 0; start < profits.length; start += perSlice) {
    const end = Math.min(profits.length, start + perSlice);
    let low = { markets: 0, net: Infinity };
    let high = { markets: 0, net: -Infinity };
    for (let markets = start + 1; markets <= end; markets++) {
      net += profits[markets - 1] as Money;
      if (net < low.net) low = { markets, net };
      if (net > high.net) high = { markets, net };
    }
    const turns = [low, high, { markets: end, net }].sort((a, b) => a.markets - b.markets);
    points.push(...turns.filter((point, index) => point.markets !== turns[index - 1]?.markets));
  }
  return points;
}
