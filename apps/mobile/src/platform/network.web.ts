export function onNetworkChange(listener: (online: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, report);
  report();
  return () => {
    for (const event of events) window.removeEventListener(event, report);
  };
}

/** A browser knows when it is offline. */
export const watchedFetch: typeof fetch = (input, init) => fetch(input, init);
