import type { MarketDefinition, RunnerDefinition } from '@greenbook/betfair/decoder';
import {
  CLASSIC,
  FINEST,
  fromDecimal,
  type Ladder,
  type Market,
  marketKind,
  marketTypeName,
  sportName as nameOfSport,
  type Runner,
} from '@greenbook/domain';
import { unique } from 'remeda';

const THE_DRAW = 58805;
const LONGEST_NAME = 120;

// The decoder checks only the fields that reach a book, so these may hold anything.
function text(value: unknown): string | undefined {
  return (typeof value === 'string' || typeof value === 'number') && value !== ''
    ? String(value).slice(0, LONGEST_NAME)
    : undefined;
}

function amount(value: unknown, otherwise: number): number {
  return typeof value === 'number' && Math.abs(value) < 1e6 ? value : otherwise;
}

function ladderOf(definition: MarketDefinition): Ladder {
  if (definition.bettingType === 'LINE') {
    const min = fromDecimal(amount(definition.lineMinUnit, 0.5));
    const max = Math.max(min, fromDecimal(amount(definition.lineMaxUnit, 999.5)));
    return { type: 'LINE_RANGE', min, max, interval: Math.max(1, fromDecimal(amount(definition.lineInterval, 1))) };
  }
  // Older files name no ladder.
  const type = definition.priceLadderDefinition?.type;
  return type === 'FINEST' || (!type && text(definition.bettingType)?.startsWith('ASIAN_HANDICAP')) ? FINEST : CLASSIC;
}

function named(runners: RunnerDefinition[]): Runner[] {
  const numbers = new Map(unique(runners.map(({ id }) => id)).map((id, index) => [id, index + 1]));
  return runners.map(({ id, hc, name }) => ({
    selectionId: id,
    handicap: hc ?? 0,
    name: text(name) ?? (id === THE_DRAW ? 'The Draw' : `Runner ${numbers.get(id)}`),
  }));
}

/** A catalogue entry from a definition. A live recording has no names, so it gets plain ones. */
export function recordedMarket(
  marketId: string,
  definition: MarketDefinition,
  runners: RunnerDefinition[],
  startTime: number,
): Market {
  const marketType = text(definition.marketType) ?? 'UNKNOWN';
  const bettingType = text(definition.bettingType) ?? 'ODDS';
  const sportId = text(definition.eventTypeId) ?? '0';
  const sportName = nameOfSport(sportId);
  const eventId = text(definition.eventId) ?? marketId;
  const venue = text(definition.venue);
  return {
    marketId,
    name: text(definition.name) ?? marketTypeName(marketType),
    event: {
      id: eventId,
      name: text(definition.eventName) ?? venue ?? `${sportName} event ${eventId}`,
      countryCode: text(definition.countryCode),
      venue,
    },
    sportId,
    sportName,
    startTime,
    marketType,
    bettingType,
    kind: marketKind(bettingType, marketType, amount(definition.eachWayDivisor, 0)),
    ladder: ladderOf(definition),
    runners: named(runners),
    commissionPercent: Math.max(0, Math.min(100, amount(definition.marketBaseRate, 5))),
    discountAllowed: definition.discountAllowed === true,
    turnsInPlay: definition.turnInPlayEnabled !== false,
    persistenceEnabled: definition.persistenceEnabled !== false,
    bspMarket: definition.bspMarket === true,
  };
}
