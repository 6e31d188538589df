import type { Protection } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { Tag } from '../../ui/tag.tsx';

const TAGS = {
  guarded: { label: 'Guarded', tone: 'good' },
  exitResting: { label: 'Exit resting at the exchange', tone: 'neutral' },
  cannotLose: { label: 'Cannot lose', tone: 'good' },
  unguarded: { label: 'Unguarded', tone: 'warning' },
} as const;

const BRIEF_TAGS = { ...TAGS, exitResting: { ...TAGS.exitResting, label: 'Exit resting' } };

interface Props {
  protection: Protection;
  /** For a line that it shares with figures. */
  brief?: boolean;
  testID?: string;
}

export function ProtectionTag({ protection, brief, testID }: Props): ReactElement | null {
  return protection === 'flat' ? null : <Tag {...(brief ? BRIEF_TAGS : TAGS)[protection]} testID={testID} />;
}
