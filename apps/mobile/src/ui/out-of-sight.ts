import { Platform } from 'react-native';

/** A style for what is neither seen nor touched. Unlike `display: none`, it keeps a list's place and a canvas's size. */
export const OUT_OF_SIGHT: object =
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' };
