import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { foldText, matchesText, parseHundredths, parseVolume } from '../src/index.ts';

test('names fold to plain words', () => {
  assert.equal(foldText('  Atlético-Madrid v. Bodø/Glimt '), 'atletico madrid v bodo glimt');
  assert.equal(foldText('İstanbul Başakşehir, Łódź, Preußen'), 'istanbul basaksehir lodz preussen');
  assert.equal(foldText('Зенит O’Brien'), 'зенит obrien');
});

test('each word of a query must start a word of the name', () => {
  for (const query of ['atl', 'MADRID atlé', 'obrien', "o'bri", 'brien', ''])
    assert.ok(matchesText("Atlético Madrid v O'Brien", query), query);
  for (const query of ['tletico', 'atl real', 'madrids']) assert.ok(!matchesText('Atlético Madrid', query), query);
});

test('what people type is read as meant, in either locale', () => {
  const typed = {
    '2,5': 250,
    '2.5': 250,
    ' 10 ': 1000,
    '£10': 1000,
    '10 €': 1000,
    'R$ 7,25': 725,
    '.5': 50,
    '5.': 500,
    '2.5%': 250,
    '1,234.50': 123_450,
    '1.234,50': 123_450,
    '1\u00a0000': 100_000,
    '1,000,000': 100_000_000,
    '１０': 1000,
    '২.৫': 250,
    '١٠٫٥': 1050,
    '۱۹': 1900,
    '0': 0,
  };
  for (const separator of ['.', ','])
    for (const [text, value] of Object.entries(typed))
      assert.deepEqual(parseHundredths(text, separator), { ok: true, value }, text);
});

test('three digits after one separator are read by the locale', () => {
  assert.equal(parseHundredths('1,000', '.').value, 100_000);
  assert.equal(parseHundredths('1,000', ',').value, 100);
  assert.equal(parseHundredths('1.000', ',').value, 100_000);
  assert.equal(parseHundredths('1.000', '.').value, 100);
});

test('a volume may be in thousands or millions', () => {
  const typed = {
    '10k': 1_000_000,
    ' £2,5 K ': 250_000,
    '1.5m': 150_000_000,
    '6,000': 600_000,
    '£6,000': 600_000,
    '10 DKK': 1000,
  };
  for (const [text, value] of Object.entries(typed))
    assert.deepEqual(parseVolume(text, '.'), { ok: true, value }, text);
  const refused = { '10m': /too large/, '-1k': /negative/, k: /Enter a number/, '1kk': /Enter a number/ };
  for (const [text, message] of Object.entries(refused)) assert.match(parseVolume(text, '.').message, message, text);
});

test('bad input gets a sentence that names the cause', () => {
  const causes = [
    [/Enter a number/, ['', 'abc', '1e3', '10k', '1.2.3', '1,00,0', '1 0', '£', '.', 'Infinity', '1,000,5']],
    [/negative/, ['-5', '£-5', '-£5', '−5']],
    [/two decimal places/, ['0.001', '2.555', '0,001']],
    [/too large/, ['10000000', '9'.repeat(30)]],
    [/too long/, ['1'.repeat(1e6)]],
  ];
  for (const [message, texts] of causes)
    for (const text of texts)
      assert.match(parseHundredths(text, '.').message ?? 'accepted', message, text.slice(0, 20));
});

test('an amount as a locale writes it is read back exactly', async () => {
  const locales = Object.entries({ 'en-GB': '.', 'de-DE': ',', 'fr-FR': ',', 'de-CH': '.' }).map(
    ([locale, separator]) => [new Intl.NumberFormat(locale), separator],
  );
  const readsBack = (value, [format, separator]) =>
    assert.deepEqual(parseHundredths(format.format(value / 100), separator), { ok: true, value });
  await fc.assert(fc.property(fc.nat(999_999_999), fc.constantFrom(...locales), readsBack), { seed: 1, numRuns: 1000 });
});
