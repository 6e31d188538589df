import type { ReactElement } from 'react';

export function ReplayBar(): ReactElement | null {
  return null;
}
