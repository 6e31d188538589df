import { Platform, TurboModuleRegistry } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';
import type { Notifier, Service } from './notifier-type.ts';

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
    },
    async stop() {
      // The library starts a service that is not running in order to stop it, and crashes if Android refuses.
      if (!started) return;
      started = false;
      endTask?.();
      await notifee.stopForegroundService();
    },
  };
}

/** Undefined in Expo Go, which lacks the native module: alerts then show only inside the app. */
export function openNotifier(): Notifier | undefined {
  if (TurboModuleRegistry.get('NotifeeApiModule') == null) return undefined;
  // A tap only opens the app, but the library wants a handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    isAllowed: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    async askPermission() {
      await notifee.requestPermission();
    },
    async show({ urgent, ...notice }) {
      const channelId = await notifee.createChannel(urgent ? CHANNELS.urgent : CHANNELS.bets);
      await notifee.displayNotification({ ...notice, android: { ...ANDROID, channelId }, ios: { sound: 'default' } });
    },
    withdraw: (id) => notifee.cancelNotification(id),
    service: Platform.OS === 'android' ? foregroundService() : undefined,
  };
}
