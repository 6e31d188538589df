import { type Action, commandSender, INITIAL_STATE, type LocalEngine, type Refusal } from '@greenbook/engine';
import { type HostLink, remoteDesk } from '@greenbook/host-link';
import { keepWatch } from '../features/protection/keep-watch.ts';
import { systemClock as clock } from '../platform/clock.ts';
import { newId } from '../platform/ids.ts';
import { locale } from '../platform/locale.ts';
import type { Notifier } from '../platform/notifier-type.ts';
import { faultOf } from '../state/fault.ts';
import { createFormat } from '../state/format.ts';
import { hostChanged } from '../state/host.ts';
import { settingsFrom } from '../state/host-settings.ts';
import { onChange } from '../state/on-change.ts';
import type { AppStore } from '../state/store.ts';
import { toastShown } from '../state/toasts.ts';
import { tradingChanged } from '../state/trading.ts';
import type { Desk } from '../trading/desk.ts';
import { PriceFrames } from '../trading/prices/price-frames.ts';
import type { DeviceDesk } from './open-desk.ts';
import type { PairedHost } from './paired-host.ts';

const CLOSING_ONLY: Refusal = {
  status: 'refused',
  code: 'CLOSING_ONLY',
  message: 'Away from your host you can only cancel and cash out.',
};

/** It has no engine on this device, and no link to the exchange. */
export interface HostDesk extends Omit<DeviceDesk, 'engine'> {
  engine?: undefined;
}

/** Undefined until the host has answered, and once it has refused this device. */
export function openHostDesk(store: AppStore, link: HostLink): HostDesk | undefined {
  const info = link.welcome?.desk;
  if (!info || link.status === 'refused') return undefined;
  const format = createFormat(locale, info.account.stakeRules.currency);
  const remote = remoteDesk(link, info, newId);
  return {
    desk: { ...remote, host: link, format, frames: new PriceFrames(remote, clock) },
    link: undefined,
    resetPractice: () =>
      link.call('resetPractice', {}).catch((error: unknown) => {
        // A reset ends the connection, and with it the reply.
        if (link.status === 'connected') store.dispatch(toastShown({ tone: 'bad', ...faultOf(error) }));
      }),
    // The link lasts as long as the pairing.
    close: () => undefined,
  };
}

/** Keeps the store in step with the host's engine. The result ends that. */
export function followHost(
  store: AppStore,
  desk: Desk,
  paired: PairedHost,
  notifier: Notifier | undefined,
): () => void {
  const { engine, mode, account } = desk;
  // `armed` counts what needs this app to keep running, which nothing on a host does.
  const mirror = (): void =>
    void store.dispatch(tradingChanged({ ...engine.state(), armed: 0 }, store.getState().session.foreground));
  const showPolicy = (): void => {
    const settings = settingsFrom(engine.state().policy, account.stakeRules.currency);
    store.dispatch(hostChanged({ desk: 'host', settings }));
  };
  // So that `keepWatch` sees the desk become ready, and sums up what happened meanwhile.
  store.dispatch(tradingChanged(INITIAL_STATE));
  const alerting = { onAlert: engine.onAlert.bind(engine), alertsTold: () => Promise.resolve() };
  const stops = [
    engine.subscribe(mirror),
    onChange(store, ({ trading }) => trading.policy, showPolicy),
    keepWatch(store, { mode, engine: alerting }, notifier),
    engine.onAlert(({ at }) => paired.alertsSeen(at)),
  ];
  mirror();
  showPolicy();
  return () => {
    for (const stop of stops) stop();
  };
}

function closes(action: Action): boolean {
  return action.type === 'cancel' || (action.type === 'close' && action.goal.type !== 'completeDutch');
}

/** For a paired phone that has signed in by itself. The host may still be running, so nothing can be armed here. */
export function closingOnly(open: DeviceDesk): DeviceDesk {
  const { engine: own, desk } = open;
  const engine: LocalEngine = {
    ...own,
    send: (command) => (closes(command.action) ? own.send(command) : (Promise.resolve(CLOSING_ONLY) as never)),
    setPolicy: (policy) => own.setPolicy({ ...policy, greenRacesSeconds: 0 }),
  };
  engine.setPolicy(own.state().policy);
  return {
    ...open,
    engine,
    desk: { ...desk, engine, send: commandSender(engine, newId, () => desk.feed.timeOfDay()) },
  };
}
