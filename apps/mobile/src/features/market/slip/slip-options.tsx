import type { Persistence } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Segmented } from '../../../ui/segmented.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Slip } from './use-slip.ts';

type Choice = Persistence | 'FILL_OR_KILL';

const CHOICES: Record<Choice, { label: string; meaning: string }> = {
  LAPSE: { label: 'Lapse', meaning: 'Whatever is unmatched lapses at the off.' },
  PERSIST: { label: 'Keep', meaning: 'Whatever is unmatched is kept in play.' },
  MARKET_ON_CLOSE: { label: 'Take SP', meaning: 'Whatever is unmatched takes the starting price.' },
  FILL_OR_KILL: { label: 'Fill or kill', meaning: 'It matches in full at once, or not at all.' },
};

/** What becomes of the unmatched part. Only what the market allows is offered. */
export function SlipOptions({ slip: { allowed, choices, choose } }: { slip: Slip }): ReactElement | null {
  const offered: Choice[] = allowed.fillOrKill ? [...allowed.persistences, 'FILL_OR_KILL'] : allowed.persistences;
  const chosen = choices.fillOrKill ? 'FILL_OR_KILL' : choices.persistence;
  if (offered.length < 2) return null;
  return (
    <Stack gap="xs">
      <Segmented
        label="If unmatched"
        testID="slip-option"
        options={offered.map((value) => ({ value, label: CHOICES[value].label }))}
        value={chosen}
        onChange={(value) =>
          choose(value === 'FILL_OR_KILL' ? { fillOrKill: true } : { fillOrKill: false, persistence: value })
        }
      />
      <Text size="small" color="muted">
        {CHOICES[chosen].meaning}
      </Text>
    </Stack>
  );
}
