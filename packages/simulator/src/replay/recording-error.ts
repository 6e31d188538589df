import { inMegabytes, RECORDING_LIMITS } from './limits.ts';

/** A file that cannot be replayed. The message is for the trader: it names the place and the cause. */
export class RecordingError extends Error {
  constructor(place: string, cause: string) {
    super(`${place}: ${cause}`);
    this.name = 'RecordingError';
  }
}

/** A file that is not a recording at all, such as the readme of an archive. */
export class NotARecording extends RecordingError {}

export class OverLimit extends RecordingError {}

export function tooLarge(name: string): RecordingError {
  const limit = inMegabytes(RECORDING_LIMITS.unpackedBytes);
  return new OverLimit(name, `it is over the limit of ${limit} unpacked. Open fewer markets at a time.`);
}
