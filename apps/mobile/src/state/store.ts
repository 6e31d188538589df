import { combineReducers, configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { deskApi, type ThunkExtra } from './desk-api.ts';
import { deviceSlice } from './device.ts';
import { hostSlice } from './host.ts';
import { editHostSettings } from './host-settings.ts';
import { recentSlice } from './recent.ts';
import { sessionSlice } from './session.ts';
import { syncedSlice } from './synced.ts';
import { toastsSlice } from './toasts.ts';
import { tradingReducer } from './trading.ts';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  host: hostSlice.reducer,
  trading: tradingReducer,
  synced: syncedSlice.reducer,
  device: deviceSlice.reducer,
  recent: recentSlice.reducer,
  toasts: toastsSlice.reducer,
  deskApi: deskApi.reducer,
});

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Omit<Store<AppState>, 'dispatch'>;

export function createAppStore(preloadedState: Partial<AppState>, extraArgument: ThunkExtra): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    devTools: false,
    middleware: (defaults) =>
      // Both checks walk the whole state on each action, which thousands of bets or markets make too slow.
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        deskApi.middleware,
        editHostSettings(extraArgument),
      ),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
