export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** The next bytes, and none at the end. */
  read(length: number): Promise<Uint8Array>;
  close(): void;
}
