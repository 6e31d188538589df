import type { PackedFile } from '@greenbook/simulator';

/** Bytes as a file that can be read once. */
export function memoryFile(name: string, bytes: Uint8Array): PackedFile {
  const pieces = [bytes];
  return { name, size: bytes.length, pull: () => Promise.resolve(pieces.pop()) };
}
