import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function MarketsScreen(): ReactElement {
  return (
    <Screen tab title="Markets">
      {null}
    </Screen>
  );
}
