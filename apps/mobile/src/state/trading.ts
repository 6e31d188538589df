import { type EngineState, INITIAL_STATE } from '@greenbook/engine';
import { createAction, SHOULD_AUTOBATCH, type UnknownAction } from '@reduxjs/toolkit';

/** The store has the new state at once. `atNextFrame` holds back only the news of it, and so the render. */
export const tradingChanged = createAction('trading/changed', (payload: EngineState, atNextFrame: boolean = false) => ({
  payload,
  meta: { [SHOULD_AUTOBATCH]: atNextFrame },
}));

/** Mirrors the engine. A plain reducer, since Immer would walk and freeze every bet on each change. */
export function tradingReducer(state: EngineState = INITIAL_STATE, action: UnknownAction): EngineState {
  return tradingChanged.match(action) ? action.payload : state;
}
