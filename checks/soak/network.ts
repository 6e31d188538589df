import type { OpenSocket } from '@greenbook/betfair';
import type { StandIn } from '@greenbook/standin';
import type { World } from './world.ts';

type HttpRequest = Parameters<StandIn['handle']>[0];
type HttpReply = Awaited<ReturnType<StandIn['handle']>>;

const ORDER_CALL = /(place|cancel|replace|update)Orders/;
const TROUBLES = ['slowRequest', 'slowReply', 'lostRequest', 'lostReply', 'repeat', 'garbled', 'timeout'] as const;

/** What the network needs of the app that uses it. */
export interface Caller {
  readonly alive: boolean;
  /** A chance for the app to be killed. */
  risk(moment: string): void;
}

function sleep({ clock }: World, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}

/** A request arrives before the client gives up on it, and its bet surfaces within the 15 s that the exchange promises from then. */
async function carry(world: World, request: HttpRequest): Promise<HttpReply> {
  const { dice, exchange, hazards } = world;
  const operation = ORDER_CALL.exec(request.body)?.[0];
  const trouble = dice.chance(operation ? hazards.network : hazards.network / 3) ? dice.pick(TROUBLES) : undefined;
  world.note(() => `-> ${request.body.replace(/^.*?v1\.0\//, '') || request.path} ${trouble?.toUpperCase() ?? ''}`);
  if (!world.online || trouble === 'lostRequest') return 'dropped';
  if (trouble === 'slowRequest') await sleep(world, dice.int(100, 4000));
  if (trouble === 'timeout' && operation) {
    if (dice.chance(50)) await sleep(world, dice.int(4000, 9900));
    exchange.inject({ on: operation, report: 'TIMEOUT', ...(dice.chance(60) && { actsAfterMs: dice.int(0, 14_000) }) });
  }
  let reply = await exchange.handle(request);
  // Android's HTTP client sends a request again when its connection fails.
  if (trouble === 'repeat') reply = await exchange.handle(request);
  if (trouble === 'slowReply') await sleep(world, dice.int(100, 18_000));
  if (operation) world.note(() => `<- ${reply === 'dropped' ? reply : reply.body}`);
  if (trouble === 'garbled' && reply !== 'dropped') return { ...reply, body: reply.body.slice(0, 30) };
  return !world.online || trouble === 'lostReply' ? 'dropped' : reply;
}

/** As much of `fetch` as the client uses, over a bad signal. */
export function unreliableFetch(world: World, caller: Caller): typeof fetch {
  const send = async (url: string, { headers, body = '' }: { headers: Record<string, string>; body?: string }) => {
    const isOrder = ORDER_CALL.test(body);
    if (isOrder) caller.risk('before a send');
    if (!caller.alive) return new Promise(() => {});
    if (isOrder) world.witness.sawRequest(body, world.journal.records);
    const names = new Map(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));
    const carried = carry(world, {
      method: 'POST',
      path: url.slice(url.indexOf('/', 8)),
      header: (name) => names.get(name),
      body,
    });
    if (isOrder) caller.risk('after a send');
    const reply = await carried;
    if (!caller.alive) return new Promise(() => {});
    if (reply === 'dropped') throw new TypeError('fetch failed');
    return { status: reply.status, headers: new Map([['date', reply.date]]), text: () => Promise.resolve(reply.body) };
  };
  return send as unknown as typeof fetch;
}

/** The stream, which falls silent when the app dies. */
export function mortalSockets(world: World, caller: Caller): OpenSocket {
  return async (handlers) => {
    if (!world.online || !caller.alive) throw new Error('There is no signal.');
    return world.exchange.openSocket({
      onData: (text) => (caller.alive && world.online ? handlers.onData(text) : undefined),
      onClose: () => (caller.alive ? handlers.onClose() : undefined),
    });
  };
}
