// `npm start`, in a checkout.
import { join } from 'node:path';
import manifest from '../../../package.json' with { type: 'json' };
import { runCommand } from './command.ts';
import { buildWeb, CHECKOUT } from './web-build.ts';

await runCommand({
  version: manifest.version,
  dataDir: process.env.DATA_DIR ?? join(CHECKOUT, '.cache/data'),
  webBuild: buildWeb,
});
