import type { EngineState } from '@greenbook/engine';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export const tradingChanged = createAction<EngineState>('trading/changed');

const NO_TRADING: EngineState = {
  phase: 'stopped',
  recoveryFault: undefined,
  funds: undefined,
  markets: {},
  trading: {},
  armed: 0,
  slow: false,
  lossLimit: { limit: undefined, next: undefined, profitToday: 0, reached: false },
  alerts: [],
};

/** Mirrors the engine. A plain reducer, since Immer would walk and freeze every bet on each change. */
export function tradingReducer(state: EngineState = NO_TRADING, action: UnknownAction): EngineState {
  return tradingChanged.match(action) ? action.payload : state;
}
