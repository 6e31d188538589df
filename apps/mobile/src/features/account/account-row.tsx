import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useNavigator } from '../../state/routes.ts';
import { Row } from '../../ui/rows.tsx';
import { Tag } from '../../ui/tag.tsx';
import type { SyncAccount } from './sync-account.ts';
import type { SyncStatus } from './syncer.ts';
import { useAccountState, useSyncAccount } from './use-sync-account.ts';
import { useSyncWords } from './use-sync-words.ts';

function OpenRow({ detail, children }: { detail: string; children?: ReactNode }): ReactElement {
  const navigator = useNavigator();
  return (
    <Row
      glyph={RefreshCw}
      title="Sync account"
      detail={detail}
      testID="open-account"
      onPress={() => navigator.navigate('Account')}
    >
      {children}
    </Row>
  );
}

function SyncTag({ sync }: { sync: SyncStatus }): ReactElement {
  const { label, tone } = useSyncWords(sync);
  return <Tag label={label} tone={tone} />;
}

function StateRow({ account }: { account: SyncAccount }): ReactElement {
  const state = useAccountState(account);
  if (state.phase === 'signedIn') {
    return (
      <OpenRow detail={state.email}>
        <SyncTag sync={state.sync} />
      </OpenRow>
    );
  }
  const known = state.phase === 'signedOut' && state.email !== undefined;
  return (
    <OpenRow
      detail={known ? 'Signed out. Sign in to go on syncing' : 'Share filters and settings between your devices'}
    />
  );
}

export function AccountRow(): ReactElement {
  const account = useSyncAccount();
  return account ? <StateRow account={account} /> : <OpenRow detail="Not set up" />;
}
