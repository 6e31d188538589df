import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function SettingsScreen(_: { practice: ReactElement; account: ReactElement }): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
