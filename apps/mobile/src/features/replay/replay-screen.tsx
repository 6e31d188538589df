import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function ReplayScreen(): ReactElement {
  return <Screen title="Replay">{null}</Screen>;
}
