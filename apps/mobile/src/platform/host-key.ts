import { readSecret, writeSecret } from './secrets';

const NAME = 'host-key.v1';

export function readHostKey(): Promise<string | null> {
  return readSecret(NAME);
}

export function writeHostKey(key: string | null): Promise<void> {
  return writeSecret(NAME, key);
}
