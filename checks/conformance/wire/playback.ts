import { type BetfairLink, createPriceFeed, type OpenSocket, type Transport } from '@greenbook/betfair';
import { stakeRules } from '@greenbook/domain';
import type { PriceFeed } from '@greenbook/engine/ports';
import type { ManualClock } from '@greenbook/engine/testing';
import { ENDPOINTS, linkOver, manualClock, operationOf, type RpcRequest, transportOver } from './rig.ts';

/** What the exchange answers. Any other call finds nothing. */
export interface Script {
  operation?: string;
  reply?: unknown;
  identity?: unknown;
  openSocket?: OpenSocket;
}

export interface Playback {
  clock: ManualClock;
  transport: Transport;
  link: BetfairLink;
  asked: RpcRequest[];
  expired(): boolean;
  watch(marketIds: string[]): Promise<PriceFeed>;
}

const SESSION = { token: 'token', status: 'SUCCESS', error: '' };

/** The product's client, joined to an exchange that only plays a recorded reply. */
export function playBack({ operation, reply, identity = SESSION, openSocket }: Script): Playback {
  const asked: RpcRequest[] = [];

  function answer(url: string, body: string): unknown {
    if (url.startsWith(ENDPOINTS.identity)) return identity;
    const { method, params } = JSON.parse(body) as RpcRequest;
    asked.push({ method, params });
    if (operationOf(method) === operation && !params.fromRecord) return reply;
    return { result: method.endsWith('Orders') ? { moreAvailable: false } : [] };
  }

  const clock = manualClock();
  const transport = transportOver(clock, (url, init) =>
    Promise.resolve(Response.json(answer(url as string, init?.body as string))),
  );
  let expired = false;
  const link = linkOver(transport, SESSION.token, openSocket, () => (expired = true));
  return {
    clock,
    transport,
    link,
    asked,
    expired: () => expired,
    async watch(marketIds) {
      const feed = createPriceFeed(link, { stakeRules: stakeRules('GBP'), discountPercent: 0 });
      feed.watch(marketIds);
      await clock.advance(0);
      return feed;
    },
  };
}

/** The check's own scaling, so that it shares no rounding with the client. */
export function hundredths(decimal: number | string | undefined): number {
  return Math.round(Number(decimal ?? 0) * 100) || 0;
}
