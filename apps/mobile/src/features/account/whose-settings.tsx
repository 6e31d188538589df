import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { AccountState, SyncAccount } from './sync-account.ts';

type Props = Extract<AccountState, { phase: 'choosing' }> & { account: SyncAccount };

export function WhoseSettings({ account, email, owner, isNew }: Props): ReactElement {
  return (
    <Stack gap="m" pad="l" testID="whose-settings">
      <Text role="heading" size="title" strong>
        Keep this device’s settings?
      </Text>
      <Text>{`Its filters, caps and default stops were last synced with ${owner || 'another account'}. Keep them, and they join ${email} on all its devices.`}</Text>
      <Button label="Keep them" tone="primary" testID="settings-keep" onPress={() => void account.choose(true)} />
      <Text>
        {`Or set them aside until that account signs in here again. ${isNew ? 'This device then starts with no filters, caps or default stop.' : `This device then has only the settings of ${email}.`}`}
      </Text>
      <Button label="Set them aside" testID="settings-set-aside" onPress={() => void account.choose(false)} />
      <Button label="Do not sign in" tone="quiet" testID="settings-cancel" onPress={() => void account.signOut()} />
    </Stack>
  );
}
