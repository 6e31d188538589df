import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function ScoresScreen(): ReactElement {
  return (
    <Screen tab title="Scores">
      {null}
    </Screen>
  );
}
