export * from './csv.ts';
export * from './search.ts';
export * from './team-names/match.ts';
export * from './team-names/search.ts';
export * from './typed-number.ts';
