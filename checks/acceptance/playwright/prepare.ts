// Gets Chromium and the web build ready while the other steps of `npm test` run.
import buildApp from './build-app.ts';
import { launchOptions } from './chromium.ts';

console.log(`Browser: ${launchOptions().executablePath}`);
console.log(`Web build: ${await buildApp()}`);
