import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { ManualClock } from '@greenbook/engine/testing';
import { createScriptedMarkets } from '@greenbook/simulator';
import { createStandIn } from '../src/index.ts';

export const START = Date.parse('2030-03-02T12:00:00Z');
export const APP_KEY = 'live-key';

const PREFIXES = { betting: 'SportsAPING', account: 'AccountAPING', heartbeat: 'HeartbeatAPING' };

export function limit(side, price, size, { limitOrder = {}, ...rest } = {}) {
  return { orderType: 'LIMIT', selectionId: 101, side, limitOrder: { price, size, ...limitOrder }, ...rest };
}

/** A stand-in with one market, priced 3.0 to back and 3.1 to lay, and a client that knows only the wire. */
export async function setUp(settings = {}, script = {}) {
  const clock = new ManualClock(START, setImmediate);
  const markets = createScriptedMarkets(clock);
  const market = markets.add({ offers: [{ back: [[300, 5000]], lay: [[310, 5000]] }], ...script });
  const exchange = await createStandIn({ clock, source: markets, ...settings });
  const token = exchange.issueToken();
  const { marketId } = market;

  function post(path, body, headers = {}) {
    return exchange.fetch(`https://exchange.test${path}`, {
      method: 'POST',
      body,
      headers: { Accept: 'application/json', 'X-Application': APP_KEY, 'X-Authentication': token, ...headers },
    });
  }

  async function rpc(operation, params = {}, { api = 'betting', headers = {} } = {}) {
    const request = { jsonrpc: '2.0', id: 1, method: `${PREFIXES[api]}/v1.0/${operation}`, params };
    return (await post(`/exchange/${api}/json-rpc/v1`, JSON.stringify(request), headers)).json();
  }

  async function call(...request) {
    const { result, error } = await rpc(...request);
    assert.equal(error, undefined);
    return result;
  }

  async function refusal(...request) {
    const { error } = await rpc(...request);
    return error?.data?.[error.data.exceptionname].errorCode ?? error?.message;
  }

  const place = (instructions, rest = {}) => call('placeOrders', { marketId, instructions, ...rest });
  const bet = async (...terms) => (await place([limit(...terms)])).instructionReports[0].betId;

  /** `next` gives the messages that have come since it was last called. */
  async function connect({ authenticate = true } = {}) {
    const messages = [];
    const client = {
      closed: false,
      async next() {
        await setImmediate();
        return messages.splice(0);
      },
      write(text) {
        socket.write(text);
        return client.next();
      },
      send: (request) => client.write(`${JSON.stringify(request)}\r\n`),
    };
    const socket = await exchange.openSocket({
      onData: (text) => messages.push(JSON.parse(text)),
      onClose: () => (client.closed = true),
    });
    if (authenticate) await client.send({ op: 'authentication', id: 1, appKey: APP_KEY, session: token });
    return client;
  }

  return { clock, markets, market, marketId, exchange, token, post, rpc, call, refusal, place, bet, connect };
}

/** A report's status and code, then each instruction's code or status. */
export function codes({ status, errorCode, instructionReports }) {
  return [status, errorCode, ...instructionReports.map((report) => report.errorCode ?? report.status)];
}
