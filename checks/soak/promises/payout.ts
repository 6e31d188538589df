// Last of all, each market is ended in some way. None pays less than the worst case that was on screen.
import type { EngineState } from '@greenbook/engine';
import { endAnyhow } from '../market-kinds.ts';
import type { World } from '../world.ts';

export async function checkPayout(
  { markets, dice, exchange, witness }: World,
  { trading }: EngineState,
): Promise<void> {
  const open = markets.filter(({ isClosed }) => !isClosed);
  for (const market of open) {
    if (!market.script.book.inPlay) market.goInPlay(1);
    endAnyhow(market.script, dice, market.activeRunners());
  }
  const results = await exchange.paper.venue.listSettledMarkets({ from: 0, to: Infinity });
  for (const { marketId } of open) {
    const paid = results.find((result) => result.marketId === marketId)?.profit ?? 0;
    const shown = trading[marketId]?.worstCase ?? 0;
    witness.expect(
      'pays-as-shown',
      paid >= shown,
      () => `Market ${marketId} paid ${paid}, under its worst case of ${shown}.`,
    );
  }
}
