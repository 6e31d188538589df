import { type ReactElement, useState } from 'react';
import type { Fault } from '../../state/fault.ts';
import { useAppSelector } from '../../state/store.ts';
import { GoLiveSheet } from '../../trading/go-live-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

/** Why no desk opened. Settings cannot be reached from here, and practice that fails must not lock live bets away. */
export function DeskFault({ fault }: { fault: Fault }): ReactElement {
  const inPractice = useAppSelector(({ device }) => device.practiceMode);
  const signedIn = useAppSelector(({ session }) => session.signedIn);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice tone="bad" testID="desk-fault" {...fault} />
      {inPractice && <Button label="Leave practice" testID="leave-practice" onPress={() => setAsking(true)} />}
      {asking && <GoLiveSheet signedIn={signedIn} onClose={() => setAsking(false)} />}
    </>
  );
}
