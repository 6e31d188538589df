import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { endpointsAt } from '@greenbook/betfair';
import type { Clock } from '@greenbook/engine';
import {
  devicesIn,
  type Exchange,
  type HostOptions,
  type OpenHost,
  openDatabase,
  openHost,
  signInHost,
} from '@greenbook/host';
import { HostLink, type OpenLinkSocket } from '@greenbook/host-link';
import type { StandIn } from '@greenbook/standin';
import { DEMO_SIGN_IN } from './test-host.ts';

export interface MemoryHost extends OpenHost {
  folder: string;
  signIn(): Promise<unknown>;
  /** `onFrame` sees what crosses the link, either way. */
  connect(onFrame?: (frame: string | Uint8Array, sender: 'host' | 'device') => void): HostLink;
  close(): Promise<void>;
}

/** The real host, with its SQLite and its files, on a clock that the caller moves and with no sockets. */
export async function openMemoryHost(
  clock: Clock,
  standIn: Pick<StandIn, 'fetch' | 'openSocket'>,
  options: Partial<HostOptions> = {},
): Promise<MemoryHost> {
  const folder = await mkdtemp(join(tmpdir(), 'greenbook-host-'));
  const exchange: Exchange = {
    standIn: true,
    transport: ({ appKey, jurisdiction }) => ({
      appKey,
      jurisdiction,
      clock,
      fetch: standIn.fetch,
      endpoints: endpointsAt('http://127.0.0.1'),
    }),
    openSocket: standIn.openSocket,
  };
  const signIn = (): Promise<unknown> => signInHost(exchange, folder, DEMO_SIGN_IN);
  await signIn();
  const database = openDatabase(folder);
  const devices = devicesIn(database);
  const key = devices.pair(devices.newCode({ readOnly: false }), 'Phone') as string;
  const undos: (() => unknown)[] = [];
  const host = await openHost({ folder, exchange, clock, log: () => undefined, ...options }, database, (undo) =>
    undos.unshift(undo),
  );

  return {
    ...host,
    folder,
    signIn,
    connect(onFrame) {
      const openSocket: OpenLinkSocket = (handlers) => {
        const events = host.links.accept({
          send(frame) {
            onFrame?.(frame, 'host');
            queueMicrotask(() => handlers.onFrame(frame));
          },
          close: () => queueMicrotask(() => handlers.onClose()),
        });
        queueMicrotask(() => handlers.onOpen());
        return {
          send(text) {
            onFrame?.(text, 'device');
            queueMicrotask(() => events.onFrame(text));
          },
          close: () => queueMicrotask(() => events.onClose()),
        };
      };
      return new HostLink({ openSocket, clock, key });
    },
    async close() {
      for (const undo of undos) await undo();
      database.close();
      await rm(folder, { recursive: true });
    },
  };
}
