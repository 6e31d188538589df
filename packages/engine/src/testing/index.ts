export * from './manual-clock.ts';
export * from './memory-journal.ts';
