import type { BrowserContext, Page } from '@playwright/test';
import { LOOK_MS } from '../driver.ts';

interface Hurried {
  hurriedTouches?: boolean[];
}

/**
 * Waits out the app's touch rule at no cost. The rule reads the clock that stamps events, and nothing else in the app
 * compares that clock with another, so it alone jumps forward by a trader's look as each touch lands.
 */
export async function lookBeforeEachTouch(context: BrowserContext): Promise<void> {
  await context.addInitScript((lookMs) => {
    const stamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    let aheadMs = 0;
    Object.defineProperty(Event.prototype, 'timeStamp', {
      get(this: Event): number {
        return (stamp?.get?.call(this) as number) + aheadMs;
      },
    });
    const look = ({ timeStamp }: Event): void => {
      // The look takes in whatever a busy page drew while the touch waited for it.
      const waitedMs = Math.max(0, new Event('now').timeStamp - timeStamp);
      if (!(window as Hurried).hurriedTouches?.shift()) aheadMs += lookMs + waitedMs;
    };
    addEventListener('pointerdown', look, true);
  }, LOOK_MS);
}

/** Says of each of the next touches whether it comes with no look before it. */
export function hurry(page: Page, touches: boolean[]): Promise<void> {
  return page.evaluate((next) => {
    (window as Hurried).hurriedTouches = next;
  }, touches);
}
