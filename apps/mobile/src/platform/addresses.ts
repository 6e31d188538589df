import type { Addresses } from './addresses-type.ts';

/** A phone trades on Betfair, and takes the backend's address from its build. Only a test build names a stand-in. */
export function loadAddresses(): Promise<Addresses> {
  const backend = process.env.EXPO_PUBLIC_BACKEND_URL as string | undefined;
  const exchange = process.env.EXPO_PUBLIC_STANDIN_URL as string | undefined;
  return Promise.resolve({ standIn: exchange ? { exchange } : undefined, backend: backend || undefined });
}
