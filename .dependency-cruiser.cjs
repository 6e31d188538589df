const WORKSPACE = '^(packages/[^/]+|apps/[^/]+|checks)/';
const TESTS = '(/test/|\\.test\\.tsx?$)';
const PORTS = 'packages/engine/src/ports';

/** What each workspace's source may import from the others. */
const MAY_IMPORT = {
  'packages/domain': [],
  'packages/text': [],
  'packages/strategy': ['packages/domain'],
  'packages/engine': ['packages/domain', 'packages/strategy'],
  'packages/betfair': ['packages/domain', 'packages/text', PORTS],
  'packages/simulator': ['packages/domain', 'packages/text', PORTS, 'packages/betfair/src/decoder'],
  'packages/contract': [],
  'packages/desk': ['packages'],
  'packages/backtest': ['packages'],
  'packages/host-link': [
    'packages/domain',
    'packages/engine',
    'packages/strategy',
    'packages/contract',
    'packages/desk',
  ],
  'apps/host': ['packages'],
  'apps/mobile': ['packages'],
  'apps/server': ['packages/contract', PORTS],
  'apps/standin': ['packages/simulator', 'packages/domain'],
  'apps/cli': ['packages', 'apps/server', 'apps/standin', 'apps/host'],
};

const rule = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });
const app = (folders) => `^apps/mobile/src/(${folders})/`;

module.exports = {
  forbidden: [
    ...Object.entries(MAY_IMPORT).map(([workspace, allowed]) =>
      rule(
        `layers:${workspace}`,
        'Each layer can be tested, and replaced, without those above it.',
        { path: `^${workspace}/`, pathNot: TESTS },
        { path: WORKSPACE, pathNot: [`^(${[workspace, ...allowed].join('|')})/`, 'node_modules'] },
      ),
    ),
    rule(
      'features-stand-alone',
      'What two features share belongs in trading, state or ui; app puts them together.',
      { path: '^apps/mobile/src/features/([^/]+)/', pathNot: TESTS },
      { path: app('features|app'), pathNot: '^apps/mobile/src/features/$1/' },
    ),
    rule(
      'shared-code-knows-no-feature',
      'Shared code that reaches upwards ties every feature to every other.',
      { path: app('trading|ui|state|platform'), pathNot: TESTS },
      { path: app('features|app') },
    ),
    rule(
      'ui-knows-no-trading',
      'A control that reaches an engine, a desk or the store, even for a type, can place a bet that no screen asked for.',
      { path: app('ui'), pathNot: TESTS },
      { path: `^packages/|${app('trading|state')}`, reachable: true },
    ),
    rule(
      'no-node-on-phones',
      'A phone has no Node modules.',
      { path: '^(packages/[^/]+|apps/mobile)/src/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
    rule(
      'platform-pairs-in-platform',
      'A screen that differs by platform is a screen that the browser tests never ran.',
      {},
      { path: '^apps/mobile/src/(?!platform/).*\\.(web|native|ios|android)\\.tsx?$' },
    ),
    rule(
      'no-cycles',
      'A cycle makes start-up order matter, and even one of types ties its files into one.',
      {},
      { circular: true },
    ),
    rule(
      'no-unresolved',
      'An import that does not resolve escapes the rules above.',
      {},
      {
        couldNotResolve: true,
        // The socket benchmark makes this copy of the library as it runs.
        pathNot: '^unpatched-socket$',
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(dist|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
