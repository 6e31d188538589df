import type { Market } from '@greenbook/domain';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { sumBy } from 'remeda';
import { tick } from '../../platform/haptics';
import { counted } from '../../state/format.ts';
import { Button } from '../../ui/button.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { ListSheet } from '../../ui/sheet.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { TickBox } from '../../ui/tick-box.tsx';
import { useDesk } from '../desk.ts';
import { MarketName } from '../markets/market-name.tsx';
import { reasonLabel } from '../markets/tradable.ts';
import { Profit } from '../position/profit.tsx';
import { useTouchDown } from '../use-touch-down.ts';
import { CashOutResults, type SentClose } from './cash-out-results.tsx';
import { cashOutCaveat } from './cash-out-words.ts';
import { useCloseQuote, useCloseQuotes } from './close-quote.ts';
import { sendClose } from './use-close.ts';

interface Props {
  title: string;
  markets: Market[];
  onClose(): void;
}

/** What the trader said of a market. Left unsaid, it is in unless closing it would raise its worst case. */
type Choice = 'in' | 'inThoughWorse' | 'out';

function isTicked(choice: Choice | undefined, raisesWorstCase = false): boolean {
  return choice === 'inThoughWorse' || (choice !== 'out' && !raisesWorstCase);
}

interface ChoiceProps {
  market: Market;
  choice: Choice | undefined;
  onChoose(marketId: string, choice: Choice): void;
}

const ChoiceRow = memo(function ChoiceRow({ market, choice, onChoose }: ChoiceProps): ReactElement {
  const { format } = useDesk();
  const quote = useCloseQuote(market);
  const { plan, reason, cancels } = quote;
  const ticked = isTicked(choice, plan?.raisesWorstCase);
  const caveat = reason ? reasonLabel(reason) : cashOutCaveat(market, quote, format);
  return (
    <Tap
      role="checkbox"
      aria-checked={ticked}
      testID={`cash-out-choice-${market.marketId}`}
      style={useRowStyles().row}
      onPress={() => onChoose(market.marketId, ticked ? 'out' : plan?.raisesWorstCase ? 'inThoughWorse' : 'in')}
    >
      <TickBox ticked={ticked} />
      <Stack grow>
        <MarketName market={market} />
        {caveat !== undefined && (
          <Text size="small" color="warning">
            {caveat}
          </Text>
        )}
        {cancels > 0 && !reason && (
          <Text size="small" color="muted">
            Cancels {counted(cancels, 'unmatched bet')}
          </Text>
        )}
      </Stack>
      {plan && reason === undefined && <Profit amount={plan.profit} />}
    </Tap>
  );
});

function Confirmation({ title, markets, onClose, onSent }: Props & { onSent(sent: SentClose[]): void }): ReactElement {
  const { send, format } = useDesk();
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const choose = useCallback((id: string, choice: Choice) => setChoices((all) => ({ ...all, [id]: choice })), []);
  const chosen = useCloseQuotes(markets, (quotes) =>
    markets.flatMap((market, i) => {
      const quote = quotes[i];
      return quote && isTicked(choices[market.marketId], quote.plan?.raisesWorstCase) ? [{ market, quote }] : [];
    }),
  );
  const plans = chosen.flatMap(({ quote }) => (quote.reason === undefined && quote.plan) || []);
  const profit = sumBy(plans, (plan) => plan.profit);
  const net = sumBy(plans, (plan) => plan.profitAfterCommission);
  const unpriced = chosen.length - plans.length;

  const press = useTouchDown(chosen, (touched) => {
    onSent(touched.map(({ market, quote }) => ({ market, result: sendClose(send, quote) })));
    tick();
  });

  const footer = (
    <SideBySide>
      <Stack row gap="s">
        <Stack grow>
          <Text strong>Before commission</Text>
          <Text size="small" color="muted">
            {format.profit(net)} after{unpriced > 0 && `. Leaves out ${counted(unpriced, 'market')} with no quote`}
          </Text>
        </Stack>
        <Profit size="title" amount={profit} testID="cash-out-chosen-total" />
      </Stack>
      <Button
        tone="primary"
        label={`Cash out ${counted(chosen.length, 'market')}`}
        testID="cash-out-confirm"
        disabled={chosen.length === 0}
        {...press}
      />
    </SideBySide>
  );
  return (
    <ListSheet
      title={title}
      subtitle="Their unmatched bets are cancelled first"
      testID="cash-out-many"
      onClose={onClose}
      footer={footer}
    >
      {markets.map((market) => (
        <ChoiceRow key={market.marketId} market={market} choice={choices[market.marketId]} onChoose={choose} />
      ))}
    </ListSheet>
  );
}

/** Confirms a cash-out of several markets, then gives each one's result. */
export function CashOutManySheet({ title, markets, onClose }: Props): ReactElement {
  // A position that opens while the sheet is up was not what the trader asked to close.
  const [listed] = useState(markets);
  const [sent, setSent] = useState<SentClose[]>();
  if (sent) return <CashOutResults sent={sent} onClose={onClose} />;
  return <Confirmation title={title} markets={listed} onClose={onClose} onSent={setSent} />;
}
