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

const SCRIPTS = '\\.[jt]sx?$';

function transformFor(os) {
  const [babelJest, options] = require(`jest-expo/${os}/jest-preset`).transform[SCRIPTS];
  const transformer = ['<rootDir>/test/shared-transform.js', { babelJest, options }];
  return { [SCRIPTS]: transformer, '\\.mjs$': transformer };
}

const project = (os) => ({
  // One id gives both platforms one cache.
  id: 'greenbook',
  displayName: os,
  rootDir: __dirname,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/native-modules.js',
  ],
  transform: transformFor(os),
  transformIgnorePatterns: [`/node_modules/(?!(${UNBUILT.join('|')}))`, '/node_modules/@react-native/babel-preset/'],
});

// A second worker would compile the same files at the same moment.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 1 };
