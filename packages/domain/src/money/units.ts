/**
 * The three kinds of number. Each takes a plain integer, but the compiler refuses one in place of another.
 * Decimals exist only at the wire and in text fields.
 */

/** Minor units of the account's currency: 1050 is 10.50. */
export type Money = number & { readonly unit?: 'money' };

/** Decimal odds in hundredths: 302 is 3.02. */
export type Odds = number & { readonly unit?: 'odds' };

/** A line market's runs in hundredths: 23350 is 233.5. Its odds are always 2.0. */
export type Line = number & { readonly unit?: 'line' };

/** What the exchange calls `price`: odds, or the line in a line market. */
export type Price = Odds | Line;

export const SIDES = ['BACK', 'LAY'] as const;

/** On a line market BACK is Under and LAY is Over. */
export type Side = (typeof SIDES)[number];

export function opposite(side: Side): Side {
  return side === 'BACK' ? 'LAY' : 'BACK';
}

/** A decimal from the wire, which may carry float noise, as hundredths. */
export function fromDecimal(value: number): number {
  return Math.round(value * 100);
}

export function toDecimal(hundredths: number): number {
  return hundredths / 100;
}
