import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Ubuntu's `chromium-browser` may be a script that only says to install a snap. */
function runs(path: string): boolean {
  return existsSync(path) && (!path.endsWith('chromium-browser') || spawnSync(path, ['--version']).status === 0);
}

function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((dir) => COMMANDS.map((name) => join(dir, name)));
  return process.env.CHROME_PATH || [...onPath, ...INSTALLED, chromium.executablePath()].find(runs);
}

/** Debian's own build where it can be had, since that brings its libraries with it. Otherwise Playwright's. */
function installChromium(): void {
  console.error('Installing Chromium…');
  const root = process.getuid?.() === 0;
  // Not Ubuntu, whose package of that name only points to a snap.
  if (existsSync('/etc/os-release') && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'))) {
    const aptGet = `${root ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
    spawnSync(`${aptGet} update; ${aptGet} install -y --no-install-recommends chromium`, {
      shell: true,
      stdio: 'inherit',
    });
    if (findChromium()) return;
  }
  const cli = createRequire(import.meta.url).resolve('@playwright/test/cli');
  // A bare container lacks the libraries that Playwright's build needs.
  const libraries = root && process.platform === 'linux' ? ['--with-deps'] : [];
  spawnSync(process.execPath, [cli, 'install', ...libraries, '--no-shell', 'chromium'], { stdio: 'inherit' });
  if (!findChromium()) throw new Error('Chromium could not be installed. Install it or Chrome, or set CHROME_PATH.');
}

const FEATURES_OFF = [
  // Each scenario's window would load the address bar's own pages, which is a quarter of the work.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'FullWebUIOmniboxFrame',
  // This list takes the place of Playwright's, so it repeats those that matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export function launchOptions(): LaunchOptions {
  if (!findChromium()) installChromium();
  return {
    executablePath: findChromium(),
    args: [
      `--disable-features=${FEATURES_OFF.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      // A sideways swipe must reach the app, not the browser's history.
      '--overscroll-history-navigation=0',
    ],
  };
}
