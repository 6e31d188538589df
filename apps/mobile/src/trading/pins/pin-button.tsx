import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { Chip } from '../../ui/chip.tsx';
import { useBook } from '../prices/use-book.ts';
import { MAX_PINS } from './pins.ts';
import { usePinnedIds, usePins } from './use-pins.ts';

export function PinButton({ marketId, testID }: { marketId: string; testID: string }): ReactElement {
  const pins = usePins();
  const dispatch = useAppDispatch();
  const pinned = usePinnedIds().includes(marketId);
  const closed = useBook(marketId, (book) => book?.status === 'CLOSED');

  async function toggle(): Promise<void> {
    try {
      if (pinned) return await pins.unpin(marketId);
      const displaced = (await pins.pin(marketId)) ? ` The oldest of your ${MAX_PINS} pins made way.` : '';
      dispatch(toastShown({ tone: 'neutral', message: `Recording this market, and on your watch list.${displaced}` }));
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
      testID={testID}
      onPress={() => void toggle()}
    />
  );
}
