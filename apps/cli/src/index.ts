export * from './web-build.ts';
export * from './web-server.ts';
