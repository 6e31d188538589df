import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { appendFile, mkdir, readdir, rename, rm, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sortBy } from 'remeda';

const RECORDING = /^\d+\.\d+\.jsonl(\.gz)?$/;
const DRAFT = '.compressing';
/** Longer than any one market's line. */
const TAIL_BYTES = 4 * 1024 * 1024;

/** A kill can cut a write short, and a reader forgives a broken line only at the end of a file. */
async function trimBrokenLine(path: string): Promise<number> {
  const { size } = await stat(path);
  const start = Math.max(0, size - TAIL_BYTES);
  const whole = start + (await buffer(createReadStream(path, { start }))).lastIndexOf('\n') + 1;
  if (whole < size) await truncate(path, whole);
  return whole;
}

/** One file for each market, gzipped once the market has closed. Past the limit, those written longest ago go. */
export class RecordingsFolder {
  private readonly folder: string;
  private readonly limitBytes: number;
  /** The one written longest ago comes first. */
  private readonly files = new Map<string, { bytes: number; whole: boolean }>();
  private bytes = 0;

  constructor(folder: string, limitBytes: number) {
    this.folder = folder;
    this.limitBytes = limitBytes;
  }

  async load(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await rm(this.path(DRAFT), { force: true });
    const names = (await readdir(this.folder)).filter((name) => RECORDING.test(name));
    const found = await Promise.all(names.map(async (name) => ({ name, ...(await stat(this.path(name))) })));
    for (const { name, size } of sortBy(found, ({ mtimeMs }) => mtimeMs)) this.note(name, size, false);
    await this.makeRoom(0);
  }

  /** Whether the market has a file that can be added to. */
  isOpen(marketId: string): boolean {
    return this.files.has(`${marketId}.jsonl`);
  }

  isClosed(marketId: string): boolean {
    return this.files.has(`${marketId}.jsonl.gz`);
  }

  /** Deletes files until this much more fits. */
  async makeRoom(bytes: number): Promise<void> {
    for (const name of this.files.keys()) {
      if (this.bytes + bytes <= this.limitBytes) return;
      await this.remove(name);
    }
  }

  /** False if the text does not fit, or needs a beginning that has been deleted. */
  async append(marketId: string, text: string, standsAlone: boolean): Promise<boolean> {
    const name = `${marketId}.jsonl`;
    const added = Buffer.byteLength(text);
    if (added > this.limitBytes) return false;
    const known = this.files.get(name);
    // The trader may have moved it away.
    if (known && !existsSync(this.path(name))) await this.remove(name);
    else if (known) this.note(name, known.whole ? known.bytes : await trimBrokenLine(this.path(name)), false);
    await this.makeRoom(added);
    if (!standsAlone && !this.isOpen(marketId)) return false;
    const bytes = (this.files.get(name)?.bytes ?? 0) + added;
    this.note(name, bytes, false);
    await appendFile(this.path(name), text, { mode: 0o600 });
    this.note(name, bytes, true);
    return true;
  }

  async close(marketId: string): Promise<void> {
    const name = `${marketId}.jsonl`;
    const draft = this.path(DRAFT);
    await pipeline(createReadStream(this.path(name)), createGzip(), createWriteStream(draft, { mode: 0o600 }));
    await rename(draft, this.path(`${name}.gz`));
    this.note(`${name}.gz`, (await stat(this.path(`${name}.gz`))).size, true);
    await this.remove(name);
  }

  /** A piece at a time, so that a long file does not hold up the engine. */
  async *lines(marketId: string): AsyncGenerator<string> {
    const closed = this.isClosed(marketId);
    const path = this.path(`${marketId}.jsonl${closed ? '.gz' : ''}`);
    if (!existsSync(path)) return;
    const file = createReadStream(path);
    try {
      yield* createInterface({ input: closed ? file.compose<Duplex>(createGunzip()) : file });
    } finally {
      file.destroy();
    }
  }

  private path(name: string): string {
    return join(this.folder, name);
  }

  private note(name: string, bytes: number, whole: boolean): void {
    this.bytes += bytes - (this.files.get(name)?.bytes ?? 0);
    this.files.delete(name);
    this.files.set(name, { bytes, whole });
  }

  private async remove(name: string): Promise<void> {
    await rm(this.path(name), { force: true });
    this.bytes -= this.files.get(name)?.bytes ?? 0;
    this.files.delete(name);
  }
}
