// A browser has no secure storage, so a secret lasts as long as the page.
const secrets = new Map<string, string | null>();

export function readSecret(key: string): Promise<string | null> {
  return Promise.resolve(secrets.get(key) ?? null);
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  secrets.set(key, value);
  return Promise.resolve();
}
