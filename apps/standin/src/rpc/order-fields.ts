import { type Order, toDecimal } from '@greenbook/domain';
import { type Bet, hasEnded } from '../bet-records.ts';
import type { Exchange } from '../exchange.ts';
import { isoDate } from '../wire.ts';

/** A starting-price bet is complete from the start, though nothing of it has matched. */
export function orderStatus(bet: Order): 'EXECUTABLE' | 'EXECUTION_COMPLETE' {
  return bet.sizeRemaining > 0 ? 'EXECUTABLE' : 'EXECUTION_COMPLETE';
}

/** A line is struck at evens, and that is all that its average price says. */
export function averagePrice(bet: Order, { source }: Exchange): number {
  const onLine = bet.sizeMatched > 0 && source.market(bet.marketId)?.kind === 'LINE';
  return onLine ? 2 : toDecimal(bet.averagePriceMatched);
}

/** The bets that the lists of current orders show. */
export function listedBets({ betRecords, settings }: Exchange): Bet[] {
  return betRecords.current().filter((bet) => settings.endedBets === 'stay' || !hasEnded(bet) || bet.sizeVoided > 0);
}

/** What every list says of a bet. */
export function betFields(bet: Bet): object {
  return {
    betId: bet.betId,
    orderType: bet.atTheOff?.orderType ?? 'LIMIT',
    persistenceType: bet.persistence,
    side: bet.side,
    placedDate: isoDate(bet.placedAt),
    customerOrderRef: bet.shownRef,
    customerStrategyRef: bet.strategyRef,
  };
}

export function currentFields(bet: Bet): object {
  return {
    ...betFields(bet),
    status: orderStatus(bet),
    bspLiability: toDecimal(bet.atTheOff?.liability ?? bet.bspLiability ?? 0),
    sizeMatched: toDecimal(bet.sizeMatched),
    sizeRemaining: toDecimal(bet.sizeRemaining),
    sizeLapsed: toDecimal(bet.sizeLapsed),
    sizeCancelled: toDecimal(bet.sizeCancelled),
    sizeVoided: toDecimal(bet.sizeVoided),
  };
}
