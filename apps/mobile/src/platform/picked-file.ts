export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** The last four bytes. */
  tail: Uint8Array;
  /** The next bytes, and none at the end. */
  read(length: number): Promise<Uint8Array>;
  close(): void;
}
