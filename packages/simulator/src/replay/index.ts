export { inMegabytes, RECORDING_LIMITS } from './limits.ts';
export * from './load-recording.ts';
export { RecordingError } from './recording-error.ts';
export * from './replay.ts';
export type { Overflow } from './shelf.ts';
