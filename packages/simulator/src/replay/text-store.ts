import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** A file of the usual size is kept as it is. */
const PLAIN_LENGTH = 16 * 1024 * 1024;

/** Puts bytes away, and gives the means to fetch them. */
export type Overflow = (bytes: Uint8Array) => () => Uint8Array;

export type StoredText = string | (() => Uint8Array);

/** Quick enough only under a JIT. */
const deflated: Overflow = (bytes) => inflateSync.bind(undefined, deflateSync(bytes, { level: 1 }), undefined);

/** Keeps a recording's text: the first part in memory, and the rest in the overflow. */
export class TextStore {
  private readonly overflow: Overflow;
  private room: number;

  constructor(overflow = deflated, room = PLAIN_LENGTH) {
    this.overflow = overflow;
    this.room = room;
  }

  keep(text: string): StoredText {
    this.room -= text.length;
    return this.room >= 0 ? text : this.overflow(strToU8(text));
  }
}

export function textOf(stored: StoredText): string {
  return typeof stored === 'string' ? stored : strFromU8(stored());
}
