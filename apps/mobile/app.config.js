const { version } = require('../../package.json');

const GROUND = { dark: '#0B1110', light: '#F1F3F0' };
const development = process.env.APP_VARIANT === 'development';
const backend = process.env.EXPO_PUBLIC_BACKEND_URL;

if (!development && backend && !backend.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_BACKEND_URL must start with https:// unless APP_VARIANT is "development".');
}

if (!development && process.env.EXPO_PUBLIC_STANDIN_URL) {
  throw new Error('EXPO_PUBLIC_STANDIN_URL is allowed only where APP_VARIANT is "development".');
}

module.exports = {
  name: 'Greenbook',
  slug: 'greenbook',
  scheme: 'greenbook',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.greenbook',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets "Your stops are not running" through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // The device's locale reaches the app only for a language that it claims.
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: development },
    },
  },
  android: {
    package: 'app.greenbook',
    // A restored journal would arm one phone's stops on another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GROUND.dark,
    },
    permissions: ['POST_NOTIFICATIONS', 'VIBRATE', 'WAKE_LOCK'],
    // The template and the libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'SCHEDULE_EXACT_ALARM',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: development } }],
    [
      'expo-camera',
      {
        cameraPermission: "Greenbook reads your host's QR code with the camera.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: development }],
    // A mirrored layout would put the Back heading over the painted Lay column.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: GROUND.light,
        dark: { backgroundColor: GROUND.dark },
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          // Android ends a dataSync service after 6 hours, and a stop may be armed for longer.
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype: 'Watches live prices to run the stop losses that the trader has armed',
          },
          icons: [{ name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' }],
        },
      },
    ],
    './plugins/with-http-client.js',
    './plugins/with-private-storage.js',
  ],
};
