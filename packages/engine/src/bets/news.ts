import { opposite } from '@greenbook/domain';
import type { Core } from '../core.ts';
import { explain } from '../explain.ts';
import { type BetRecord, holdsMoney, isResting } from './bet.ts';

const SIDE_WORDS = { BACK: ['back', 'under'], LAY: ['lay', 'over'] } as const;

/** As in "lay 12.00 on Arsenal at 2.5". */
function describe({ directory, parts: { format } }: Core, bet: BetRecord, size: number, price: number): string {
  const isLine = directory.get(bet.marketId)?.kind === 'LINE';
  const side = SIDE_WORDS[bet.side][isLine ? 1 : 0];
  const at = format.price(Math.round(price));
  const what = isLine
    ? `${side} ${at} for ${format.money(size)}`
    : `${side} ${format.money(size)} on ${directory.runnerName(bet.marketId, bet)} at ${at}`;
  return `${what} (${directory.marketName(bet.marketId)})`;
}

/**
 * Raises the alerts that a bet's change calls for. Each follows from a change of the stored bet, so a repeated report
 * or a restart raises nothing.
 */
export function tellNews(core: Core, bet: BetRecord, before: BetRecord | undefined): void {
  // What happened to a bet before we knew of it is not news.
  if (!before && bet.purpose === 'external') return;
  const { alerts } = core;
  const { marketId, sizeMatched, sizeVoided, averagePriceMatched } = bet;
  const { sizeMatched: matchedBefore = 0, sizeVoided: voidedBefore = 0, sizeLapsed: lapsedBefore = 0 } = before ?? {};
  if (before?.state === 'FAILED' && holdsMoney(bet)) {
    const message = `Placed after all: ${describe(core, bet, bet.size, bet.price)}. It was shown as failed. Check your position.`;
    alerts.raise('betSurfaced', marketId, message);
  }
  // A cash-out's receipt says what matched on arrival.
  const hasReceipt = bet.purpose === 'cashOut' && before?.state === 'PENDING';
  if (!hasReceipt && sizeMatched > matchedBefore && (matchedBefore === 0 || bet.sizeRemaining === 0)) {
    const word = sizeMatched < bet.size ? 'Partly matched' : 'Matched';
    const title = sizeMatched < bet.size ? 'Bet partly matched' : undefined;
    alerts.raise('matched', marketId, `${word}: ${describe(core, bet, sizeMatched, averagePriceMatched)}.`, title);
  }
  if (sizeVoided > voidedBefore && !before?.presumed) {
    const voided = describe(core, bet, sizeVoided - voidedBefore, before?.averagePriceMatched || bet.price);
    alerts.raise('voided', marketId, `The exchange voided your ${voided}. Check your position.`);
  }
  const isExit = bet.purpose === 'offset' || bet.purpose === 'hedge' || bet.purpose === 'cashOut';
  if (isExit && bet.sizeLapsed > lapsedBefore && isTrading(core, marketId)) {
    const lapsed = describe(core, bet, bet.sizeLapsed, bet.price);
    alerts.raise(
      'exitLapsed',
      marketId,
      `Your exit lapsed: ${lapsed}. The ${SIDE_WORDS[opposite(bet.side)][0]} that it was to close is still open.`,
    );
  }
  if (isExit && before && isCancelledUnasked(core, bet, before) && isTrading(core, marketId)) {
    const cancelled = describe(core, bet, before.sizeRemaining, bet.price);
    const message = `Your exit was cancelled or moved: ${cancelled}. Check your position.`;
    alerts.raise('exitLapsed', marketId, message, 'Exit cancelled');
  }
  if (bet.state === 'FAILED' && before?.state !== 'FAILED') tellFailure(core, bet);
}

/** From another device, or by this app as it was killed: a cancel does not wait for the journal. */
function isCancelledUnasked({ ledger }: Core, bet: BetRecord, before: BetRecord): boolean {
  if (!isResting(before) || bet.state !== 'CANCELLED' || bet.cancelledBy || before.changing) return false;
  return !ledger.withOrderRef(bet.orderRef ?? '').some((moved) => moved.sizeRemaining > 0);
}

function isTrading({ ledger, parts }: Core, marketId: string): boolean {
  return !ledger.settledAt.has(marketId) && parts.feed.book(marketId)?.status !== 'CLOSED';
}

function tellFailure(core: Core, bet: BetRecord): void {
  const moved = bet.id !== bet.orderRef;
  const what = describe(core, bet, bet.size, bet.price);
  const reason = explain(bet.errorCode ?? '');
  if (moved) {
    const kind = bet.purpose === 'offset' || bet.purpose === 'hedge' ? 'exitFailed' : 'betFailed';
    core.alerts.raise(kind, bet.marketId, `A move failed, so there is no ${what}. ${reason}`);
  } else if (bet.parentId === undefined && bet.purpose !== 'cashOut') {
    // Offsets, stops and cash-outs try again or give a receipt, and speak for themselves.
    core.alerts.raise('betFailed', bet.marketId, `Not placed: ${what}. ${reason}`);
  }
}
