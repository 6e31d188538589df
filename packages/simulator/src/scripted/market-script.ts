import {
  CLASSIC,
  FINEST,
  type Market,
  type MarketKind,
  type Money,
  type Price,
  type Runner,
  SPORT,
  sportName,
} from '@greenbook/domain';

/** Hundredths and minor units: `[300, 1000]` is 10.00 at 3.0. */
export type Offer = readonly [price: Price, size: Money];

/** `back` is what a trader can back now. A list, in any order, replaces that side; a side left out stays. */
export interface Offers {
  back?: readonly Offer[];
  lay?: readonly Offer[];
  virtualBack?: readonly Offer[];
  virtualLay?: readonly Offer[];
}

/** A market to add. Every field has a default, so `{}` is a soccer match that starts in an hour. */
export interface MarketScript extends Partial<Omit<Market, 'runners' | 'event'>> {
  /** A name, or the fields to change. Markets with one event name share an event id. */
  event?: string | Partial<Market['event']>;
  /** A count, names, or the fields to change. Selection ids count from 101. */
  runners?: number | (string | Partial<Runner>)[];
  /** Each runner's opening offers, in runner order. */
  offers?: Offers[];
  inPlay?: boolean;
  betDelaySeconds?: number;
  /** Two by default in an each-way market, where it is the number of places. */
  numberOfWinners?: number;
  runnersVoidable?: boolean;
  totalMatched?: Money;
}

const HOUR_MS = 3_600_000;
const FIRST_SELECTION_ID = 101;

type Defaults = Pick<Market, 'name' | 'marketType' | 'bettingType' | 'ladder' | 'sportId'> & {
  runners: (string | Partial<Runner>)[];
};

const EACH_WAY: Defaults = {
  name: 'Each Way',
  marketType: 'EACH_WAY',
  bettingType: 'ODDS',
  ladder: CLASSIC,
  sportId: SPORT.horseRacing,
  runners: [{}, {}, {}, {}, {}],
};

/** The other kinds are each way, and UNSUPPORTED is each way with its terms missing. */
const DEFAULTS: Partial<Record<MarketKind, Defaults>> = {
  ODDS: {
    name: 'Match Odds',
    marketType: 'MATCH_ODDS',
    bettingType: 'ODDS',
    ladder: CLASSIC,
    sportId: SPORT.soccer,
    runners: ['Home', 'Away', 'The Draw'],
  },
  LINE: {
    name: '1st Innings Runs Line',
    marketType: '1ST_INNINGS_RUNS',
    bettingType: 'LINE',
    ladder: { type: 'LINE_RANGE', min: 50, max: 99_950, interval: 100 },
    sportId: SPORT.cricket,
    runners: ['Total Runs'],
  },
  HANDICAP: {
    name: 'Asian Handicap',
    marketType: 'ASIAN_HANDICAP',
    bettingType: 'ASIAN_HANDICAP_DOUBLE_LINE',
    ladder: FINEST,
    sportId: SPORT.soccer,
    runners: [0.5, 1].flatMap((goals) => [
      { selectionId: FIRST_SELECTION_ID, name: 'Home', handicap: -goals },
      { selectionId: FIRST_SELECTION_ID + 1, name: 'Away', handicap: goals },
    ]),
  },
};

function toRunners(runners: NonNullable<MarketScript['runners']>): Runner[] {
  const listed = typeof runners === 'number' ? Array.from({ length: runners }, () => ({})) : runners;
  return listed.map((runner, index) => ({
    selectionId: FIRST_SELECTION_ID + index,
    handicap: 0,
    name: `Runner ${index + 1}`,
    ...(typeof runner === 'string' ? { name: runner } : runner),
  }));
}

export function toMarket(
  script: MarketScript,
  made: { marketId: string; now: number; eventId(name: string): string },
): Market {
  const kind = script.kind ?? 'ODDS';
  const defaults = DEFAULTS[kind] ?? EACH_WAY;
  const event = typeof script.event === 'string' ? { name: script.event } : script.event;
  const eventName = event?.name ?? 'Home v Away';
  const sportId = script.sportId ?? defaults.sportId;
  return {
    marketId: script.marketId ?? made.marketId,
    name: script.name ?? defaults.name,
    event: { id: made.eventId(eventName), name: eventName, countryCode: 'GB', ...event },
    sportId,
    sportName: script.sportName ?? sportName(sportId),
    competition: script.competition,
    startTime: script.startTime ?? made.now + (script.inPlay ? -HOUR_MS / 6 : HOUR_MS),
    marketType: script.marketType ?? defaults.marketType,
    bettingType: script.bettingType ?? defaults.bettingType,
    kind,
    ladder: script.ladder ?? defaults.ladder,
    runners: toRunners(script.runners ?? defaults.runners),
    commissionPercent: script.commissionPercent ?? 5,
    discountAllowed: script.discountAllowed ?? false,
    turnsInPlay: script.turnsInPlay ?? true,
    persistenceEnabled: script.persistenceEnabled ?? script.turnsInPlay ?? true,
    bspMarket: script.bspMarket ?? false,
  };
}
