import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { toDecimal } from '@greenbook/domain';
import { ManualClock } from '@greenbook/engine/testing';
import { createGeneratedDay } from '@greenbook/simulator';
import Papa from 'papaparse';
import { mean, median, range } from 'remeda';

const GENERATED_MATCHES = 200;
const LINES = {
  '1st Innings 6 Overs Line': 'FIRST_INNINGS_SIX_OVER_RUNS',
  '1st Innings 20 Overs Line': 'FIRST_INNINGS_TWENTY_OVER_RUNS',
};

/** A line a minute before the start, and the runs that were then made. NaN where unknown. */
interface Innings {
  under: number;
  over: number;
  runs: number;
}

async function generatedInnings(name: string, seed: number, from: number): Promise<Innings> {
  const clock = new ManualClock(from, () => Promise.resolve());
  const day = createGeneratedDay({ clock, seed });
  const listed = day.list().find(({ market }) => market.name === name && market.startTime > from + 60_000);
  const { marketId = '', startTime = from } = listed?.market ?? {};
  await clock.advance(startTime - 60_000 - from);
  day.feed.watch([marketId]);
  const runner = day.feed.book(marketId)?.runners[0];
  const [under, over] = [runner?.availableToBack.prices[0] ?? NaN, runner?.availableToLay.prices[0] ?? NaN];
  day.feed.watch([]);
  await clock.advance(3_600_000);
  return { under: toDecimal(under), over: toDecimal(over), runs: toDecimal(day.lineResult?.(marketId) ?? NaN) };
}

function figuresOf(all: Innings[]): string[] {
  const known = (read: (innings: Innings) => number): number[] => all.map(read).filter(Number.isFinite);
  const runs = known((innings) => innings.runs);
  const average = mean(runs) ?? NaN;
  const deviation = Math.sqrt(mean(runs.map((each) => (each - average) ** 2)) ?? NaN);
  const [line, spread] = [known(({ under }) => under), known(({ under, over }) => over - under)].map((each) =>
    median(each),
  );
  return [line ?? NaN, spread ?? NaN, average, deviation].map((figure) => figure.toFixed(1));
}

/** Compares generated runs lines with one of Betfair Australia's tables of Big Bash line markets. */
export async function runsLineTable(path: string, from: number): Promise<string> {
  const { data } = Papa.parse<Record<string, string>>(gunzipSync(readFileSync(path)).toString(), { header: true });
  const table = ['| Line | Markets | Under | Spread | Mean runs | Deviation |', '|---'.repeat(6) + '|'];
  for (const [name, runsColumn] of Object.entries(LINES)) {
    const real = data
      .filter((row) => row.MARKET_NAME?.trim() === name)
      .map((row) => ({
        under: parseFloat(row.BEST_BACK_PRICE_1_MIN_PRIOR ?? ''),
        over: parseFloat(row.BEST_LAY_PRICE_1_MIN_PRIOR ?? ''),
        runs: parseFloat(row[runsColumn] ?? ''),
      }));
    const made = figuresOf(
      await Promise.all(range(0, GENERATED_MATCHES).map((seed) => generatedInnings(name, seed, from))),
    );
    const cells = figuresOf(real).map((figure, index) => `${figure} / ${made[index]}`);
    table.push(`| ${name} | ${real.length} | ${cells.join(' | ')} |`);
  }
  return table.join('\n');
}
