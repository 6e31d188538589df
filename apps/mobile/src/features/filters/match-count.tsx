import type { ReactElement } from 'react';
import { useDebounced } from '../../state/use-debounced.ts';
import { useDesk } from '../../trading/desk.ts';
import { type MarketSearch, searchOf, useMarketCountQuery } from '../../trading/markets/market-queries.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Text } from '../../ui/text.tsx';
import { type FilterForm, filterFormSchema } from './filter-form.ts';

const criteriaSchema = filterFormSchema.omit({ name: true });

/** How many markets the filter would list now. */
export function MatchCount({ form }: { form: Partial<FilterForm> }): ReactElement {
  const { format } = useDesk();
  const { data: criteria, error } = criteriaSchema.safeParse(form);
  const wanted = JSON.stringify(criteria ? searchOf(criteria) : null);
  const asked = useDebounced(wanted, 250);
  const { currentData: count, isError } = useMarketCountQuery(JSON.parse(asked) as MarketSearch, {
    skip: asked === 'null',
  });

  function words(): string {
    // The field's own message may be out of view.
    if (error) return error.issues[0]?.message ?? '';
    if (asked === wanted && isError) return 'The markets cannot be counted now';
    if (asked !== wanted || count === undefined) return 'Counting the markets';
    return count === 1 ? '1 market matches now' : `${format.count(count)} markets match now`;
  }

  return (
    <Text
      role="status"
      size="small"
      color="muted"
      align="center"
      maxFontSizeMultiplier={MOST_IN_CONTROL}
      testID="filter-count"
    >
      {words()}
    </Text>
  );
}
