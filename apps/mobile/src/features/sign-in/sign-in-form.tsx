import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { appKeySchema } from '../../state/app-key.ts';
import type { Fault } from '../../state/fault.ts';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Stack } from '../../ui/stack.tsx';
import { JurisdictionField } from './jurisdiction-field.tsx';

const schema = z.object({
  username: z.string().trim().min(1, 'Enter your Betfair username.'),
  password: z.string().min(1, 'Enter your password.'),
  appKey: appKeySchema,
  // Authenticator apps show the code in two halves.
  code: z.string().transform((code) => code.replace(/\s/g, '') || undefined),
});

export function SignInForm(): ReactElement {
  const { session, addresses } = useServices();
  const device = useAppSelector((state) => state.device);
  const [jurisdiction, setJurisdiction] = useState(device.jurisdiction);
  const [fault, setFault] = useState<Fault & { codeNeeded?: boolean }>();
  const [askCode, setAskCode] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      username: session.username ?? '',
      password: '',
      appKey: device.appKey || (addresses.standIn ? 'demo' : ''),
      code: '',
    },
  });

  const send = handleSubmit(async (form) => {
    setFault(undefined);
    const failure = await session.signIn({ ...form, jurisdiction });
    setFault(failure);
    if (failure?.codeNeeded) setAskCode(true);
  });
  const submit = (): void => void (formState.isSubmitting || send());

  return (
    <Stack gap="m">
      <FormField
        control={control}
        name="username"
        label="Betfair username"
        autoComplete="username"
        onNext={() => setFocus('password')}
        testID="sign-in-username"
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!revealed}
        after={
          <IconButton
            label={revealed ? 'Hide the password' : 'Show the password'}
            glyph={revealed ? EyeOff : Eye}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        }
        autoComplete="current-password"
        onGo={submit}
        testID="sign-in-password"
      />
      {askCode && (
        <FormField
          control={control}
          name="code"
          label="Two-step code"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submit}
          testID="sign-in-code"
        />
      )}
      <Stack>
        <FormField
          control={control}
          name="appKey"
          label="App key"
          hint={addresses.standIn ? undefined : 'Betfair gives you one at developer.betfair.com.'}
          onGo={submit}
          testID="sign-in-app-key"
        />
        <JurisdictionField value={jurisdiction} onChange={setJurisdiction} />
      </Stack>
      {fault && (
        <Notice
          tone={fault.codeNeeded ? 'warning' : 'bad'}
          message={fault.message}
          code={fault.code}
          testID="sign-in-error"
        />
      )}
      <Button label="Sign in" tone="primary" busy={formState.isSubmitting} onPress={submit} testID="sign-in-submit" />
    </Stack>
  );
}
