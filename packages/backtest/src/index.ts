export * from './report/csv.ts';
export * from './report/html.ts';
export * from './report/report.ts';
export * from './report/words.ts';
export * from './results.ts';
export * from './run/backtest-file.ts';
export * from './run/settings.ts';
export * from './sweep.ts';
