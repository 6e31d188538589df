import { type ReactElement, useState } from 'react';
import { selectHostTrouble } from '../../state/host.ts';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';

const DIRECT_WARNING =
  'You can then cancel and cash out, and nothing else. If your host is still running, so are its stops: check the position before you close it.';

/** What can be done about a host: go round it, come back to it, or leave it. */
export function HostActions({ signInForm }: { signInForm: ReactElement }): ReactElement {
  const { session, addresses } = useServices();
  const direct = useAppSelector(({ host }) => host.desk === 'direct');
  const down = useAppSelector((state) => state.host.status !== 'connected' || selectHostTrouble(state) !== undefined);
  const [signingIn, setSigningIn] = useState(false);
  const [leaving, setLeaving] = useState(false);
  // A browser cannot reach Betfair.
  const offersDirect = !direct && !addresses.ownHost && (down || signingIn);

  return (
    <Stack gap="m">
      {direct && <Button label="Go back to my host" testID="host-return" onPress={() => void session.signOut()} />}
      {offersDirect && !signingIn && (
        <Button label="Sign in to cancel and cash out" testID="host-direct" onPress={() => setSigningIn(true)} />
      )}
      {offersDirect && signingIn && (
        <>
          <Notice tone="warning" message={DIRECT_WARNING} />
          {signInForm}
        </>
      )}
      <Button label="Disconnect from this host" testID="host-disconnect" onPress={() => setLeaving(true)} />
      {leaving && (
        <ConfirmSheet
          title="Disconnect from your host?"
          message="Its stops and rules stay armed there. Do not arm the same positions on this device too, or a stop may fire twice. To connect again you need a new code."
          confirmLabel="Disconnect"
          onConfirm={() => void session.disconnectFromHost()}
          onClose={() => setLeaving(false)}
        />
      )}
    </Stack>
  );
}
