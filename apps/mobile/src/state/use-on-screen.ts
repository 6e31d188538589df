import { useIsFocused } from '@react-navigation/native';
import { useDormant } from './dormant.tsx';
import { useAppSelector } from './store.ts';

/** False under another screen or view, or in the background, where no work should be done. */
export function useOnScreen(): boolean {
  const [focused, dormant] = [useIsFocused(), useDormant()];
  return useAppSelector(({ session }) => session.foreground) && focused && !dormant;
}
