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

const project = (os) => ({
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
  transform: { '\\.mjs$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNBUILT.join('|')}))`, '/node_modules/@react-native/babel-preset/'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
