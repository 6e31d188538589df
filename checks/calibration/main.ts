// Compares the generated day with real recordings: npm run calibration -- DIR, where DIR/recordings holds stream files.
import { createReadStream, existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Market } from '@greenbook/domain';
import { ManualClock } from '@greenbook/engine/testing';
import { createGeneratedDay, createReplay, loadRecording, RecordingError } from '@greenbook/simulator';
import { median } from 'remeda';
import { BEFORE_OFF_MS, FIGURES, type Figures, measure, type Stage } from './measure.ts';
import { runsLineTable } from './runs-lines.ts';

const GENERATED_MARKETS = 15;
const SOME_DAY = Date.UTC(2026, 0, 1, 12);

type Results = Map<string, Figures[]>;

const clockAt = (time: number): ManualClock => new ManualClock(time, () => Promise.resolve());
const kindOf = (market: Market): string => `${market.sportName} ${market.marketType}`;

function add(results: Results, market: Market, stages: Map<Stage, Figures>): void {
  for (const [stage, figures] of stages) {
    const row = `${kindOf(market)}, ${stage}`;
    results.set(row, [...(results.get(row) ?? []), figures]);
  }
}

async function measureFile(path: string, results: Results, kinds: Set<string>): Promise<void> {
  const recording = await loadRecording(createReadStream(path), { name: path });
  for (const recorded of recording.markets) {
    if (recorded.depth === 'none' || recorded.lastPriceAt < recorded.market.startTime - BEFORE_OFF_MS) continue;
    const clock = clockAt(SOME_DAY);
    const replay = createReplay({ recordings: [{ ...recording, markets: [recorded] }], clock });
    const stages = await measure(replay, clock, recorded.market, () => replay.position().ended);
    if (stages.size > 0) kinds.add(kindOf(recorded.market));
    add(results, recorded.market, stages);
  }
}

async function measureGenerated(kind: string, results: Results): Promise<void> {
  for (let seed = 1; seed <= GENERATED_MARKETS; seed++) {
    const clock = clockAt(SOME_DAY);
    const day = createGeneratedDay({ clock, seed });
    const { market } =
      day.list().find((each) => kindOf(each.market) === kind && each.market.startTime > SOME_DAY + BEFORE_OFF_MS) ?? {};
    if (market) add(results, market, await measure(day, clock, market, () => false));
  }
}

function cell(markets: Figures[], figure: keyof Figures): string {
  const value = median(markets.map((figures) => figures[figure])) ?? 0;
  return value >= 10 ? Number(value.toPrecision(2)).toLocaleString('en-GB') : value.toFixed(1);
}

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '', 'recordings');
if (!process.argv[2] || !existsSync(folder)) {
  console.error('Usage: npm run calibration -- DIR, where DIR/recordings holds stream files.');
  process.exit(2);
}

const real: Results = new Map();
const generated: Results = new Map();
const kinds = new Set<string>();
for (const file of readdirSync(folder)) {
  await measureFile(join(folder, file), real, kinds).catch((error: unknown) => {
    if (!(error instanceof RecordingError)) throw error;
    console.error(`Skipped ${error.message}`);
  });
}
for (const kind of kinds) await measureGenerated(kind, generated);

console.log('Each cell is real / generated: the median across markets.\n');
console.log(`| Market | Recordings | ${FIGURES.join(' | ')} |\n|${'---|'.repeat(FIGURES.length + 2)}`);
for (const row of [...real.keys()].sort()) {
  const [recorded = [], made] = [real.get(row), generated.get(row)];
  const cells = FIGURES.map((figure) => `${cell(recorded, figure)} / ${made ? cell(made, figure) : '-'}`);
  console.log(`| ${row} | ${recorded.length} | ${cells.join(' | ')} |`);
}

const lines = join(folder, '..', 'line-market', 'bbl-line-markets.csv.gz');
if (existsSync(lines)) console.log(`\n${await runsLineTable(lines, SOME_DAY)}`);
