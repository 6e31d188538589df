import type { Protection } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { Tag } from './tag.tsx';

const TAGS = {
  guarded: { label: 'Guarded', tone: 'good' },
  exitResting: { label: 'Exit resting at the exchange', tone: 'neutral' },
  unguarded: { label: 'Unguarded', tone: 'warning' },
} as const;

export function ProtectionTag({
  protection,
  testID,
}: {
  protection: Protection;
  testID?: string;
}): ReactElement | null {
  return protection === 'flat' ? null : <Tag {...TAGS[protection]} testID={testID} />;
}
