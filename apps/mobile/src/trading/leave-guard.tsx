import { type ReactElement, use, useState } from 'react';
import { counted } from '../state/format.ts';
import { useAppSelector } from '../state/store.ts';
import { ConfirmSheet } from '../ui/sheet.tsx';
import { DeskContext } from './desk.ts';

interface LeaveGuard {
  /** Runs `leave` at once, or after asking if live stops or rules are armed or a replay would end. */
  guard(confirmLabel: string, leave: () => Promise<void>): void;
  /** Render this. */
  question: ReactElement | null;
}

export function useLeaveGuard(): LeaveGuard {
  // The sign-in that covers an expired session lies outside the desk.
  const desk = use(DeskContext);
  const armed = useAppSelector(({ trading, device }) =>
    (desk ? desk.mode === 'live' : !device.practiceMode) ? trading.armed : 0,
  );
  const [asking, setAsking] = useState<{ confirmLabel: string; leave(): Promise<void> }>();
  return {
    guard: (confirmLabel, leave) => (armed > 0 || desk?.replay ? setAsking({ confirmLabel, leave }) : void leave()),
    question: asking ? (
      <ConfirmSheet
        title={desk?.replay ? 'End this replay?' : 'Your stops will not run'}
        message={
          desk?.replay
            ? 'Its bets are forgotten when it ends.'
            : `You have ${counted(armed, 'automatic exit')} armed with real money. No stop, offset, rule or strategy will fire until you are back in live trading. Bets resting at the exchange stay there.`
        }
        confirmLabel={asking.confirmLabel}
        onConfirm={() => void asking.leave()}
        onClose={() => setAsking(undefined)}
      />
    ) : null,
  };
}
