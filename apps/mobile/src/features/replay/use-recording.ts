import {
  type ArchiveDay,
  type ArchiveEntry,
  daysOf,
  listArchive,
  loadEntries,
  loadFile,
  type Recording,
} from '@greenbook/simulator';
import { useEffect, useRef, useState } from 'react';
import { sumBy } from 'remeda';
import { pickFile } from '../../platform/pick-file';
import type { PickedFile } from '../../platform/picked-file.ts';
import { scratchFile } from '../../platform/scratch-file';
import { faultOf } from '../../state/fault.ts';
import { givingWay } from './giving-way.ts';

export type RecordingLoad =
  | { status: 'idle' }
  /** With no `unpackedBytes`, the archive is being listed. */
  | { status: 'loading'; name: string; share: number; unpackedBytes?: number }
  | { status: 'loaded'; recording: Recording }
  | { status: 'failed'; message: string };

/** A file with several recordings in it, held open to pick from. */
export interface OpenArchive {
  file: PickedFile;
  days: ArchiveDay[];
  incomplete: boolean;
}

interface RecordingControl {
  load: RecordingLoad;
  archive: OpenArchive | undefined;
  choose(): Promise<void>;
  loadPicked(entries: ArchiveEntry[]): Promise<void>;
  /** Stops the work, or drops what was loaded. An archive stays open. */
  cancel(): void;
}

/** Picks a file and loads it, or some of it. Cancelling, or leaving the screen, stops the work. */
export function useRecording(): RecordingControl {
  const [load, setLoad] = useState<RecordingLoad>({ status: 'idle' });
  const [archive, setArchive] = useState<OpenArchive>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  useEffect(() => () => archive?.file.close(), [archive]);

  async function run(work: (signal: AbortSignal) => Promise<RecordingLoad | undefined>): Promise<void> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const result = await work(signal).catch(
      (error: unknown): RecordingLoad => ({ status: 'failed', message: faultOf(error).message }),
    );
    if (result && !signal.aborted) setLoad(result);
  }

  async function read(file: PickedFile, signal: AbortSignal, entries?: ArchiveEntry[]): Promise<RecordingLoad> {
    const pause = givingWay(signal);
    const size = Math.max(1, entries ? sumBy(entries, (entry) => entry.size) : file.size);
    const options: Parameters<typeof loadFile>[1] = {
      overflow: scratchFile(),
      onProgress: ({ bytesRead, unpackedBytes }) =>
        pause(() => setLoad({ status: 'loading', name: file.name, share: bytesRead / size, unpackedBytes })),
    };
    return {
      status: 'loaded',
      recording: await (entries ? loadEntries(file, entries, options) : loadFile(file, options)),
    };
  }

  async function open(file: PickedFile, signal: AbortSignal): Promise<RecordingLoad> {
    const pause = givingWay(signal);
    const show = (bytesRead: number): void =>
      setLoad({ status: 'loading', name: file.name, share: bytesRead / Math.max(1, file.size) });
    let keptOpen = false;
    try {
      setArchive(undefined);
      show(0);
      const { entries, incomplete } = await listArchive(file, (bytesRead) => pause(() => show(bytesRead)));
      const days = daysOf(entries);
      if (signal.aborted || sumBy(days, (day) => day.entries.length) === 1) return await read(file, signal);
      keptOpen = true;
      setArchive({ file, days, incomplete });
      return { status: 'idle' };
    } finally {
      if (!keptOpen) file.close();
    }
  }

  return {
    load,
    archive,
    choose: () =>
      run(async (signal) => {
        const file = await pickFile();
        return file && open(file, signal);
      }),
    loadPicked: (entries) => run(async (signal) => archive && read(archive.file, signal, entries)),
    cancel() {
      running.current?.abort();
      setLoad({ status: 'idle' });
    },
  };
}
