export * from './backend-process.ts';
export * from './fake-provider.ts';
export * from './scratch-database.ts';
