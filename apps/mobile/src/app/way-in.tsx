import { type ReactElement, useState } from 'react';
import { ConnectScreen, HostGate } from '../features/host/host-gate.tsx';
import { SignInForm } from '../features/sign-in/sign-in-form.tsx';
import { SignInScreen } from '../features/sign-in/sign-in-screen.tsx';
import { useServices } from '../state/services.ts';
import { useAppSelector } from '../state/store.ts';

/** What shows while no desk is open. */
export function WayIn(): ReactElement {
  const { ownHost } = useServices().addresses;
  const paired = useAppSelector(({ host }) => host.address !== undefined);
  const [connecting, setConnecting] = useState(false);
  if (paired) return <HostGate signInForm={<SignInForm />} />;
  if (ownHost || connecting) return <ConnectScreen onBack={ownHost ? undefined : () => setConnecting(false)} />;
  return <SignInScreen onConnectToHost={() => setConnecting(true)} />;
}
