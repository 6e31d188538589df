import { RECORDING_LIMITS } from './limits.ts';

/** Less than this says too little about how well a file is packed. */
const SAMPLE_BYTES = 4 * 1024 * 1024;
/** Recorded streams pack to between a fifth and a twentieth. A better start is padding. */
const BEST_LIKELY_RATIO = 30;

export interface FileFacts {
  /** As it is stored. */
  size?: number;
  /** The last four bytes of a .gz, which state its unpacked size. */
  gzipTail?: Uint8Array;
}

/** Whether the part read so far shows that the whole will unpack to more than the limit. */
export function willPassLimit({ size, gzipTail: tail }: FileFacts, bytesRead: number, unpackedBytes: number): boolean {
  if (size === undefined || unpackedBytes < SAMPLE_BYTES) return false;
  const ratio = unpackedBytes / bytesRead;
  const stated = tail?.length === 4 ? new DataView(tail.buffer, tail.byteOffset).getUint32(0, true) : 0;
  // A .gz that is cut off ends in noise, so the figure counts only where the sample bears it out.
  if (stated > RECORDING_LIMITS.unpackedBytes && Math.abs(size * ratio - stated) < stated / 4) return true;
  const leastToCome = ((size - bytesRead) * Math.min(ratio, BEST_LIKELY_RATIO)) / 2;
  return unpackedBytes + leastToCome > RECORDING_LIMITS.unpackedBytes;
}
