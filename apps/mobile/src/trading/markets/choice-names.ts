import countries from 'countries-list/minimal/countries.en.min.json';
import { capitalize } from 'remeda';

export function countryName(code: string): string {
  return (countries as Record<string, string>)[code] ?? code;
}

/** The exchange gives only codes, such as OVER_UNDER_25. */
export function marketTypeName(code: string): string {
  const words = code
    .replace('OVER_UNDER', 'OVER/UNDER')
    .replace(/^(OVER\/UNDER|FIRST_HALF_GOALS)_(\d+)5$/, '$1_$2.5')
    .replaceAll('_', ' ');
  return capitalize(words.toLowerCase());
}
