import type { PriceSource } from '@greenbook/desk';
import type { Market } from '@greenbook/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionChanged } from './session.ts';

const MAX_RECENT = 20;

export interface RecentMarket {
  marketId: string;
  eventName: string;
  marketName: string;
  openedAt: number;
  /** For its chart, once the exchange no longer lists it. 0.1.0 kept none. */
  market?: Market;
}

/** Newest first. Each source has its own list, since its markets exist nowhere else. */
const initialState: Record<PriceSource, RecentMarket[]> = { exchange: [], generated: [], replay: [] };

export const recentSlice = createSlice({
  name: 'recent',
  initialState,
  reducers: {
    marketOpened(state, { payload }: PayloadAction<{ prices: PriceSource; market: RecentMarket }>) {
      const others = state[payload.prices].filter(({ marketId }) => marketId !== payload.market.marketId);
      state[payload.prices] = [payload.market, ...others].slice(0, MAX_RECENT);
    },
    recentReplaced(state, { payload }: PayloadAction<{ prices: PriceSource; markets: RecentMarket[] }>) {
      state[payload.prices] = payload.markets;
    },
  },
  extraReducers(builder) {
    // A replay's markets go with its desk.
    builder.addCase(sessionChanged, (state, { payload }) => {
      if ('deskId' in payload && state.replay.length > 0) state.replay = [];
    });
  },
});

export const { marketOpened, recentReplaced } = recentSlice.actions;
