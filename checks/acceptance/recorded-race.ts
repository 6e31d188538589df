const OFF = Date.UTC(2021, 5, 1, 15);
export const MARKET_ID = '1.100';

function line(secondsAfterOff: number, change: object): string {
  return JSON.stringify({ op: 'mcm', pt: OFF + secondsAfterOff * 1000, mc: [{ id: MARKET_ID, ...change }] });
}

function definition(status: string, statuses: string[]): object {
  const runners = ['Paper Kite', 'Slow Tide'].map((name, index) => ({
    id: 101 + index,
    name,
    status: statuses[index],
  }));
  const names = { name: '5f Hcap', eventName: 'Fenwick 1st Jun', marketType: 'WIN', eventTypeId: '7' };
  return {
    marketDefinition: { ...names, status, runners, marketBaseRate: 5, marketTime: new Date(OFF).toISOString() },
  };
}

/** Prices each second from ten minutes before the off to four before, and then the result. */
export const RACE = [
  line(-600, definition('OPEN', ['ACTIVE', 'ACTIVE'])),
  ...Array.from({ length: 360 }, (_, second) =>
    line(second - 600, { rc: [{ id: 101, atb: [[3, 100 + second]], atl: [[3.05, 80]] }] }),
  ),
  line(60, definition('CLOSED', ['WINNER', 'LOSER'])),
];
