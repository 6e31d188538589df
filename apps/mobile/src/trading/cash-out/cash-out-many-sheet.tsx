import { eventTitle, type Market } from '@greenbook/domain';
import type { CashOutReceipt } from '@greenbook/engine';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { sortBy, sumBy } from 'remeda';
import { tick } from '../../platform/haptics';
import { counted } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { Block, useRowStyles } from '../../ui/rows.tsx';
import { ListSheet } from '../../ui/sheet.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { TickBox } from '../../ui/tick-box.tsx';
import { useDesk } from '../desk.ts';
import { Profit } from '../position/profit.tsx';
import { useCashOutQuote, useCashOutQuotes } from './cash-out-quote.ts';
import { Receipt } from './cash-out-receipt.tsx';
import { cashOutCaveat } from './cash-out-words.ts';

interface Props {
  title: string;
  markets: Market[];
  onClose(): void;
}

/** What the trader said of a market. Left unsaid, it is in unless closing it would raise its worst case. */
type Choice = 'in' | 'inThoughWorse' | 'out';

interface Run {
  markets: Market[];
  /** Each market's receipt from before, which is not this run's. */
  earlier: (CashOutReceipt | undefined)[];
  receipts?: CashOutReceipt[];
}

function isTicked(choice: Choice | undefined, raisesWorstCase = false): boolean {
  return choice === 'inThoughWorse' || (choice !== 'out' && !raisesWorstCase);
}

function MarketName({ market }: { market: Market }): ReactElement {
  const { format } = useDesk();
  return (
    <Stack>
      <Text numberOfLines={1}>{eventTitle(market, format)}</Text>
      <Text size="small" color="muted" numberOfLines={1}>
        {market.name}
      </Text>
    </Stack>
  );
}

interface ChoiceProps {
  market: Market;
  choice: Choice | undefined;
  onChoose(marketId: string, choice: Choice): void;
}

const ChoiceRow = memo(function ChoiceRow({ market, choice, onChoose }: ChoiceProps): ReactElement {
  const { format } = useDesk();
  const { plan, hold } = useCashOutQuote(market);
  const ticked = isTicked(choice, plan?.raisesWorstCase);
  const caveat = hold ?? (plan && cashOutCaveat(market, plan, format));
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
      </Stack>
      {plan && hold === undefined && <Profit amount={plan.profit} />}
    </Tap>
  );
});

function Confirmation({ title, markets, onClose, onRun }: Props & { onRun(run: Run): void }): ReactElement {
  const { engine, format } = useDesk();
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const choose = useCallback((id: string, choice: Choice) => setChoices((all) => ({ ...all, [id]: choice })), []);
  const { ticks, profit, net, unpriced } = useCashOutQuotes(markets, (quotes) => {
    const ticks = markets.map(({ marketId }, i) => isTicked(choices[marketId], quotes[i]?.plan?.raisesWorstCase));
    const ticked = quotes.filter((_, i) => ticks[i]);
    const plans = ticked.flatMap(({ plan, hold }) => (hold === undefined && plan) || []);
    const net = sumBy(plans, (plan) => plan.profitAfterCommission);
    return { ticks, profit: sumBy(plans, (plan) => plan.profit), net, unpriced: ticked.length - plans.length };
  });
  const chosen = markets.filter((_, i) => ticks[i]);

  const send = (): void => {
    tick();
    const run = { markets: chosen, earlier: chosen.map(({ marketId }) => engine.state().trading[marketId]?.receipt) };
    onRun(run);
    const requests = chosen.map(({ marketId }) => ({ marketId, acceptWorse: choices[marketId] === 'inThoughWorse' }));
    void engine.cashOutAll(requests).then((receipts) => onRun({ ...run, receipts }));
  };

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
        onPress={send}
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

const ResultRow = memo(function ResultRow({
  market,
  earlier,
  final,
}: {
  market: Market;
  earlier?: CashOutReceipt;
  final?: CashOutReceipt;
}): ReactElement {
  const latest = useAppSelector(({ trading }) => trading.trading[market.marketId]?.receipt);
  const receipt = final ?? (latest === earlier ? undefined : latest);
  return (
    <Block>
      <MarketName market={market} />
      {receipt ? (
        <Receipt receipt={receipt} testID={`cash-out-result-${market.marketId}`} />
      ) : (
        <Text size="small" color="muted">
          Closing…
        </Text>
      )}
    </Block>
  );
});

/** Confirms a cash-out of several markets, then gives each one's result. */
export function CashOutManySheet({ title, markets, onClose }: Props): ReactElement {
  // A position that opens while the sheet is up was not what the trader asked to close.
  const [listed] = useState(markets);
  const [run, setRun] = useState<Run>();
  if (!run) return <Confirmation title={title} markets={listed} onClose={onClose} onRun={setRun} />;
  const closed = run.receipts?.filter((receipt) => receipt.outcome === 'closed').length;
  const stillOpenFirst = sortBy([...run.markets.entries()], ([i]) => run.receipts?.[i]?.outcome === 'closed');
  return (
    <ListSheet
      title={closed === undefined ? 'Cashing out' : `${closed} of ${counted(run.markets.length, 'market')} closed`}
      subtitle="Before commission"
      testID="cash-out-results"
      onClose={onClose}
      footer={<Button label="Done" testID="cash-out-done" onPress={onClose} />}
    >
      {stillOpenFirst.map(([i, market]) => (
        <ResultRow key={market.marketId} market={market} earlier={run.earlier[i]} final={run.receipts?.[i]} />
      ))}
    </ListSheet>
  );
}
