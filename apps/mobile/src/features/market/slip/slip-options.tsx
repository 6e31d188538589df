import { type Market, type Persistence, SPORT, tooSmallToTakeSp } from '@greenbook/domain';
import { describeSmallTakeSp } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { Choice } from './choice.tsx';
import type { Slip } from './use-slip.ts';

export type Handling = Persistence | 'FILL_OR_KILL';

export const HANDLINGS: Record<Handling, { label: string; meaning: string }> = {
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

/** It goes beside Confirm, since Take SP can be the default and its choice lie out of sight. */
export function SmallTakeSpNotice({ slip: { bet, choices } }: { slip: Slip }): ReactElement | null {
  const { account, format } = useDesk();
  const takesSp = choices.persistence === 'MARKET_ON_CLOSE' && !choices.atStartingPrice;
  if (!bet || !takesSp || !tooSmallToTakeSp(account.stakeRules, bet.stake)) return null;
  return <Notice tone="warning" message={describeSmallTakeSp(account.stakeRules, format)} testID="slip-take-sp" />;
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
