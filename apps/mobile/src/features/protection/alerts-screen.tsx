import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function AlertsScreen(): ReactElement {
  return <Screen title="Alerts">{null}</Screen>;
}
