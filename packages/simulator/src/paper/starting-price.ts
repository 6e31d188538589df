import { liability, type Price, type StakeRules, stakeFor } from '@greenbook/domain';
import { addFill, type Bet, endRemainder } from './bet.ts';

/** At the starting price a back keeps its stake and a lay its liability, so a lay's stake changes. */
export function takeStartingPrice(bet: Bet, startingPrice: Price, rules: StakeRules): void {
  const { order } = bet;
  const atRisk = liability({ kind: 'ODDS', side: order.side, price: order.price }, order.sizeRemaining);
  if (order.side === 'LAY' && atRisk < rules.minBspLiability) return endRemainder(bet, 'sizeLapsed');
  const terms = { kind: 'ODDS', side: order.side, price: startingPrice } as const;
  const size = stakeFor({ mode: 'liabilityFixed', amount: atRisk }, terms, 0);
  const growth = Math.max(0, size - order.sizeRemaining);
  order.size += growth;
  order.sizeRemaining += growth;
  if (size > 0) addFill(bet, 'ODDS', startingPrice, size);
  endRemainder(bet, 'sizeCancelled');
}
