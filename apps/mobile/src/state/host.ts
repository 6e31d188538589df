import type { SyncedSettings } from '@greenbook/contract';
import type { HostState, LinkStatus, Problem } from '@greenbook/host-link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How things stand with the trader's own host. The parts that it tells are the last that were heard. */
export interface HostPairing extends Partial<Pick<HostState, 'exchange' | 'ntfy' | 'recorder'>> {
  /** Undefined while the app is not paired. */
  address?: string;
  status?: LinkStatus;
  refusal?: Problem;
  device?: { name: string; readOnly: boolean };
  standIn?: boolean;
  /** The open desk is the host's, or the phone's own, which can only cancel and close. Neither, in practice. */
  desk?: 'host' | 'direct';
  /** The host's limits and safeguards, while its desk is open. They take the place of this device's. */
  settings?: Partial<SyncedSettings>;
}

const UNPAIRED: HostPairing = {};

export const hostSlice = createSlice({
  name: 'host',
  initialState: UNPAIRED,
  reducers: {
    hostChanged: (state, { payload }: PayloadAction<HostPairing>) => ({ ...state, ...payload }),
    hostForgotten: () => UNPAIRED,
  },
});

export const { hostChanged, hostForgotten } = hostSlice.actions;

export type HostTrouble = 'hostUnreachable' | 'exchangeUnreachable' | 'signedOut';

/** What stands between the open desk and the exchange, where that desk is a host's. */
export function selectHostTrouble({ host }: { host: HostPairing }): HostTrouble | undefined {
  if (host.desk !== 'host') return undefined;
  if (host.status !== 'connected') return 'hostUnreachable';
  if (host.exchange === 'connected') return undefined;
  return host.exchange === 'signedOut' ? 'signedOut' : 'exchangeUnreachable';
}
