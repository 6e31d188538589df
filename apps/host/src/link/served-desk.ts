import type { Desk } from '@greenbook/desk';
import type { Unsubscribe } from '@greenbook/engine';
import type { CallHandlers, DeskInfo, HostState } from '@greenbook/host-link';

/** All that a device can reach. The exchange's session is no part of it. */
export interface ServedDesk extends Pick<Desk, 'engine' | 'feed'> {
  info: DeskInfo;
  state(): HostState;
  subscribe(listener: () => void): Unsubscribe;
  calls: CallHandlers;
}

/** One device's end of the link. */
export interface Peer {
  send(frame: string | Uint8Array): void;
  close(): void;
}
