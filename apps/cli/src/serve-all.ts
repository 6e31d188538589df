import { join } from 'node:path';
import { SAMPLE_FIXTURES, startServer } from '@greenbook/server';
import { loadDemoMarkets, startStandIn } from '@greenbook/standin';
import type { CommandContext } from './subcommand.ts';
import { startWebServer } from './web-server.ts';

/** Starts the app, the backend and the stand-in on four ports in a row. */
export async function serveAll(
  { port, replay }: { port: number; replay: string[] },
  { dataDir, webBuild, started }: CommandContext,
): Promise<void> {
  const { source, notes, replayedEventIds } = await loadDemoMarkets(SAMPLE_FIXTURES, replay);
  for (const note of notes) console.error(note);
  const folder = await webBuild();
  const env = { LOG_LEVEL: 'warn', ...process.env };
  // A browser keeps each port's storage apart too, and two copies can then run side by side.
  const ownData = join(dataDir, `port-${port}`);
  const exchange = started(await startStandIn({ port: port + 2, streamPort: port + 3, source }));
  // The sample's clubs at the stand-in's times, so that a match in Scores leads to its markets.
  const sampleMatches = () => exchange.source.scores();
  const backend = started(
    await startServer({ port: port + 1, host: '127.0.0.1', dataDir: ownData, env, sampleMatches }),
  );
  const config = { exchange: exchange.url, stream: exchange.streamUrl, backend: backend.url, replayedEventIds };
  const web = started(await startWebServer({ port, folder, config }));
  console.log(`Greenbook is at ${web.url}
  Sign in as demo, password demo, with any app key. No real money is staked.
  Backend            ${backend.url}
  Stand-in exchange  ${exchange.url}, with its TLS stream on port ${exchange.streamPort}`);
}
