import {
  deleteFilter,
  EMPTY_SYNC_DOCUMENT,
  editPresets,
  editSettings,
  type Filter,
  filtersOf,
  type PresetsEdit,
  type SyncDocument,
  type SyncedSettings,
  saveFilter,
  settingsOf,
} from '@greenbook/contract';
import { DEFAULT_POLICY, type Policy } from '@greenbook/engine';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'remeda';
import type { HostPairing } from './host.ts';

/** The caps are kept by currency. */
const SYNCED_POLICY = omit(DEFAULT_POLICY, ['marketCap', 'accountCap']);

const DEFAULT_SETTINGS: SyncedSettings = {
  ...SYNCED_POLICY,
  stakingMode: 'fixed',
  stakePresets: {},
  defaultTickOffset: 0,
  defaultStopLossTicks: 0,
  trailingStop: false,
  defaultPersistence: 'LAPSE',
  defaultFillOrKill: false,
  tactics: {},
  refreshMs: 1000,
  marketCaps: {},
  strategies: {},
  accountCaps: {},
};

type Edit<T> = PayloadAction<T, string, { now: number }>;
const stamped = <T>(payload: T): { payload: T; meta: { now: number } } => ({ payload, meta: { now: Date.now() } });

/** The settings and filters that follow the trader between devices. */
export const syncedSlice = createSlice({
  name: 'synced',
  initialState: EMPTY_SYNC_DOCUMENT,
  reducers: {
    settingsEdited: {
      prepare: stamped<Partial<SyncedSettings>>,
      reducer: (document, { payload, meta }: Edit<Partial<SyncedSettings>>) =>
        editSettings(document, payload, meta.now),
    },
    presetsEdited: {
      prepare: stamped<PresetsEdit>,
      reducer: (document, { payload, meta }: Edit<PresetsEdit>) => editPresets(document, payload, meta.now),
    },
    filtersSaved: {
      prepare: stamped<Filter[]>,
      reducer: (document, { payload, meta }: Edit<Filter[]>) =>
        payload.reduce((next, filter) => saveFilter(next, filter, meta.now), document),
    },
    filterDeleted: {
      prepare: stamped<string>,
      reducer: (document, { payload, meta }: Edit<string>) => deleteFilter(document, payload, meta.now),
    },
    documentReplaced: (_, { payload }: PayloadAction<SyncDocument>) => payload,
  },
});

export const { settingsEdited, presetsEdited, filtersSaved, filterDeleted, documentReplaced } = syncedSlice.actions;

export const selectDocument: (state: { synced: SyncDocument }) => SyncDocument = syncedSlice.selectSlice;
export const selectOwnSettings = createSelector(selectDocument, (document) => settingsOf(document, DEFAULT_SETTINGS));
/** While a host's desk is open, its limits and safeguards are the ones that show. */
export const selectSettings = createSelector(
  [selectOwnSettings, ({ host }: { host: HostPairing }) => host.settings],
  (own, hosts): SyncedSettings => (hosts ? { ...own, ...hosts } : own),
);
export const selectFilters = createSelector(selectDocument, filtersOf);

export function policyOf(settings: SyncedSettings, currency: string): Policy {
  return {
    ...omit(settings, ['strategies']),
    marketCap: settings.marketCaps[currency] ?? undefined,
    accountCap: settings.accountCaps[currency] ?? undefined,
  };
}
