import { loadFile, type Recording } from '@greenbook/simulator';
import { useEffect, useRef, useState } from 'react';
import { pickFile } from '../../platform/pick-file';
import type { PickedFile } from '../../platform/picked-file.ts';
import { scratchFile } from '../../platform/scratch-file';
import { faultOf } from '../../state/fault.ts';

export type RecordingLoad =
  | { status: 'idle' }
  | { status: 'loading'; name: string; share: number; unpackedBytes: number }
  | { status: 'loaded'; recording: Recording }
  | { status: 'failed'; message: string };

/** Loading stands aside this often, so that the screen draws. */
const WORK_MS = 40;

/** Picks a file and loads it. Cancelling, or leaving the screen, stops the work. */
export function useRecording(): { load: RecordingLoad; choose(): Promise<void>; cancel(): void } {
  const [load, setLoad] = useState<RecordingLoad>({ status: 'idle' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function read(file: PickedFile, signal: AbortSignal): Promise<Recording> {
    const { name, size } = file;
    let workUntil = 0;
    try {
      return await loadFile(file, {
        overflow: scratchFile(),
        async onProgress({ bytesRead, unpackedBytes }) {
          if (signal.aborted) throw new Error('Cancelled.');
          if (Date.now() < workUntil) return;
          setLoad({ status: 'loading', name, share: bytesRead / Math.max(1, size), unpackedBytes });
          await new Promise((resolve) => setTimeout(resolve, 0));
          workUntil = Date.now() + WORK_MS;
        },
      });
    } finally {
      file.close();
    }
  }

  return {
    load,
    async choose() {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      try {
        const file = await pickFile();
        if (!file) return;
        setLoad({ status: 'loading', name: file.name, share: 0, unpackedBytes: 0 });
        const recording = await read(file, signal);
        if (!signal.aborted) setLoad({ status: 'loaded', recording });
      } catch (error) {
        if (!signal.aborted) setLoad({ status: 'failed', message: faultOf(error).message });
      }
    },
    cancel() {
      running.current?.abort();
      setLoad({ status: 'idle' });
    },
  };
}
