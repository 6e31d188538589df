import type { Overflow } from '@greenbook/simulator';
import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { newId } from './ids.ts';

/** The file is deleted once open, so its space returns when the handle is collected or the app ends. */
function openNameless(): FileHandle {
  const file = new File(Paths.cache, `scratch-${newId()}`);
  file.create();
  const handle = file.open(FileMode.ReadWrite);
  file.delete();
  return handle;
}

/** Room on disk for what should not stay in memory. */
export function scratchFile(): Overflow | undefined {
  let opened: FileHandle | undefined;
  let end = 0;
  return (bytes) => {
    const handle = (opened ??= openNameless());
    const { length } = bytes;
    const start = end;
    end += length;
    handle.offset = start;
    handle.writeBytesSync(bytes);
    return readerOf(handle, start, length);
  };
}

// Made apart from the writer, whose scope would keep the bytes alive.
function readerOf(handle: FileHandle, start: number, length: number): () => Uint8Array {
  return () => {
    handle.offset = start;
    return handle.readBytesSync(length);
  };
}
