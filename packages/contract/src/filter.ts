import { z } from 'zod';

export const MAX_FILTERS = 100;

const codes = z.array(z.string().min(1).max(60)).max(300);
const HOURS = 'Enter a whole number of hours from 1 to 72.';

/** A saved market filter. An empty list, or null, does not narrow it. */
export const filterSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1, 'Give the filter a name.').max(30, 'Use 30 characters at most.'),
  /** The exchange's event type ids. */
  sports: codes,
  countries: codes,
  marketTypes: codes,
  inPlayOnly: z.boolean(),
  startWithinHours: z.int(HOURS).min(1, HOURS).max(72, HOURS).nullable(),
  /** Minor units of the account's currency. */
  minMatched: z.int().min(0),
  sortOrder: z.int(),
});

export type Filter = z.infer<typeof filterSchema>;
