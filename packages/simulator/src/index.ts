// The stand-in sees the ports through the simulator.
export type * from '@greenbook/engine/ports';
export * from './generated/index.ts';
export * from './local-feed.ts';
export * from './market-source.ts';
export * from './merge-sources.ts';
export * from './paper/index.ts';
export * from './replay/index.ts';
export * from './scripted/index.ts';
export * from './source-catalogue.ts';
