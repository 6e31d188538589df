const FIRST_RETRY_MS = 500;

/** The wait after this many failures in a row: none, then half a second, doubling up to a limit. */
export function backOffMs(failures: number, longestMs = 15_000): number {
  return failures <= 0 ? 0 : Math.min(longestMs, FIRST_RETRY_MS * 2 ** (failures - 1));
}
