import { runningProfit } from '@greenbook/domain';
import { parse } from 'papaparse';
import { betsCsv, marketsCsv } from './history-csv.ts';
import { byDay, bySport } from './results.ts';

const NOON = new Date(2026, 5, 1, 12).getTime();

function result(fields) {
  const names = { marketName: 'Match Odds', eventName: 'Home v Away', sportId: '1', sportName: 'Soccer' };
  return { ...names, marketId: '1.10', settledAt: NOON, betCount: 1, profit: 0, commission: 0, ...fields };
}

test('a day runs from midnight to midnight on the device, and totals are after commission', () => {
  const midnight = new Date(2026, 5, 1).getTime();
  const results = [
    result({ profit: 1000, commission: 50, betCount: 3 }),
    result({ settledAt: midnight, profit: -200, sportId: '7' }),
    result({ settledAt: midnight - 1, profit: 2000, commission: 100, sportId: '7' }),
  ];
  expect(byDay(results).map(({ id, net, bets }) => [new Date(Number(id)).getDate(), net, bets])).toEqual([
    [1, 750, 4],
    [31, 1900, 1],
  ]);
  expect(bySport(results).map(({ id, net }) => [id, net])).toEqual([
    ['7', 1700],
    ['1', 950],
  ]);
});

test('the running profit of a long history is short, and keeps its peak, trough and end', () => {
  const spikes = { 1234: 900_000, 1235: -900_000, 40_001: -700_000, 40_002: 700_000 };
  const oldestFirst = Array.from({ length: 50_000 }, (_, index) => spikes[index] ?? 1);
  const points = runningProfit(oldestFirst, 150);
  const nets = points.map(({ net }) => net);
  expect(points.length).toBeLessThanOrEqual(451);
  expect([Math.max(...nets), Math.min(...nets)]).toEqual([901_234, 39_999 - 700_000]);
  expect(points.at(-1)).toEqual({ markets: 50_000, net: 49_996 });
});

test.each(['=1+1', '+44 Club', '-x', '@home', ' =1', '\t=1', '=a\nb', '2 - 1'])(
  'the name %j stays text in a spreadsheet',
  (name) => {
    const market = result({ eventName: name, marketName: name, sportName: name, profit: -1050 });
    const bet = {
      betId: '7',
      runnerName: name,
      handicap: -0.5,
      side: 'LAY',
      price: 305,
      size: 512,
      profit: -1050,
      placedAt: NOON,
    };
    const [marketRow] = parse(marketsCsv([market], 'GBP'), { header: true, delimiter: ',' }).data;
    const [betRow] = parse(betsCsv([{ result: market, bets: [bet] }], 'GBP'), { header: true, delimiter: ',' }).data;
    expect([marketRow.Event, marketRow.Market, marketRow.Sport, betRow.Runner]).toEqual(Array(4).fill(`'${name}`));
    expect([marketRow['Profit after commission'], betRow.Handicap, betRow.Price]).toEqual(['-10.5', '-0.5', '3.05']);
  },
);

test('an ordinary name is exported as it is', () => {
  const eventName = 'München "II", 1860 v St. Pauli';
  const [row] = parse(marketsCsv([result({ eventName, startTime: new Date(2026, 5, 1, 10).getTime() })], 'EUR'), {
    header: true,
    delimiter: ',',
  }).data;
  expect(row).toMatchObject({
    Settled: '2026-06-01 12:00:00',
    Event: eventName,
    'Market id': '1.10',
    Currency: 'EUR',
    Start: '2026-06-01 10:00:00',
  });
});
