import { readdir, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { type ArchiveEntry, daysOf, listArchive, RecordingError } from '@greenbook/simulator';
import { withDiskFile } from '@greenbook/simulator/node';

/** Some entries of one file, for one worker. */
export interface Job {
  path: string;
  entries: ArchiveEntry[];
}

export interface Work {
  jobs: Job[];
  unread: string[];
}

/** An archive under another name is still read, but on one core. Looking inside every file would unpack it twice. */
const ARCHIVE = /\.(zip|tgz|tbz2?|tar(\.gz|\.bz2)?)$/i;

/** Without the event files of Betfair's downloads, which repeat the markets beside them. */
const withoutRepeats = (entries: ArchiveEntry[]): ArchiveEntry[] => daysOf(entries).flatMap((day) => day.entries);

async function filesAt(path: string): Promise<string[]> {
  const facts = await stat(path).catch(() => undefined);
  if (!facts) throw new Error(`There is no file or folder ${path}.`);
  if (!facts.isDirectory()) return [path];
  const found = await readdir(path, { recursive: true, withFileTypes: true });
  const files = found.filter((each) => !each.isDirectory() && !each.name.startsWith('.'));
  if (files.length === 0) throw new Error(`The folder ${path} holds no files.`);
  const paths = files.map(({ parentPath, name }) => join(parentPath, name)).sort();
  const entries = paths.map((each, index) => ({ index, path: each.replaceAll('\\', '/'), size: 0 }));
  return withoutRepeats(entries).map(({ index }) => paths[index] as string);
}

/** An archive that has to be read through is read once by each worker, which takes its share of the entries. */
function share(path: string, entries: ArchiveEntry[], workers: number): Job[] {
  if (entries.every(({ offset }) => offset !== undefined)) return entries.map((entry) => ({ path, entries: [entry] }));
  const shares = Math.min(workers, entries.length);
  return Array.from({ length: shares }, (_, turn) => ({
    path,
    entries: entries.filter((_entry, place) => place % shares === turn),
  }));
}

/** What a worker or the listing says of a file that it cannot open. Any other error is ours, and is thrown on. */
export function whyUnread(path: string, error: unknown): string {
  if (error instanceof RecordingError) return error.message;
  if (error instanceof Error && 'syscall' in error) return `${path}: ${error.message}`;
  throw error;
}

export async function findWork(paths: string[], workers: number): Promise<Work> {
  const files = new Map((await Promise.all(paths.map(filesAt))).flat().map((file) => [resolve(file), file]));
  const work: Work = { jobs: [], unread: [] };
  for (const path of files.values()) {
    try {
      const { entries, incomplete } = ARCHIVE.test(path)
        ? await withDiskFile(path, listArchive)
        : { entries: [{ index: 0, path: '', size: (await stat(path)).size, offset: 0 }], incomplete: false };
      if (incomplete) work.unread.push(`${path}: the archive is cut off or damaged after ${entries.length} files.`);
      for (const job of share(path, withoutRepeats(entries), workers)) work.jobs.push(job);
    } catch (error) {
      work.unread.push(whyUnread(path, error));
    }
  }
  return work;
}
