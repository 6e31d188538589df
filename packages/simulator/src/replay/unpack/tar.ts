import { createTarDecoder } from 'modern-tar';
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
