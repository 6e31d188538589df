import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function RecentScreen(): ReactElement {
  return (
    <Screen tab title="Recent">
      {null}
    </Screen>
  );
}
