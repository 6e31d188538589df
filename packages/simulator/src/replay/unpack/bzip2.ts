// @ts-expect-error The package has no types.
import seekBzip from '@openpgp/seek-bzip';
import { type Faults, fill, type Pull } from './bytes.ts';

interface Input {
  read(into: Uint8Array): number;
  seek(byte: number): void;
  readByte(): number;
}

const { decodeBlock } = seekBzip as {
  decodeBlock(this: void, input: Input, startBit: number, output: { writeByte(byte: number): void }): void;
};

/** The decoder cannot wait for input, so it is always given more than a packed block can fill. */
const LARGEST_BLOCK = 1_000_000;
const PIECE = 65_536;
const HEADER_BYTES = 4;
/** Each block starts with the first, and a stream ends with the second and a checksum. Neither keeps to whole bytes. */
const BLOCK_MARK = 0x3141_5926_5359;
const END_MARK = 0x1772_4538_5090;
const MARK_BITS = 48;
const CHECKSUM_BITS = 32;

function markAt(bytes: Uint8Array, bit: number): number {
  let mark = 0;
  for (let at = bit; at < bit + MARK_BITS; at++) mark = 2 * mark + (((bytes[at >> 3] ?? 0) >> (7 - (at & 7))) & 1);
  return mark;
}

/** A block at a time, so that memory stays small and the screen can draw between blocks. */
export function bunzip(packed: Pull, faults: Faults): Pull {
  let made: Uint8Array[] = [];
  let input: Uint8Array = new Uint8Array(0);
  /** Undefined between streams: a file may be several, end to end. */
  let header: Uint8Array | undefined;
  let bit = 0;
  let ranOut = false;

  function need(bytes: number): void {
    if (bytes <= input.length) return;
    ranOut = true;
    throw new RangeError('The bytes ran out.');
  }

  /** Gives the number of bytes that the block reached into. */
  function decode(start: Uint8Array): number {
    const pieces: Uint8Array[] = [];
    let at = 0;
    let piece = new Uint8Array(PIECE);
    let length = 0;
    const source: Input = {
      read(into) {
        into.set(start);
        return start.length;
      },
      seek: (byte) => void (at = byte),
      readByte() {
        need(at + 1);
        return input[at++] as number;
      },
    };
    decodeBlock(source, bit, {
      writeByte(byte) {
        piece[length++] = byte;
        if (length < PIECE) return;
        pieces.push(piece);
        piece = new Uint8Array(PIECE);
        length = 0;
      },
    });
    made = length > 0 ? [...pieces, piece.subarray(0, length)] : pieces;
    return at;
  }

  function step(): void {
    if (!header) {
      header = input.slice(0, HEADER_BYTES);
      bit = 8 * HEADER_BYTES;
    }
    if (markAt(input, bit) === END_MARK) {
      bit = 8 * Math.ceil((bit + MARK_BITS + CHECKSUM_BITS) / 8);
      header = undefined;
      need(bit / 8);
      return;
    }
    const end = decode(header);
    need(end + MARK_BITS / 8);
    for (bit = 8 * end; ![BLOCK_MARK, END_MARK].includes(markAt(input, bit)); bit--) {
      if (bit === 8 * (end - 1)) throw new Error('No mark follows the block.');
    }
  }

  return async () => {
    while (made.length === 0 && !ranOut) {
      input = await fill(input.subarray(bit >> 3), packed, LARGEST_BLOCK);
      bit &= 7;
      if (input.length === 0 && !header) break;
      try {
        step();
      } catch {
        if (!ranOut) throw faults.damaged();
        faults.cutOff();
      }
    }
    return made.shift();
  };
}
