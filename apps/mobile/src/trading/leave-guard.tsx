import { type ReactElement, use, useState } from 'react';
import { counted } from '../state/format.ts';
import { useAppSelector } from '../state/store.ts';
import { ConfirmSheet } from '../ui/sheet.tsx';
import { DeskContext } from './desk.ts';

interface LeaveGuard {
  /** Runs `leave` at once, or after asking if live stops or rules are armed. */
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
    guard: (confirmLabel, leave) => (armed > 0 ? setAsking({ confirmLabel, leave }) : void leave()),
    question: asking ? (
      <ConfirmSheet
        title="Your stops will not run"
        message={`You have ${counted(armed, 'automatic exit')} armed with real money. No stop, offset or rule will fire until you are back in live trading. Bets resting at the exchange stay there.`}
        confirmLabel={asking.confirmLabel}
        onConfirm={() => void asking.leave()}
        onClose={() => setAsking(undefined)}
      />
    ) : null,
  };
}
