import { fromDecimal, type Money } from '@greenbook/domain';
import { chunk } from 'remeda';
import { z } from 'zod';
import type { BetfairLink } from '../link.ts';
import { listOf } from '../rpc/fields.ts';

/** Each market weighs 4 of a request's 200 points. */
const MARKETS_A_CALL = 50;

export interface MarketProfitAndLoss {
  marketId: string;
  /** Before commission. `ifLose` is given where a market has several winners. */
  profitAndLosses: { selectionId: number; ifWin: Money; ifLose?: Money }[];
}

const profit = z.number().transform(fromDecimal);
const result = z.array(
  z.object({
    marketId: z.string(),
    profitAndLosses: listOf(
      z.object({ selectionId: z.number(), ifWin: profit.prefault(0), ifLose: profit.optional() }),
    ),
  }),
);

/** The exchange's own figures for matched bets. It skips line and handicap markets without a word. */
export async function listProfitAndLoss(link: BetfairLink, marketIds: string[]): Promise<MarketProfitAndLoss[]> {
  const replies = await Promise.all(
    chunk(marketIds, MARKETS_A_CALL).map((some) =>
      link.read('orders', { method: 'listMarketProfitAndLoss', params: { marketIds: some }, result }),
    ),
  );
  return replies.flat();
}
