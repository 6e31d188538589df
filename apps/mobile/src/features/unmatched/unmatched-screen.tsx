import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function UnmatchedScreen(): ReactElement {
  return (
    <Screen tab title="Unmatched">
      {null}
    </Screen>
  );
}
