import { open, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { RecordingFile } from '../src/replay/archive.ts';
import { RecordingError } from '../src/replay/recording-error.ts';

/** Lends a file on disk to the replay reader, and closes it afterwards. */
export async function withDiskFile<T>(path: string, use: (file: RecordingFile) => Promise<T>): Promise<T> {
  const facts = await stat(path).catch(() => undefined);
  if (!facts?.isFile()) throw new RecordingError(path, 'There is no such file.');
  const handle = await open(path);
  try {
    return await use({
      name: basename(path),
      size: facts.size,
      async read(position, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), { position });
        return buffer.subarray(0, bytesRead);
      },
    });
  } finally {
    await handle.close();
  }
}
