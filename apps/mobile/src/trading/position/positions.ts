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
      .filter(({ settled, bets }) => !settled && bets.some((bet) => bet.sizeMatched > 0))
      .map(({ marketId }) => marketId),
  KEEP_IF_SAME,
);

/** Those of them whose catalogue entry has loaded, soonest first. */
export const selectPositionMarkets = createSelector(
  [selectPositionIds, selectMarkets],
  (ids, markets): Market[] =>
    sortBy(
      ids.flatMap((id) => markets[id] ?? []),
      (market) => market.startTime,
      (market) => market.event.id,
      (market) => market.marketId,
    ),
  KEEP_IF_SAME,
);

/** Those whose result could still move. */
export const selectOpenPositionMarkets = createSelector(
  [selectPositionMarkets, selectHeld],
  (markets, held): Market[] => markets.filter(({ marketId }) => held[marketId]?.protection !== 'flat'),
  KEEP_IF_SAME,
);
