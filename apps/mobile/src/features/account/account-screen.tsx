import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { CredentialsForm } from './credentials-form.tsx';
import { SignedInRows } from './signed-in-rows.tsx';
import type { SyncAccount } from './sync-account.ts';
import { useAccountState, useSyncAccount } from './use-sync-account.ts';
import { WhoseSettings } from './whose-settings.tsx';

const TITLE = 'Sync account';

function Account({ account }: { account: SyncAccount }): ReactElement {
  const state = useAccountState(account);
  return (
    <Screen scroll title={TITLE} subtitle={state.phase === 'signedIn' ? state.email : undefined}>
      {state.phase === 'loading' && <Loading label="Opening your account" />}
      {state.phase === 'signedOut' && <CredentialsForm account={account} email={state.email} ended={state.ended} />}
      {state.phase === 'choosing' && <WhoseSettings account={account} {...state} />}
      {state.phase === 'signedIn' && <SignedInRows account={account} sync={state.sync} />}
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  const account = useSyncAccount();
  if (account) return <Account account={account} />;
  return (
    <Screen title={TITLE}>
      <Empty
        glyph={CloudOff}
        title="Sync is not set up"
        detail="This build of Greenbook has no server. Your settings and filters are kept on this device."
        testID="sync-not-set-up"
      />
    </Screen>
  );
}
