// Gives the stand-in a request that another client really sent.
import assert from 'node:assert/strict';
import { createScriptedMarkets } from '@greenbook/simulator';
import { createStandIn } from '@greenbook/standin';
import type { Definitions } from './definitions.ts';
import { manualClock } from './rig.ts';
import { Tap } from './tap.ts';
import { post } from './trading-day.ts';

export interface RecordedRequest {
  op?: string;
  method: string;
  params: { marketId?: string; instructions?: { selectionId?: unknown; handicap?: unknown }[] };
}

async function subscribe(
  tap: Tap,
  token: string,
  request: RecordedRequest,
  settle: () => Promise<void>,
): Promise<void> {
  const heard: string[] = [];
  const socket = await tap.openSocket({ onData: (line) => heard.push(line), onClose: () => undefined });
  socket.write(`${JSON.stringify({ op: 'authentication', appKey: 'key', session: token })}\r\n`);
  socket.write(`${JSON.stringify(request)}\r\n`);
  await settle();
  assert.match(heard.at(-1) ?? '', /"ct":"SUB_IMAGE"/);
}

/** The stand-in is given the market and runners that the request names, so a bet must be taken. */
export async function answerRequest(request: RecordedRequest, definitions: Definitions): Promise<void> {
  const clock = manualClock();
  const source = createScriptedMarkets(clock);
  const { marketId, instructions = [] } = request.params ?? {};
  const runners = instructions
    .filter(({ selectionId }) => selectionId !== undefined)
    .map(({ selectionId, handicap = 0 }) => ({ selectionId: Number(selectionId), handicap: Number(handicap) }));
  source.add({ marketId, runners: [...runners, {}], bspMarket: true });
  const standIn = await createStandIn({ clock, source });
  const tap = new Tap(standIn, definitions);
  if (request.op) {
    await subscribe(tap, standIn.issueToken(), request, () => clock.advance(0));
  } else {
    const reply = (await (await post(tap, standIn.issueToken(), request)).json()) as { result?: { status?: string } };
    assert.ok(reply.result, JSON.stringify(reply));
    if (runners.length > 0) assert.equal(reply.result.status, 'SUCCESS', JSON.stringify(reply));
  }
  standIn.stop();
  assert.deepEqual([...tap.replies.values()].flat(), []);
}
