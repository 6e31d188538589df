import type { Finding } from '@greenbook/betfair';
import type { Notifier } from '../../platform/notifier-type.ts';

const NOTIFICATIONS = { id: 'notifications', title: 'Notifications' };
const BATTERY = { id: 'battery', title: 'Battery' };

/** The findings whose remedy is in the phone's own settings. */
export const MENDED_IN_SETTINGS = [NOTIFICATIONS.id, BATTERY.id];

async function finding(
  about: Pick<Finding, 'id' | 'title'>,
  isWell: Promise<boolean>,
  well: string,
  unwell: string,
): Promise<Finding> {
  try {
    return (await isWell)
      ? { ...about, verdict: 'pass', message: well }
      : { ...about, verdict: 'fail', message: unwell };
  } catch {
    return { ...about, verdict: 'skipped', message: 'The phone would not say.' };
  }
}

export async function phoneFindings(notifier: Notifier | undefined): Promise<Finding[]> {
  if (!notifier)
    return [{ ...NOTIFICATIONS, verdict: 'skipped', message: 'This build has none, so alerts show only in the app.' }];
  const notifications = await finding(
    NOTIFICATIONS,
    notifier.isAllowed(),
    'They are allowed.',
    "They are off, so nothing will tell you if your stops are not running. Turn them on in the phone's settings.",
  );
  if (!notifier.service) return [notifications];
  const battery = await finding(
    BATTERY,
    notifier.service.isRestricted().then((restricted) => !restricted),
    'Greenbook may run with the screen off.',
    "Battery saving may pause your stops with the screen off. In the phone's settings, set Greenbook's battery use to Unrestricted.",
  );
  return [notifications, battery];
}
