import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { globSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import lockfile from 'proper-lockfile';

export const CHECKOUT = join(import.meta.dirname, '../../..');

const APP = join(CHECKOUT, 'apps/mobile');
const BUILDS = join(CHECKOUT, '.cache/web');
const SOURCES = [
  'package-lock.json',
  'patches/*',
  'apps/cli/src/web-build.ts',
  'apps/mobile/*.*',
  'apps/mobile/{src,assets,public,plugins}/**/*.*',
  'packages/*/package.json',
  'packages/*/src/**/*.*',
];
const KEEP_MS = 6 * 3_600_000;
const resolveFromApp = createRequire(join(APP, 'package.json')).resolve;

async function hashSources(): Promise<string> {
  const files = globSync(SOURCES, { cwd: CHECKOUT, exclude: ['**/*.test.*', '**/*.tsbuildinfo'] });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(CHECKOUT, file)));
  return hash.digest('hex').slice(0, 16);
}

/** A build's modified time is the last moment at which it was known to match the sources. */
async function listBuilds(): Promise<{ name: string; currentAt: number }[]> {
  const names = await readdir(BUILDS);
  return Promise.all(names.map(async (name) => ({ name, currentAt: (await stat(join(BUILDS, name))).mtimeMs })));
}

async function markCurrent(name: string, at: number): Promise<string> {
  const folder = join(BUILDS, name);
  await utimes(folder, new Date(at), new Date(at));
  return folder;
}

async function findBuild(since: number): Promise<string | undefined> {
  const now = Date.now();
  const hash = await hashSources();
  const found = (await listBuilds()).find(({ name, currentAt }) => name === hash || currentAt >= since);
  return found && markCurrent(found.name, found.name === hash ? now : found.currentAt);
}

async function exportApp(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await promisify(execFile)(
    process.execPath,
    [resolveFromApp('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: APP,
      maxBuffer: Infinity,
      env: { ...process.env, NODE_OPTIONS: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  await copyFile(resolveFromApp('canvaskit-wasm/bin/full/canvaskit.wasm'), join(folder, 'canvaskit.wasm'));
  const large = globSync(join(folder, '**/*.{js,css,wasm,ttf}'));
  await Promise.all(large.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))));
}

async function makeBuild(): Promise<string> {
  const startedAt = Date.now();
  const hash = await hashSources();
  // Expo writes only inside the app's folder.
  const draft = join(APP, '.expo/web-export');
  await exportApp(draft);
  // A build whose sources were edited under it must not be found by their hash.
  const name = hash === (await hashSources()) ? hash : `edited-${startedAt}`;
  await utimes(draft, new Date(startedAt), new Date(startedAt));
  await rename(draft, join(BUILDS, name));
  for (const old of await listBuilds()) {
    if (startedAt - old.currentAt > KEEP_MS) await rm(join(BUILDS, old.name), { recursive: true });
  }
  return join(BUILDS, name);
}

/** The folder of the checkout's web build, which is made first if the sources have changed. */
export async function buildWeb(): Promise<string> {
  const askedAt = Date.now();
  await mkdir(BUILDS, { recursive: true });
  const ready = await findBuild(askedAt);
  if (ready) return ready;
  console.error('Building the web app…');
  const unlock = await lockfile.lock(BUILDS, { stale: 30_000, retries: { retries: 3600, factor: 1, minTimeout: 250 } });
  try {
    return (await findBuild(askedAt)) ?? (await makeBuild());
  } finally {
    await unlock();
  }
}
