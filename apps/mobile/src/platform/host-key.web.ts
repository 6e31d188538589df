// Unlike the exchange's token, it outlasts the page: it is this browser's alone, and the host can revoke it.
const NAME = 'greenbook.host-key.v1';

export function readHostKey(): Promise<string | null> {
  return new Promise((resolve) => resolve(localStorage.getItem(NAME)));
}

export function writeHostKey(key: string | null): Promise<void> {
  return new Promise((resolve) =>
    resolve(key === null ? localStorage.removeItem(NAME) : localStorage.setItem(NAME, key)),
  );
}
