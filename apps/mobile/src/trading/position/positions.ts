import type { Market } from '@greenbook/domain';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { sortBy } from 'remeda';
import type { AppState } from '../../state/store.ts';

const selectHeld = ({ trading }: AppState): AppState['trading']['trading'] => trading.trading;
const selectMarkets = ({ trading }: AppState): AppState['trading']['markets'] => trading.markets;

const KEEP_IF_SAME = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** The unsettled markets that hold matched bets. */
export const selectPositionIds = createSelector(
  selectHeld,
  (held): string[] =>
    Object.values(held)
      .filter(({ settled, matched }) => !settled && matched.length > 0)
      .map(({ marketId }) => marketId),
  KEEP_IF_SAME,
);

export function soonestFirst(ids: string[], markets: Record<string, Market>): Market[] {
  return sortBy(
    ids.flatMap((id) => markets[id] ?? []),
    (market) => market.startTime,
    (market) => market.event.id,
    (market) => market.marketId,
  );
}

/** Those of them whose catalogue entry has loaded, soonest first. */
export const selectPositionMarkets = createSelector([selectPositionIds, selectMarkets], soonestFirst, KEEP_IF_SAME);

const selectOpenIds = createSelector(
  selectHeld,
  (held): string[] =>
    Object.values(held)
      .filter(({ settled, protection, unmatched }) => !settled && (protection !== 'flat' || unmatched.length > 0))
      .map(({ marketId }) => marketId),
  KEEP_IF_SAME,
);

/** The markets whose result could still move: with the price, or as an unmatched bet matches. */
export const selectOpenMarkets = createSelector([selectOpenIds, selectMarkets], soonestFirst, KEEP_IF_SAME);
