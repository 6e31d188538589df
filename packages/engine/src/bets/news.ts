import { isEachWay, opposite, priceIsLine, tooSmallToTakeSp } from '@greenbook/domain';
import type { Alert } from '../api/state.ts';
import { explain } from '../explain.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';
import { type BetRecord, holdsMoney, isAwaitingSp, isCloser, isResting } from './bet.ts';
import type { Blotter } from './blotter.ts';

const SIDE_WORDS = { BACK: ['back', 'under'], LAY: ['lay', 'over'] } as const;

interface NewsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
}

/** As in "lay 12.00 on Arsenal at 2.5". */
export function describeBet({ directory, context }: NewsParts, bet: BetRecord, size: number, price: number): string {
  const { format } = context.ports;
  const kind = directory.kind(bet.marketId);
  const isLine = priceIsLine(kind);
  const side = SIDE_WORDS[bet.side][isLine ? 1 : 0];
  const at = price === 0 && !isLine ? 'the starting price' : format.price(Math.round(price));
  const what = isLine
    ? `${side} ${at} for ${format.money(size)}`
    : `${side} ${format.money(size)}${isEachWay(kind) ? ' each way' : ''} on ${directory.runnerName(bet.marketId, bet)} at ${at}`;
  return `${what} (${directory.marketName(bet.marketId)})`;
}

/**
 * Raises the alerts that a bet's change calls for. Each follows from a change of the stored bet, so a repeated report
 * or a restart raises nothing.
 */
export function tellNews(parts: NewsParts, bet: BetRecord, before: BetRecord | undefined): void {
  // What happened to a bet before we knew of it is not news.
  if (!before && bet.purpose === 'external') return;
  const { marketId, sizeMatched, sizeVoided, averagePriceMatched } = bet;
  const tell = (kind: Alert['kind'], message: string, title?: string): void =>
    parts.context.alerts.raise({ kind, marketId, message, title });
  const describe = (size = bet.bspLiability ?? bet.size, price: number = bet.price): string =>
    describeBet(parts, bet, size, price);
  const { sizeMatched: matchedBefore = 0, sizeVoided: voidedBefore = 0, sizeLapsed: lapsedBefore = 0 } = before ?? {};
  const wasUnanswered = before?.state === 'PENDING' || before?.state === 'UNKNOWN';

  if (before?.state === 'FAILED' && holdsMoney(bet))
    tell('betSurfaced', `Placed after all: ${describe()}. It was shown as failed. Check your position.`);
  if (before?.state === 'UNKNOWN' && (isResting(bet) || isAwaitingSp(bet)) && sizeMatched === 0)
    tell('betFound', `Found at the exchange, and unmatched: ${describe()}.`);
  if (bet.fillOrKill && wasUnanswered && bet.betId !== undefined && !holdsMoney(bet))
    tell('betFailed', `Killed, since it could not match at once: ${describe()}.`, 'Bet killed');
  // A cash-out's receipt says what matched on arrival.
  const hasReceipt = bet.purpose === 'cashOut' && before?.state === 'PENDING';
  if (!hasReceipt && sizeMatched > matchedBefore && (matchedBefore === 0 || bet.sizeRemaining === 0)) {
    const what = describe(sizeMatched, averagePriceMatched);
    if (sizeMatched < bet.size - (bet.sizeRemaining > 0 ? 0 : (before?.sizeCancelled ?? 0)))
      tell('matched', `Partly matched: ${what}.`, 'Bet partly matched');
    else tell('matched', `Matched: ${what}.`);
  }
  if (sizeVoided > voidedBefore && !before?.presumed) {
    const voided = describe(sizeVoided - voidedBefore, before?.averagePriceMatched || bet.price);
    tell('voided', `The exchange voided your ${voided}. Check your position.`);
  }
  const aboutSp = before && startingPriceNews(parts, bet, before);
  if (aboutSp) tell('startingPrice', aboutSp);
  const isRestingExit = (bet.purpose === 'offset' || isCloser(bet)) && isTrading(parts, marketId);
  if (isRestingExit && bet.sizeLapsed > lapsedBefore) {
    const entry = SIDE_WORDS[opposite(bet.side)][0];
    tell('exitLapsed', `Your exit lapsed: ${describe(bet.sizeLapsed)}. It left the ${entry} open.`);
  }
  if (isRestingExit && before && isCancelledUnasked(parts, bet, before)) {
    const message = `Your exit was cancelled or moved: ${describe(before.sizeRemaining)}. Check your position.`;
    tell('exitLapsed', message, 'Exit cancelled');
  }
  if (bet.state !== 'FAILED' || before?.state === 'FAILED') return;
  const reason = explain(bet.errorCode ?? '');
  if (bet.id !== bet.orderRef) {
    const kind = bet.purpose === 'offset' || bet.purpose === 'hedge' ? 'exitFailed' : 'betFailed';
    tell(kind, `A move failed, so there is no ${describe()}. ${reason}`);
  } else if (bet.parentId === undefined && bet.purpose !== 'cashOut') {
    // Offsets, stops and cash-outs try again or give a receipt, and speak for themselves.
    tell('betFailed', `Not placed: ${describe()}. ${reason}`);
  }
}

function startingPriceNews(parts: NewsParts, bet: BetRecord, before: BetRecord): string | undefined {
  const { format, account } = parts.context.ports;
  const was = (): string => describeBet(parts, before, before.bspLiability ?? before.sizeRemaining, before.price);
  if (isResting(before) && isAwaitingSp(bet))
    return `The exchange has made your ${was()} a starting-price bet, which cannot be cancelled.`;
  if (isAwaitingSp(before) && !holdsMoney(bet)) return `Lapsed, with no starting price that it could take: ${was()}.`;
  const willLapse = (each: BetRecord): boolean =>
    each.persistence === 'MARKET_ON_CLOSE' &&
    tooSmallToTakeSp(account.stakeRules, { ...each, size: each.sizeRemaining });
  if (!isResting(bet) || !willLapse(bet) || willLapse(before)) return undefined;
  const left = describeBet(parts, bet, bet.sizeRemaining, bet.price);
  return `What is unmatched risks under ${format.money(account.stakeRules.minBspLiability)}, so it will be cancelled at the off and will not take the starting price: ${left}.`;
}

/** From another device, or by this app as it was killed: a cancel does not wait for the journal. */
function isCancelledUnasked({ blotter }: NewsParts, bet: BetRecord, before: BetRecord): boolean {
  if (
    !isResting(before) ||
    bet.state !== 'CANCELLED' ||
    bet.sizeCancelled === before.sizeCancelled ||
    bet.cancelledBy ||
    before.changing
  )
    return false;
  return !blotter.withOrderRef(bet.orderRef ?? '').some((moved) => moved.sizeRemaining > 0);
}

function isTrading({ blotter, context }: NewsParts, marketId: string): boolean {
  return !blotter.settled.has(marketId) && context.ports.feed.book(marketId)?.status !== 'CLOSED';
}
