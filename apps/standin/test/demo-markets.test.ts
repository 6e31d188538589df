import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { loadDemoMarkets } from '../src/index.ts';

const NOW = Date.UTC(2030, 3, 6, 14);

test('a recording is served beside the generated day, whose matches in play all have markets', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'greenbook-replay-'));
  t.after(() => rm(folder, { recursive: true }));
  const marketDefinition = { status: 'OPEN', eventId: '77', runners: [{ id: 1, status: 'ACTIVE' }] };
  await writeFile(join(folder, 'race'), JSON.stringify({ op: 'mcm', pt: NOW, mc: [{ id: '1.5', marketDefinition }] }));

  const { source, replayedEventIds } = await loadDemoMarkets([], [join(folder, 'race')]);
  const markets = source({ now: () => NOW });
  const events = markets.list().map(({ market }) => market.event);
  assert.deepEqual([replayedEventIds, events[0].id], [['77'], '77']);
  const playing = markets.scores().filter(({ status }) => status === 'IN_PLAY');
  assert.ok(playing.length > 0);
  for (const { home, away } of playing) assert.ok(events.some(({ name }) => name === `${home} v ${away}`));
});
