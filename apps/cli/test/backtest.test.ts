import assert from 'node:assert/strict';
import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DAY, shortRace } from '../../../packages/backtest/test/recordings.ts';

const cwd = mkdtempSync(join(tmpdir(), 'greenbook-'));
after(() => rmSync(cwd, { recursive: true }));

function backtest(...args) {
  return new Promise((resolve) => {
    const main = join(import.meta.dirname, '../src/main.ts');
    execFile(process.execPath, [main, 'backtest', ...args], { cwd }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const figuresOf = ({ stdout }) => JSON.parse(stdout.trimEnd().split('\n').at(-1));

// Six days as Betfair packs them, with each market in its event's file too. The favourite wins on the last.
for (let day = 1; day <= 6; day++) {
  const folder = join(cwd, `PRO/2026/Jun/${day}/${day}00`);
  const race = gzipSync(shortRace(`1.${day}`, { off: DAY + day * 86_400_000, favouriteWins: day === 6 }));
  mkdirSync(folder, { recursive: true });
  for (const name of [`1.${day}.gz`, `${day}00.gz`]) writeFileSync(join(folder, name), race);
}
writeFileSync(join(cwd, 'PRO/2026/Jun/1/100/1.9.gz'), gzipSync('{"op":"mcm"'));
execFileSync('tar', ['-cf', 'data.tar', 'PRO'], { cwd });
execFileSync('tar', ['-czf', 'data.tgz', 'PRO'], { cwd });

test('a folder and its archives give the same figures on any number of cores, and name what was unread', async () => {
  const runs = await Promise.all([
    backtest('lay-favourite', 'PRO', '--json', '--jobs', '1', '--html', 'a.html', '--csv', 'a.csv'),
    backtest('lay-favourite', 'data.tar', '--json', '--jobs', '2'),
    backtest('lay-favourite', 'data.tgz', '--json', '--jobs', '2'),
  ]);
  for (const run of runs) {
    const { markets, messages, bets, profit, unread } = figuresOf(run);
    assert.deepEqual([run.code, markets, messages, bets, profit, unread.length], [0, 6, 12, 6, 5.4, 1]);
    assert.match(unread[0], /100.1\.9\.gz, line 1: /);
  }
  assert.match(readFileSync(join(cwd, 'a.html'), 'utf8'), /\+£5\.40[^]*<svg/);
  assert.equal(readFileSync(join(cwd, 'a.csv'), 'utf8').trim().split('\n').length, 7);
});

test('a sweep reports on the later days', async () => {
  const run = await backtest(
    'lay-favourite',
    'PRO',
    '--json',
    '--jobs',
    '1',
    '--set',
    'stake=4',
    '--sweep',
    'maxPrice=2, 5',
  );
  const { sweep, markets, profit } = figuresOf(run);
  assert.deepEqual([sweep.chosen, sweep.earlier.map((each) => each.profit), markets, profit], [5, [0, 15.2], 2, -4.4]);
});

test('a wrong strategy, number or path gets its cause, and nothing runs', async () => {
  writeFileSync(join(cwd, 'mine.json'), '{\r\n  "version": 1,\r\n  "name": 5,\r\n}');
  const mistakes = [
    [['mine.json', 'PRO'], /^mine.json, line 3, name: Use a name in quotes.\n$/],
    [['scalp', 'PRO', '--set', 'stake=2,5'], /--set takes one number/],
    [['scalp', 'nowhere'], /^There is no file or folder nowhere.\n$/],
  ];
  for (const [args, message] of mistakes) {
    const { code, stdout, stderr } = await backtest(...args);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, message);
  }
});
