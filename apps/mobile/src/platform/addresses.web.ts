import type { Addresses } from './addresses-type.ts';

/** The web build trades only on the stand-in that was started with it. */
export async function loadAddresses(): Promise<Addresses> {
  const reply = await fetch('/config.json');
  const { backend, ...standIn } = (await reply.json()) as NonNullable<Addresses['standIn']> & { backend?: string };
  return { standIn, backend };
}
