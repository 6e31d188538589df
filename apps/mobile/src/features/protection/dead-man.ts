import { type Clock, Timer } from '@greenbook/engine';
import type { Notice, Notifier } from '../../platform/notifier-type.ts';

const PUSH_BACK_EVERY_MS = 10_000;
/** Two missed turns are forgiven, so that a busy moment raises no alarm. */
export const WARN_AFTER_MS = 30_000;

/**
 * Gives the switch of a warning that the system shows by itself unless the app keeps pushing it back. Nothing else can
 * tell the trader that the app has been ended or frozen.
 */
export function deadMansWarning(notifier: Notifier, clock: Clock, notice: Notice): (armed: boolean) => void {
  const timer = new Timer(clock);
  let last = Promise.resolve();
  // In turn, or a late push could bring back a warning that was withdrawn.
  const inTurn = (act: () => Promise<void>): void => void (last = last.then(act).catch(() => undefined));

  function pushBack(): void {
    inTurn(() => notifier.schedule(notice, WARN_AFTER_MS));
    timer.set(PUSH_BACK_EVERY_MS, pushBack);
  }

  function setArmed(armed: boolean): void {
    if (armed) return pushBack();
    timer.clear();
    inTurn(() => notifier.withdraw(notice.id));
  }

  // An earlier run may have left one behind.
  setArmed(false);
  return setArmed;
}
