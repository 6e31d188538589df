import { type Market, type Persistence, SPORT } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { Choice } from './choice.tsx';
import type { Slip } from './use-slip.ts';

type Handling = Persistence | 'FILL_OR_KILL';

const HANDLINGS: Record<Handling, { label: string; meaning: string }> = {
  LAPSE: { label: 'Lapse', meaning: 'It lapses at the off.' },
  PERSIST: { label: 'Keep', meaning: 'It is kept in play.' },
  MARKET_ON_CLOSE: { label: 'Take SP', meaning: 'It takes the starting price.' },
  FILL_OR_KILL: { label: 'Fill or kill', meaning: 'It matches in full at once, or not at all.' },
};

function lapsingInPlay({ sportId }: Market): string {
  return sportId === SPORT.soccer
    ? 'It lapses at a goal, a penalty or a red card.'
    : 'It stays until it matches, unless the exchange clears the market.';
}

/** What becomes of the unmatched part. Only what the market allows is offered. */
export function SlipOptions({ market, slip }: { market: Market; slip: Slip }): ReactElement {
  const { allowed, inPlay, choices, choose } = slip;
  const offered: Handling[] = [...allowed.persistences, 'FILL_OR_KILL'];
  const chosen = choices.fillOrKill ? 'FILL_OR_KILL' : choices.persistence;
  return (
    <Stack gap="xs">
      <Choice
        label="Unmatched"
        testID="slip-option"
        options={offered.map((value) => ({ value, label: HANDLINGS[value].label }))}
        value={chosen}
        onChange={(value) =>
          choose(value === 'FILL_OR_KILL' ? { fillOrKill: true } : { fillOrKill: false, persistence: value })
        }
      />
      <Text size="micro" color="muted" align="right">
        {inPlay && chosen === 'LAPSE' ? lapsingInPlay(market) : HANDLINGS[chosen].meaning}
      </Text>
    </Stack>
  );
}
