import Server from 'lucide-react-native/icons/server';
import { type ReactElement, useState } from 'react';
import { counted } from '../../state/format.ts';
import type { HostPairing } from '../../state/host.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { Notice } from '../../ui/notice.tsx';
import { Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { ConnectForm } from './connect-form.tsx';
import { HostActions } from './host-actions.tsx';

const EXCHANGE = {
  connected: 'Signed in',
  unreachable: 'The host cannot reach it, so no stop can fire.',
  signedOut: 'Signed out, so no stop can fire. Run "greenbook host sign-in" on the host.',
};
const NTFY = {
  on: 'Sent through ntfy',
  off: 'None. Start the host with --ntfy.',
  failing: "Not reaching ntfy. The host's log says why.",
};
const RECORDER = {
  on: 'On, for the markets that it watches',
  off: 'Off',
  failing: "Failing. The host's log says why.",
};

function describeLink({ address, status, refusal }: HostPairing): string {
  if (address === undefined) return 'Keep your stops running while this device sleeps';
  return refusal?.message ?? (status === 'connected' ? 'Connected' : 'Cannot be reached. Trying again.');
}

export function HostRow(): ReactElement {
  const navigator = useNavigator();
  const detail = useAppSelector(({ host }) => describeLink(host));
  return (
    <Row glyph={Server} title="My host" detail={detail} testID="open-host" onPress={() => navigator.navigate('Host')} />
  );
}

function Connect(): ReactElement {
  const { mode } = useDesk();
  const armed = useAppSelector(({ trading }) => (mode === 'live' ? trading.armed : 0));
  const [asking, setAsking] = useState<{ connect(): Promise<void> }>();
  return (
    <Stack gap="m" pad="l">
      <Notice message="Connecting signs this device out of Betfair. The host's own limits and safeguards then apply. You are offered any limit that it lacks." />
      <ConnectForm confirm={(connect) => (armed > 0 ? setAsking({ connect }) : void connect())} />
      {asking && (
        <ConfirmSheet
          title="Your stops stay behind"
          message={`You have ${counted(armed, 'automatic exit')} armed on this device. They do not move to the host, and none will fire once you connect. Set them again there. Bets resting at the exchange stay.`}
          confirmLabel="Connect"
          onConfirm={() => void asking.connect()}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Stack>
  );
}

export function HostScreen({ signInForm }: { signInForm: ReactElement }): ReactElement {
  const host = useAppSelector((state) => state.host);
  const { address, status, device, exchange, ntfy, recorder } = host;
  return (
    <Screen scroll title="My host" testID="host">
      {address === undefined ? (
        <Connect />
      ) : (
        <>
          <Row title={address} detail={describeLink(host)} testID="host-status" />
          {status === 'connected' && device && exchange && ntfy && recorder && (
            <>
              <Row title="Betfair" detail={EXCHANGE[exchange]} testID="host-exchange" />
              <Row title="Alerts on a locked phone" detail={NTFY[ntfy]} testID="host-ntfy" />
              <Row title="Recording" detail={RECORDER[recorder]} />
              <Row
                title="This device"
                detail={`${device.name}. ${device.readOnly ? 'It can only watch.' : 'It can bet.'}`}
              />
            </>
          )}
          <Stack pad="l">
            <HostActions signInForm={signInForm} />
          </Stack>
        </>
      )}
    </Screen>
  );
}
