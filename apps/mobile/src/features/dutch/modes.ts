import type { DutchMode, DutchPlan, DutchProblem, Market, Side, StakingMode } from '@greenbook/domain';
import type { Format } from '../../state/format.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import type { Option } from '../../ui/segmented.tsx';

export const SIDE_OPTIONS: Option<Side>[] = [
  { value: 'BACK', label: 'Dutch (back)', side: 'BACK' },
  { value: 'LAY', label: 'Book (lay)', side: 'LAY' },
];

export const MODES: Record<Side, Option<DutchMode>[]> = {
  BACK: [
    { value: 'totalStake', label: 'Total stake' },
    { value: 'targetProfit', label: 'Target profit' },
  ],
  LAY: [
    { value: 'splitLiability', label: 'Split liability' },
    { value: 'layStake', label: 'Total stake' },
    { value: 'worstLoss', label: 'Worst loss' },
  ],
};

export const DEFAULT_MODE: Record<Side, DutchMode> = { BACK: 'totalStake', LAY: 'splitLiability' };

export const AMOUNT_LABELS: Record<DutchMode, string> = {
  totalStake: 'Total stake',
  targetProfit: 'Profit to aim for',
  splitLiability: 'Total liability',
  layStake: 'Total of backers’ stakes',
  worstLoss: 'Most to lose',
};

/** A liability or a share of the balance is money at risk, so it never becomes a target or the backers' stakes. */
export function modeForPreset(mode: DutchMode, staking: StakingMode): DutchMode {
  if (staking === 'fixed') return mode;
  if (mode === 'targetProfit') return 'totalStake';
  return mode === 'layStake' ? 'splitLiability' : mode;
}

export function problemSentence(problem: DutchProblem, mode: DutchMode, market: Market, format: Format): string {
  if (problem.type === 'bookTooHigh') {
    return mode === 'worstLoss'
      ? 'At a book of 100% or more no runner loses you anything, so a worst loss sets no stakes. Use Total stake.'
      : 'At a book of 100% or more no stakes make a profit. Leave a runner out, or ask for higher prices.';
  }
  const name = runnerName(market, problem.runner);
  switch (problem.type) {
    case 'noPrice':
      return `${name} has no price on offer. Set your own, or leave it out.`;
    case 'underMinimum':
      return `Below minimum stake: ${name} gets ${format.money(problem.size)} and needs ${format.money(problem.minimum)}. Raise the amount, or leave it out.`;
    case 'unfairRounding':
      return `The exchange refuses ${format.money(problem.size)} on ${name}, as its winnings round too far. Change the amount a little.`;
  }
}

/** A book that can be placed, and loses whichever chosen runner wins. */
export function bookWarning({ side, bookPercent, anyOther, legs }: DutchPlan): string | undefined {
  if (side === 'BACK')
    return bookPercent > 100 ? 'The book is over 100%: this dutch loses whichever runner wins.' : undefined;
  const alwaysLoses = legs.length > 0 && anyOther === undefined && legs.every((leg) => leg.profit < 0);
  return alwaysLoses ? 'The book is under 100% with every runner laid: it loses whichever runner wins.' : undefined;
}
