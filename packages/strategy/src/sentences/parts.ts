import type { Path } from '../format/conditions.ts';

export interface Choice {
  label: string;
  /** What the field becomes. */
  value: unknown;
  chosen: boolean;
}

/** How a part of a sentence is changed. `path` is its field in the strategy, and `label` says what it is. */
export type Edit = { path: Path; label: string } & (
  | { type: 'number'; hint?: string; optional?: boolean }
  | { type: 'text' }
  | { type: 'choice'; choices: Choice[] }
  /** These have pickers of their own. */
  | { type: 'condition' | 'action' | 'runners' }
);

export type Part = string | { text: string; edit: Edit };

export type Sentence = Part[];

/** Amounts and prices in the trader's own format. Both take hundredths. */
export interface AmountFormat {
  money(amount: number): string;
  price(price: number): string;
}

export function plainText(sentence: Sentence): string {
  return sentence.map((part) => (typeof part === 'string' ? part : part.text)).join(' ');
}

export function count(number: number, noun: string): string {
  return `${number} ${noun}${Math.abs(number) === 1 ? '' : 's'}`;
}

export function ordinal(number: number): string {
  const teen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!teen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export function numberPart(text: string, path: Path, label: string, hint?: string): Part {
  return { text, edit: { type: 'number', path, label, hint } };
}

export function choicePart<Key extends string>(words: Record<Key, string>, key: Key, path: Path, label: string): Part {
  const choices = Object.entries<string>(words).map(([value, text]) => ({ label: text, value, chosen: value === key }));
  return { text: words[key], edit: { type: 'choice', path, label, choices } };
}

export const PRICE_WORDS = { back: 'best back', lay: 'best lay', lastTraded: 'last traded' } as const;
