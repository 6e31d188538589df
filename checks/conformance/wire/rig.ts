import { setImmediate } from 'node:timers/promises';
import { type BetfairLink, endpointsAt, type OpenSocket, openLink, type Transport } from '@greenbook/betfair';
import { ManualClock } from '@greenbook/engine/testing';

export interface RpcRequest {
  method: string;
  params: Record<string, unknown>;
}

export const ENDPOINTS = endpointsAt('http://127.0.0.1');

export function manualClock(): ManualClock {
  return new ManualClock(Date.parse('2030-05-01T12:00:00Z'), async () => {
    for (let turn = 0; turn < 3; turn++) await setImmediate();
  });
}

export function operationOf(method: string): string {
  return method.slice(method.lastIndexOf('/') + 1);
}

export function transportOver(clock: ManualClock, fetch: Transport['fetch']): Transport {
  return { fetch, clock, jurisdiction: 'international', endpoints: ENDPOINTS, appKey: 'key' };
}

export function linkOver(
  transport: Transport,
  token: string,
  openSocket?: OpenSocket,
  onSessionExpired = () => {},
): BetfairLink {
  let ids = 0;
  return openLink({ ...transport, token, openSocket, refreshMs: 1000, newId: () => `id${++ids}`, onSessionExpired });
}
