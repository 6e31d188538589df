import { type MarketKind, type Money, type Price, type Side, toDecimal } from '@greenbook/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { remembered } from './remembered.ts';

/** Figures and times as text, in the account's currency and the device's locale. */
export interface Format {
  /** £1,234.50 */
  money(amount: Money): string;
  /** +£2.00, -£1.00, £0.00 */
  profit(amount: Money): string;
  /** A size on offer, rounded down to fit a cell: 0.50, 310, 12k. */
  size(amount: Money): string;
  /** The trader's own stake where a symbol has no room: 10, 2.50. */
  stake(amount: Money): string;
  /** £1,234, for matched volume. */
  volume(amount: Money): string;
  /** 3.10, 10.5, 20; a line reads 5.5. */
  price(price: Price, kind?: MarketKind): string;
  /** Hundredths as a text field holds them: 10, 2.5. */
  plain(hundredths: number): string;
  count(value: number): string;
  /** The currency's symbol. */
  symbol: string;
  time(at: number): string;
  date(at: number): string;
  /** The time, with the date before it unless that is today. */
  when(at: number, now: number): string;
}

export function createFormat(locale: string, currency: string): Format {
  const digits = (min: number, max: number, more?: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: min, maximumFractionDigits: max, ...more });
  const money = digits(2, 2, { style: 'currency', currency });
  const wholeMoney = digits(0, 0, { style: 'currency', currency });
  const separator = digits(1, 1).format(0.5).includes(',') ? ',' : '.';
  const grouped = digits(0, 0);
  const hourAndMinute = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });
  // A race is named by its time, which each of its stops asks for at every price.
  const time = remembered((at) => hourAndMinute.format(at));
  const date = new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric', month: 'short' });
  const unsigned = remembered((amount) => money.format(toDecimal(Math.abs(amount))));
  // These fill text fields, and not every locale's own digits can be read back.
  const withTwoPlaces = remembered((hundredths) =>
    toDecimal(Math.round(hundredths)).toFixed(2).replace('.', separator),
  );
  const withFewestPlaces = remembered((hundredths) =>
    String(toDecimal(Math.round(hundredths))).replace('.', separator),
  );

  return {
    money: (amount) => (amount < 0 ? '-' : '') + unsigned(amount),
    profit: (amount) => (amount > 0 ? '+' : amount < 0 ? '-' : '') + unsigned(amount),
    size(amount) {
      if (amount < 100) return withTwoPlaces(amount);
      if (amount < 1_000_000) return String(Math.floor(amount / 100));
      return amount < 1_000_000_000 ? `${Math.floor(amount / 100_000)}k` : `${Math.floor(amount / 100_000_000)}m`;
    },
    stake: (amount) => (amount % 100 === 0 ? withFewestPlaces : withTwoPlaces)(amount),
    volume: (amount) => wholeMoney.format(Math.floor(amount / 100)),
    price(price, kind) {
      if (kind === 'LINE' || price >= 1000) return withFewestPlaces(price);
      // A starting-price bet with no limit has no price until the off.
      return price === 0 ? 'SP' : withTwoPlaces(price);
    },
    plain: withFewestPlaces,
    count: (value) => grouped.format(value),
    symbol: wholeMoney.format(0).replace(grouped.format(0), '').trim(),
    time,
    date: (at) => date.format(at),
    when: (at, now) => (isSameDay(at, now) ? time(at) : `${date.format(at)} ${time(at)}`),
  };
}

/** 45s, 12m, 3h 5m, 2d */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return `${seconds}s`;
  if (hours === 0) return `${minutes}m`;
  return hours < 24 ? `${hours}h ${minutes % 60}m` : `${Math.floor(hours / 24)}d`;
}

/** 1:05 */
export function minutesAndSeconds(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function sideName(side: Side, kind: MarketKind | undefined): string {
  if (kind === 'LINE') return side === 'BACK' ? 'Under' : 'Over';
  return side === 'BACK' ? 'Back' : 'Lay';
}

/** 1 bet, 3 bets */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
