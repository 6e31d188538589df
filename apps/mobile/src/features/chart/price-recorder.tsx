import type { ReactElement } from 'react';

export function PriceRecorder(): ReactElement | null {
  return null;
}
