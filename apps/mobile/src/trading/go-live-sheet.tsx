import type { ReactElement } from 'react';
import { useServices } from '../state/services.ts';
import { ConfirmSheet } from '../ui/sheet.tsx';

interface Props {
  signedIn: boolean;
  endsReplay?: boolean;
  onClose(): void;
}

/** The one way from practice to real money. */
export function GoLiveSheet({ signedIn, endsReplay, onClose }: Props): ReactElement {
  const { session } = useServices();
  const bets = signedIn
    ? 'Bets will go to your Betfair account.'
    : 'Once you sign in, bets will go to your Betfair account.';
  const practice = endsReplay
    ? 'This replay ends, and its bets are forgotten.'
    : 'Your practice bets are kept apart, for when you come back.';
  return (
    <ConfirmSheet
      title="Trade with real money?"
      message={`${bets} ${practice}`}
      confirmLabel="Go live"
      onConfirm={() => void session.setPracticeMode(false)}
      onClose={onClose}
    />
  );
}
