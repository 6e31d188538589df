import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventSearch, findEventOfMatch, findMatchOfEvent, teamSearches } from '../src/index.ts';

const KICKOFF = Date.parse('2030-04-06T14:00:00Z');

function find(fixture, eventNames, { competition, lateByMinutes = 0 } = {}) {
  const [home, away] = fixture.split(' - ');
  const events = eventNames.map((eventName) => ({ eventName, startTime: KICKOFF + lateByMinutes * 60_000 }));
  return findEventOfMatch({ home, away, competition, kickoff: KICKOFF }, events)?.eventName;
}

function assertFindsOnlyItsOwn(fixture, eventName, events) {
  assert.equal(find(fixture, events), eventName);
  assert.equal(
    find(
      fixture,
      events.filter((name) => name !== eventName),
    ),
    undefined,
  );
}

const SPELLINGS = {
  'legal forms and years': ['1. FC Rotbach 1904 - SV Tannenfurt 09', 'Rotbach v Tannenfurt'],
  'accents and English town names': ['Slavia Praha - Malmö FF', 'Slavia Prague v Malmo'],
  'the start of a word': ['Peterborough United FC - Northwick City', 'Peterboro v Northwick'],
  'dropped letters': ['Northampton Town - Wolverton Wanderers', 'Nthmpton v Wolves'],
  initials: ['Milton Keynes Dons FC - Kings Park Rangers', 'MK Dons v KPR'],
  'an adjective for the town': ['Stade Brestois 29 - Stade Lavallois', 'Brest v Laval'],
  'a name with no town in it': ['Racing Club - CA Valdemora', 'Racing Torrelago v Valdemora'],
  'a numeral that is part of the name': ['SBV Vitesse - Willem II Tilburg', 'Vitesse Arnhem v Willem II'],
  'a Club Atlético and its state': ['CA Mineiro - Valdemora EC', 'Atletico MG v Valdemora'],
  'dotted legal forms': ['Tlaxcala FC - Atlante', 'Tlaxcala F.C v Atlante'],
};

for (const [kind, [fixture, eventName]] of Object.entries(SPELLINGS)) {
  test(`a match finds its event across ${kind}`, () => {
    assertFindsOnlyItsOwn(
      fixture,
      eventName,
      Object.values(SPELLINGS).map(([, name]) => name),
    );
  });
}

test('three letters in common make no likeness', () => {
  assert.equal(find('Stade Brestois 29 - Ashcombe FC', ['NAC Breda v Ashcombe']), undefined);
  assert.equal(find('KAA Gent - Ashcombe FC', ['Caen v Ashcombe']), undefined);
});

test("the women's, youth and reserve sides are never taken for the men's, nor the men's for them", () => {
  const sides = {
    'Ashcombe FC - Northwick FC': 'Ashcombe v Northwick',
    'Ashcombe WFC - Northwick Ladies': 'Ashcombe (W) v Northwick (W)',
    'Ashcombe U-21 - Northwick Under 21': 'Ashcombe U21 v Northwick U21',
    'Ashcombe U19 - Northwick U19': 'Ashcombe U19 v Northwick U19',
    'Ashcombe B - Northwick FC': 'Jong Ashcombe v Northwick',
    'Ashcombe FC - Northwick Reserves': 'Ashcombe v Northwick II',
  };
  for (const [fixture, eventName] of Object.entries(sides))
    assertFindsOnlyItsOwn(fixture, eventName, Object.values(sides));
});

test("a competition's name marks the sides that the team names leave unmarked", () => {
  const events = ['Ashcombe v Northwick', 'Ashcombe (W) v Northwick (W)', 'Ashcombe U19 v Northwick U19'];
  assert.equal(find('Ashcombe - Northwick', events, { competition: "Women's Super League" }), events[1]);
  assert.equal(find('Ashcombe - Northwick', events, { competition: 'Continental Youth League' }), events[2]);
  assert.equal(find('Ashcombe - Northwick', events, { competition: 'Serie B' }), events[0]);
});

test('clubs of one town are told apart', () => {
  assert.equal(find('Manchester City FC - Bristol City FC', ['Man Utd v Bristol City']), undefined);
  assert.equal(find('Sheffield United FC - Barnsley FC', ['Sheff Wed v Barnsley']), undefined);
  assert.equal(find('Rayo Vallecano de Madrid - RCD Espanyol de Barcelona', ['Real Madrid v Barcelona']), undefined);
});

test('two events that fit equally well give none', () => {
  assert.equal(find('Manchester - Bristol', ['Man Utd v Bristol City', 'Man City v Bristol Rovers']), undefined);
});

test('kick-off, both names and their order must all agree', () => {
  assert.equal(find('Ashcombe - Northwick', ['Ashcombe v Northwick'], { lateByMinutes: 15 }), 'Ashcombe v Northwick');
  assert.equal(find('Ashcombe - Northwick', ['Ashcombe v Northwick'], { lateByMinutes: 120 }), undefined);
  assert.equal(
    find('Ashcombe - Northwick', ['Northwick v Ashcombe', 'Ashcombe v Marlow', 'Ashcombe', ' v ']),
    undefined,
  );
  assert.equal(find('??? - !!!', ['Ashcombe v Northwick']), undefined);
});

test('an event listed once for each of its markets is no tie, and finds its match in the feed', () => {
  assert.equal(
    find('Ashcombe FC - Northwick', ['Ashcombe v Northwick', 'Ashcombe v Northwick']),
    'Ashcombe v Northwick',
  );
  const matches = ['Marlow Vale', 'Northwick City FC'].map((away) => ({ home: 'Ashcombe FC', away, kickoff: KICKOFF }));
  assert.equal(findMatchOfEvent({ eventName: 'Ashcombe v Northwick', startTime: KICKOFF }, matches), matches[1]);
});

test('the fallback searches for both teams, then for each, without their legal forms', () => {
  assert.deepEqual(teamSearches({ home: '1. FC Köln', away: 'Real Valdemora CF' }), [
    'Koln Valdemora',
    'Koln',
    'Valdemora',
  ]);
});

test('a search finds an event however its teams are usually written, and no other club', () => {
  const events = [
    'Larkhill United v Greyport',
    'Larkhill Rangers v Brighton',
    'Man Utd v St Mirren',
    'Isle of Man v FC Kelso',
    "O'Higgins @ Malmö",
  ];
  const found = (query) => events.filter(eventSearch(query));
  for (const query of [
    'Larkhill vs Greyport',
    'larkhill vs. grey',
    'Larkhill Utd',
    'Larkhill United FC',
    'Greyport - Larkhill',
    'Larkhill U',
  ]) {
    assert.deepEqual(found(query), [events[0]], query);
  }
  for (const query of ['Manchester United', 'man united', 'Saint Mirren F.C.', 'man uni'])
    assert.deepEqual(found(query), [events[2]], query);
  for (const query of ['higgins', 'ohiggins at malmo']) assert.deepEqual(found(query), [events[4]], query);
  assert.deepEqual(found('fc'), [events[3]]);
  for (const query of ['Larkhill City', 'Manchester', 'Larkhill Rangers v Greyport'])
    assert.deepEqual(found(query), [], query);
});
