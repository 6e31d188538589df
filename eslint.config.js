import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}'];
const ON_PHONES = ['packages/*/src/**', 'apps/mobile/src/**'];

// Node and Chromium have these, so no test would notice.
const hermesLacks = [
  ...[
    'toSorted',
    'formatToParts',
    'isWellFormed',
    'toWellFormed',
    'getOrInsert',
    'getOrInsertComputed',
    'toBase64',
    'setFromBase64',
    'toHex',
    'setFromHex',
    'transfer',
    'transferToFixedLength',
    'resize',
  ].map((property) => ({ property })),
  ...[
    ['Array', 'fromAsync'],
    ['Object', 'groupBy'],
    ['Map', 'groupBy'],
    ['Intl', 'RelativeTimeFormat'],
    ['Intl', 'PluralRules'],
    ['Intl', 'ListFormat'],
    ['Intl', 'DisplayNames'],
    ['Intl', 'Segmenter'],
    ['Intl', 'Locale'],
    ['Intl', 'DurationFormat'],
    ['Intl', 'supportedValuesOf'],
    ['Promise', 'try'],
    ['Symbol', 'asyncDispose'],
    ['Symbol', 'dispose'],
    ['Uint8Array', 'fromBase64'],
    ['Uint8Array', 'fromHex'],
    ['RegExp', 'escape'],
    ['AbortSignal', 'timeout'],
    ['AbortSignal', 'any'],
  ].map(([object, property]) => ({ object, property })),
].map((ban) => ({ ...ban, message: 'Hermes or React Native lacks it on some phones.' }));

const hermesCannotRun = [
  'Literal[regex.flags=/v/]',
  ':matches(NewExpression, CallExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
  'VariableDeclaration[kind=/using/]',
  'NewExpression[callee.name="ArrayBuffer"][arguments.length=2]',
].map((selector) => ({ selector, message: 'Hermes lacks it.' }));

const phonesLack = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'DisposableStack',
  'document',
  'localStorage',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
].map((name) => ({ name, message: 'Hermes and React Native lack it.' }));

const passedIn = 'Time, ids and randomness are passed into the packages, so that a seed replays a run.';

export default defineConfig(
  { ignores: ['**/node_modules', '**/.cache', '**/dist', '**/.expo', 'test-results', 'apps/mobile/{android,ios}'] },
  { files: ['apps/mobile/**'], extends: [expo], settings: { react: { version: '19' } } },
  {
    files: ['apps/mobile/**'],
    // The type checker and dependency-cruiser resolve imports already, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,mjs,cjs,ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // Our interfaces are closures or are called on their object, never classes passed around by method.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  // A scenario or a soak's action is a test, and takes its types from the list that holds it.
  {
    files: ['checks/acceptance/scenarios/**', 'checks/soak/{events,trader}.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  { rules: { eqeqeq: ['error', 'always', { null: 'ignore' }] } },
  {
    // Expo and Jest load these as CommonJS.
    files: ['apps/mobile/*.js', 'apps/mobile/plugins/**', '**/*.cjs', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
  {
    files: ON_PHONES,
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...hermesLacks],
      'no-restricted-syntax': ['error', ...hermesCannotRun],
    },
  },
  {
    files: ON_PHONES,
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', ...phonesLack] },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...phonesLack,
        ...['setTimeout', 'setInterval', 'performance'].map((name) => ({ name, message: passedIn })),
      ],
      'no-restricted-properties': [
        'error',
        ...hermesLacks,
        { object: 'Date', property: 'now', message: passedIn },
        { object: 'Math', property: 'random', message: passedIn },
      ],
    },
  },
);
