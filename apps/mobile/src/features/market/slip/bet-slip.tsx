import { bestPrice, findRunner, liability, type Market, type Stake, winnings } from '@greenbook/domain';
import type { BetIntent } from '@greenbook/engine';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tick, warn } from '../../../platform/haptics';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { PriceStepper } from '../../../trading/prices/price-stepper.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { Button } from '../../../ui/button.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Segmented } from '../../../ui/segmented.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { SideBySide } from '../../../ui/side-by-side.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { BandsWithBet } from '../bands-with-bet.tsx';
import type { Ticket } from '../ticket.ts';
import { useDefinition } from '../use-market-state.ts';
import { SlipExits } from './slip-exits.tsx';
import { SlipOptions } from './slip-options.tsx';
import { SlipPresets, StakeField, StakingModes } from './slip-stake.tsx';
import { useSlip } from './use-slip.ts';

interface Props {
  market: Market;
  ticket: Ticket;
  onClose(): void;
}

const SIDES = ['BACK', 'LAY'] as const;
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

export function BetSlip({ market, ticket, onClose }: Props): ReactElement {
  const { marketId, kind } = market;
  const { engine, format } = useDesk();
  const slip = useSlip(market, ticket);
  const { bet, choices, choose } = slip;
  const [refusal, setRefusal] = useState<string>();
  const pressed = useRef<Pick<BetIntent, 'marketVersion'>>(undefined);
  const sent = useRef(false);
  const changed = (useDefinition(marketId).book?.version ?? ticket.version) !== ticket.version;
  const best = useBook(marketId, (book) => {
    const live = book && findRunner(book, ticket.runner);
    return SIDES.map((side) => live && bestPrice(live, side));
  });

  const refused = bet?.verdict.status === 'refused' ? bet.verdict : undefined;
  const stakeFault = refused && STAKE_FAULTS.includes(refused.code) ? refused.message : undefined;
  const problem = stakeFault === undefined ? (refused?.message ?? refusal) : undefined;
  const prices = best.map((price) => (price === undefined ? '–' : format.price(price, kind))).join(' / ');

  const confirm = (): void => {
    if (!bet || sent.current) return;
    const placement = engine.place({ ...bet.intent, ...pressed.current });
    pressed.current = undefined;
    if (placement.status === 'sent') {
      sent.current = true;
      tick();
      onClose();
    } else if (placement.status !== 'bounce') {
      warn();
      setRefusal(placement.message);
    }
  };

  const footer = (
    <>
      {problem !== undefined && <Notice tone="bad" message={problem} testID="slip-problem" />}
      <SideBySide>
        <Sums market={market} stake={bet?.stake} />
        <Button
          tone={choices.side}
          label={`Confirm ${sideName(choices.side, kind).toLowerCase()} ${kind === 'LINE' ? '' : 'at '}${format.price(choices.price, kind)}`}
          testID="slip-confirm"
          disabled={!bet || refused !== undefined}
          onPressIn={() => {
            pressed.current = bet && { marketVersion: bet.intent.marketVersion };
          }}
          onPress={confirm}
        />
      </SideBySide>
    </>
  );
  return (
    <Sheet
      title={runnerName(market, ticket.runner)}
      subtitle={`Now ${prices} · ${market.name}`}
      testID="slip"
      onClose={onClose}
      footer={footer}
    >
      {ticket.reason !== undefined && <Notice tone="warning" message={ticket.reason} testID="slip-reason" />}
      {changed && (
        <Notice
          tone="warning"
          message="The market has changed since you tapped. Check the price."
          testID="slip-changed"
        />
      )}
      <Segmented
        label="Side"
        testID="slip-side"
        options={SIDES.map((side) => ({ value: side, side, label: sideName(side, kind) }))}
        value={choices.side}
        onChange={(side) => choose({ side })}
      />
      <Stack row gap="s" align="flex-start">
        <PriceStepper
          label={kind === 'LINE' ? 'Runs' : 'Price'}
          testID="slip-price"
          style={styles.half}
          {...{ market, side: choices.side, price: choices.price }}
          onPrice={(price, priceValid) => choose({ price, priceValid })}
        />
        <StakeField slip={slip} fault={stakeFault} style={styles.half} />
      </Stack>
      <SlipPresets slip={slip} />
      {bet && (kind === 'LINE' || market.bettingType === 'ASIAN_HANDICAP_DOUBLE_LINE') && (
        <BandsWithBet market={market} stake={bet.stake} testID="slip-bands" />
      )}
      {ticket.closingSize === undefined && <SlipExits market={market} slip={slip} />}
      <StakingModes slip={slip} />
      <SlipOptions slip={slip} />
    </Sheet>
  );
}
