import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'armed';

/** The system may refuse, as in battery saver; the warning on leaving the app still covers that. */
export function keepScreenAwake(on: boolean): void {
  (on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => undefined);
}
