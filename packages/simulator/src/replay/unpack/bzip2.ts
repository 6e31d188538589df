// @ts-expect-error The package's block decoder has no types. Its typed front door needs Node's streams and Buffer.
import untyped from 'unbzip2-stream/lib/bzip2.js';
import { type Faults, fill, type Pull } from './bytes.ts';

/** Gives the next bits as a number. Null skips to the next whole byte. */
type Bits = (count: number | null) => number;

interface BlockDecoder {
  /** Gives the block size, in hundreds of thousands of bytes. */
  header(bits: Bits): number;
  /** Gives the running checksum, or null at the end of a stream. */
  decompress(bits: Bits, write: (byte: number) => void, work: Int32Array, size: number, sum: number): number | null;
}

/** The decoder cannot wait for input, so it is always given more than a packed block can fill. */
const LARGEST_BLOCK = 1_000_000;
const PIECE = 65_536;
/** 3.6 MB, so shared: it holds nothing from one block to the next, and an archive may have thousands of files. */
let work: Int32Array | undefined;

export function bunzip(packed: Pull, faults: Faults): Pull {
  // It keeps its tables on `this`.
  const decoder = Object.create(untyped as object) as BlockDecoder;
  const made: Uint8Array[] = [];
  let input: Uint8Array = new Uint8Array(0);
  let at = 0;
  let spare = 0;
  let spareCount = 0;
  let blockSize = 0;
  let checksum: number | null = null;
  let cutOff = false;

  const bits: Bits = (count) => {
    if (count === null) return (spareCount = 0);
    if (count > 24) return (bits(count - 16) << 16) | bits(16);
    while (spareCount < count) {
      if (at === input.length) {
        cutOff = true;
        throw new RangeError('The bytes ran out.');
      }
      spare = (spare << 8) | (input[at++] as number);
      spareCount += 8;
    }
    spareCount -= count;
    return (spare >>> spareCount) & ((1 << count) - 1);
  };

  function decodeBlock(): void {
    if (checksum === null) {
      blockSize = 100_000 * decoder.header(bits);
      checksum = 0;
    }
    let piece = new Uint8Array(PIECE);
    let length = 0;
    const write = (byte: number): void => {
      piece[length++] = byte;
      if (length < PIECE) return;
      made.push(piece);
      piece = new Uint8Array(PIECE);
      length = 0;
    };
    checksum = decoder.decompress(bits, write, (work ??= new Int32Array(900_000)), blockSize, checksum);
    if (length > 0) made.push(piece.subarray(0, length));
  }

  return async () => {
    while (made.length === 0 && !cutOff) {
      input = await fill(input.subarray(at), packed, LARGEST_BLOCK);
      at = 0;
      if (input.length === 0 && checksum === null) break;
      try {
        decodeBlock();
      } catch {
        if (!cutOff) throw faults.damaged();
        faults.cutOff();
      }
    }
    return made.shift();
  };
}
