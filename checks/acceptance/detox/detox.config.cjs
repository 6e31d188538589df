const { join } = require('node:path');
const ports = require('./ports.json');

const app = (path) => join(__dirname, '../../../apps/mobile', path);

module.exports = {
  apps: {
    ios: { type: 'ios.app', binaryPath: app('ios/build/Build/Products/Release-iphonesimulator/Greenbook.app') },
    android: {
      type: 'android.apk',
      binaryPath: app('android/app/build/outputs/apk/release/app-release.apk'),
      // The app reaches this computer's servers at its own 127.0.0.1.
      reversePorts: Object.values(ports),
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: process.env.IOS_DEVICE ?? 'iPhone 16' } },
    attached: { type: 'android.attached', device: { adbName: '.*' } },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'attached', app: 'android' },
  },
};
