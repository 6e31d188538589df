import { readHostAddress } from '@greenbook/host-link';
import type { Addresses } from './addresses-type.ts';

type Config = { host: true } | (NonNullable<Addresses['standIn']> & { backend?: string });

function ownHost(): Addresses['ownHost'] {
  const link = readHostAddress(location.origin + location.hash);
  // A pairing code has no place in the browser's history.
  history.replaceState(null, '', location.pathname);
  return { address: location.origin, code: 'code' in link ? link.code : undefined };
}

/** The web build trades only on the stand-in that was started with it, or through a host. */
export async function loadAddresses(): Promise<Addresses> {
  const config = (await (await fetch('/config.json')).json()) as Config;
  if ('host' in config) return { standIn: undefined, backend: undefined, ownHost: ownHost() };
  const { backend, ...standIn } = config;
  return { standIn, backend };
}
