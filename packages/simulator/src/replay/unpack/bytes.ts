/** Gives the next bytes, and undefined from the end on. Nothing is read or unpacked until it is asked for. */
export type Pull = () => Promise<Uint8Array | undefined>;

/** A file in an archive. Read it to its end before asking for the next. */
export interface Member {
  name: string;
  /** Where the archive states it. */
  size: number | undefined;
  pull: Pull;
}

/** How an unpacker reports bad bytes. */
export interface Faults {
  /** The bytes ended early. What came before is good. */
  cutOff(): void;
  damaged(cause?: string): Error;
}

function concat(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** `held` and what follows it: at least `length` bytes, unless the end comes first. */
export async function fill(held: Uint8Array, pull: Pull, length: number): Promise<Uint8Array> {
  const parts = [held];
  for (let total = held.length; total < length; ) {
    const part = await pull();
    if (!part) break;
    parts.push(part);
    total += part.length;
  }
  return parts.length === 1 ? held : concat(parts);
}

/** `first` and then the rest, in pieces no longer than `most`. */
export function inPieces(pull: Pull, most: number, first: Uint8Array = new Uint8Array(0)): Pull {
  let held = first;
  return async () => {
    while (held.length === 0) {
      const next = await pull();
      if (!next) return undefined;
      held = next;
    }
    const piece = held.subarray(0, most);
    held = held.subarray(most);
    return piece;
  };
}

export async function drain(pull: Pull): Promise<void> {
  while (await pull());
}
