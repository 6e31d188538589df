import type { Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
export function ScoreStrip(_: { market: Market }): ReactElement | null {
  return null;
}
