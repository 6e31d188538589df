import type { ReactElement } from 'react';

export function LineResultPrompt(): ReactElement | null {
  return null;
}
