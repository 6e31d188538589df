import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@greenbook/contract';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { EMAIL_PROPS } from './email-props.ts';
import { ForgotPasswordSheet } from './forgot-password-sheet.tsx';
import type { SyncAccount } from './sync-account.ts';
import { useBackendForm } from './use-backend-form.ts';

const WAYS = [
  { value: 'sign-in', label: 'Sign in' },
  { value: 'sign-up', label: 'Create account' },
] as const;

interface Props {
  account: SyncAccount;
  email?: string;
  ended?: boolean;
}

export function CredentialsForm({ account, email = '', ended }: Props): ReactElement {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('sign-in');
  const [forgot, setForgot] = useState(false);
  const isNew = way === 'sign-up';
  const form = useBackendForm(isNew ? signUpSchema : signInSchema, { email, password: '' }, (credentials) =>
    account.enter(way, credentials),
  );
  const choose = (chosen: typeof way): void => {
    form.clearErrors();
    setWay(chosen);
  };

  return (
    <Stack gap="m" pad="l">
      {ended ? (
        <Notice
          tone="warning"
          message="You were signed out of sync. Your edits are kept on this device."
          testID="account-ended"
        />
      ) : (
        <Text color="muted">
          Keep your filters and settings the same on every device. This is not your Betfair account.
        </Text>
      )}
      <Segmented label="Account" options={WAYS} value={way} onChange={choose} testID="account-way" />
      <FormField
        control={form.control}
        {...EMAIL_PROPS}
        onNext={() => form.setFocus('password')}
        testID="account-email"
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters. Do not reuse your Betfair password.` : undefined}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onGo={form.submit}
        testID="account-password"
      />
      {form.fault !== undefined && <Notice tone="bad" message={form.fault} testID="account-error" />}
      <Button
        label={isNew ? 'Create account' : 'Sign in'}
        tone="primary"
        busy={form.busy}
        onPress={form.submit}
        testID="account-submit"
      />
      {!isNew && (
        <Button label="Forgot your password?" tone="quiet" onPress={() => setForgot(true)} testID="account-forgot" />
      )}
      {forgot && (
        <ForgotPasswordSheet account={account} email={form.getValues('email')} onClose={() => setForgot(false)} />
      )}
    </Stack>
  );
}
