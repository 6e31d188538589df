import {
  CLASSIC,
  FINEST,
  fromDecimal,
  type Ladder,
  type Market,
  type MarketHeading,
  type MarketSummary,
  marketKind,
} from '@greenbook/domain';
import { sortBy } from 'remeda';
import { z } from 'zod';
import { amount } from '../decoder/orders.ts';
import { handicap, instant, listOf } from '../rpc/fields.ts';
import { raceCard } from './race-card.ts';

/** These weigh nothing, so one call can list a thousand markets. */
export const HEADING_PROJECTION = ['EVENT', 'EVENT_TYPE', 'COMPETITION', 'MARKET_START_TIME'];

const named = z.object({ id: z.string(), name: z.string().default('') });

export const entry = z.object({
  marketId: z.string(),
  marketName: z.string().default(''),
  marketStartTime: instant.optional(),
  totalMatched: amount,
  event: named.extend({ countryCode: z.string().optional(), venue: z.string().optional() }).optional(),
  eventType: named.optional(),
  competition: named.optional(),
});

const description = z.object({
  bettingType: z.string(),
  marketType: z.string().default(''),
  marketTime: instant.optional(),
  marketBaseRate: z.number().default(0),
  discountAllowed: z.boolean().default(false),
  turnInPlayEnabled: z.boolean().default(false),
  persistenceEnabled: z.boolean().default(false),
  bspMarket: z.boolean().default(false),
  eachWayDivisor: z.number().optional(),
  priceLadderDescription: z.object({ type: z.string() }).optional(),
  lineRangeInfo: z.object({ minUnitValue: z.number(), maxUnitValue: z.number(), interval: z.number() }).optional(),
});

export const describedEntry = entry.extend({
  description,
  runners: listOf(
    z.object({
      selectionId: z.number(),
      handicap,
      runnerName: z.string().default(''),
      sortPriority: z.number().default(0),
      metadata: raceCard,
    }),
  ),
});

export type Entry = z.output<typeof entry>;

function toHeading({ marketId, marketName, marketStartTime, event, eventType, competition }: Entry): MarketHeading {
  return {
    marketId,
    name: marketName,
    event: event ?? { id: '', name: '' },
    sportId: eventType?.id ?? '',
    sportName: eventType?.name ?? '',
    competition: competition?.name,
    startTime: marketStartTime ?? 0,
  };
}

export function toSummary(from: Entry, inPlay: boolean): MarketSummary {
  return { ...toHeading(from), inPlay, totalMatched: from.totalMatched };
}

/** Undefined where the market's prices cannot be known. */
function toLadder({
  bettingType,
  priceLadderDescription,
  lineRangeInfo: range,
}: z.output<typeof description>): Ladder | undefined {
  if (bettingType !== 'LINE') {
    const type = priceLadderDescription?.type ?? 'CLASSIC';
    return [CLASSIC, FINEST].find((ladder) => ladder.type === type);
  }
  if (range === undefined) return undefined;
  const min = fromDecimal(range.minUnitValue);
  const max = fromDecimal(range.maxUnitValue);
  const interval = fromDecimal(range.interval);
  return interval > 0 && max >= min ? { type: 'LINE_RANGE', min, max, interval } : undefined;
}

export function toMarket(from: z.output<typeof describedEntry>): Market {
  const { bettingType, marketType, marketTime, ...terms } = from.description;
  const ladder = toLadder(from.description);
  return {
    ...toHeading({ ...from, marketStartTime: from.marketStartTime ?? marketTime }),
    marketType,
    bettingType,
    kind: ladder ? marketKind(bettingType, marketType, terms.eachWayDivisor) : 'UNSUPPORTED',
    ladder: ladder ?? CLASSIC,
    runners: sortBy(from.runners, (runner) => runner.sortPriority).map((runner) => ({
      selectionId: runner.selectionId,
      handicap: runner.handicap,
      name: runner.runnerName,
      ...(runner.metadata && { card: runner.metadata }),
    })),
    commissionPercent: terms.marketBaseRate,
    discountAllowed: terms.discountAllowed,
    turnsInPlay: terms.turnInPlayEnabled,
    persistenceEnabled: terms.persistenceEnabled,
    bspMarket: terms.bspMarket,
  };
}
