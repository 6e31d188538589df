import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rig, START } from './rig.ts';

const BY_START = { sort: 'startTime' };
const events = ({ markets }) => markets.map(({ event }) => event.name);

test('each field of a query narrows the list, and in-play flags cost one more call', async (t) => {
  const { markets, catalogue, count } = await rig(t);
  markets.add({ event: 'Live', inPlay: true, totalMatched: 500 });
  markets.add({ event: { name: 'Spanish', countryCode: 'ES' }, totalMatched: 90_000 });
  markets.add({
    event: 'Tennis',
    sportId: '2',
    marketType: 'SET_WINNER',
    startTime: START + 9_000_000,
    totalMatched: 95_000,
  });
  const page = await catalogue.listMarkets({ sportIds: [], inPlayOnly: false, text: ' ' }, BY_START);
  assert.deepEqual(
    page.markets.map(({ event, inPlay }) => [event.name, inPlay]),
    [
      ['Live', true],
      ['Spanish', false],
      ['Tennis', false],
    ],
  );
  assert.deepEqual([page.cut, count('listMarketCatalogue', 'listMarketBook')], [false, 2]);
  for (const [query, names] of [
    [{ sportIds: ['2'] }, ['Tennis']],
    [{ countries: ['ES'] }, ['Spanish']],
    [{ marketTypes: ['MATCH_ODDS'] }, ['Live', 'Spanish']],
    [{ inPlayOnly: true }, ['Live']],
    [{ startsFrom: START, startsBy: START + 7_200_000 }, ['Spanish']],
    [{ minMatched: 90_000 }, ['Spanish', 'Tennis']],
  ]) {
    assert.deepEqual(events(await catalogue.listMarkets(query, BY_START)), names);
    assert.equal(await catalogue.countMarkets(query), names.length);
  }
  assert.deepEqual(events(await catalogue.listMarkets({}, { sort: 'volume' })), ['Tennis', 'Spanish', 'Live']);
  assert.deepEqual((await catalogue.listSports({}))[0], { id: '1', name: 'Soccer', marketCount: 2 });
  assert.deepEqual(
    (await catalogue.listCountries({ sportIds: ['2'] })).map(({ id }) => id),
    ['GB'],
  );
  assert.deepEqual(
    (await catalogue.listMarketTypes({})).map(({ id }) => id),
    ['MATCH_ODDS', 'SET_WINNER'],
  );
});

test('search is blind to case, accents and punctuation, in the query and in the name', async (t) => {
  const { markets, catalogue, count } = await rig(t);
  for (const event of ['Atlético Madrid v Betis', 'Paris St-G v Lyon', "O'Sullivan v Trump", 'Malmo v Bodo/Glimt'])
    markets.add({ event });
  for (const [text, name] of [
    ['ATLETICO', 'Atlético Madrid v Betis'],
    ['st g.', 'Paris St-G v Lyon'],
    ['osull', "O'Sullivan v Trump"],
    ['*bodø malmö"', 'Malmo v Bodo/Glimt'],
  ]) {
    assert.deepEqual(events(await catalogue.listMarkets({ text }, BY_START)), [name]);
  }
  assert.deepEqual(await catalogue.listMarkets({ text: 'zz' }, BY_START), { markets: [], cut: false });
  assert.equal(count('listEvents'), 1);
});

test('a list past the limit says that it is cut, and all of it can be loaded', async (t) => {
  const { markets, catalogue, standIn } = await rig(t);
  for (let i = 0; i < 1500; i++) markets.add({ event: `Club ${i >> 1}`, inPlay: i % 4 === 0, totalMatched: i });
  for (let i = 0; i < 1100; i++) markets.add({ event: 'One Huge Event', marketType: `TYPE_${i % 4}` });
  const first = await catalogue.listMarkets({}, BY_START);
  assert.deepEqual([first.markets.length, first.cut], [1000, true]);
  const all = await catalogue.listMarkets({}, { ...BY_START, all: true });
  assert.deepEqual(
    [all.markets.length, all.cut, all.markets.filter(({ inPlay }) => inPlay).length],
    [2600, false, 375],
  );
  const found = await catalogue.listMarkets({ text: 'club' }, { sort: 'volume' });
  assert.deepEqual([found.markets.length, found.cut, found.markets.at(-1).totalMatched], [1000, true, 500]);
  const busy = await catalogue.listMarkets({ minMatched: 1400 }, BY_START);
  assert.deepEqual([busy.markets.length, busy.cut], [100, false]);
  assert.equal((await catalogue.getMarkets(first.markets.slice(0, 450).map(({ marketId }) => marketId))).length, 450);
  assert.deepEqual(
    standIn.requests().filter(({ error }) => error),
    [],
  );
});

test('each kind of market comes back as it is listed, and a closed or unknown one is left out', async (t) => {
  const { markets, catalogue } = await rig(t);
  const listed = ['ODDS', 'LINE', 'HANDICAP', 'UNSUPPORTED'].map((kind) => markets.add({ kind }).market);
  const closed = markets.add();
  closed.close([0]);
  const found = await catalogue.getMarkets([...listed.map(({ marketId }) => marketId), closed.marketId, '1.1', '']);
  assert.deepEqual(found, listed);
  assert.deepEqual(await catalogue.getMarkets([]), []);
});
