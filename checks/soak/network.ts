import type { OpenSocket } from '@greenbook/betfair';
import type { StandIn } from '@greenbook/standin';
import { checkRequest } from './promises/sending.ts';
import type { World } from './world.ts';

type HttpRequest = Parameters<StandIn['handle']>[0];
type HttpReply = Awaited<ReturnType<StandIn['handle']>>;

const OPERATION = /v1\.0\/(\w+)/;
const ORDER_CALL = /^(place|cancel|replace|update)Orders/;
const TROUBLES = ['slowRequest', 'slowReply', 'lostRequest', 'lostReply', 'repeat', 'garbled', 'timeout'] as const;
const UNAVAILABLE = { status: 503, type: 'text/html', body: '<h1>Service Unavailable</h1>' } as const;
const LONGEST_LAG_MS = 15_000;

/** Closing a position needs neither. */
export const SIDE_OPERATIONS = ['getAccountFunds', 'listClearedOrders'] as const;

/** What the network needs of the app that uses it. */
export interface Caller {
  readonly alive: boolean;
  /** A chance for the app to be killed. */
  risk(moment: string): void;
}

function sleep({ clock, delays }: World, ms: number): Promise<void> {
  delays.note('calls', ms);
  return new Promise((resolve) => clock.after(ms, resolve));
}

/** A request arrives before the client gives up on it, and its bet surfaces within the 15 s that the exchange promises from then. */
async function carry(world: World, operation: string, request: HttpRequest): Promise<HttpReply> {
  const { dice, exchange, hazards, conditions, delays } = world;
  const isOrder = ORDER_CALL.test(operation);
  const isDown = conditions.down.has(operation);
  const trouble = dice.chance(isOrder ? hazards.network : hazards.network / 3) ? dice.pick(TROUBLES) : undefined;
  const label = isDown ? 'DOWN' : (trouble?.toUpperCase() ?? '');
  world.note(() => `-> ${request.body.replace(/^.*?v1\.0\//, '') || request.path} ${label}`);
  if (trouble) delays.note('calls');
  if (!conditions.online || trouble === 'lostRequest') return 'dropped';
  if (isDown) return { ...UNAVAILABLE, date: new Date(world.clock.now()).toUTCString() };
  if (trouble === 'slowRequest') await sleep(world, dice.int(100, 4000));
  if (trouble === 'timeout' && isOrder) {
    if (dice.chance(50)) await sleep(world, dice.int(4000, 9900));
    exchange.inject({ on: operation, report: 'TIMEOUT', ...(dice.chance(60) && { actsAfterMs: dice.int(0, 14_000) }) });
  }
  let reply = await exchange.handle(request);
  // Android's HTTP client sends a request again when its connection fails.
  if (trouble === 'repeat') reply = await exchange.handle(request);
  if (trouble === 'slowReply') await sleep(world, dice.int(100, 18_000));
  if (isOrder) world.note(() => `<- ${reply === 'dropped' ? reply : reply.body}`);
  if (trouble === 'garbled' && reply !== 'dropped') return { ...reply, body: reply.body.slice(0, 30) };
  return !conditions.online || trouble === 'lostReply' ? 'dropped' : reply;
}

/** As much of `fetch` as the client uses, over a bad signal. */
export function unreliableFetch(world: World, caller: Caller): typeof fetch {
  const send = async (url: string, { headers, body = '' }: { headers: Record<string, string>; body?: string }) => {
    const operation = OPERATION.exec(body)?.[1] ?? '';
    const isOrder = ORDER_CALL.test(operation);
    if (isOrder) caller.risk('before a send');
    if (!caller.alive) return new Promise(() => {});
    if (isOrder) checkRequest(world, body);
    const carried = carry(world, operation, {
      method: 'POST',
      path: url.slice(url.indexOf('/', 8)),
      header: (name) => Object.entries(headers).find(([sent]) => sent.toLowerCase() === name)?.[1],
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

/** The stream, which can fall further and further behind, and falls silent when the app dies. */
export function mortalSockets(world: World, caller: Caller): OpenSocket {
  const { clock, conditions, delays } = world;
  return async (handlers) => {
    if (!conditions.online || !caller.alive) throw new Error('There is no signal.');
    const openedAt = clock.now();
    let laggingSince: number | undefined;
    let isOpen = true;
    const deliver = (text: string) => isOpen && caller.alive && conditions.online && handlers.onData(text);
    const socket = await world.exchange.openSocket({
      onData(text) {
        if ((conditions.laggingSince ?? -Infinity) > openedAt) laggingSince ??= conditions.laggingSince;
        if (laggingSince === undefined) return void deliver(text);
        delays.note('stream');
        clock.after(Math.min(LONGEST_LAG_MS, clock.now() - laggingSince), () => deliver(text));
      },
      onClose() {
        isOpen = false;
        if (caller.alive) handlers.onClose();
      },
    });
    return {
      write: (text) => socket.write(text),
      close() {
        isOpen = false;
        socket.close();
      },
    };
  };
}
