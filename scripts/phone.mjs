// `npm run phone [-- --dev-client]`: Expo and the backend, for a phone on the local network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@greenbook/server';

const root = join(import.meta.dirname, '..');
const host =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('This computer is on no network, so a phone cannot reach it.');
  process.exit(1);
}

const port = Number(process.env.PORT ?? 8400) + 1;
const url = `http://${host}:${port}`;
const server = await startServer({
  port,
  host,
  dataDir: process.env.DATA_DIR ?? join(root, '.cache/data'),
  env: { LOG_LEVEL: 'warn', PUBLIC_URL: url, ...process.env },
}).catch((error) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to choose another.` : error.message);
  process.exit(1);
});
console.log(`Backend: ${url}\nOn a phone the app trades on Betfair itself, with real money unless it is in practice.`);

const args = process.argv.slice(2);
const client = args.includes('--dev-client') ? [] : ['--go'];
const expo = spawn(process.execPath, [join(root, 'node_modules/expo/bin/cli'), 'start', ...client, ...args], {
  cwd: join(root, 'apps/mobile'),
  stdio: 'inherit',
  env: {
    ...process.env,
    APP_VARIANT: 'development',
    EXPO_PUBLIC_BACKEND_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => void server.close().finally(() => process.exit(code ?? 0)));
