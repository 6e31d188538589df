import type { Notifier } from '../../platform/notifier-type.ts';
import { onChange } from '../../state/on-change.ts';
import { sessionChanged } from '../../state/session.ts';
import type { AppStore } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';

export const NOTIFICATIONS_OFF = 'Notifications are off, so nothing will tell you if your stops are not running.';

/** Asks for permission to notify, keeps the answer up to date, and warns of a refusal. The result ends that. */
export function keepPermission(store: AppStore, notifier: Notifier, live: boolean): () => void {
  let asked = false;
  let warned = false;

  async function check(ask: boolean): Promise<void> {
    // Even asking for what is granted can pause the app on Android.
    if (ask && !asked && !(await notifier.isAllowed())) {
      asked = true;
      await notifier.askPermission();
    }
    store.dispatch(sessionChanged({ notificationsOff: asked && !(await notifier.isAllowed()) }));
  }
  // If the system gives no answer, alerts still show in the app.
  const tryCheck = (ask: boolean): void => void check(ask).catch(() => undefined);

  const stops = [
    onChange(
      store,
      ({ trading }) => trading.armed > 0,
      (armed) => armed && tryCheck(true),
    ),
    onChange(
      store,
      ({ session }) => session.foreground,
      (foreground) => foreground && tryCheck(false),
    ),
    onChange(
      store,
      ({ session, trading }) => session.notificationsOff && trading.armed > 0,
      (unheard) => {
        if (!unheard || warned) return;
        warned = true;
        store.dispatch(toastShown({ tone: 'warning', message: NOTIFICATIONS_OFF }));
      },
    ),
  ];
  // With real money it asks at once, so that the question never covers a ladder in mid-trade.
  tryCheck(live);
  return () => {
    for (const stop of stops) stop();
  };
}
