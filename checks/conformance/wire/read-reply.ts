import assert from 'node:assert/strict';
import { createOrderVenue, signIn } from '@greenbook/betfair';
import { firstBy } from 'remeda';
import type { Definitions } from './definitions.ts';
import { playBack } from './playback.ts';
import { MARKET_READERS, type Reader } from './read-markets.ts';
import { ORDER_READERS } from './read-orders.ts';
import { operationOf } from './rig.ts';

export interface Reply {
  result?: unknown;
  error?: { message: string; data?: Record<string, { errorCode: string }> & { exceptionname: string } };
}

export interface IdentityReply {
  status: string;
  token?: string;
  error?: string;
}

const READERS: Record<string, Reader> = { ...ORDER_READERS, ...MARKET_READERS };

/** A reply does not name its call, so it is taken for the one whose result it fits best, the client's own first. */
function operationFor(result: unknown, definitions: Definitions): string {
  const best = firstBy(
    [...definitions.results],
    // One fault at the top is a worse fit than any number below it.
    ([, type]) => Number(type.startsWith('list(') !== Array.isArray(result) || !/^(list\(|[A-Z])/.test(type)),
    ([, type]) => definitions.faults(type, result).filter((fault) => /^[^.]*(\.\d+)?(\.\w+)? is/.test(fault)).length,
    ([, type]) => definitions.faults(type, result).length,
    ([method]) => Number(!(operationOf(method) in READERS)),
  );
  return operationOf(best?.[0] ?? '');
}

/** The error must reach the caller under the exchange's own code, from a read and from an order call. */
async function readError(reply: Reply, { message, data }: NonNullable<Reply['error']>): Promise<void> {
  const code = data?.[data.exceptionname]?.errorCode ?? message;
  const funds = createOrderVenue(playBack({ operation: 'getAccountFunds', reply }).link).funds();
  await assert.rejects(funds, { name: 'ExchangeError', code });
  const [outcome] = await createOrderVenue(playBack({ operation: 'cancelOrders', reply }).link).cancel('1.1', ['1']);
  assert.equal(outcome?.status !== 'accepted' && outcome?.code, code);
}

/** The check of one JSON-RPC reply. Undefined if the client never makes its call. */
export function replyCheck(reply: Reply, definitions: Definitions): (() => Promise<void>) | undefined {
  const { error, result } = reply;
  if (error) return () => readError(reply, error);
  const operation = operationFor(result, definitions);
  const reader = READERS[operation];
  return reader && (() => reader(result as never, playBack({ operation, reply })));
}

/** Login, keepAlive and logout share one form of reply, so each is given it. */
export async function readIdentity(identity: IdentityReply): Promise<void> {
  const { link, clock, transport, expired } = playBack({ identity });
  const result = await signIn(transport, { username: 'user', password: 'password' });
  if (identity.status === 'SUCCESS') assert.deepEqual(result, { status: 'signedIn', token: identity.token });
  else assert.equal(result.status !== 'signedIn' && result.code, identity.error || identity.status);
  await clock.advance(0);
  assert.equal(expired(), identity.error === 'NO_SESSION');
  await link.signOut();
}
