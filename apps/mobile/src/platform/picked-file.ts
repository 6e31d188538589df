import type { RecordingFile } from '@greenbook/simulator';

export interface PickedFile extends RecordingFile {
  close(): void;
}
