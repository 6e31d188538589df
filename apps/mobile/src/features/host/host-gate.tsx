import type { ReactElement } from 'react';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { FrontPage } from '../../ui/front-page.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Loading } from '../../ui/states.tsx';
import { ConnectForm } from './connect-form.tsx';
import { HostActions } from './host-actions.tsx';

/** Pairs the app with a host, in place of signing in. With no `onBack`, the page is the host's own. */
export function ConnectScreen({ onBack }: { onBack: (() => void) | undefined }): ReactElement {
  const { session } = useServices();
  return (
    <FrontPage testID="connect">
      <Notice message="Your host runs your stops while this device sleeps. Its own limits and safeguards apply: check them in Settings once you are connected." />
      <ConnectForm />
      {onBack ? (
        <Button label="Back to sign-in" testID="connect-back" onPress={onBack} />
      ) : (
        <Button label="Practice only" testID="practice-only" onPress={() => void session.startPracticeOnly()} />
      )}
    </FrontPage>
  );
}

/** A paired app that has not heard from its host. It knows of no bet, so it shows none of the trading screens. */
export function HostGate({ signInForm }: { signInForm: ReactElement }): ReactElement {
  const { address, status, refusal } = useAppSelector(({ host }) => host);
  const fault = useAppSelector(({ session }) => session.fault);
  const unreachable = `Your host at ${address} cannot be reached. Trying again. If it is running, so are your stops.`;
  if (!fault && status !== 'unreachable' && status !== 'refused') {
    return (
      <FrontPage testID="host-gate">
        <Loading label="Connecting to your host" />
      </FrontPage>
    );
  }
  return (
    <FrontPage testID="host-gate">
      <Notice tone="bad" testID="host-trouble" {...(fault ?? refusal ?? { message: unreachable })} />
      {refusal?.code === 'NOT_PAIRED' && <ConnectForm />}
      <HostActions signInForm={signInForm} />
    </FrontPage>
  );
}
