import Cloud from 'lucide-react-native/icons/cloud';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Heading, Row } from '../../ui/rows.tsx';
import { Tag } from '../../ui/tag.tsx';
import { DeleteAccountForm } from './delete-account-form.tsx';
import type { SyncAccount } from './sync-account.ts';
import type { SyncStatus } from './syncer.ts';
import { useSyncWords } from './use-sync-words.ts';

export function SignedInRows({ account, sync }: { account: SyncAccount; sync: SyncStatus }): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const { label, tone, detail } = useSyncWords(sync);
  if (deleting) return <DeleteAccountForm account={account} onClose={() => setDeleting(false)} />;
  return (
    <>
      <Heading>Sync</Heading>
      <Row glyph={RefreshCw} title="Sync now" detail={detail} onPress={() => void account.syncNow()} testID="sync-now">
        <Tag label={label} tone={tone} testID="sync-status" />
      </Row>
      <Row
        glyph={Cloud}
        title="On every device"
        detail="Filters, staking, tactics, stop settings, caps and strategy files"
      />
      <Row
        glyph={Smartphone}
        title="On this device only"
        detail="Practice mode, one-click, the loss limit and your Betfair sign-in"
      />
      <Heading>Account</Heading>
      <Row
        glyph={LogOut}
        title="Sign out of sync"
        detail="This device keeps its settings and filters"
        onPress={() => void account.signOut()}
        testID="account-sign-out"
      />
      <Row glyph={Trash} title="Delete account" onPress={() => setDeleting(true)} testID="account-delete" />
    </>
  );
}
