import Pin from 'lucide-react-native/icons/pin';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useAppDispatch } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useBook } from '../../trading/prices/use-book.ts';
import { Chip } from '../../ui/chip.tsx';
import { MAX_PINS } from './pins.ts';
import { useCharting } from './use-charting.ts';

export function PinButton({ marketId }: { marketId: string }): ReactElement {
  const { pins } = useCharting();
  const dispatch = useAppDispatch();
  const pinned = useSyncExternalStore(pins.subscribe, () => pins.has(marketId));
  const closed = useBook(marketId, (book) => book?.status === 'CLOSED');

  async function toggle(): Promise<void> {
    try {
      if (pinned) return await pins.unpin(marketId);
      const displaced = (await pins.pin(marketId)) ? ` The oldest of your ${MAX_PINS} pins made way.` : '';
      dispatch(toastShown({ tone: 'neutral', message: `Recording this market whenever the app is open.${displaced}` }));
    } catch {
      dispatch(toastShown({ tone: 'bad', message: 'The pin was not saved, and will change back at the next start.' }));
    }
  }

  return (
    <Chip
      label={pinned ? 'Pinned' : 'Pin'}
      glyph={Pin}
      selected={pinned}
      disabled={closed}
      testID="chart-pin"
      onPress={() => void toggle()}
    />
  );
}
