import { KEY_FAULTS } from '@greenbook/betfair';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { appKeySchema } from '../../state/app-key.ts';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

const schema = z.object({ appKey: appKeySchema });
const WRONG_KEY = 'Betfair does not accept this key. Copy the delayed one from your developer account.';

export function PracticeKeySheet({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useServices();
  const saved = useAppSelector(({ device }) => device.practiceKey);
  const signInKey = useAppSelector(({ device }) => device.appKey);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { appKey: saved },
  });
  const typed = useWatch({ control, name: 'appKey' }).trim();

  async function keep(appKey: string): Promise<void> {
    const fault = appKey === saved ? undefined : await session.setPracticeKey(appKey);
    if (!fault) return onClose();
    const refused = KEY_FAULTS.test(fault.code ?? '');
    setError('appKey', {
      message: refused ? WRONG_KEY : `The key could not be checked, so it was not saved. ${fault.message}`,
    });
  }
  const save = handleSubmit(({ appKey }) => keep(appKey));

  return (
    <Sheet
      title="Practise on real prices"
      onClose={onClose}
      footer={
        <Stack row gap="s">
          {saved !== '' && (
            <Button grow label="Remove key" testID="practice-key-remove" onPress={() => void keep('')} />
          )}
          <Button
            grow
            label="Save"
            tone="primary"
            busy={formState.isSubmitting}
            testID="practice-key-save"
            onPress={() => void save()}
          />
        </Stack>
      }
    >
      <Text>
        Betfair restricts a live key that reads prices without betting, so practice uses your free delayed key. Its
        prices can be up to three minutes old. No bet is sent.
      </Text>
      <FormField
        control={control}
        name="appKey"
        label="Delayed app key"
        testID="practice-key"
        onSubmitEditing={() => void save()}
      />
      {typed !== '' && typed === signInKey && (
        <Notice tone="warning" message="You signed in with this key. Use it here only if it is your delayed one." />
      )}
    </Sheet>
  );
}
