import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Room {
  width: number;
  height: number;
  /** A small phone, or any phone on its side: bars must give way to prices. */
  low: boolean;
  /** A phone on its side: what would lie at the bottom goes beside or above the rest. */
  flat: boolean;
}

/** The window, less the notch and the home bar. */
export function useRoom(): Room {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [width, height] = [window.width - left - right, window.height - top - bottom];
  return { width, height, low: height < 600, flat: height < 440 && width > height };
}
