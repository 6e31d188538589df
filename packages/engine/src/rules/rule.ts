import { findRunner, type Market, type MarketBook } from '@greenbook/domain';
import type { RuleRequest } from '../api/commands.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';

type RuleOf<Type extends RuleRequest['type']> = Extract<RuleRequest, { type: Type }>;

const LONGEST_LEAD_SECONDS = 24 * 3600;

export function isValidRule(rule: RuleRequest): boolean {
  const positive = (amount: number) => Number.isSafeInteger(amount) && amount > 0;
  switch (rule.type) {
    case 'cashOutAtProfit':
      return positive(rule.profit);
    case 'cashOutAtLoss':
      return positive(rule.loss);
    case 'cashOutBeforeOff':
      return positive(rule.seconds) && rule.seconds <= LONGEST_LEAD_SECONDS;
    case 'priceAlert':
      return Number.isSafeInteger(rule.price);
  }
}

/** The feed's time for the off wins over the catalogue's, since races are put back. */
export function dueAt(
  { seconds }: RuleOf<'cashOutBeforeOff'>,
  { market, book }: { market: Market; book: MarketBook | undefined },
): number {
  return (book?.startTime ?? market.startTime) - seconds * 1000;
}

/** Judged on the last traded price, which a thin book cannot fake. */
export function hasReachedPrice({ runner, direction, price }: RuleOf<'priceAlert'>, book: MarketBook): boolean {
  const traded = findRunner(book, runner)?.lastTraded;
  return traded !== undefined && (direction === 'atOrAbove' ? traded >= price : traded <= price);
}

export function describeRule(
  { context, directory }: { context: Context; directory: Directory },
  rule: RuleRequest,
): string {
  const { format } = context.ports;
  const market = directory.marketName(rule.marketId);
  switch (rule.type) {
    case 'cashOutAtProfit':
      return `The cash-out at a profit of ${format.money(rule.profit)} (${market})`;
    case 'cashOutAtLoss':
      return `The cash-out at a loss of ${format.money(rule.loss)} (${market})`;
    case 'cashOutBeforeOff':
      return `The cash-out ${rule.seconds} s before the off (${market})`;
    case 'priceAlert': {
      const way = rule.direction === 'atOrAbove' ? 'above' : 'below';
      return `${directory.runnerName(rule.marketId, rule.runner)} has traded at or ${way} ${format.price(rule.price)} (${market})`;
    }
  }
}
