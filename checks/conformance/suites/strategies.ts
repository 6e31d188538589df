import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { type BetResult, backtestFile, type FileResult } from '@greenbook/backtest';
import { fromDecimal, type Side } from '@greenbook/domain';
import { findTemplate, type Strategy, withParameter } from '@greenbook/strategy';
import { sortBy } from 'remeda';
import { memoryFile } from '../../memory-file.ts';
import type { Suite } from '../suite.ts';

/** One of flumine's bets, in the exchange's decimals. */
interface ExpectedBet {
  pt: number;
  selectionId: number;
  side: Side;
  price: number;
  size: number;
  sizeMatched: number;
  averagePriceMatched: number;
  profit: number;
}

interface Expected {
  recording: string;
  strategy: string;
  params: Record<string, number>;
  orders: ExpectedBet[];
}

/** So that no bet is refused for want of funds. */
const BALANCE = 900_000_000;

function strategyOf({ strategy: id, params }: Expected): Strategy {
  const template = findTemplate(id);
  assert.ok(template, `there is no template ${id}`);
  return Object.entries(params).reduce((strategy, [name, value]) => {
    const path = template.parameters[name];
    assert.ok(path, `${id} has no parameter ${name}`);
    return withParameter(strategy, path, value);
  }, template.strategy);
}

/** The oracle knows nothing of cross-matched prices. */
function realOffersOnly(file: string): Uint8Array {
  const lines = gunzipSync(readFileSync(file)).toString().split('\n');
  const real = (key: string, value: unknown): unknown => (key === 'bdatb' || key === 'bdatl' ? undefined : value);
  return Buffer.from(
    lines.map((line) => (line.includes('"bdat') ? JSON.stringify(JSON.parse(line), real) : line)).join('\n'),
  );
}

function compare({ strategy, orders }: Expected, sent: BetResult[]): void {
  const bets = sortBy(sent, ({ selectionId }) => selectionId);
  const wanted = sortBy(orders, ({ selectionId }) => selectionId);
  // It may act on its timer, before the message that flumine waits for.
  const timeOf = (sentAt: number, pt = 0): number => (strategy === 'lay-favourite' ? Math.max(sentAt, pt) : sentAt);
  assert.deepEqual(
    bets.map((bet, i) => [bet.selectionId, bet.side, bet.price, bet.size, timeOf(bet.sentAt, wanted[i]?.pt)]),
    wanted.map((bet) => [bet.selectionId, bet.side, fromDecimal(bet.price), fromDecimal(bet.size), bet.pt]),
  );
  wanted.forEach((want, index) => {
    const { size, sizeMatched, averagePriceMatched, profit } = bets[index] as BetResult;
    const samePrice = Math.round(averagePriceMatched) === fromDecimal(want.averagePriceMatched);
    if (sizeMatched < size || want.sizeMatched < want.size || !samePrice) return;
    const gap = Math.abs(profit - fromDecimal(want.profit));
    assert.ok(gap <= 0.005 * size + 1, `made ${profit} on ${want.selectionId}, where flumine made ${want.profit}`);
  });
}

/** Back-tests each reference strategy, and compares its bets with flumine's. */
export const suite: Suite = function* (dir) {
  const file = join(dir, 'cases', 'strategies.json');
  if (!existsSync(file)) return;
  const { cases } = JSON.parse(readFileSync(file, 'utf8')) as { cases: Expected[] };
  for (const recording of new Set(cases.map((each) => each.recording))) {
    let bytes: Uint8Array | undefined;
    const run = (strategy: Strategy): Promise<FileResult> => {
      bytes ??= realOffersOnly(join(dir, 'recordings', recording));
      return backtestFile(memoryFile(recording, bytes), { strategies: [strategy], balance: BALANCE, keepBets: true });
    };
    for (const want of cases.filter((each) => each.recording === recording)) {
      yield {
        name: `${recording}: ${want.strategy} ${JSON.stringify(want.params)}`,
        async run() {
          const { markets, unread } = await run(strategyOf(want));
          assert.deepEqual(unread, []);
          compare(
            want,
            markets.flatMap(({ trades }) => trades[0]?.bets ?? []),
          );
        },
      };
    }
  }
};
