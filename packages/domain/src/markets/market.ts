import type { Money } from '../money/units.ts';
import type { Ladder } from '../prices/ladder.ts';

/** A handicap market repeats one selection at many handicaps, so both are needed. */
export interface RunnerId {
  selectionId: number;
  /** As the exchange gives it: -0.25. Zero where the market has none. */
  handicap: number;
}

/** A runner's key within its market. */
export type RunnerKey = string;

export function runnerKey({ selectionId, handicap }: RunnerId): RunnerKey {
  return `${selectionId}:${handicap}`;
}

export function sameRunner(a: RunnerId, b: RunnerId): boolean {
  return a.selectionId === b.selectionId && a.handicap === b.handicap;
}

export type MarketStatus = 'INACTIVE' | 'OPEN' | 'SUSPENDED' | 'CLOSED';

const EACH_WAY_KINDS = ['EACH_WAY_2', 'EACH_WAY_3', 'EACH_WAY_4', 'EACH_WAY_5', 'EACH_WAY_6'] as const;

/**
 * A market's row in the payoff table. EACH_WAY_4 pays a quarter of the odds for a place. An UNSUPPORTED market can be
 * viewed but not traded.
 */
export type MarketKind = 'ODDS' | 'LINE' | 'HANDICAP' | (typeof EACH_WAY_KINDS)[number] | 'UNSUPPORTED';

export function marketKind(bettingType: string, marketType: string, eachWayDivisor?: number): MarketKind {
  switch (bettingType) {
    case 'ODDS':
      if (marketType !== 'EACH_WAY') return 'ODDS';
      return EACH_WAY_KINDS.find((kind) => kind === `EACH_WAY_${eachWayDivisor}`) ?? 'UNSUPPORTED';
    case 'LINE':
      return 'LINE';
    case 'ASIAN_HANDICAP_DOUBLE_LINE':
    case 'ASIAN_HANDICAP_SINGLE_LINE':
      return 'HANDICAP';
    default:
      return 'UNSUPPORTED';
  }
}

/** The exchange's event type ids for the sports that the app treats specially. */
export const SPORT = { soccer: '1', tennis: '2', cricket: '4', horseRacing: '7', greyhounds: '4339' } as const;

export interface SportEvent {
  id: string;
  name: string;
  countryCode?: string;
  venue?: string;
}

/** What a list needs to name a market. Times are epoch milliseconds throughout. */
export interface MarketHeading {
  marketId: string;
  name: string;
  event: SportEvent;
  sportId: string;
  sportName: string;
  competition?: string;
  startTime: number;
}

export interface MarketSummary extends MarketHeading {
  inPlay: boolean;
  totalMatched: Money;
}

/** What a race card says of a horse. Any part may be missing. */
export interface RaceCard {
  cloth?: string;
  draw?: string;
  jockey?: string;
  silksUrl?: string;
}

export interface Runner extends RunnerId {
  name: string;
  card?: RaceCard;
}

/** A catalogue entry: all that stays fixed while a market trades. */
export interface Market extends MarketHeading {
  marketType: string;
  bettingType: string;
  kind: MarketKind;
  ladder: Ladder;
  /** In the exchange's sort order. */
  runners: Runner[];
  /** The base rate, as a percentage of net winnings. */
  commissionPercent: number;
  discountAllowed: boolean;
  turnsInPlay: boolean;
  /** Whether an unmatched bet may be kept in play. */
  persistenceEnabled: boolean;
  bspMarket: boolean;
}

export function isRace({ sportId }: Market): boolean {
  return sportId === SPORT.horseRacing || sportId === SPORT.greyhounds;
}

/** A racing event is a whole meeting, so only the time says which race this is. */
export function eventTitle(market: Market, format: { time(at: number): string }): string {
  return isRace(market) ? `${format.time(market.startTime)} ${market.event.name}` : market.event.name;
}
