import {
  type BetfairLink,
  endpointsAt,
  endpointsFor,
  type Jurisdiction,
  openLink,
  STREAM_HOST,
  type Transport,
} from '@greenbook/betfair';
import type { Addresses } from '../platform/addresses-type.ts';
import { systemClock } from '../platform/clock.ts';
import { newId } from '../platform/ids.ts';
import { watchedFetch } from '../platform/network';
import { streamSocket } from '../platform/socket';

interface Keys {
  jurisdiction: Jurisdiction;
  appKey: string;
}

export function transportTo({ standIn }: Addresses, { jurisdiction, appKey }: Keys): Transport {
  return {
    fetch: watchedFetch,
    clock: systemClock,
    jurisdiction,
    appKey,
    endpoints: standIn ? endpointsAt(standIn.exchange) : endpointsFor(jurisdiction),
  };
}

export function linkTo(
  addresses: Addresses,
  session: Keys & { token: string },
  refreshMs: number,
  onSessionExpired: () => void,
): BetfairLink {
  const stream = addresses.standIn ? addresses.standIn.stream : STREAM_HOST;
  return openLink({
    ...transportTo(addresses, session),
    token: session.token,
    openSocket: stream === undefined ? undefined : streamSocket(stream),
    refreshMs,
    newId,
    onSessionExpired,
  });
}
