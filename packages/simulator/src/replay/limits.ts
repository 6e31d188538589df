const MEGABYTE = 1024 * 1024;

export const RECORDING_LIMITS = {
  unpackedBytes: 128 * MEGABYTE,
  lineLength: 8 * MEGABYTE,
  markets: 2000,
  files: 10_000,
  /** Of an archive that is only listed, to pick from. */
  listedFiles: 500_000,
  /** A zip of a tar of .bz2 files is three. */
  nesting: 4,
} as const;

export function inMegabytes(bytes: number): string {
  return `${Math.round((10 * bytes) / MEGABYTE) / 10} MB`;
}
