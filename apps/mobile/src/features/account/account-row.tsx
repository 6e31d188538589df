import type { ReactElement } from 'react';

export function AccountRow(): ReactElement | null {
  return null;
}
