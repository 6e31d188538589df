import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { systemClock } from '@greenbook/host';
import { HostLink, pairWithHost, remoteDesk, webSocketTo } from '@greenbook/host-link';
import { createScriptedMarkets } from '@greenbook/simulator';
import { startStandIn } from '@greenbook/standin';
import WebSocket from 'ws';
import { eventually } from '../../acceptance/steps.ts';
import { TestHost } from '../test-host.ts';

export const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] };

/** A stand-in with one market, and a host that is signed in and not yet started. */
export async function rig(t, settings = {}) {
  const exchange = await startStandIn({ ...settings, source: createScriptedMarkets });
  const market = exchange.source.add({ offers: [AT_THREE, AT_THREE] });
  const host = await TestHost.create(exchange);
  const links = [];
  /** Every frame that any device was sent. */
  const frames = [];
  t.after(async () => {
    for (const link of links) link.close();
    await host.close();
    await exchange.close();
  });

  function openSocket(handlers) {
    const onFrame = (frame) => [frames.push(Buffer.from(frame)), handlers.onFrame(frame)];
    return webSocketTo(host.url)({ ...handlers, onFrame });
  }
  const pair = (code = host.newCode()) => pairWithHost({ openSocket, clock: systemClock }, { code, name: 'Phone' });

  function connect(key) {
    const link = new HostLink({ openSocket, clock: systemClock, key });
    links.push(link);
    return link;
  }

  /** Paired, with the market open and ready to trade. */
  async function device(readOnly = false) {
    const { key } = await pair(host.newCode(readOnly));
    const link = connect(key);
    link.watch(market.marketId, 'open');
    await until(() => link.state().phase === 'ready' && link.feed.freshness(market.marketId)?.source === 'stream');
    await link.loadMarket(market.marketId);
    return { key, link, ...remoteDesk(link, link.welcome.desk, () => randomUUID()) };
  }

  /** A bare socket, as a script has. */
  async function socket(headers = {}) {
    const ws = new WebSocket(`${host.url}/link`, { headers });
    const heard = [];
    ws.on('message', (data, isBinary) => heard.push(isBinary ? data : JSON.parse(data)));
    await once(ws, 'open');
    t.after(() => ws.terminate());
    return { ws, heard, say: (frame) => ws.send(JSON.stringify(frame)), closed: once(ws, 'close') };
  }

  const back = (more = {}, price = 300) => ({
    type: 'place',
    marketId: market.marketId,
    marketVersion: market.book.version,
    origin: 'slip',
    legs: [{ ...market.runner(0), side: 'BACK', price, sizing: { mode: 'fixed', amount: 1000 } }],
    ...more,
  });
  return { exchange, market, host, frames, pair, connect, device, socket, back };
}

export const WITH_STOP = { exits: { offsetTicks: 0, stopTicks: 3, trailing: false } };

export function until(holds) {
  return eventually(async () => {
    if (!(await holds())) throw new Error(`It never held that ${holds}`);
  });
}
