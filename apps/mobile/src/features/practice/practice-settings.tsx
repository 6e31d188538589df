import type { ReactElement } from 'react';

export function PracticeSettings(): ReactElement | null {
  return null;
}
