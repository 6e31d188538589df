import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkStrategy,
  findTemplate,
  newActions,
  newConditions,
  parametersOf,
  plainText,
  readStrategy,
  ruleLines,
  STRATEGY_LIMITS,
  TEMPLATES,
  valueAt,
  withParameter,
  withValue,
  writeStrategy,
} from '../src/index.ts';
import { format } from './market.ts';

const FILE = `{
  "version": 1,
  "name": "Mine",
  "rules": [
    {
      "name": "Lay",
      "when": { "type": "inPlay" },
      "runners": { "type": "each" },
      "if": [{ "type": "spread", "is": "atMost", "value": 2 }],
      "do": [{ "type": "lay", "stake": 2.3, "at": "lay" }]
    }
  ]
}`;

const read = (text) => readStrategy(text, 'mine.json');
const refuses = (text, message) => assert.throws(() => read(text), { name: 'StrategyFileError', message });

test('each template is saved and read back whole', () => {
  for (const { strategy } of TEMPLATES) assert.deepEqual(read(writeStrategy(strategy)), strategy);
});

test('a file is read as people save it', () => {
  const saved = FILE.replace('"Mine",', '"Mine", // mine\n/* all mine */').replace('"lay" }]', '"lay", },],');
  for (const end of ['\n', '\r\n', '\r']) assert.deepEqual(read(`\uFEFF${saved.replaceAll('\n', end)}`), read(FILE));
});

test('a code is read in either case', () => {
  const { markets } = read(
    FILE.replace('"rules"', '"markets": { "countries": [" gb"], "marketTypes": ["Win"] }, "rules"'),
  );
  assert.deepEqual([markets.countries, markets.marketTypes], [['GB'], ['WIN']]);
});

test('a mistake gets its line, field and cause', () => {
  const mistakes = [
    ['"value": 2', '"value": "2"', /^mine.json, line 9, rules\[0\].if\[0\].value: Use a whole number from 0 to 1000/],
    ['"spread"', '"spred"', /line 9, rules\[0\].if\[0\].type: Use one of: secondsToOff, .*spread/],
    ['"stake"', '"steak"', /line 10, rules\[0\].do\[0\].steak: There is no such field here/],
    ['2.3', '2.305', /line 10, rules\[0\].do\[0\].stake: Use at most two decimal places/],
    ['2.3', '1e999', /line 10, rules\[0\].do\[0\].stake: Use a number from/],
    ['2.3', '2,3', /line 10: This is not valid JSON/],
    ['"when": { "type": "inPlay" },', '', /line 5, rules\[0\].when: It is missing/],
    ['"name": "Lay",', '"name": "Lay", "name": "Back",', /line 6, rules\[0\].name: It is given twice/],
    ['"version": 1', '"version": 1, "markets": { "sports": ["Tennis"] }', /line 2, markets.sports\[0\]: Use the exch/],
    ['"version": 1', '"version": 2, "later": true', /line 2, version: .*needs a later Greenbook/],
    ['"version": 1', '"version": 1, "__proto__": {}', /line 2, __proto__: There is no such field/],
    ['"spread", "is": "atMost", "value": 2', '"fired", "rule": "Other"', /line 9, .*rule: No rule is named "Other"/],
    ['"at": "lay"', '"at": "startingPrice"', /line 10, rules\[0\].do\[0\].staking: A lay at the starting price/],
  ];
  for (const [right, wrong, message] of mistakes) {
    for (const end of ['\n', '\r\n']) refuses(FILE.replace(right, wrong).replaceAll('\n', end), message);
  }
  refuses(' \n', /The file is empty/);
  refuses('[]', /line 1: Use fields in/);
  refuses(FILE.slice(0, 120), /not valid JSON/);
  refuses([...FILE].join('\0'), /not UTF-8/);
});

test('size and depth are bounded, in a file and in a command', () => {
  refuses(FILE + ' '.repeat(10_000_000), /over the limit of 32000 characters/);
  refuses('['.repeat(30_000), /nested too deeply/);
  const strategy = read(FILE);
  const withConditions = (conditions) => checkStrategy(withValue(strategy, ['rules', 0, 'if'], conditions));
  const nested = (depth) =>
    Array.from({ length: depth }).reduce((inner) => [{ type: 'any', of: inner }], [{ type: 'inPlay' }]);
  assert.equal(withConditions(nested(STRATEGY_LIMITS.depth)).ok, true);
  for (const depth of [6, 100_000]) assert.match(withConditions(nested(depth)).problems[0].cause, /5 deep at most/);
  assert.match(withConditions(Array(101).fill({ type: 'inPlay' })).problems[0].cause, /100 conditions at most/);
});

test('everything that the editor can add is valid, and each part of its sentence names a real field', () => {
  const conditions = newConditions({ type: 'inPlay' }, 'Lay').map(({ condition }) => ({ if: [condition] }));
  const actions = newActions().map(({ action }) => ({ do: [action], per: 'market' }));
  for (const change of [...conditions, ...actions]) {
    const strategy = withValue(read(FILE), ['rules', 0], { ...read(FILE).rules[0], ...change });
    assert.deepEqual(checkStrategy(strategy), { ok: true, strategy });
    for (const part of ruleLines(strategy, 0, format).flatMap(({ sentence }) => sentence)) {
      if (part.edit) assert.notEqual(valueAt(strategy, part.edit.path), undefined, part.text);
    }
  }
});

test('a rule reads as sentences', () => {
  const lines = ruleLines(findTemplate('back-steamer').strategy, 0, format).map(({ sentence }) => plainText(sentence));
  assert.equal(lines[0], 'Act from 300 s before the off on each runner');
  assert.equal(lines[1], "If the last traded price's fall from its high is at least 3 ticks");
  assert.equal(lines.at(-1), 'Do so once for each runner');
});

test("a template's short names are among its parameters, and a wrong value is refused", () => {
  for (const { strategy, parameters } of TEMPLATES) {
    const paths = parametersOf(strategy, format).map(({ path }) => path.join());
    for (const path of Object.values(parameters)) assert.ok(paths.includes(path.join()), path.join());
  }
  const { strategy, parameters } = findTemplate('scalp');
  assert.throws(() => withParameter(strategy, parameters.stopTicks, -1), /stopTicks cannot be -1. Use a whole number/);
});
