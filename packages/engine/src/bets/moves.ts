import { ORDER_TIMEOUT_MS } from '../ports/index.ts';
import { type BetRecord, isInDoubt, sameTerms } from './bet.ts';
import type { Blotter } from './blotter.ts';

/** The exchange does not promise that a moved bet keeps its reference, so its new order can pass for a bet from elsewhere. */
export function resemblesMove(adopted: BetRecord, move: BetRecord): boolean {
  return (
    move.movedFrom !== undefined &&
    adopted.movedFrom === undefined &&
    adopted.orderRef === undefined &&
    adopted.sentAt >= move.sentAt &&
    sameTerms(adopted, move)
  );
}

/** Until the move is answered, a fill of its new order would pass for a position closed elsewhere. */
export function hasUnclaimedExit(blotter: Blotter, marketId: string): boolean {
  return blotter
    .unansweredMoves(marketId)
    .some(
      (move) =>
        move.parentId !== undefined &&
        isInDoubt(move) &&
        blotter.inMarket(marketId).some((bet) => bet.sizeMatched > 0 && resemblesMove(bet, move)),
    );
}

/** With no reply to name a move's new order, takes the one that has its terms and the size that the old bet lost. True if there is one. */
export function claimLostMove(blotter: Blotter, move: BetRecord): boolean {
  const isLost = move.state === 'UNKNOWN' || move.errorCode === 'NOT_RECEIVED';
  const old = isLost && blotter.get(move.movedFrom ?? '');
  if (!old || old.sizeRemaining > 0) return false;
  const size = Math.min(move.size, old.sizeCancelled + old.sizeLapsed);
  const placedBy = (move.endedAt ?? Infinity) + ORDER_TIMEOUT_MS + move.delayMs;
  // Of two alike, the earlier was there before the old bet was seen to go.
  const adopted = blotter
    .inMarket(move.marketId)
    .findLast(
      (bet) =>
        resemblesMove(bet, move) &&
        bet.size === size &&
        Math.min(bet.sentAt, move.sentAt + bet.placedAt - move.placedAt) <= placedBy,
    );
  if (adopted) blotter.claim(move, adopted);
  return adopted !== undefined;
}
