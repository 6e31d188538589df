import { setBackgroundColorAsync } from 'expo-system-ui';

/** Colours what lies behind the app, which shows as the phone turns. */
export function tellSystemOfTheme(_name: 'dark' | 'light', ground: string): void {
  setBackgroundColorAsync(ground).catch(() => undefined);
}
