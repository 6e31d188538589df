import type { ReactElement } from 'react';
import { AccountRow } from '../features/account/account-row.tsx';
import { HostRow } from '../features/host/host-screen.tsx';
import { PracticeSettings } from '../features/practice/practice-settings.tsx';
import { SettingsScreen } from '../features/settings/settings-screen.tsx';

export function SettingsRoute(): ReactElement {
  return <SettingsScreen practice={<PracticeSettings />} account={<AccountRow />} host={<HostRow />} />;
}
