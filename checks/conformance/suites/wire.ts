import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StreamMessage } from '@greenbook/betfair/decoder';
import type { Case, Suite } from '../suite.ts';
import { answerRequest, type RecordedRequest } from '../wire/answer-request.ts';
import { Definitions } from '../wire/definitions.ts';
import { type IdentityReply, readIdentity, replyCheck } from '../wire/read-reply.ts';
import { readStream } from '../wire/read-stream.ts';
import { tradeForADay } from '../wire/trading-day.ts';

/** Each must pass the tap, so that no request goes unchecked for never having been made. */
const CLIENT_REQUESTS = `listEventTypes listEvents listCountries listMarketTypes listMarketCatalogue listMarketBook
  placeOrders cancelOrders replaceOrders updateOrders listCurrentOrders listClearedOrders listMarketProfitAndLoss
  getAccountFunds getAccountDetails listCurrencyRates authentication marketSubscription orderSubscription`.split(/\s+/);

/** A file holds one message, a list of them, or one to a line. */
function readMessages(path: string): object[] {
  const text = readFileSync(path, 'utf8').trim();
  const documents = /\.(ndjson|jsonl)$/.test(path) ? text.split('\n') : [text];
  return documents.flatMap((document) => JSON.parse(document) as object | object[]);
}

/** A file is known by what it holds. Undefined for the reply to a call that the client never makes. */
function checkOf(messages: object[], definitions: Definitions): Case['run'] | undefined {
  const [first = {}] = messages;
  if ('method' in first || ('op' in first && String(first.op).endsWith('Subscription'))) {
    return () => answerRequest(first as RecordedRequest, definitions);
  }
  if ('op' in first) return () => readStream(messages as (StreamMessage & { oc: undefined })[]);
  if ('status' in first && !('marketId' in first)) return () => readIdentity(first as IdentityReply);
  return replyCheck('marketId' in first ? { result: messages } : first, definitions);
}

/** The client reads recorded replies, the stand-in answers recorded requests, and both keep to the definitions. */
export const suite: Suite = async function* (dir) {
  const files = globSync(['wire/**/*.{json,ndjson,jsonl}', 'line-market/{book,catalogue}*.json'], { cwd: dir }).sort();
  if (files.length === 0 && !existsSync(join(dir, 'idl'))) return;
  const definitions = new Definitions(join(dir, 'idl'));
  for (const name of files) {
    const run = checkOf(readMessages(join(dir, name)), definitions);
    if (run) yield { name, run };
    else console.log(`wire: the client never makes the call that ${name} answers`);
  }
  const { requests, replies } = await tradeForADay(definitions);
  for (const name of new Set([...CLIENT_REQUESTS, ...requests.keys()])) {
    yield { name: `each ${name} request`, run: () => assert.deepEqual(requests.get(name) ?? 'never made', []) };
  }
  for (const [name, faults] of replies) {
    yield { name: `each ${name} reply of the stand-in`, run: () => assert.deepEqual(faults, []) };
  }
};
