import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function HistoryScreen(): ReactElement {
  return <Screen title="History">{null}</Screen>;
}
