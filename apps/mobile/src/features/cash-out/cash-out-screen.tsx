import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function CashOutScreen(): ReactElement {
  return (
    <Screen tab title="CashOut">
      {null}
    </Screen>
  );
}
