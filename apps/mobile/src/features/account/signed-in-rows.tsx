import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Heading, Row } from '../../ui/rows.tsx';
import { Tag } from '../../ui/tag.tsx';
import { DeleteAccountSheet } from './delete-account-sheet.tsx';
import type { SyncAccount } from './sync-account.ts';
import type { SyncStatus } from './syncer.ts';
import { useSyncWords } from './use-sync-words.ts';

export function SignedInRows({ account, sync }: { account: SyncAccount; sync: SyncStatus }): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const { label, tone, detail } = useSyncWords(sync);
  return (
    <>
      <Heading>Sync</Heading>
      <Row glyph={RefreshCw} title="Sync now" detail={detail} onPress={() => void account.syncNow()} testID="sync-now">
        <Tag label={label} tone={tone} testID="sync-status" />
      </Row>
      <Row title="On every device" detail="Filters, staking, presets, offsets, stops and loss limits" />
      <Row title="On this device only" detail="Practice mode, one-click, your bets and your Betfair sign-in" />
      <Heading>Account</Heading>
      <Row
        glyph={LogOut}
        title="Sign out of sync"
        detail="This device keeps its settings and filters"
        onPress={() => void account.signOut()}
        testID="account-sign-out"
      />
      <Row glyph={Trash} title="Delete account" onPress={() => setDeleting(true)} testID="account-delete" />
      {deleting && <DeleteAccountSheet account={account} onClose={() => setDeleting(false)} />}
    </>
  );
}
