import type { Money, Price, Side } from '@greenbook/domain';
import { type Bet, isExit } from '@greenbook/engine';

/** The open part of a runner's trades: its stake, and the average price of the bets that opened it. */
export interface NetStake {
  side: Side;
  size: Money;
  /** In hundredths, and not always on the ladder. */
  price: Price;
}

/** Rounding leaves a green-up this close to level, as a share of the payout that it closed. */
const LEVEL_WITHIN = 0.01;

interface Open extends NetStake {
  payout: number;
}

function leftAfter(open: Open, closing: Open): Open | undefined {
  const [size, payout] = [open.size - closing.size, open.payout - closing.payout];
  if (size === 0 || Math.abs(payout) <= open.payout * LEVEL_WITHIN) return undefined;
  // Between the equal stake and the greening one, the trade is closed and its result lies on one outcome.
  if (size > 0 !== payout > 0) return undefined;
  return size > 0 ? { ...open, size, payout } : { ...closing, size: -size, payout: -payout };
}

/**
 * From one runner's bets, oldest first. A trade that was scratched or greened is finished, and does not colour the
 * average of the next. On a line, whose prices are runs, only equal stakes close.
 */
export function netStakeOf(bets: readonly Bet[], isLine: boolean): NetStake | undefined {
  let open: Open | undefined;
  for (const [index, bet] of bets.filter(({ sizeMatched }) => sizeMatched > 0).entries()) {
    // An exit after a finished trade only spreads its result over the runners.
    if (!open && index > 0 && isExit(bet)) continue;
    const { side, sizeMatched: size, averagePriceMatched: price } = bet;
    const payout = isLine ? size : size * price;
    if (!open) open = { side, size, price, payout };
    else if (open.side === side) {
      const average = (open.size * open.price + size * price) / (open.size + size);
      open = { side, size: open.size + size, price: average, payout: open.payout + payout };
    } else open = leftAfter(open, { side, size, price, payout });
  }
  return open && { side: open.side, size: open.size, price: open.price };
}
