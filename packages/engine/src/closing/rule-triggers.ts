import { type CashOutPlan, findRunner, isShortOfOffers } from '@greenbook/domain';
import type { RuleRequest } from '../api/intents.ts';
import type { Core } from '../core.ts';
import type { Tradable } from '../markets/conditions.ts';

export type RuleOf<Type extends RuleRequest['type']> = Extract<RuleRequest, { type: Type }>;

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
export function dueAt({ seconds }: RuleOf<'cashOutBeforeOff'>, { market, book }: Tradable): number {
  return (book.startTime ?? market.startTime) - seconds * 1000;
}

/** Judged on the last traded price, which a thin book cannot fake. */
export function hasReachedPrice({ runner, direction, price }: RuleOf<'priceAlert'>, { book }: Tradable): boolean {
  const traded = findRunner(book, runner)?.lastTraded;
  return traded !== undefined && (direction === 'atOrAbove' ? traded >= price : traded <= price);
}

/** A loss that cannot be closed for want of offers counts, so that the trader hears of it. */
export function hasReachedAmount(rule: RuleOf<'cashOutAtProfit' | 'cashOutAtLoss'>, quote: CashOutPlan): boolean {
  if (rule.type === 'cashOutAtProfit') return quote.legs.length > 0 && quote.profit >= rule.profit;
  const isOpen = quote.legs.length > 0 || isShortOfOffers(quote);
  return isOpen && quote.profit <= -rule.loss;
}

export function describeRule({ parts: { format }, directory }: Core, rule: RuleRequest): string {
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
