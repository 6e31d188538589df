import { loadRecording } from '../../src/index.ts';

export const OFF = Date.UTC(2021, 5, 1, 15);
export const MINUTE = 60_000;

export const change = (pt, id, rest) => JSON.stringify({ op: 'mcm', pt, mc: [{ id, ...rest }] });

export function definition(more = {}, statuses = ['ACTIVE', 'ACTIVE']) {
  const runners = statuses.map((status, index) => ({ id: 11 + index, status, sortPriority: index + 1 }));
  const marketTime = new Date(OFF).toISOString();
  return { marketDefinition: { status: 'OPEN', marketType: 'WIN', eventTypeId: '7', marketTime, runners, ...more } };
}

/** A race from an hour before the off. Each second's size on offer is the count of seconds so far. */
export function race(id = '1.100', seconds = 3660) {
  const start = OFF - 60 * MINUTE;
  const prices = Array.from({ length: seconds }, (_, i) =>
    change(start + (i + 1) * 1000, id, {
      rc: [{ id: 11, atb: [[3, i + 1]], trd: [[3 + (i % 5) * 0.05, 2 * i + 2]], ltp: 3 }],
    }),
  );
  return [
    change(start, id, { img: true, ...definition(), rc: [{ id: 12, atl: [[1.5, 7.77]], bdatb: [[0, 1.4, 2]] }] }),
    ...prices,
    change(start + (seconds + 1) * 1000, id, definition({ status: 'CLOSED' }, ['WINNER', 'LOSER'])),
  ];
}

export const fileOf = (lines) => Buffer.from(`${lines.join('\n')}\n`);

export function load(bytes, { piece = 4096, ...options } = {}) {
  async function* chunks() {
    for (let at = 0; at < bytes.length; at += piece) yield bytes.subarray(at, at + piece);
  }
  return loadRecording(chunks(), { name: 'race', ...options });
}
