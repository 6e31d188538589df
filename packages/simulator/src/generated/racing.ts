import { type RunnerStatus, SPORT } from '@greenbook/domain';
import { once } from 'remeda';
import { between, pick, subKey, uniform } from './chance.ts';
import { MOODS } from './moods.ts';
import { greyhoundName, horseName, jockeyName, namedRunner, placeName } from './names.ts';
import { chancesBeforeOff, chancesInRunning, type Field, finishingOrder, placeChances } from './race-odds.ts';
import {
  type Billing,
  type EventHeading,
  type GeneratedMarket,
  listMarkets,
  MINUTE,
  type Mood,
  oddsOf,
  type Phase,
  type Script,
  SECOND,
  scaleMoney,
  withSuspension,
} from './script.ts';

const MEETINGS = 3;
const RACES_A_MEETING = 8;
const LATE_MS = 5 * MINUTE;
const WEIGH_IN_MS = 8 * SECOND;
const NON_RUNNER_CHANCE = 0.1;

const HORSE_RACES = [
  { name: '5f Hcap', seconds: 60 },
  { name: '5f Mdn Stks', seconds: 61 },
  { name: '6f Hcap', seconds: 73 },
  { name: '6f Nov Stks', seconds: 74 },
  { name: '7f Hcap', seconds: 86 },
];

function racePhases(billing: Billing, field: Field, [early, late, inPlay]: [Mood, Mood, Mood]): Phase[] {
  const phases = [
    { from: billing.opensAt, inPlay: false, mood: early },
    { from: field.off - LATE_MS, inPlay: false, mood: late },
    { from: field.off, inPlay: false },
    { from: field.off + SECOND, inPlay: true, mood: inPlay },
    { from: field.finish, inPlay: true },
  ];
  return field.nonRunner ? withSuspension(phases, field.nonRunner.at, field.nonRunner.at + 5 * SECOND) : phases;
}

/** A market on finishing in the first `places`. */
function raceScript(field: Field, phases: Phase[], places: 1 | 2 | 3): Script {
  const atOff = once(() => chancesBeforeOff(field, field.off));
  const order = once(() => finishingOrder(field));
  const toPlace = (chances: number[]): number[] => (places === 1 ? chances : placeChances(chances, places));
  return {
    phases,
    closesAt: field.finish + WEIGH_IN_MS,
    betDelaySeconds: 1,
    numberOfWinners: places,
    nonRunner: field.nonRunner,
    adjustmentFactors: () =>
      toPlace(chancesBeforeOff(field, field.off - LATE_MS)).map((chance) => Math.round((chance * 1000) / places) / 10),
    fairPrices: (time) =>
      toPlace(time <= field.off ? chancesBeforeOff(field, time) : chancesInRunning(field, atOff(), order(), time)).map(
        (chance) => (chance === 0 ? 0 : oddsOf(chance)),
      ),
    results: () =>
      atOff().map((_, index) => {
        const position = order().indexOf(index);
        if (position < 0) return 'REMOVED';
        return position < places ? 'WINNER' : 'LOSER';
      }),
  };
}

/** Races take turns among a few meetings, each of which is one event, as on the exchange. */
function meeting(billing: Billing, sportId: string, sportName: string, ground: string): EventHeading {
  const number = Math.floor(billing.slot / (MEETINGS * RACES_A_MEETING)) * MEETINGS + (billing.slot % MEETINGS);
  const venue = `${placeName(subKey(billing.dayKey, Number(sportId)), number)} ${ground}`;
  return { event: { id: billing.eventId(number), name: venue, venue, countryCode: 'GB' }, sportId, sportName };
}

export function horseRace(billing: Billing): GeneratedMarket[] {
  const { key, startTime: off } = billing;
  const race = pick(key, 1, HORSE_RACES);
  const size = Math.floor(between(key, 2, 6, 12));
  const withdrawn = { index: Math.floor(between(key, 3, 0, size)), at: off - 3 * MINUTE };
  const field: Field = {
    key: subKey(key, 4),
    size,
    restlessness: 0.013,
    off,
    finish: off + race.seconds * SECOND,
    nonRunner: uniform(key, 5) < NON_RUNNER_CHANCE ? withdrawn : undefined,
  };
  const runners = Array.from({ length: size }, (_, index) => ({
    ...namedRunner(horseName(key, index)),
    card: {
      cloth: String(index + 1),
      draw: String(((index + (key >>> 1)) % size) + 1),
      jockey: jockeyName(key, index),
    },
  }));
  const phases = racePhases(billing, field, [MOODS.horseEarly, MOODS.horseLate, MOODS.horseInPlay]);
  const win = raceScript(field, phases, 1);
  const place = raceScript(field, scaleMoney(phases, 0.4), size < 8 ? 2 : 3);
  const eachWayResults = (): RunnerStatus[] => {
    const placed = place.results();
    return win.results().map((status, index) => (status === 'LOSER' && placed[index] === 'WINNER' ? 'PLACED' : status));
  };
  const eachWay = {
    ...win,
    numberOfWinners: place.numberOfWinners,
    phases: scaleMoney(phases, 0.05),
    results: eachWayResults,
  };
  return listMarkets(billing, meeting(billing, SPORT.horseRacing, 'Horse Racing', 'Park'), [
    { name: race.name, marketType: 'WIN', runners, bspMarket: true, script: win },
    { name: 'To Be Placed', marketType: 'PLACE', runners, bspMarket: true, script: place },
    {
      name: 'Each Way',
      marketType: 'EACH_WAY',
      kind: size < 8 ? 'EACH_WAY_4' : 'EACH_WAY_5',
      runners,
      script: eachWay,
    },
  ]);
}

export function greyhoundRace(billing: Billing): GeneratedMarket[] {
  const { key, startTime: off } = billing;
  const field = {
    key: subKey(key, 4),
    size: 6,
    restlessness: 0.012,
    off,
    finish: off + 30 * SECOND,
    nonRunner: undefined,
  };
  const runners = Array.from({ length: field.size }, (_, trap) =>
    namedRunner(`${trap + 1}. ${greyhoundName(key, trap)}`),
  );
  const phases = racePhases(billing, field, [MOODS.greyhoundEarly, MOODS.greyhoundLate, MOODS.greyhoundInPlay]);
  const name = `A${Math.floor(between(key, 1, 1, 10))} 480m`;
  return listMarkets(billing, meeting(billing, SPORT.greyhounds, 'Greyhound Racing', 'Stadium'), [
    { name, marketType: 'WIN', runners, bspMarket: true, script: raceScript(field, phases, 1) },
  ]);
}
