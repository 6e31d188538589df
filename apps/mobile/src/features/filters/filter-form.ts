import { type Filter, filterSchema } from '@greenbook/contract';
import { toDecimal } from '@greenbook/domain';
import type { z } from 'zod';
import type { Format } from '../../state/format.ts';
import { optionalAmount, optionalVolume } from '../../trading/staking/typed-amount.ts';

const { startWithinHours, minMatched } = filterSchema.shape;

/** The filter's own rules, with its two numbers as typed text. */
export const filterFormSchema = filterSchema.omit({ id: true, sortOrder: true }).extend({
  startWithinHours: optionalAmount
    .transform((typed) => (typed === null ? null : toDecimal(typed)))
    .pipe(startWithinHours),
  minMatched: optionalVolume.transform((typed) => typed ?? 0).pipe(minMatched),
});

export type FilterForm = z.input<typeof filterFormSchema>;

export function formOf(filter: Filter | undefined, format: Format): FilterForm {
  return {
    name: filter?.name ?? '',
    sports: filter?.sports ?? [],
    countries: filter?.countries ?? [],
    marketTypes: filter?.marketTypes ?? [],
    inPlayOnly: filter?.inPlayOnly ?? false,
    startWithinHours: filter?.startWithinHours?.toString() ?? '',
    minMatched: filter?.minMatched ? format.plain(filter.minMatched) : '',
  };
}
