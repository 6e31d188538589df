const UNBUILT = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'lucide-react-native',
  'remeda',
  'modern-tar',
];

const BUILT_RENDERER = '/node_modules/react-native/Libraries/Renderer/implementations/';

const SCRIPTS = '\\.[jt]sx?$';

function transformFor(os) {
  const [babelJest, options] = require(`jest-expo/${os}/jest-preset`).transform[SCRIPTS];
  const transformer = ['<rootDir>/test/shared-transform.js', { babelJest, options }];
  return { [SCRIPTS]: transformer, '\\.mjs$': transformer };
}

/** The files that reach what differs by platform: notifications, the service, sheets and the socket. */
const ON_BOTH = '<rootDir>/test/{armed,expo-go,native-half,session,socket}.test.{ts,tsx}';
const ALL = '<rootDir>/{src,test}/**/*.test.{ts,tsx}';

const project = (os, tests) => ({
  // One id gives both platforms one cache.
  id: 'greenbook',
  displayName: os,
  rootDir: __dirname,
  preset: `jest-expo/${os}`,
  testMatch: [tests],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/native-modules.js',
  ],
  transform: transformFor(os),
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNBUILT.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    BUILT_RENDERER,
  ],
});

// A second worker would compile the same files at the same moment.
module.exports = { projects: [project('ios', ALL), project('android', ON_BOTH)], testTimeout: 120_000, maxWorkers: 1 };
