import { deleteAccountSchema } from '@greenbook/contract';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { SyncAccount } from './sync-account.ts';
import { useBackendForm } from './use-backend-form.ts';

/** Not a sheet, which on iOS would lie over the password picker. */
export function DeleteAccountForm({ account, onClose }: { account: SyncAccount; onClose(): void }): ReactElement {
  const { control, submit, busy, fault } = useBackendForm(deleteAccountSchema, { password: '' }, ({ password }) =>
    account.remove(password),
  );
  return (
    <Stack gap="m" pad="l">
      <Text role="heading" size="title" strong>
        Delete your sync account?
      </Text>
      <Text>
        The server forgets your address, settings and filters for good. Your devices keep their own copies, and your
        Betfair account is not touched.
      </Text>
      <FormField
        control={control}
        name="password"
        label="Sync account password"
        secureTextEntry
        autoComplete="current-password"
        testID="delete-password"
      />
      {fault !== undefined && <Notice tone="bad" message={fault} testID="delete-error" />}
      <Button label="Delete account" tone="danger" busy={busy} onPress={submit} testID="delete-submit" />
      <Button label="Keep my account" onPress={onClose} testID="delete-cancel" />
    </Stack>
  );
}
