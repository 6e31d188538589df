import assert from 'node:assert/strict';
import { test } from 'node:test';
import { betsCsv, marketsCsv, ReportBuilder, reportHtml, verdictOf } from '../src/index.ts';
import { DAY, template } from './recordings.ts';

const strategy = template('lay-favourite');
const trade = (profit, fields) => ({
  betCount: 1,
  matchedCount: 1,
  profit,
  commission: 0,
  worst: 0,
  best: 0,
  ...fields,
});

/** A market a day. */
function marketsOf(trades) {
  const names = { eventName: 'Fenwick', marketName: 'Win', messages: 1, settled: true, hasOffers: true };
  return trades.map((each, day) => ({
    ...names,
    marketId: `1.${day}`,
    startTime: DAY + day * 86_400_000,
    trades: [each].flat(),
  }));
}

function reportOn(markets, strategies = [strategy], sweep = undefined) {
  const builder = new ReportBuilder();
  for (const market of markets) builder.add({ markets: [market], filteredOut: 0, messages: 1, unread: [] });
  return builder.report(strategies, sweep);
}

test('the figures follow the order of the starts, and count each market once', () => {
  const markets = marketsOf([
    trade(1000, { commission: 50 }),
    trade(-300),
    trade(-400),
    null,
    trade(200),
    trade(0, { matchedCount: 0 }),
  ]);
  const cutShort = { ...markets[1], settled: false, messages: 9, trades: [trade(0)] };
  const limited = [{ ...strategy, limits: { perMarket: null, lossBudget: 5 } }];
  const report = reportOn([...markets, cutShort], limited);
  const { profit, drawdown, strikeRate, traded, bets, budgetSpentAt } = report;
  assert.deepEqual(
    [profit, drawdown, strikeRate, traded, bets, report.markets, budgetSpentAt],
    [450, 700, 0.5, 4, 5, 6, null],
  );
  assert.deepEqual(reportOn([cutShort, ...markets.reverse()], limited), report);
  assert.equal(reportOn(marketsOf([trade(-300), trade(-200), trade(900)]), limited).budgetSpentAt, DAY + 86_400_000);
});

test("the interval is Student's", () => {
  // The mean is 3 and its standard error 0.7071, and t is 2.776 with four degrees of freedom.
  assert.deepEqual(reportOn(marketsOf([100, 200, 300, 400, 500].map((each) => trade(each)))).interval, [518, 2482]);
});

test('fair bets are seldom called more than luck, at short odds or long, and a real edge is', () => {
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const lays = (odds, chance) => {
    const worst = -100 * (odds - 1);
    return reportOn(
      marketsOf(Array.from({ length: 60 }, () => trade(random() < chance ? worst : 100, { worst, best: 100 }))),
    );
  };
  for (const odds of [2, 10, 100]) {
    const fooled = Array.from({ length: 200 }, () => lays(odds, 1 / odds)).filter(({ mayBeLuck }) => !mayBeLuck);
    assert.ok(fooled.length <= 14, `${fooled.length} of 200 at ${odds}`);
  }
  assert.match(verdictOf(lays(2, 0.2)), /profit is unlikely to be luck/);
});

test('a sweep chooses on the earlier markets, and reports the later ones though another value did better there', () => {
  const days = Array.from({ length: 10 }, (_, day) => (day < 7 ? [trade(10), trade(20)] : [trade(500), trade(-30)]));
  const sweep = { parameter: 'seconds', values: [30, 60] };
  const report = reportOn(marketsOf(days), [strategy, strategy], sweep);
  assert.deepEqual([report.sweep.chosen, report.sweep.earlier.map(({ profit }) => profit)], [60, [70, 140]]);
  assert.deepEqual([report.profit, report.markets], [-90, 3]);
  assert.throws(() => reportOn(marketsOf(days.slice(0, 1)), [strategy, strategy], sweep), /two different starts/);
});

test('names stay text in the page and in a spreadsheet', () => {
  const name = '=1+1<script>alert(1)</script>';
  const bet = {
    sentAt: DAY,
    rule: name,
    runnerName: name,
    price: 200,
    size: 200,
    sizeMatched: 0,
    averagePriceMatched: 0,
    profit: 0,
  };
  const markets = marketsOf([trade(-250, { bets: [bet] })]).map((market) => ({ ...market, eventName: name }));
  const report = { ...reportOn(markets, [{ ...strategy, name }]), unread: [name] };
  assert.doesNotMatch(reportHtml(report), /<script|https?:/);
  assert.match(reportHtml(report), /<svg[^]*&lt;script&gt;/);
  for (const csv of [marketsCsv(report), betsCsv(report)]) assert.doesNotMatch(csv, /,"?=/);
  assert.match(marketsCsv(report), /,-2.5,0,-2.5\r\n$/);
});
