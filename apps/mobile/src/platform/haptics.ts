import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone that cannot vibrate must not fail a bet.
const ignore = (): void => undefined;

export function tick(): void {
  selectionAsync().catch(ignore);
}

export function warn(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(ignore);
}
