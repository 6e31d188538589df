import { Platform, TurboModuleRegistry } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import type { Notifier } from './notifier-type.ts';

const CHANNELS = {
  urgent: { id: 'urgent', name: 'Stops and exits', importance: AndroidImportance.HIGH, sound: 'default' },
  bets: { id: 'bets', name: 'Bets and prices', importance: AndroidImportance.DEFAULT },
  service: { id: 'service', name: 'Stops running', importance: AndroidImportance.LOW },
};
const ANDROID = { smallIcon: 'notification_icon', pressAction: { id: 'default' } };

/** Undefined in Expo Go, which lacks the native module: alerts then show only inside the app. */
export function openNotifier(): Notifier | undefined {
  if (TurboModuleRegistry.get('NotifeeApiModule') == null) return undefined;
  const android = Platform.OS === 'android';
  let endTask: (() => void) | undefined;

  // React Native keeps its timers running in the background for as long as this task is pending.
  if (android) notifee.registerForegroundService(() => new Promise((resolve) => (endTask = resolve)));
  // A tap only opens the app, but the library wants a handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async askPermission() {
      await notifee.requestPermission();
    },
    async show({ urgent, ...notice }) {
      const channelId = await notifee.createChannel(urgent ? CHANNELS.urgent : CHANNELS.bets);
      await notifee.displayNotification({ ...notice, android: { ...ANDROID, channelId }, ios: { sound: 'default' } });
    },
    withdraw: (id) => notifee.cancelNotification(id),
    async startService(title) {
      if (!android) return false;
      const channelId = await notifee.createChannel(CHANNELS.service);
      await notifee.displayNotification({
        id: 'service',
        title,
        android: { ...ANDROID, channelId, asForegroundService: true },
      });
      return true;
    },
    async stopService() {
      endTask?.();
      if (android) await notifee.stopForegroundService();
    },
  };
}
