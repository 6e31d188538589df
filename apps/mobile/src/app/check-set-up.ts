import { type BetfairLink, checkSetUp, type Finding } from '@greenbook/betfair';
import { explain } from '@greenbook/engine';
import { phoneFindings } from '../features/set-up/phone-findings.ts';
import type { Addresses } from '../platform/addresses-type.ts';
import type { Notifier } from '../platform/notifier-type.ts';

interface Parts {
  addresses: Addresses;
  notifier: Notifier | undefined;
  /** A link for the check alone, which it closes. Undefined while signed out. */
  link: BetfairLink | undefined;
  running: BetfairLink | undefined;
}

const SIGNED_OUT: Finding = {
  id: 'sign-in',
  title: 'Sign-in',
  verdict: 'skipped',
  message: 'This device is not signed in to Betfair, so only the device itself was checked.',
};

/** The exchange's checks, then the phone's. */
export async function checkDevice(
  { addresses, notifier, link, running }: Parts,
  onFinding: (finding: Finding) => void,
): Promise<void> {
  if (link) {
    await checkSetUp({
      link,
      running: running?.parts.appKey === link.parts.appKey ? running : undefined,
      wallTime: () => Date.now(),
      explain,
      hasCertificate: !addresses.standIn,
      onFinding,
    }).finally(() => link.close());
  } else {
    onFinding(SIGNED_OUT);
  }
  for (const finding of await phoneFindings(notifier)) onFinding(finding);
}
