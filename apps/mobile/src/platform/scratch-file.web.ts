import type { Overflow } from '@greenbook/simulator';

/** A page cannot read a file without waiting. */
export function scratchFile(): Overflow | undefined {
  return undefined;
}
