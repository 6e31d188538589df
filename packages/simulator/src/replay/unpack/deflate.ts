import { FlateErrorCode, Gunzip, Unzip, UnzipInflate } from 'fflate';
import { type Faults, inPieces, type Member, type Pull } from './bytes.ts';

/** Deflate can swell a thousandfold, so this bounds what one step can make. */
const PIECE = 8192;

/** Turns one of fflate's push streams into a pull: it is fed only while `made` is empty. */
function pulling<T>(
  packed: Pull,
  stream: { push(bytes: Uint8Array, final: boolean): void },
  made: T[],
  faults: Faults,
): () => Promise<T | undefined> {
  const pull = inPieces(packed, PIECE);
  let ended = false;
  return async () => {
    while (made.length === 0 && !ended) {
      const piece = await pull();
      ended = !piece;
      try {
        stream.push(piece ?? new Uint8Array(0), ended);
      } catch (error) {
        if (ended) faults.cutOff();
        else if ((error as { code?: number }).code === FlateErrorCode.UnknownCompressionMethod) {
          throw faults.damaged('it uses a method other than deflate. Unpack it first.');
        } else throw faults.damaged();
      }
    }
    return made.shift();
  };
}

export function gunzip(packed: Pull, faults: Faults): Pull {
  const made: Uint8Array[] = [];
  return pulling(packed, new Gunzip((bytes) => made.push(bytes)), made, faults);
}

const END_OF_MEMBER = Symbol();

export async function unzip(packed: Pull, faults: Faults, visit: (member: Member) => Promise<void>): Promise<void> {
  const made: (Omit<Member, 'pull'> | Uint8Array | typeof END_OF_MEMBER)[] = [];
  const stream = new Unzip((file) => {
    made.push({ name: file.name, size: file.originalSize });
    file.ondata = (error, bytes, final) => {
      if (error) throw error;
      made.push(bytes);
      if (final) made.push(END_OF_MEMBER);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  const next = pulling(packed, stream, made, faults);

  for (let item = await next(); item; item = await next()) {
    if (item === END_OF_MEMBER || item instanceof Uint8Array) continue;
    let ended = false;
    const pull: Pull = async () => {
      const bytes = ended ? undefined : await next();
      if (bytes instanceof Uint8Array) return bytes;
      ended = true;
      return undefined;
    };
    await visit({ ...item, pull });
  }
}
