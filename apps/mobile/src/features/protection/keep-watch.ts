import type { Alert } from '@greenbook/engine';
import { tick, warn } from '../../platform/haptics';
import { keepScreenAwake } from '../../platform/keep-awake.ts';
import type { Notice, Notifier } from '../../platform/notifier-type.ts';
import { onChange } from '../../state/on-change.ts';
import { sessionChanged } from '../../state/session.ts';
import type { AppState, AppStore } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import type { Desk } from '../../trading/desk.ts';
import { ALERT_KINDS, newsFirst } from './alert-kinds.ts';
import { awaySummary } from './away-summary.ts';
import { keepPermission } from './notification-permission.ts';

const STOPS_OFF = 'stops-off';

// A notification that cannot be shown is still in the app's own list.
const ignore = (): void => undefined;

const isCaughtUp = ({ session, trading }: AppState): boolean => session.foreground && trading.phase === 'ready';

/**
 * Passes on the engine's alerts, keeps the app running while anything is armed, and says so when it cannot.
 * It lives outside React, since Android drops the screens while the engine runs on. The result ends it.
 */
export function keepWatch(store: AppStore, { engine, mode }: Desk, notifier: Notifier | undefined): () => void {
  /** Gathers from leaving, or from start-up, until the bets have been checked again. */
  let away: { alerts: Alert[]; stopsWereOff: boolean } | undefined = { alerts: [], stopsWereOff: false };
  let switching = Promise.resolve();

  const titled = (title: string): string => (mode === 'practice' ? `Practice: ${title}` : title);
  const notify = (notice: Notice): void =>
    void notifier?.show({ ...notice, title: titled(notice.title) }).catch(ignore);

  function pass(alert: Alert): void {
    const { id, kind, title, urgent } = alert;
    const { foreground } = store.getState().session;
    away?.alerts.push(alert);
    if (!foreground) notify({ id, title, urgent });
    if (away && !urgent) return;
    store.dispatch(toastShown({ tone: ALERT_KINDS[kind].tone, message: newsFirst(alert), urgent }));
    if (foreground) (urgent ? warn : tick)();
  }

  function setArmed(armed: boolean): void {
    keepScreenAwake(armed);
    const service = notifier?.service;
    if (!service) return;
    // Counted on until it is refused, or leaving just after arming would raise a false alarm.
    store.dispatch(sessionChanged({ keptRunning: armed }));
    switching = switching
      .then(() => (armed ? service.start(titled('Greenbook is watching your stops')) : service.stop()))
      .catch(() => void store.dispatch(sessionChanged({ keptRunning: false })));
  }

  /** Why armed stops cannot fire while the app is out of sight. */
  function obstacle(): string | undefined {
    const { session, trading } = store.getState();
    if (session.foreground || trading.armed === 0) return undefined;
    if (!session.keptRunning) return 'They work only while Greenbook is open. Tap to go back.';
    if (session.expired) return 'Your Betfair session has expired. Tap to sign in.';
    return trading.phase === 'offline' ? 'There is no signal.' : undefined;
  }

  function warnOf(body: string | undefined): void {
    if (body === undefined) return void notifier?.withdraw(STOPS_OFF).catch(ignore);
    if (away) away.stopsWereOff = true;
    notify({ id: STOPS_OFF, title: 'Your stops are not running', body, urgent: true });
  }

  async function summarise(): Promise<void> {
    await engine.alertsTold();
    if (!isCaughtUp(store.getState())) return;
    const message = away && awaySummary(away.alerts, away.stopsWereOff);
    away = undefined;
    if (message) store.dispatch(toastShown({ tone: 'neutral', message }));
  }

  const stops = [
    engine.onAlert(pass),
    onChange(store, ({ trading }) => trading.armed > 0, setArmed),
    notifier && keepPermission(store, notifier, mode === 'live'),
    onChange(
      store,
      ({ session }) => session.foreground,
      (foreground) => {
        if (!foreground) away ??= { alerts: [], stopsWereOff: false };
        // A wake lock is lost with the screen, and Android starts a service only from the foreground.
        else if (store.getState().trading.armed > 0) setArmed(true);
      },
    ),
    onChange(store, obstacle, warnOf),
    onChange(store, isCaughtUp, (caughtUp) => caughtUp && void summarise()),
  ];

  return () => {
    for (const stop of stops) stop?.();
    away = undefined;
    setArmed(false);
  };
}
