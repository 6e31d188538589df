import { Signal } from '@greenbook/engine';
import { Platform, TurboModuleRegistry } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import type { Notice, Notifier, Service } from './notifier-type.ts';
import { devicePower } from './power.ts';

const CHANNELS = {
  urgent: { id: 'urgent', name: 'Stops and exits', importance: AndroidImportance.HIGH, sound: 'default' },
  bets: { id: 'bets', name: 'Bets and prices', importance: AndroidImportance.DEFAULT },
  service: { id: 'service', name: 'Stops running', importance: AndroidImportance.LOW },
};
const ANDROID = { smallIcon: 'notification_icon', pressAction: { id: 'default' } };

function foregroundService(): Service {
  let started = false;
  let endTask: (() => void) | undefined;
  // React Native keeps its timers running in the background for as long as this task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (started ? (endTask = resolve) : resolve())));
  return {
    async start(title) {
      const channelId = await notifee.createChannel(CHANNELS.service);
      const wasStarted = started;
      started = true;
      await notifee
        .displayNotification({ id: 'service', title, android: { ...ANDROID, channelId, asForegroundService: true } })
        .catch((error: unknown) => {
          started = wasStarted;
          throw error;
        });
      devicePower?.keepProcessorAwake?.(started);
    },
    async stop() {
      // The library starts a service that is not running in order to stop it, and crashes if Android refuses.
      if (!started) return;
      started = false;
      devicePower?.keepProcessorAwake?.(false);
      endTask?.();
      await notifee.stopForegroundService();
    },
    isRestricted: () => notifee.isBatteryOptimizationEnabled(),
  };
}

async function toNotification({ urgent, marketId, ...notice }: Notice): Promise<Notification> {
  const channelId = await notifee.createChannel(urgent ? CHANNELS.urgent : CHANNELS.bets);
  // A Focus mode holds back anything less than time-sensitive.
  const ios = { sound: 'default', interruptionLevel: urgent ? 'timeSensitive' : 'active' } as const;
  return { ...notice, data: marketId === undefined ? {} : { marketId }, android: { ...ANDROID, channelId }, ios };
}

/** Undefined in Expo Go, which lacks the native module: alerts then show only inside the app. */
export function openNotifier(): Notifier | undefined {
  if (TurboModuleRegistry.get('NotifeeApiModule') == null) return undefined;
  const opened = new Signal<[marketId: string]>();
  const hear = ({ type, detail }: Event): void => {
    const marketId = detail.notification?.data?.marketId;
    if (type === EventType.PRESS && typeof marketId === 'string') opened.emit(marketId);
  };
  // Android reports a tap from the background, and iOS once the app is in front.
  notifee.onBackgroundEvent((event) => Promise.resolve(hear(event)));
  notifee.onForegroundEvent(hear);

  return {
    isAllowed: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    async askPermission() {
      await notifee.requestPermission();
    },
    async show(notice) {
      await notifee.displayNotification(await toNotification(notice));
    },
    async schedule(notice, delayMs) {
      await notifee.createTriggerNotification(await toNotification(notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
        // An exact alarm needs a permission that the stores keep for clocks and calendars.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
      await notifee.cancelDisplayedNotification(notice.id);
    },
    onOpen: (listener) => opened.on(listener),
    withdraw: (id) => notifee.cancelNotification(id),
    service: Platform.OS === 'android' ? foregroundService() : undefined,
  };
}
