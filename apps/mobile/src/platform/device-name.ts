import { Platform } from 'react-native';

const NAMES: Partial<Record<typeof Platform.OS, string>> = { ios: 'iPhone', android: 'Android phone' };

export const DEVICE_NAME: string = NAMES[Platform.OS] ?? 'Browser';
