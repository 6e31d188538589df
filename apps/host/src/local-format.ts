import { toDecimal } from '@greenbook/domain';
import type { MessageFormat } from '@greenbook/engine';

/** Amounts and times in the engine's messages, in this machine's time zone. */
export function messageFormat(currency: string): MessageFormat {
  const money = new Intl.NumberFormat('en-GB', { style: 'currency', currency, minimumFractionDigits: 2 });
  const time = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });
  return {
    money: (amount) => money.format(toDecimal(amount)),
    price: (price) => toDecimal(price).toFixed(2),
    time: (at) => time.format(at),
  };
}

export function startOfDay(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}
