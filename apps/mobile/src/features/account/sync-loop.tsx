import type { ReactElement } from 'react';

export function SyncLoop(): ReactElement | null {
  return null;
}
