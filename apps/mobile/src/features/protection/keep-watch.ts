import type { Alert, LocalEngine } from '@greenbook/engine';
import { systemClock } from '../../platform/clock.ts';
import { tick, warn } from '../../platform/haptics';
import { keepScreenAwake } from '../../platform/keep-awake.ts';
import type { Notice, Notifier } from '../../platform/notifier-type.ts';
import { playSound } from '../../platform/sounds.ts';
import { onChange } from '../../state/on-change.ts';
import { sessionChanged } from '../../state/session.ts';
import type { AppState, AppStore } from '../../state/store.ts';
import { toastRewritten, toastShown, toastWithdrawn } from '../../state/toasts.ts';
import type { Desk } from '../../trading/desk.ts';
import { ALERT_KINDS, newsFirst, SEEN_ON_THE_MARKET, soundOf } from './alert-kinds.ts';
import { awaySummary } from './away-summary.ts';
import { deadMansWarning } from './dead-man.ts';
import { keepPermission } from './notification-permission.ts';

interface Alerting extends Pick<Desk, 'mode'> {
  engine: Pick<LocalEngine, 'onAlert' | 'alertsTold'>;
}

const STOPS_OFF = 'stops-off';

// A notification that cannot be shown is still in the app's own list.
const ignore = (): void => undefined;

const isCaughtUp = ({ session, trading }: AppState): boolean => session.foreground && trading.phase === 'ready';

/**
 * Passes on the engine's alerts, keeps the app running while anything is armed, and says so when it cannot.
 * It lives outside React, since Android drops the screens while the engine runs on. The result ends it.
 */
export function keepWatch(store: AppStore, { engine, mode }: Alerting, notifier: Notifier | undefined): () => void {
  /** Gathers from leaving, or from start-up, until the bets have been checked again. */
  let away: { alerts: Alert[]; stopsWereOff: boolean } | undefined = { alerts: [], stopsWereOff: false };
  let switching = Promise.resolve();

  const titled = (title: string): string => (mode === 'practice' ? `Practice: ${title}` : title);
  const notify = (notice: Notice): void =>
    void notifier?.show({ ...notice, title: titled(notice.title) }).catch(ignore);

  const setDeadMansWarning =
    notifier &&
    deadMansWarning(notifier, systemClock, {
      id: 'app-stopped',
      title: titled('Your stops are not running'),
      body: 'The phone has paused or closed Greenbook. Tap to open it.',
      urgent: true,
    });

  /** The alerts that have been passed on, as they then read. */
  let told = new Map<string, Alert>();

  function pass(raised: Alert): void {
    const { session, trading, device } = store.getState();
    // It is stored before it is told, and can have moved on by then.
    const alert = trading.alerts.find(({ id }) => id === raised.id) ?? raised;
    const { id, kind, title, urgent, over } = alert;
    const marketId = kind === 'settled' ? undefined : alert.marketId;
    away?.alerts.push(alert);
    if (over) return;
    told.set(id, alert);
    if (!session.foreground) notify({ id, title, urgent, marketId });
    if (away && !urgent) return;
    if (marketId !== session.marketInView || !SEEN_ON_THE_MARKET.includes(kind)) {
      const { tone } = ALERT_KINDS[kind];
      store.dispatch(toastShown({ tone, message: newsFirst(alert), urgent, about: id, marketId }));
    }
    if (!session.foreground) return;
    (urgent ? warn : tick)();
    const sound = device.sounds && soundOf(alert);
    if (sound) playSound(sound);
  }

  /** Keeps the toasts and the tray saying what the state says. */
  function follow(alerts: Alert[]): void {
    const before = told;
    told = new Map(alerts.filter(({ id, over }) => before.has(id) && !over).map((alert) => [alert.id, alert]));
    for (const alert of alerts) {
      const { id, title, urgent, over } = alert;
      const said = before.get(id);
      if (!said || said === alert) continue;
      store.dispatch(over ? toastWithdrawn(id) : toastRewritten({ about: id, message: newsFirst(alert) }));
      if (over) void notifier?.withdraw(id).catch(ignore);
      else if (title !== said.title && !store.getState().session.foreground)
        notify({ id, title, urgent, marketId: alert.marketId });
    }
  }

  function setArmed(armed: boolean): void {
    keepScreenAwake(armed);
    setDeadMansWarning?.(armed);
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
    notifier?.onOpen((marketAsked) => store.dispatch(sessionChanged({ marketAsked }))),
    onChange(store, ({ trading }) => trading.alerts, follow),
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
