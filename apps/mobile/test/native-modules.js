// Stand-ins for the native halves of libraries. The socket and notification modules are left absent, as in Expo Go.

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
  __esModule: true,
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-sqlite', () => require('./fake-sqlite.js'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.' }] }));
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    isAwake: () => tags.size > 0,
    activateKeepAwakeAsync: async (tag) => void tags.add(tag),
    deactivateKeepAwake: async (tag) => void tags.delete(tag),
  };
});
jest.mock('expo-audio', () => {
  const played = [];
  return {
    played,
    setAudioModeAsync: async () => {},
    createAudioPlayer: (source) => ({ seekTo: async () => {}, play: () => played.push(source) }),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
// A list draws only the rows that fit, and in Jest nothing has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});
// Skia's mock cannot load a typeface, so what is painted goes nowhere.
jest.mock('../src/features/market/painting/use-painter.ts', () => {
  const paint = () => {};
  return { usePainter: () => paint };
});

// Skia's native half installs this, and its mock does not.
globalThis.SkiaViewApi = { setJsiProperty: jest.fn() };
