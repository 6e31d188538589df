import { forgotPasswordSchema } from '@greenbook/contract';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { EMAIL_PROPS } from './email-props.ts';
import type { SyncAccount } from './sync-account.ts';
import { useBackendForm } from './use-backend-form.ts';

interface Props {
  account: SyncAccount;
  email: string;
  onClose(): void;
}

export function ForgotPasswordSheet({ account, email, onClose }: Props): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, busy, fault } = useBackendForm(forgotPasswordSchema, { email }, async (form) => {
    await account.forgotPassword(form.email);
    setSentTo(form.email);
  });

  if (sentTo !== undefined) {
    return (
      <Sheet
        title="Check your mail"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} testID="reset-done" />}
      >
        <Notice
          tone="good"
          message={`If ${sentTo} has an account, a link is on its way. It works once, for an hour.`}
          testID="reset-sent"
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Reset your password"
      onClose={onClose}
      footer={<Button label="Send a reset link" tone="primary" busy={busy} onPress={submit} testID="reset-submit" />}
    >
      <FormField
        control={control}
        {...EMAIL_PROPS}
        returnKeyType="send"
        onSubmitEditing={submit}
        testID="reset-email"
      />
      {fault !== undefined && <Notice tone="bad" message={fault} testID="reset-error" />}
    </Sheet>
  );
}
