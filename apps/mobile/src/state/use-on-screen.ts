import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from './store.ts';

/** False under another screen or in the background, where no work should be done. */
export function useOnScreen(): boolean {
  const focused = useIsFocused();
  return useAppSelector(({ session }) => session.foreground) && focused;
}
