import { type Money, toDecimal } from '@greenbook/domain';
import type { MessageFormat } from '@greenbook/engine';
import { count } from '@greenbook/strategy';
import type { Report } from './report.ts';
import { FEWEST_MARKETS } from './statistics.ts';

export interface ReportFormat extends MessageFormat {
  profit(amount: Money): string;
}

const pounds = (amount: Money): string => `£${toDecimal(Math.abs(amount)).toFixed(2)}`;

/** A recording's money is in pounds. Nothing here depends on the machine, so two runs give the same text. */
export const POUNDS: ReportFormat = {
  money: (amount) => (amount < 0 ? '-' : '') + pounds(amount),
  profit: (amount) => (amount < 0 ? '-' : amount > 0 ? '+' : '') + pounds(amount),
  price: (price) => String(toDecimal(price)),
  time: (at) => `${new Date(at).toISOString().slice(0, 16).replace('T', ' ')} UTC`,
};

export function figuresOf(report: Report): [label: string, value: string][] {
  const { interval, strikeRate } = report;
  return [
    ['Profit after commission', POUNDS.profit(report.profit)],
    ['95% interval', interval ? interval.map(POUNDS.profit).join(' to ') : 'Too few markets'],
    ['Commission', POUNDS.money(report.commission)],
    ['Worst drawdown', POUNDS.money(report.drawdown)],
    ['Strike rate', strikeRate === null ? 'None' : `${Math.round(1000 * strikeRate) / 10}%`],
    ['Markets traded', `${report.traded} of ${report.markets}`],
    ['Bets sent', String(report.bets)],
  ];
}

export function verdictOf({ traded, bets, mayBeLuck, profit }: Report): string {
  if (bets === 0) return 'The strategy sent no bet.';
  if (traded === 0) return 'No bet was both matched and settled, so there is no result.';
  if (traded < FEWEST_MARKETS) return `This may be luck: it rests on only ${count(traded, 'market')}.`;
  if (mayBeLuck) return 'This may be luck: the interval holds both a profit and a loss.';
  return profit > 0
    ? 'This profit is unlikely to be luck alone. It is no promise: the market never reacted to these bets.'
    : 'This loss is unlikely to be luck alone.';
}

/** What a reader must know beside the figures. */
export function notesOf({ sweep, results, budgetSpentAt, filteredOut, withoutOffers }: Report): string[] {
  const unsettled = results.filter(({ settled }) => !settled).length;
  return [
    sweep &&
      `${sweep.parameter} = ${sweep.chosen} did best before ${POUNDS.time(sweep.laterFrom)}. The figures are for the markets from then on.`,
    budgetSpentAt !== null &&
      `The loss budget was spent by ${POUNDS.time(budgetSpentAt)}, so a real run would have halted there or sooner. The figures go on past it.`,
    unsettled > 0 && `The bets in ${count(unsettled, 'market')} count for nothing, as the recording has no result.`,
    withoutOffers > 0 &&
      `The recording has no offers to bet against in ${count(withoutOffers, 'market')}. Betfair's free Basic files hold last traded prices alone.`,
    filteredOut > 0 && `The strategy's filter left out ${count(filteredOut, 'market')}.`,
  ].filter((note) => typeof note === 'string');
}
