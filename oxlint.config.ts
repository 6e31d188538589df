import { defineConfig } from 'oxlint';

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

const expoCannotInline = [
  'MemberExpression[computed=true][object.object.name="process"][object.property.name="env"]',
  'VariableDeclarator[id.type="ObjectPattern"][init.object.name="process"][init.property.name="env"]',
].map((selector) => ({ selector, message: 'Expo fills in only `process.env.NAME`.' }));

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

const all = (level: 'error' | 'off', plugin: string, names: string[]) =>
  Object.fromEntries(names.map((name) => [`${plugin}/${name}`, level]));

/** Tests have no annotations, so these have nothing to go on there. */
const TYPED = [
  'await-thenable',
  'explicit-module-boundary-types',
  'no-array-delete',
  'no-base-to-string',
  'no-duplicate-type-constituents',
  'no-floating-promises',
  'no-for-in-array',
  'no-implied-eval',
  'no-misused-promises',
  'no-redundant-type-constituents',
  'no-unnecessary-type-assertion',
  'no-unsafe-argument',
  'no-unsafe-assignment',
  'no-unsafe-call',
  'no-unsafe-enum-comparison',
  'no-unsafe-member-access',
  'no-unsafe-return',
  'only-throw-error',
  'prefer-promise-reject-errors',
  'require-await',
  'restrict-plus-operands',
  'restrict-template-expressions',
];

export default defineConfig({
  plugins: ['eslint', 'typescript', 'import'],
  // Oxlint has no `no-restricted-syntax` of its own.
  jsPlugins: [{ name: 'eslint-js', specifier: 'oxlint-plugin-eslint' }],
  options: { typeAware: true, reportUnusedDisableDirectives: 'error' },
  categories: { correctness: 'error' },
  rules: {
    eqeqeq: ['error', 'always', { null: 'ignore' }],
    'no-control-regex': 'off',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    ...all('error', 'eslint', [
      'no-array-constructor',
      'no-extend-native',
      'no-extra-bind',
      'no-useless-constructor',
      'no-var',
      'prefer-const',
      'prefer-rest-params',
      'prefer-spread',
      'unicode-bom',
    ]),
    ...all('error', 'import', ['first', 'no-duplicates']),
    ...all('error', 'typescript', [
      'ban-ts-comment',
      'consistent-type-assertions',
      'no-empty-object-type',
      'no-explicit-any',
      'no-namespace',
      'no-require-imports',
      'no-unnecessary-type-constraint',
      'no-unsafe-function-type',
    ]),
    ...all('off', 'typescript', [
      ...TYPED,
      // Our interfaces are closures or are called on their object, never classes passed around by method.
      'unbound-method',
      // It takes `Money` for something other than a number.
      'no-unsafe-unary-minus',
      'no-meaningless-void-operator',
      'no-misused-spread',
      'no-useless-default-assignment',
      'require-array-sort-compare',
    ]),
  },
  overrides: [
    {
      files: ['**/*.{ts,tsx}'],
      excludeFiles: TESTS,
      rules: {
        ...all('error', 'typescript', TYPED),
        'typescript/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      },
    },
    {
      files: ['apps/mobile/**'],
      plugins: ['react'],
      rules: {
        'typescript/array-type': 'error',
        // The app is not built with the React Compiler.
        'react/preserve-manual-memoization': 'off',
        ...all('error', 'react', [
          'display-name',
          'jsx-no-comment-textnodes',
          'no-unescaped-entities',
          'no-unknown-property',
          'rules-of-hooks',
          'unsupported-syntax',
        ]),
      },
    },
    // A scenario or a soak's action is a test, and takes its types from the list that holds it.
    {
      files: ['checks/acceptance/scenarios/**', 'checks/soak/{events,trader}.ts'],
      rules: { 'typescript/explicit-module-boundary-types': 'off' },
    },
    // Expo and Jest load these as CommonJS.
    {
      files: ['apps/mobile/*.js', 'apps/mobile/plugins/**', '**/*.cjs', ...TESTS],
      rules: { 'typescript/no-require-imports': 'off' },
    },
    {
      files: ON_PHONES,
      excludeFiles: TESTS,
      rules: {
        'no-console': 'error',
        'no-restricted-properties': ['error', ...hermesLacks],
        'eslint-js/no-restricted-syntax': ['error', ...hermesCannotRun, ...expoCannotInline],
      },
    },
    {
      files: ON_PHONES,
      excludeFiles: [...TESTS, '**/*.web.{ts,tsx}'],
      rules: { 'no-restricted-globals': ['error', ...phonesLack] },
    },
    {
      files: ['packages/*/src/**'],
      excludeFiles: TESTS,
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
  ],
});
