import countries from 'countries-list/minimal/countries.en.min.json';

export function countryName(code: string): string {
  return (countries as Record<string, string>)[code] ?? code;
}
