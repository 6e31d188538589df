// The backend alone, as it is deployed. `npm start` runs it beside the web build and the stand-in.
import closeWithGrace from 'close-with-grace';
import { startServer } from './start-server.ts';

const { env } = process;

try {
  const server = await startServer({
    port: Number(env.PORT || 8401),
    host: env.HOST || undefined,
    dataDir: env.DATA_DIR || '.data/backend',
    env,
  });
  closeWithGrace({ delay: 15_000 }, async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
} catch (error) {
  console.error(`The backend did not start. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
