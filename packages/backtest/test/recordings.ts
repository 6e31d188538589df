import { SPORT } from '@greenbook/domain';
import { generatedMarkets } from '@greenbook/simulator';
import { findTemplate } from '@greenbook/strategy';

export const DAY = Date.UTC(2026, 5, 1, 12);

export const template = (id) => findTemplate(id).strategy;

export function fileOf(content, name = 'file', piece = Infinity) {
  let rest = Buffer.from(content);
  return {
    name,
    size: rest.length,
    async pull() {
      const bytes = rest.subarray(0, piece);
      rest = rest.subarray(bytes.length);
      return bytes.length > 0 ? bytes : undefined;
    },
  };
}

/** A generated horse race, from six minutes before the off. */
export async function generatedRace(index = 0) {
  const isRace = ({ market }) => market.sportId === SPORT.horseRacing && market.marketType === 'WIN';
  const { pull } = generatedMarkets(3, DAY, DAY + 3_600_000)
    .filter(isRace)
    [index].record(360_000);
  const pieces = [];
  for (let bytes = await pull(); bytes; bytes = await pull()) pieces.push(bytes);
  return Buffer.concat(pieces).toString();
}

/** A race of two, whose favourite is 3.0 to back and 3.05 to lay until `changes`, and which the favourite may win. */
export function shortRace(
  id,
  { off = DAY, favouriteWins = false, name = 'Fenwick', changes = [], offers = true } = {},
) {
  const line = (seconds, change) => JSON.stringify({ op: 'mcm', pt: off + seconds * 1000, mc: [{ id, ...change }] });
  const define = (status, statuses) => ({
    marketDefinition: {
      ...{ status, eventName: name, marketType: 'WIN', eventTypeId: '7', marketBaseRate: 5 },
      marketTime: new Date(off).toISOString(),
      runners: statuses.map((each, index) => ({ id: index + 1, status: each })),
    },
  });
  const prices = offers ? { atb: [[3, 100]], atl: [[3.05, 100]] } : { ltp: 3 };
  return [
    line(-7200, { ...define('OPEN', ['ACTIVE', 'ACTIVE']), rc: [{ id: 1, ...prices }] }),
    ...changes.map(([seconds, change]) => line(seconds, { rc: [{ id: 1, ...change }] })),
    line(100, define('CLOSED', favouriteWins ? ['WINNER', 'LOSER'] : ['LOSER', 'WINNER'])),
  ].join('\n');
}
