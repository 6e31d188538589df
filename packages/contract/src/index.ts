export * from './filter.ts';
export * from './settings.ts';
