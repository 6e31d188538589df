import type { Notifier } from './notifier-type.ts';

/** In a browser, alerts show only inside the app. */
export function openNotifier(): Notifier | undefined {
  return undefined;
}
