import type { ReactElement } from 'react';

export function Watchkeeper(): ReactElement | null {
  return null;
}
