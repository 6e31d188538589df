import type { Addresses } from './addresses-type.ts';

/** The web build trades only on the stand-in that was started with it. */
export async function loadAddresses(): Promise<Addresses> {
  const reply = await fetch('/config.json');
  const { exchange, stream, backend } = (await reply.json()) as { exchange: string; stream: string; backend?: string };
  return { standIn: { exchange, stream }, backend };
}
