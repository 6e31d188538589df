import type { Money, Price, Side } from '@greenbook/domain';
import type { ScriptedMarket } from '@greenbook/simulator';
import type { RunningStandIn } from '@greenbook/standin';

type Terms = [market: ScriptedMarket, runner: number, side: Side, size: Money, price: Price];

/** A bet placed from another device. Gives its id. */
export async function betElsewhere(
  exchange: RunningStandIn,
  ...[market, runner, side, size, price]: Terms
): Promise<string> {
  const { betId } = await exchange.placeElsewhere({
    marketId: market.marketId,
    ...market.runner(runner),
    side,
    size,
    price,
  });
  return betId;
}

/** The same, matched in full. */
export async function matchedElsewhere(exchange: RunningStandIn, ...terms: Terms): Promise<string> {
  const betId = await betElsewhere(exchange, ...terms);
  exchange.paper.fillBet(betId);
  return betId;
}

/** What has matched in a market, oldest first: "LAY 101 12 at 2.5". */
export function matchedBets(exchange: RunningStandIn, { marketId }: ScriptedMarket): string[] {
  return exchange.paper
    .orders()
    .filter((bet) => bet.marketId === marketId && bet.sizeMatched > 0)
    .map((bet) => `${bet.side} ${bet.selectionId} ${bet.sizeMatched / 100} at ${bet.averagePriceMatched / 100}`);
}

export function unmatchedCount(exchange: RunningStandIn): number {
  return exchange.paper.orders().filter((bet) => bet.sizeRemaining > 0).length;
}
