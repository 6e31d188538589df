import { packTar } from 'modern-tar';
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

export const LINES = race('1.100', 3);
export const PLAIN = fileOf(LINES);
/** PLAIN through the bzip2 command, since Node has no encoder. */
export const BZ2 = Buffer.from(
  'QlpoOTFBWSZTWeFD45cAAcVfgBAQEAd/kC4l3Zo/r98qMAGZbWwCUSTT9KNA0DQxAAHlAASSap5JoAAABoAAAFSSJplT9JPU9TTJobTKDQ09TT01HlMOkdqzWt18Ivm52/Kq7IeMfdT0iyuMXDlHMunlxrRSnAaVefozHdJ0iVJLRaLQUqqFSVxqRUWdQpyg4ClRGYVkl1JrXZKrzaSEiJBLS4jsydDBaGnerNToGCYmVA0hiLkBpi69642Z3xhiOCos0WYy7Sp6oyjCYMki7qd3aEUWUTlIgiCIzjSsOJEiRBCRuNWkgQhydFMRoOs3Yme6SBG6FkcYx5YEYZJygChIbZOzu7/jqu762o01wTx6jWiro/xUco2KF0/N79OdOLo8nNM3gxtE3K5tbqMVItfPOKDXOjBZrZrNEUcTCMZyNELT8F50TFYv0Mk1LI64wXFGpmmRqV/ZjN9yXmMzTJRsPnI/jpGTam94WN1b5a3/F3JFOFCQ4UPjlw==',
  'base64',
);

export const tar = (files) =>
  packTar(Object.entries(files).map(([name, body]) => ({ header: { name, size: body.length }, body })));

/** `read` counts the bytes that were asked for. */
export function onDisk(bytes, name = 'data.tar') {
  const file = {
    name,
    size: bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      file.bytesRead += length;
      return bytes.subarray(offset, offset + length);
    },
  };
  return file;
}
