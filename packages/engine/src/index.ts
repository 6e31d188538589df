export * from './api/engine.ts';
export * from './api/intents.ts';
export * from './api/policy.ts';
export * from './api/state.ts';
export * from './ports/index.ts';
