import {
  asMatched,
  findRunner,
  type Market,
  marketShape,
  positionOf,
  runnerKey,
  type Stake,
  sameRunner,
} from '@greenbook/domain';
import { type Bet, type ClosePlan, type Dutch, dutchBets, explain } from '@greenbook/engine';
import { type ReactElement, useMemo, useState } from 'react';
import { sumBy } from 'remeda';
import { sideName } from '../../state/format.ts';
import { useCloseQuote } from '../../trading/cash-out/close-quote.ts';
import { useCloseOnPress } from '../../trading/cash-out/use-close.ts';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { reasonLabel } from '../../trading/markets/tradable.ts';
import { useBets, useMarketTrading } from '../../trading/markets/use-market.ts';
import { outcomeLines } from '../../trading/position/outcome-lines.ts';
import { OutcomeTable } from '../../trading/position/outcome-table.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useSend } from '../../trading/use-send.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Block, Heading, Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { type SoftTone, Tag } from '../../ui/tag.tsx';
import type { ScreenHeader } from './draft.ts';

function legState(bets: Bet[], short: boolean): { label: string; tone: SoftTone } {
  if (bets.some((bet) => bet.state === 'UNKNOWN')) return { label: 'Unknown', tone: 'warning' };
  if (bets.some((bet) => bet.state === 'PENDING')) return { label: 'Pending', tone: 'neutral' };
  if (bets.some((bet) => bet.sizeRemaining > 0)) return { label: 'Unmatched', tone: 'warning' };
  if (bets.at(-1)?.state === 'FAILED') return { label: 'Failed', tone: 'bad' };
  return short || bets.every((bet) => bet.sizeMatched === 0)
    ? { label: 'Short', tone: 'warning' }
    : { label: 'Matched', tone: 'good' };
}

function LegRow({
  market,
  leg,
  bets,
  completion,
}: {
  market: Market;
  leg: Stake;
  bets: Bet[];
  completion: ClosePlan | undefined;
}): ReactElement {
  const { format } = useDesk();
  const topUp = completion?.legs.find((each) => sameRunner(each, leg));
  const short = completion && [...completion.open, ...completion.remainders].find((each) => sameRunner(each, leg));
  const removed = useBook(market.marketId, (book) => book && findRunner(book, leg)?.status.startsWith('REMOVED'));
  const waiting = sumBy(bets, (bet) => bet.sizeRemaining);
  const said = [`${format.money(sumBy(bets, (bet) => bet.sizeMatched))} matched`];
  if (waiting > 0) said.push(`${format.money(waiting)} waiting at ${format.price(bets.at(-1)?.price ?? leg.price)}`);
  const next = [];
  if (topUp) next.push(`To complete: ${format.money(topUp.size)} at ${format.price(Math.round(topUp.averagePrice))}`);
  if (short)
    next.push(
      short.reason === 'noMoney' ? 'Too little is on offer to complete it' : 'The rest is under the minimum stake',
    );
  return (
    <Row
      title={`${sideName(leg.side, market.kind)} ${runnerName(market, leg)}`}
      detail={[...said, ...next].join('\n')}
      testID={`dutch-leg-${runnerKey(leg)}`}
    >
      {removed ? <Tag label="Non-runner" /> : <Tag {...legState(bets, next.length > 0)} />}
    </Row>
  );
}

interface Props {
  header: ScreenHeader;
  market: Market;
  dutch: Dutch;
  onNew(): void;
}

/** A dutch that has been sent: how each leg stands, and one tap to take today's prices for the rest. */
export function DutchProgress({ header, market, dutch, onNew }: Props): ReactElement {
  const { marketId } = market;
  const send = useSend();
  const bets = useBets(marketId);
  const closing = useMarketTrading(marketId)?.closing;
  const [shortfall, setShortfall] = useState<string>();
  const placed = useMemo(() => dutchBets(dutch, bets), [dutch, bets]);
  const quote = useCloseQuote(market, { type: 'completeDutch', dutchId: dutch.id });
  const press = useCloseOnPress(quote, {
    onSent(sending) {
      setShortfall(undefined);
      void sending.then((result) => {
        // A leg that waits says so on its own row, which stays true as it matches.
        if (result.status === 'ended' && ['notClosed', 'partlyClosed'].includes(result.receipt.outcome))
          setShortfall(result.receipt.message);
      });
    },
  });
  const { plan: completion, reason } = quote;
  const topUps = completion?.legs ?? [];
  const positions = useBook(marketId, (book) => {
    const completed = [...placed, ...topUps.map((leg) => asMatched(leg, leg.averagePrice))];
    return (topUps.length > 0 ? [placed, completed] : [placed]).map((some) =>
      positionOf(marketShape(market, book), some),
    );
  });
  const waiting = placed.filter((bet) => bet.sizeRemaining > 0);
  const inDoubt = waiting.some((bet) => bet.state !== 'EXECUTABLE');
  const failure = placed.at(-1)?.state === 'FAILED' ? placed.at(-1)?.errorCode : undefined;

  const startAnother = (): void => {
    // One that still waits is kept, so that it can be completed later.
    if (waiting.length === 0) void send({ type: 'forgetDutch', dutchId: dutch.id });
    onNew();
  };

  const footer = (
    <SideBySide>
      {topUps.length > 0 && (
        <Button
          tone="primary"
          label={reason ? reasonLabel(reason) : 'Complete at current prices'}
          testID="dutch-complete"
          busy={closing}
          disabled={reason !== undefined || inDoubt}
          {...press}
        />
      )}
      <Stack row gap="s">
        {waiting.length > 0 && (
          <Button
            grow
            tone="caution"
            label="Cancel the rest"
            testID="dutch-cancel"
            onPress={() => void send({ type: 'cancel', scope: { ids: waiting.map((bet) => bet.id) } })}
          />
        )}
        <Button grow label="New dutch" testID="dutch-new" disabled={closing} onPress={startAnother} />
      </Stack>
    </SideBySide>
  );
  return (
    <Screen scroll {...header} footer={footer}>
      {failure !== undefined && <Notice tone="bad" message={explain(failure)} code={failure} testID="dutch-failed" />}
      {shortfall !== undefined && completion?.status !== 'flat' && (
        <Notice tone="warning" message={shortfall} testID="dutch-shortfall" />
      )}
      <Heading>Legs</Heading>
      {dutch.legs.map((leg) => (
        <LegRow
          key={runnerKey(leg)}
          market={market}
          leg={leg}
          bets={placed.filter((bet) => sameRunner(bet, leg))}
          completion={completion}
        />
      ))}
      <Heading>These bets alone, before commission</Heading>
      <Block>
        <OutcomeTable
          testID="dutch-outcomes"
          headings={['If the winner is', 'Now', ...(topUps.length > 0 ? ['Completed'] : [])]}
          lines={outcomeLines(market, ...positions)}
        />
      </Block>
    </Screen>
  );
}
