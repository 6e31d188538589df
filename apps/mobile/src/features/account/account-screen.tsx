import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function AccountScreen(): ReactElement {
  return <Screen title="Account">{null}</Screen>;
}
