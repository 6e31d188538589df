/** The wait after this many failures in a row: none, then `firstMs`, doubling up to a limit. */
export function backOffMs(failures: number, longestMs = 15_000, firstMs = 500): number {
  return failures <= 0 ? 0 : Math.min(longestMs, firstMs * 2 ** (failures - 1));
}
