import { explain } from '@greenbook/engine';
import { type ReactElement, useState } from 'react';
import { cashOutCaveat } from '../../../trading/cash-out/cash-out-words.ts';
import { useCloseQuote } from '../../../trading/cash-out/close-quote.ts';
import { useCloseOnPress } from '../../../trading/cash-out/use-close.ts';
import { useDesk } from '../../../trading/desk.ts';
import { Profit } from '../../../trading/position/profit.tsx';
import { useTactic } from '../../../trading/staking/tactics.ts';
import { Button } from '../../../ui/button.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { SideBySide } from '../../../ui/side-by-side.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { confirmLabel, SlipPrice, type SlipProps, SlipSheet } from './slip-sheet.tsx';

/** A hedge that has to be confirmed. The trader gives only its price: the stake is whatever closes the runner there. */
export function ClosingSlip({ market, ticket, onClose }: SlipProps): ReactElement {
  const { format } = useDesk();
  const { persistence } = useTactic(market);
  const [{ price, valid }, setPrice] = useState({ price: ticket.price, valid: true });
  const quote = useCloseQuote(market, { type: 'hedge', runner: ticket.runner, price, origin: 'slip', persistence });
  const press = useCloseOnPress(quote, { onSent: onClose });
  const { plan, reason } = quote;
  const leg = valid ? plan?.legs[0] : undefined;
  const side = leg?.side ?? ticket.side;
  const problem = reason ? explain(reason) : plan?.legs.length === 0 ? 'Nothing is left to close.' : undefined;
  const caveat = plan && leg && cashOutCaveat(market, quote, format);

  const footer = (
    <SideBySide>
      <Stack row wrap gap="s">
        <Figure whole caption="Stake">
          <Text strong testID="slip-size">
            {leg ? format.money(leg.size) : '–'}
          </Text>
        </Figure>
        <Figure whole caption="Worst result after, gross">
          {plan && leg ? <Profit amount={plan.profit} testID="slip-result" /> : <Text strong>–</Text>}
        </Figure>
      </Stack>
      <Button
        tone={side}
        label={confirmLabel(market, side, price, format)}
        testID="slip-confirm"
        disabled={!leg || reason !== undefined}
        {...press}
      />
    </SideBySide>
  );
  return (
    <SlipSheet {...{ market, ticket, onClose, problem, footer }} stake={leg}>
      <SlipPrice {...{ market, side, price }} onPrice={(next, ok) => setPrice({ price: next, valid: ok })} />
      {caveat !== undefined && <Notice tone="warning" message={caveat} testID="slip-caveat" />}
      <Text size="small" color="muted">
        The stake follows the price. Your other unmatched bets on this runner are cancelled first.
      </Text>
    </SlipSheet>
  );
}
