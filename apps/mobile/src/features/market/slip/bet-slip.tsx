import { isEachWay, SIDES } from '@greenbook/domain';
import { memo, type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tick, warn } from '../../../platform/haptics';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useMarketTerms } from '../../../trading/markets/market-terms.ts';
import { useVerdict } from '../../../trading/markets/tradable.ts';
import { useTouchDown } from '../../../trading/use-touch-down.ts';
import { Button } from '../../../ui/button.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Segmented } from '../../../ui/segmented.tsx';
import { SideBySide } from '../../../ui/side-by-side.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { useRoom } from '../../../ui/use-room.ts';
import { SlipExits } from './slip-exits.tsx';
import { SlipOptions, SmallTakeSpNotice } from './slip-options.tsx';
import { confirmLabel, SlipPrice, type SlipProps, SlipSheet } from './slip-sheet.tsx';
import { SlipPresets, StakeField, StakingModes } from './slip-stake.tsx';
import { PricingChoice, StartingPriceNotice } from './slip-starting-price.tsx';
import { SlipSums } from './slip-sums.tsx';
import { type Slip, useSlip, useSlipForm } from './use-slip.ts';

/** These are said beside the stake. */
const STAKE_FAULTS = ['INVALID_BET_SIZE', 'INVALID_PROFIT_RATIO', 'INVALID_AMOUNT'];

const styles = StyleSheet.create({ half: { flex: 1 } });

const SlipFields = memo(function SlipFields(props: SlipProps & Pick<Slip, 'form'>): ReactElement {
  const { market, ticket, onClose, form } = props;
  const { kind } = market;
  const { send, format } = useDesk();
  const slip = useSlip(market, ticket, form);
  const { bet, choices, choose } = slip;
  const { atStartingPrice } = choices;
  const terms = useMarketTerms(market);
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

  const doubled = bet && isEachWay(kind) ? ` (2 × ${format.money(bet.stake.size)})` : '';
  // On a phone on its side the price and the stake come first, so that an error leaves them in view.
  const { flat } = useRoom();
  const sides = (
    <Segmented
      label="Side"
      testID="slip-side"
      options={SIDES.map((side) => ({ value: side, side, label: sideName(side, kind) }))}
      value={choices.side}
      onChange={(side) => choose({ side })}
    />
  );
  const footer = (
    <SideBySide>
      <SlipSums market={market} bet={bet} />
      <Button
        tone={choices.side}
        label={confirmLabel(market, choices.side, atStartingPrice ? 0 : choices.price, format) + doubled}
        testID="slip-confirm"
        disabled={!bet || refused !== undefined}
        {...press}
      />
    </SideBySide>
  );
  return (
    <SlipSheet
      {...{ market, ticket, onClose, problem, footer }}
      stake={bet?.stake}
      notices={
        <>
          <StartingPriceNotice slip={slip} />
          <SmallTakeSpNotice slip={slip} />
        </>
      }
    >
      {!flat && sides}
      <Stack row gap="s" align="flex-start">
        {atStartingPrice === 'any' ? (
          <Stack style={styles.half}>
            <Figure whole caption="Projected SP">
              <Text strong size="title" testID="slip-projected">
                {bet ? format.price(bet.stake.price) : '–'}
              </Text>
            </Figure>
          </Stack>
        ) : (
          <SlipPrice
            {...(atStartingPrice && { label: choices.side === 'BACK' ? 'Lowest SP' : 'Highest SP' })}
            style={styles.half}
            {...{ market, side: choices.side, price: choices.price }}
            onPrice={(price, priceValid) => choose({ price, priceValid })}
          />
        )}
        <StakeField slip={slip} fault={stakeFault} style={styles.half} />
      </Stack>
      {flat && sides}
      <SlipPresets slip={slip} />
      {terms && (
        <Text size="small" color="muted" testID="slip-terms">
          {terms}
        </Text>
      )}
      <PricingChoice slip={slip} />
      <SlipExits market={market} slip={slip} />
      {!atStartingPrice && <StakingModes slip={slip} />}
      {!atStartingPrice && <SlipOptions market={market} slip={slip} />}
    </SlipSheet>
  );
});

/** A form renders its owner again once it is ready, so the fields are apart from it. */
export function BetSlip(props: SlipProps): ReactElement {
  return <SlipFields {...props} form={useSlipForm(props.market, props.ticket)} />;
}
