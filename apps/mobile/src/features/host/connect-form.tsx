import { deviceName, readHostAddress } from '@greenbook/host-link';
import { zodResolver } from '@hookform/resolvers/zod';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { DEVICE_NAME } from '../../platform/device-name.ts';
import { qrScanner } from '../../platform/qr-scanner';
import { type Fault, faultOf } from '../../state/fault.ts';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Stack } from '../../ui/stack.tsx';

const schema = z.object({
  address: z.string().transform((text, context) => {
    const read = readHostAddress(text);
    if ('address' in read) return read.address;
    context.addIssue(read.fault);
    return z.NEVER;
  }),
  code: z.string().trim().min(1, 'Enter the code that the host printed.').max(40, 'A code has 12 letters and digits.'),
  name: deviceName,
});

/** `confirm` may ask the trader first. */
export function ConnectForm({ confirm }: { confirm?(connect: () => Promise<void>): void }): ReactElement {
  const { session, addresses } = useServices();
  const paired = useAppSelector(({ host }) => host.address);
  const [fault, setFault] = useState<Fault>();
  const [busy, setBusy] = useState(false);
  const { address = paired ?? '', code = '' } = addresses.ownHost ?? {};
  const { control, handleSubmit, setValue, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { address, code, name: DEVICE_NAME },
  });

  /** False unless it is a pairing link. */
  const takeLink = useCallback(
    (text: string): boolean => {
      const link = readHostAddress(text);
      if (!('code' in link) || link.code === undefined) return false;
      setValue('address', link.address);
      setValue('code', link.code);
      return true;
    },
    [setValue],
  );
  useEffect(
    () =>
      qrScanner?.onScanned((text) =>
        setFault(takeLink(text) ? undefined : { message: "That is not a host's QR code." }),
      ),
    [takeLink],
  );

  const send = handleSubmit((form) => {
    async function connect(): Promise<void> {
      setBusy(true);
      setFault(undefined);
      setFault(await session.connectToHost(form));
      setBusy(false);
    }
    return confirm ? confirm(connect) : connect();
  });
  function submit(): void {
    takeLink(getValues('address'));
    if (!busy) void send();
  }

  return (
    <Stack gap="m">
      {qrScanner && (
        <Button
          label="Scan the QR code"
          glyph={ScanQrCode}
          testID="host-scan"
          onPress={() => void qrScanner?.launch().catch((error: unknown) => setFault(faultOf(error)))}
        />
      )}
      {!addresses.ownHost && (
        <FormField
          control={control}
          name="address"
          label="Host address"
          inputMode="url"
          onNext={() => setFocus('code')}
          testID="host-address"
        />
      )}
      <FormField
        control={control}
        name="code"
        label="Pairing code"
        hint='Run "greenbook host pair" on the host to get one.'
        autoCapitalize="characters"
        autoComplete="one-time-code"
        onGo={submit}
        testID="host-code"
      />
      <FormField
        control={control}
        name="name"
        label="Name of this device"
        autoCapitalize="sentences"
        onGo={submit}
        testID="host-device-name"
      />
      {fault && <Notice tone="bad" {...fault} testID="host-error" />}
      <Button label="Connect" tone="primary" busy={busy} onPress={submit} testID="host-connect" />
    </Stack>
  );
}
