import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function ScorelineScreen(_: { eventId: string; eventName: string }): ReactElement {
  return <Screen title="Scoreline">{null}</Screen>;
}
