import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

const root = join(import.meta.dirname, '../../..');
mkdirSync(join(root, '.cache'), { recursive: true });
// Prebuild rewrites package.json, so it gets a copy, placed where it still finds node_modules.
const copy = mkdtempSync(join(root, '.cache/prebuild-'));
const app = join(copy, 'apps/mobile');
const read = (path) => readFileSync(join(app, path), 'utf8');
const library = (path) => readFileSync(join(root, 'node_modules', path), 'utf8');

function expo(args, env = {}) {
  return spawnSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd: app,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
      APP_VARIANT: '',
      ...env,
    },
  });
}

before(() => {
  cpSync(join(root, 'package.json'), join(copy, 'package.json'));
  for (const path of ['package.json', 'app.config.js', 'assets', 'plugins', 'modules']) {
    cpSync(join(root, 'apps/mobile', path), join(app, path), { recursive: true });
  }
  const { status, stderr } = expo(['prebuild', '--no-install']);
  assert.equal(status, 0, stderr);
});
after(() => rmSync(copy, { recursive: true }));

const manifest = () => read('android/app/src/main/AndroidManifest.xml');

test('Android has the foreground service, its permissions and its icon', () => {
  assert.match(manifest(), /<service[^>]*app\.notifee\.core\.ForegroundService[^>]*foregroundServiceType="specialUse"/);
  assert.match(manifest(), /PROPERTY_SPECIAL_USE_FGS_SUBTYPE/);
  for (const name of ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'POST_NOTIFICATIONS']) {
    assert.ok(manifest().includes(`<uses-permission android:name="android.permission.${name}"/>`), name);
  }
  assert.ok(existsSync(join(app, 'android/app/src/main/res/drawable-xhdpi/notification_icon.png')));
});

test('a release build allows no clear-text traffic', () => {
  assert.match(manifest(), /android:usesCleartextTraffic="false"/);
  assert.match(read('ios/Greenbook/Info.plist'), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(read('ios/Greenbook/Info.plist'), /NSAllowsLocalNetworking<\/key>\s*<false\/>/);
});

test('a release build refuses a backend on plain HTTP', () => {
  const { status, stderr } = expo(['config'], { EXPO_PUBLIC_BACKEND_URL: 'http://127.0.0.1:8401' });
  assert.notEqual(status, 0);
  assert.match(stderr, /must start with https/);
});

test('a release build refuses a stand-in address', () => {
  const { status, stderr } = expo(['config'], { EXPO_PUBLIC_STANDIN_URL: 'https://127.0.0.1:8402' });
  assert.notEqual(status, 0);
  assert.match(stderr, /allowed only where/);
});

test('secrets and the journal stay out of backups', () => {
  assert.match(manifest(), /android:allowBackup="false"/);
  // Android 12 copies to a new phone whatever these rules include, even with backups off.
  const [, rulesName] = manifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
  const rules = readFileSync(
    join(root, `node_modules/expo-secure-store/android/src/main/res/xml/${rulesName}.xml`),
    'utf8',
  );
  const [transfer] = rules.match(/<device-transfer>.*<\/device-transfer>/s);
  assert.deepEqual(transfer.match(/<include domain="\w+"/g), ['<include domain="sharedpref"']);
  assert.match(transfer, /<exclude domain="sharedpref" path="SecureStore/);
  assert.match(read('ios/Greenbook/AppDelegate.swift'), /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true/s);
});

test('iOS keeps no copy of a request, which may hold the password', () => {
  assert.match(read('ios/Greenbook/AppDelegate.swift'), /didFinishLaunching.*URLCache\.shared = .*diskCapacity: 0/s);
});

test('a right-to-left language does not mirror the Back and Lay headings', () => {
  assert.match(manifest(), /android:supportsRtl="false"/);
  assert.match(read('ios/Greenbook/Info.plist'), /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

test("Android's HTTP client lets a cancel past waiting bets, and finds a dead connection", () => {
  const application = read('android/app/src/main/java/app/greenbook/MainApplication.kt');
  const [factory] = application.match(/setOkHttpClientFactory \{.*?\.build\(\)/s);
  assert.ok(Number(factory.match(/maxRequestsPerHost = (\d+)/)[1]) >= 64);
  assert.match(factory, /\.pingInterval\(5, .*\.connectTimeout\(8, /s);
  assert.ok(application.indexOf(factory) < application.indexOf('loadReactNative(this)'));
  // The two ends that the plugin joins.
  const provider = library(
    'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/OkHttpClientProvider.kt',
  );
  assert.match(
    provider,
    /public fun setOkHttpClientFactory\(.*createClient\(context: Context\)[^}]*factory\?\..*public fun createClientBuilder\(\)/s,
  );
  assert.match(
    library('expo/android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt'),
    /OkHttpClientProvider\.createClient\(/,
  );
});

test('iOS may send time-sensitive notifications', () => {
  assert.match(read('ios/Greenbook/Greenbook.entitlements'), /usernotifications\.time-sensitive<\/key>\s*<true\/>/);
});

test('the wake lock and the uptime are linked, and iOS builds the patched Skia from source', () => {
  const linked = (platform) => {
    const script = join(root, 'node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js');
    const args = [script, 'resolve', '--json', '--platform', platform];
    return JSON.parse(spawnSync(process.execPath, args, { cwd: app, encoding: 'utf8' }).stdout);
  };
  const [android, apple] = ['android', 'apple'].map(linked);
  assert.match(JSON.stringify(android.modules), /"app\.greenbook\.power\.DevicePowerModule"/);
  assert.match(JSON.stringify(apple.modules), /"podName":"DevicePower".*"DevicePowerModule"/);
  assert.ok(manifest().includes('<uses-permission android:name="android.permission.WAKE_LOCK"/>'));
  assert.deepEqual(apple.configuration.buildFromSource, ['@shopify/react-native-skia']);
});

test('Skia takes a redraw that is asked for during a draw', () => {
  const steps = library('@shopify/react-native-skia/cpp/rnskia/RNSkView.h').match(
    /_redrawRequested = false|renderImmediate\(\S*_canvasProvider/g,
  );
  assert.deepEqual(
    steps.map((step) => (step.includes('false') ? 'clear' : 'draw')),
    ['clear', 'draw', 'clear', 'draw'],
  );
});

test("Android's socket reports read errors, ends its threads, and can be destroyed before it is known", () => {
  const java = (name) =>
    library(`react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/${name}.java`);
  assert.match(java('TcpSocketClient'), /boolean closed = false;/);
  assert.match(java('TcpSocketClient'), /listenExecutor\.shutdown\(\);\s*writeExecutor\.shutdown\(\);/);
  assert.match(java('TcpSocketModule'), /void end\([^}]*if \(socket == null\) \{\s*return;/);
});
