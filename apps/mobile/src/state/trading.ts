import type { EngineState } from '@greenbook/engine';
import { createAction, SHOULD_AUTOBATCH, type UnknownAction } from '@reduxjs/toolkit';

/** The store has the new state at once. `atNextFrame` holds back only the news of it, and so the render. */
export const tradingChanged = createAction('trading/changed', (payload: EngineState, atNextFrame: boolean = false) => ({
  payload,
  meta: { [SHOULD_AUTOBATCH]: atNextFrame },
}));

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
