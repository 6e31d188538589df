import { RECORDING_LIMITS } from '../limits.ts';
import { RecordingError, tooLarge } from '../recording-error.ts';
import { drain, type Faults, fill, inPieces, type Member, type Pull } from './bytes.ts';
import { bunzip } from './bzip2.ts';
import { gunzip, unzip } from './deflate.ts';
import { untar } from './tar.ts';

export interface UnpackHandlers {
  /** Takes each plain file in turn. What it leaves unread is skipped. */
  onFile(name: string, pull: Pull): Promise<void>;
  onCutOff(name: string): void;
  /** Is offered each file of an archive as it is packed. Resolves with true if it has dealt with that one. */
  onMember?(member: Member): Promise<boolean>;
}

/** For work that keeps nothing, and so can take a file of any size. */
export const NO_TOTALS = { unpackedBytes: Infinity, files: Infinity };

export const HEAD_BYTES = 512;
const PIECE = 65_536;

const SIGNATURES = [
  { format: 'gzip', at: 0, text: '\x1f\x8b' },
  { format: 'bzip2', at: 0, text: 'BZh' },
  { format: 'zip', at: 0, text: 'PK\x03\x04' },
  { format: 'tar', at: 257, text: 'ustar' },
  { format: 'xz', at: 1, text: '7zXZ' },
  { format: '7z', at: 0, text: '7z\xbc\xaf' },
  { format: 'RAR', at: 0, text: 'Rar!' },
  { format: 'Zstandard', at: 0, text: '\x28\xb5\x2f\xfd' },
] as const;

/** By content, since people rename files and Betfair's own have no extension. */
export function formatOf(head: Uint8Array): (typeof SIGNATURES)[number]['format'] | undefined {
  return SIGNATURES.find(({ at, text }) => String.fromCharCode(...head.subarray(at, at + text.length)) === text)
    ?.format;
}

/** What macOS adds to an archive for each file and folder. */
export const FINDER_FILE = /(^|\/)(\._[^/]*|\.DS_Store)$/;

/** Opens a file and whatever is packed in it, within the limits. */
export async function unpack(
  file: Member,
  handlers: UnpackHandlers,
  { unpackedBytes, files }: typeof NO_TOTALS = RECORDING_LIMITS,
): Promise<void> {
  const { nesting } = RECORDING_LIMITS;
  const bytesAtDepth: number[] = [];
  let fileCount = 0;

  function checkSize(bytes: number): void {
    if (bytes > unpackedBytes) throw tooLarge(file.name);
  }

  function counted({ size = 0, pull }: Member, depth: number): Pull {
    checkSize((bytesAtDepth[depth] ?? 0) + size);
    return async () => {
      const bytes = await pull();
      checkSize((bytesAtDepth[depth] = (bytesAtDepth[depth] ?? 0) + (bytes?.length ?? 0)));
      return bytes;
    };
  }

  async function openMember(member: Member, depth: number): Promise<void> {
    if (++fileCount > files)
      throw new RecordingError(
        file.name,
        `it holds more than the limit of ${files} files. Pick some of them in the app.`,
      );
    if (FINDER_FILE.test(member.name) || (await handlers.onMember?.(member))) await drain(counted(member, depth));
    else await open(member, depth);
  }

  async function open(member: Member, depth: number): Promise<void> {
    const { name } = member;
    if (depth > nesting)
      throw new RecordingError(name, `it is packed more than ${nesting} layers deep. Unpack it first.`);
    const source = counted(member, depth);
    const head = await fill(new Uint8Array(0), source, HEAD_BYTES);
    const pull = inPieces(source, PIECE, head);
    const format = formatOf(head);
    const faults: Faults = {
      cutOff: () => handlers.onCutOff(name),
      damaged: (cause = `the ${format} data is damaged, or needs a password.`) => new RecordingError(name, cause),
    };

    if (format === undefined) await handlers.onFile(name, pull);
    else if (format === 'gzip' || format === 'bzip2') {
      await open({ name, size: undefined, pull: (format === 'gzip' ? gunzip : bunzip)(pull, faults) }, depth + 1);
    } else if (format === 'zip' || format === 'tar') {
      await (format === 'zip' ? unzip : untar)(pull, faults, (inner) =>
        openMember({ ...inner, name: `${name}/${inner.name}` }, depth + 1),
      );
    } else
      throw new RecordingError(
        name,
        `${format} archives cannot be opened. Unpack it first, or use .zip, .tar, .gz or .bz2.`,
      );
    await drain(pull);
  }

  await open(file, 0);
}
