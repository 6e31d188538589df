import type { MarketQuery } from '@greenbook/engine/ports';
import { toWireDate } from '../rpc/fields.ts';

export interface MarketFilter {
  eventTypeIds?: string[];
  eventIds?: string[];
  marketCountries?: string[];
  marketTypeCodes?: string[];
  inPlayOnly?: true;
  marketStartTime?: { from?: string; to?: string };
}

/** How the exchange treats an empty list is not documented. */
function unlessEmpty(values: string[] | undefined): string[] | undefined {
  return values?.length ? values : undefined;
}

/** All of a query that the exchange can apply: not its text or its minimum matched. */
export function toFilter(query: MarketQuery): MarketFilter {
  const [from, to] = [query.startsFrom, query.startsBy].map((time) => (time === undefined ? time : toWireDate(time)));
  return {
    eventTypeIds: unlessEmpty(query.sportIds),
    eventIds: unlessEmpty(query.eventIds),
    marketCountries: unlessEmpty(query.countries),
    marketTypeCodes: unlessEmpty(query.marketTypes),
    // False would leave the in-play markets out.
    inPlayOnly: query.inPlayOnly || undefined,
    marketStartTime: from || to ? { from, to } : undefined,
  };
}
