/** Reading a file stands aside this often, so that the screen draws. */
const WORK_MS = 40;

/** A pause to await often during long work. Now and then it shows progress and lets the screen draw; once aborted, it throws. */
export function givingWay(signal: AbortSignal): (show: () => void) => Promise<void> {
  let workUntil = 0;
  return async (show) => {
    if (signal.aborted) throw new Error('Cancelled.');
    if (performance.now() < workUntil) return;
    show();
    await new Promise((resolve) => setTimeout(resolve, 0));
    workUntil = performance.now() + WORK_MS;
  };
}
