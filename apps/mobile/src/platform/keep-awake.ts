import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'armed';

// The system may refuse, as in battery saver; the warning on leaving the app still covers that.
const ignore = (): void => undefined;

export function keepScreenAwake(on: boolean): void {
  // Android's module does nothing while it holds a tag, even if the window that it marked has since been replaced.
  deactivateKeepAwake(TAG).catch(ignore);
  if (on) activateKeepAwakeAsync(TAG).catch(ignore);
}
