import type { Addresses } from './addresses-type.ts';

/** A phone trades on Betfair, and takes the backend's address from its build. */
export function loadAddresses(): Promise<Addresses> {
  const backend = process.env.EXPO_PUBLIC_BACKEND_URL as string | undefined;
  return Promise.resolve({ standIn: undefined, backend: backend || undefined });
}
