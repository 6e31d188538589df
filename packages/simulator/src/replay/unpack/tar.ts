import { createTarDecoder, type TarHeader, unpackTar } from 'modern-tar';
import type { Faults, Member, Pull } from './bytes.ts';

export async function untar(packed: Pull, faults: Faults, visit: (member: Member) => Promise<void>): Promise<void> {
  let sourceFailure: unknown;
  const source = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const bytes = await packed().catch((error: unknown) => {
        sourceFailure = error;
        throw error;
      });
      if (bytes) controller.enqueue(bytes);
      else controller.close();
    },
  });
  const fail = (error: unknown): never => {
    throw error === sourceFailure ? error : faults.damaged();
  };
  const entries = source.pipeThrough(createTarDecoder()).getReader();

  try {
    for (;;) {
      const { value: entry } = await entries.read().catch(fail);
      if (!entry) return;
      const { name, size } = entry.header;
      const body = entry.body.getReader();
      let missing = size;
      const pull: Pull = async () => {
        const { value: bytes } = await body.read().catch(fail);
        if (bytes) missing -= bytes.length;
        else if (missing > 0) faults.cutOff();
        return bytes;
      };
      await visit({ name, size, pull });
    }
  } finally {
    // It rejects if the stream has failed, which has been reported already.
    await entries.cancel().catch(() => undefined);
  }
}

const BLOCK = 512;
/** A long name, or extended attributes, come in blocks of their own before an entry's header. */
const LONGEST_HEADER = 32 * BLOCK;

export interface TarEntry {
  name: string;
  size: number;
  /** Where its bytes start. */
  offset: number;
  /** Where the next entry does. */
  next: number;
}

/** Reads the header at an offset, and not the entry. Undefined at the archive's end, or where there is no header. */
export async function tarEntryAt(
  read: (offset: number, length: number) => Promise<Uint8Array>,
  at: number,
): Promise<TarEntry | 'end' | undefined> {
  for (let length = BLOCK; length <= LONGEST_HEADER; length += BLOCK) {
    const bytes = await read(at, length);
    if (length === BLOCK && bytes.every((byte) => byte === 0)) return 'end';
    if (bytes.length < length) break;
    const headers: TarHeader[] = [];
    await unpackTar(bytes, { filter: (header) => headers.push(header) < 0 }).catch(() => undefined);
    if (!headers[0]) continue;
    const { name, size } = headers[0];
    if (!(size >= 0)) break;
    return { name, size, offset: at + length, next: at + length + BLOCK * Math.ceil(size / BLOCK) };
  }
  return undefined;
}
