import { liability, type Market, type Stake, winnings } from '@greenbook/domain';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tick, warn } from '../../../platform/haptics';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useVerdict } from '../../../trading/markets/tradable.ts';
import { useTouchDown } from '../../../trading/use-touch-down.ts';
import { Button } from '../../../ui/button.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Segmented } from '../../../ui/segmented.tsx';
import { SideBySide } from '../../../ui/side-by-side.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { BandsWithBet } from '../bands-with-bet.tsx';
import { SlipExits } from './slip-exits.tsx';
import { SlipOptions } from './slip-options.tsx';
import { confirmLabel, hasBands, SIDES, SlipPrice, type SlipProps, SlipSheet } from './slip-sheet.tsx';
import { SlipPresets, StakeField, StakingModes } from './slip-stake.tsx';
import { useSlip } from './use-slip.ts';

/** These are said beside the stake. */
const STAKE_FAULTS = ['INVALID_BET_SIZE', 'INVALID_PROFIT_RATIO', 'INVALID_AMOUNT'];

const styles = StyleSheet.create({ half: { flex: 1 } });

function Sums({ market, stake }: { market: Market; stake: Stake | undefined }): ReactElement {
  const { format } = useDesk();
  const terms = stake && { kind: market.kind, ...stake };
  const sums = [
    ['Stake', 'slip-size', terms?.size],
    ['Liability', 'slip-liability', terms && liability(terms, terms.size)],
    ['Wins, gross', 'slip-winnings', terms && winnings(terms, terms.size)],
  ] as const;
  return (
    <Stack row wrap gap="s">
      {sums.map(([caption, testID, amount]) => (
        <Figure whole key={caption} caption={caption}>
          <Text strong numberOfLines={1} adjustsFontSizeToFit testID={testID}>
            {amount === undefined ? '–' : format.money(amount)}
          </Text>
        </Figure>
      ))}
    </Stack>
  );
}

export function BetSlip({ market, ticket, onClose }: SlipProps): ReactElement {
  const { kind } = market;
  const { send, format } = useDesk();
  const slip = useSlip(market, ticket);
  const { bet, choices, choose } = slip;
  const verdict = useVerdict(market, bet?.intent);
  const [refusal, setRefusal] = useState<string>();
  const sending = useRef(false);

  const refused = verdict?.status === 'refused' ? verdict : undefined;
  const stakeFault = refused && STAKE_FAULTS.includes(refused.code) ? refused.message : undefined;
  const problem = stakeFault === undefined ? (refused?.message ?? refusal) : undefined;

  const press = useTouchDown(bet?.intent, (intent) => {
    if (!intent || sending.current) return;
    sending.current = true;
    void send({ type: 'place', ...intent }).then((result) => {
      if (result.status === 'sent') {
        tick();
        return onClose();
      }
      // A bet that may have gone must not be one tap from going again.
      sending.current = result.status === 'unknown';
      if (result.status === 'bounce') return;
      warn();
      setRefusal(result.message);
    });
  });

  const footer = (
    <>
      {problem !== undefined && <Notice tone="bad" message={problem} testID="slip-problem" />}
      <SideBySide>
        <Sums market={market} stake={bet?.stake} />
        <Button
          tone={choices.side}
          label={confirmLabel(market, choices.side, choices.price, format)}
          testID="slip-confirm"
          disabled={!bet || refused !== undefined}
          {...press}
        />
      </SideBySide>
    </>
  );
  return (
    <SlipSheet {...{ market, ticket, onClose, footer }}>
      <Segmented
        label="Side"
        testID="slip-side"
        options={SIDES.map((side) => ({ value: side, side, label: sideName(side, kind) }))}
        value={choices.side}
        onChange={(side) => choose({ side })}
      />
      <Stack row gap="s" align="flex-start">
        <SlipPrice
          style={styles.half}
          {...{ market, side: choices.side, price: choices.price }}
          onPrice={(price, priceValid) => choose({ price, priceValid })}
        />
        <StakeField slip={slip} fault={stakeFault} style={styles.half} />
      </Stack>
      <SlipPresets slip={slip} />
      {bet && hasBands(market) && <BandsWithBet market={market} stake={bet.stake} testID="slip-bands" />}
      <SlipExits market={market} slip={slip} />
      <StakingModes slip={slip} />
      <SlipOptions market={market} slip={slip} />
    </SlipSheet>
  );
}
