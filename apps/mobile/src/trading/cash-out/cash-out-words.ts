import {
  type CashOutPlan,
  isShortOfOffers,
  type Market,
  type Money,
  type OpenReason,
  provisoOf,
} from '@greenbook/domain';
import type { Format } from '../../state/format.ts';
import { runnerName } from '../markets/runner-name.ts';
import { withProviso } from '../position/proviso-words.ts';
import type { CloseQuote } from './close-quote.ts';

const WHY_OPEN: Record<OpenReason, (runners: string) => string> = {
  noMoney: (runners) => `There is too little on offer for ${runners}.`,
  tooSmall: (runners) => `What is left on ${runners} is too small to close.`,
  noGain: (runners) => `Closing ${runners} as well would raise the worst case.`,
};

/** In running text a line can break between a sign and its amount, and a loss would then read as a profit. */
function inWords(profit: Money, format: Format): string {
  if (profit === 0) return 'breaking even';
  return `a ${profit > 0 ? 'profit' : 'loss'} of ${format.money(Math.abs(profit))}`;
}

/** How much of the position a thin book lets a plan close. A minimum stake can overshoot, and so has no share. */
export function closableShare(plan: CashOutPlan): string | undefined {
  if (!isShortOfOffers(plan)) return undefined;
  return plan.closedPercent === 0 && plan.legs.length > 0 ? '<1%' : `${plan.closedPercent}%`;
}

/** Rounding moves a share by a point without its being news. */
const SHARE_TOLERANCE = 1;

/** The share that a part cash-out really closes, where the minimum stake makes that other than was asked. */
export function alteredShare({ goal, plan }: CloseQuote): number | undefined {
  const asked = goal.type === 'cashOut' ? (goal.percent ?? 100) : 100;
  if (!plan?.legs.length || asked === 100 || isShortOfOffers(plan)) return undefined;
  return Math.abs(plan.sharePercent - asked) > SHARE_TOLERANCE ? plan.sharePercent : undefined;
}

/** Why a close has no bet to place. */
export function whyNoBets({ plan }: CloseQuote): string {
  if (plan?.open.length) return 'Too little on offer';
  return plan?.remainders.length ? 'Too small to close' : 'Nothing to close';
}

/** A close that adds risk, rests on an estimate, or that does not do what its button says, is read before it is sent. */
export function needsReading(quote: CloseQuote): boolean {
  const { plan } = quote;
  return (
    !plan ||
    plan.raisesWorstCase ||
    plan.after.awaitsStartingPrice ||
    isShortOfOffers(plan) ||
    alteredShare(quote) !== undefined
  );
}

/** What the trader should know before a cash-out that will not simply close the position. */
export function cashOutCaveat(market: Market, quote: CloseQuote, format: Format): string | undefined {
  const { plan } = quote;
  if (market.kind === 'UNSUPPORTED') return 'This kind of market cannot be traded here. Close it on Betfair.';
  if (!plan) return undefined;
  const { before, after, status } = plan;
  const open = [...plan.open, ...plan.remainders];
  const said = [];
  const proviso = provisoOf(after);
  if (proviso) said.push(`${withProviso(plan.profit, proviso, format)}.`);
  if (after.awaitsStartingPrice)
    said.push('A starting-price bet cannot be cancelled. It is counted at its projected price, which will change.');
  if (after.voids === 'unknown') said.push('Greenbook does not know every way in which this type of market can end.');
  const altered = alteredShare(quote);
  if (altered !== undefined) said.push(`The nearest valid stake closes ${altered}% of the position.`);
  if (plan.raisesWorstCase) {
    said.push(
      `Closing now takes the worst case from ${inWords(before.worst, format)} to ${inWords(after.worst, format)}.`,
    );
  }
  const share = closableShare(plan);
  if (status === 'partial' && share) said.push(`${share} can be closed.`);
  for (const reason of new Set(open.map((part) => part.reason))) {
    const names = open.filter((part) => part.reason === reason).map((part) => runnerName(market, part));
    said.push(WHY_OPEN[reason](names.length > 2 ? `${names.length} runners` : names.join(' and ')));
  }
  if (open.length > 0)
    said.push(
      `The result stays between ${inWords(after.ifStands.worst, format)} and ${inWords(after.ifStands.best, format)}.`,
    );
  return said.length === 0 ? undefined : said.join(' ');
}
