import { ORDER_TIMEOUT_MS } from '../ports/index.ts';
import { type BetRecord, isInDoubt, sameTerms } from './bet.ts';
import type { Ledger } from './ledger.ts';

/** The exchange does not promise that a moved bet keeps its reference, so its new order can pass for a bet from elsewhere. */
export function resemblesMove(adopted: BetRecord, move: BetRecord): boolean {
  return (
    move.movedFrom !== undefined &&
    adopted.movedFrom === undefined &&
    adopted.orderRef === undefined &&
    adopted.sentAt >= move.placedAt &&
    sameTerms(adopted, move)
  );
}

/** Until the move is answered, a fill of its new order would pass for a position closed elsewhere. */
export function hasUnclaimedExit(bets: BetRecord[]): boolean {
  return bets.some(
    (move) =>
      move.parentId !== undefined &&
      isInDoubt(move) &&
      bets.some((bet) => bet.sizeMatched > 0 && resemblesMove(bet, move)),
  );
}

/** With no reply to name a move's new order, takes the one that has its terms and the size that the old bet lost. True if there is one. */
export function claimLostMove(ledger: Ledger, move: BetRecord): boolean {
  const isLost = move.state === 'UNKNOWN' || move.errorCode === 'NOT_RECEIVED';
  const old = isLost && ledger.get(move.movedFrom ?? '');
  if (!old || old.sizeRemaining > 0) return false;
  const size = Math.min(move.size, old.sizeCancelled + old.sizeLapsed);
  const placedBy = (move.endedAt ?? Infinity) + ORDER_TIMEOUT_MS + move.delayMs;
  // Of two alike, the earlier was there before the old bet was seen to go.
  const adopted = ledger
    .inMarket(move.marketId)
    .findLast((bet) => resemblesMove(bet, move) && bet.size === size && Math.min(bet.sentAt, bet.placedAt) <= placedBy);
  if (adopted) ledger.claim(move, adopted);
  return adopted !== undefined;
}
