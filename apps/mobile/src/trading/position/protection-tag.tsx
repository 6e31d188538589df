import type { Protection } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { selectHostTrouble } from '../../state/host.ts';
import { useAppSelector } from '../../state/store.ts';
import { Tag } from '../../ui/tag.tsx';

const TAGS = {
  guarded: { label: 'Guarded by this device', tone: 'good' },
  exitResting: { label: 'Exit resting at the exchange', tone: 'neutral' },
  cannotLose: { label: 'Cannot lose', tone: 'good' },
  unguarded: { label: 'Unguarded', tone: 'warning' },
  guardedByHost: { label: 'Guarded by your host', tone: 'good' },
  hostUnreachable: { label: 'Guard unknown: no word from your host', tone: 'warning' },
} as const;

const BRIEF_LABELS: Partial<Record<keyof typeof TAGS, string>> = {
  guarded: 'Guarded',
  exitResting: 'Exit resting',
  guardedByHost: 'Guarded by host',
  hostUnreachable: 'Guard unknown',
};

interface Props {
  protection: Protection;
  /** For a line that it shares with figures. */
  brief?: boolean;
  testID?: string;
}

export function ProtectionTag({ protection, brief, testID }: Props): ReactElement | null {
  const guard = useAppSelector((state) => {
    if (state.host.desk !== 'host') return 'guarded';
    const trouble = selectHostTrouble(state);
    return trouble === undefined ? 'guardedByHost' : trouble === 'hostUnreachable' ? trouble : 'unguarded';
  });
  if (protection === 'flat') return null;
  const name = protection === 'guarded' ? guard : protection;
  const { label, tone } = TAGS[name];
  return <Tag label={(brief && BRIEF_LABELS[name]) || label} tone={tone} testID={testID} />;
}
