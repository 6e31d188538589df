import type { Choice } from '@greenbook/engine/ports';
import { z } from 'zod';
import type { BetfairLink } from '../link.ts';
import type { MarketFilter } from './market-filter.ts';

const counted = z.object({ marketCount: z.number().default(0) });
const named = z.object({ id: z.string(), name: z.string().default('') });

/** The calls that count a filter's markets by one of their fields. */
const RESULTS = {
  listEventTypes: z.array(
    counted.extend({ eventType: named }).transform(({ eventType, marketCount }) => ({ ...eventType, marketCount })),
  ),
  listEvents: z.array(
    counted.extend({ event: named }).transform(({ event, marketCount }) => ({ ...event, marketCount })),
  ),
  listCountries: z.array(
    counted
      .extend({ countryCode: z.string().default('') })
      .transform(({ countryCode: id, marketCount }) => ({ id, name: id, marketCount })),
  ),
  listMarketTypes: z.array(
    counted
      .extend({ marketType: z.string().default('') })
      .transform(({ marketType: id, marketCount }) => ({ id, name: id, marketCount })),
  ),
};

export type ChoiceMethod = keyof typeof RESULTS;

export async function listChoices(link: BetfairLink, method: ChoiceMethod, filter: MarketFilter): Promise<Choice[]> {
  const choices = await link.read<Choice[]>('catalogue', { method, params: { filter }, result: RESULTS[method] });
  return choices.filter(({ id }) => id !== '');
}
