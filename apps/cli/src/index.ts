export { askToSignIn } from './host/sign-in-prompts.ts';
export * from './web-build.ts';
export * from './web-server.ts';
