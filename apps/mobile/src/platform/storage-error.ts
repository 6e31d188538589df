const DAMAGED = /malformed|not a database|corrupt/i;
const FULL = /disk is full|quota|no space/i;

/** Its message is a sentence for the trader. */
export class StorageError extends Error {}

function wordsOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isDamage(error: unknown): boolean {
  return DAMAGED.test(wordsOf(error));
}

export function storageError(cause: unknown): StorageError {
  if (cause instanceof StorageError) return cause;
  if (FULL.test(wordsOf(cause)))
    return new StorageError('The storage on this device is full. Free some space.', { cause });
  if (isDamage(cause))
    return new StorageError('The saved data is damaged. Restart Greenbook, which will repair it.', { cause });
  return new StorageError('The storage on this device is not answering. Restart Greenbook.', { cause });
}
