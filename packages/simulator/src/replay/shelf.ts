import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Packing takes longer than the rest of loading, so a file of the usual size is spared it. */
const PLAIN_LENGTH = 16 * 1024 * 1024;

/** Text as it is, or deflated. */
export type Shelved = string | Uint8Array;

/** Keeps a recording's text, packing all that comes after the first part. */
export class Shelf {
  private room: number;

  constructor(room = PLAIN_LENGTH) {
    this.room = room;
  }

  keep(text: string): Shelved {
    this.room -= text.length;
    return this.room >= 0 ? text : deflateSync(strToU8(text), { level: 1, mem: 2 });
  }
}

export function textOf(shelved: Shelved): string {
  return typeof shelved === 'string' ? shelved : strFromU8(inflateSync(shelved));
}
