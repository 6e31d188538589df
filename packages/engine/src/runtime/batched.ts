/**
 * Runs one job at a time. A call gets a run that starts no earlier than the call, and the calls made during one run
 * share the next. `run` must not reject.
 */
export function batched<T>(run: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | undefined;
  let next: Promise<T> | undefined;

  function start(): Promise<T> {
    next = undefined;
    running = run().finally(() => {
      running = undefined;
    });
    return running;
  }

  return () => next ?? (running ? (next = running.then(start)) : start());
}
