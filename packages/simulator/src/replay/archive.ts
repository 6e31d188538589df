import { RECORDING_LIMITS } from './limits.ts';
import { RecordingError } from './recording-error.ts';
import type { Member, Pull } from './unpack/bytes.ts';
import { tarEntryAt } from './unpack/tar.ts';
import { FINDER_FILE, formatOf, HEAD_BYTES, NO_TOTALS, unpack } from './unpack/unpack.ts';

/** A file that can be read at any place. */
export interface RecordingFile {
  name: string;
  /** In bytes. */
  size: number;
  /** Gives fewer bytes than were asked for only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** One file of an archive, still packed. It is plain data, so workers can share a list out. */
export interface ArchiveEntry {
  index: number;
  /** Inside the archive. Empty for a file that is no archive, which is its own only entry. */
  path: string;
  size: number;
  /** Known in a plain tar. Any other archive has to be read through to reach the entry. */
  offset?: number;
}

export interface ArchiveList {
  entries: ArchiveEntry[];
  /** The archive is cut off or damaged after these entries. */
  incomplete: boolean;
}

/** The work waits for it, so it can let a screen draw; if it throws, the work stops with that error. */
export type OnBytesRead = (bytesRead: number) => void | Promise<void>;

const READ_BYTES = 65_536;
const INNER_ARCHIVE = /\.(zip|tgz|tbz2?|tar(\.gz|\.bz2)?)$/i;
/** Thrown to end a walk early. */
const ENOUGH = new Error('The rest is not needed.');

function stopQuietly(error: unknown): void {
  if (error !== ENOUGH) throw error;
}

export function bytesOf(file: RecordingFile, from = 0, size = file.size, onRead?: OnBytesRead): Pull {
  let at = from;
  return async () => {
    if (at >= from + size) return undefined;
    const bytes = await file.read(at, Math.min(READ_BYTES, from + size - at));
    at += bytes.length;
    await onRead?.(at);
    return bytes.length > 0 ? bytes : undefined;
  };
}

/** The headers of small files lie close together, and each read of a phone's or a browser's file is slow. */
function readingAhead(file: RecordingFile, onRead?: OnBytesRead): RecordingFile['read'] {
  let held: Uint8Array = new Uint8Array(0);
  let heldAt = 0;
  return async (offset, length) => {
    if (offset < heldAt || offset + length > heldAt + held.length) {
      held = await file.read(offset, Math.max(length, READ_BYTES));
      heldAt = offset;
      await onRead?.(Math.min(offset, file.size));
    }
    return held.subarray(offset - heldAt, offset - heldAt + length);
  };
}

/** Reads a packed archive from its start. Resolves with whether it is cut off. */
async function readThrough(
  file: RecordingFile,
  visit: (member: Member) => Promise<void>,
  onRead?: OnBytesRead,
): Promise<boolean> {
  let cutOff = false;
  await unpack(
    { name: file.name, size: file.size, pull: bytesOf(file, 0, file.size, onRead) },
    {
      async onMember(member) {
        if (INNER_ARCHIVE.test(member.name)) return false;
        await visit(member);
        return true;
      },
      onFile: (name) => (name === file.name ? Promise.reject(ENOUGH) : Promise.resolve()),
      onCutOff: () => void (cutOff = true),
    },
    NO_TOTALS,
  ).catch(stopQuietly);
  return cutOff;
}

/** Lists an archive of any size without unpacking its files. Of a plain tar, only the headers are read. */
export async function listArchive(file: RecordingFile, onRead?: OnBytesRead): Promise<ArchiveList> {
  const entries: ArchiveEntry[] = [];
  let index = 0;
  function note(path: string, size: number, offset?: number): void {
    if (size > 0 && !FINDER_FILE.test(path)) entries.push({ index, path, size, offset });
    if (++index <= RECORDING_LIMITS.listedFiles) return;
    throw new RecordingError(file.name, `it holds more than the limit of ${RECORDING_LIMITS.listedFiles} files.`);
  }

  let incomplete: boolean;
  if (formatOf(await file.read(0, HEAD_BYTES)) === 'tar') {
    const read = readingAhead(file, onRead);
    let entry = await tarEntryAt(read, 0);
    while (typeof entry === 'object' && entry.offset + entry.size <= file.size) {
      note(entry.name, entry.size, entry.offset);
      entry = await tarEntryAt(read, entry.next);
    }
    incomplete = entry !== 'end';
  } else {
    incomplete = await readThrough(
      file,
      async ({ name, pull }) => {
        let size = 0;
        for (let bytes = await pull(); bytes; bytes = await pull()) size += bytes.length;
        note(name.slice(file.name.length + 1), size);
      },
      onRead,
    );
  }
  if (entries.length > 0) return { entries, incomplete };
  return { entries: [{ index: 0, path: '', size: file.size, offset: 0 }], incomplete: false };
}

/** Visits these entries of `listArchive` in the archive's order, in one pass. The others are never unpacked. */
export async function visitEntries(
  file: RecordingFile,
  entries: readonly ArchiveEntry[],
  visit: (member: Member, entry: ArchiveEntry) => Promise<void>,
  onPassingOver?: OnBytesRead,
): Promise<void> {
  const waiting = [...entries].sort((a, b) => b.index - a.index);
  for (let entry = waiting.at(-1); entry?.offset !== undefined; entry = waiting.at(-1)) {
    waiting.pop();
    const { path, size, offset } = entry;
    await visit({ name: path ? `${file.name}/${path}` : file.name, size, pull: bytesOf(file, offset, size) }, entry);
  }
  if (waiting.length === 0) return;
  let index = 0;
  await readThrough(
    file,
    async (member) => {
      if (waiting.at(-1)?.index === index++) await visit(member, waiting.pop() as ArchiveEntry);
      if (waiting.length === 0) throw ENOUGH;
    },
    onPassingOver,
  );
}
