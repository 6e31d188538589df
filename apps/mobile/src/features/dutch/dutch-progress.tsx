import {
  completeDutch,
  type DutchCompletion,
  type Market,
  type MarketBook,
  marketShape,
  positionOf,
  runnerKey,
  type Stake,
  sameRunner,
} from '@greenbook/domain';
import { type Bet, explain } from '@greenbook/engine';
import { type ReactElement, useState } from 'react';
import { sumBy } from 'remeda';
import { tick } from '../../platform/haptics';
import { sideName } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { holdOn, pricingInput } from '../../trading/cash-out/cash-out-quote.ts';
import { type Desk, useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { useBets } from '../../trading/markets/use-market.ts';
import { outcomeLines } from '../../trading/position/outcome-lines.ts';
import { OutcomeTable } from '../../trading/position/outcome-table.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useReport } from '../../trading/use-report.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Block, Heading, Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { type SoftTone, Tag } from '../../ui/tag.tsx';
import { dutchIntent } from './dutch-intent.ts';
import type { ScreenHeader, SentDutch } from './sent-dutch.ts';

function completionOf(
  desk: Desk,
  market: Market,
  book: MarketBook,
  bets: Bet[],
  { meant, ids }: SentDutch,
  within?: Stake[],
): DutchCompletion {
  const placed = bets.filter((bet) => ids.includes(bet.id));
  return completeDutch({ ...pricingInput(desk, market, book, bets), within }, meant, placed);
}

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
  completion: DutchCompletion | undefined;
}): ReactElement {
  const { format } = useDesk();
  const topUp = completion?.legs.find((each) => sameRunner(each, leg));
  const short = completion?.short.find((each) => sameRunner(each, leg));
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
      <Tag {...legState(bets, next.length > 0)} />
    </Row>
  );
}

interface Props {
  header: ScreenHeader;
  market: Market;
  sent: SentDutch;
  onSent(sent: SentDutch | undefined): void;
}

/** A dutch that has been sent: how each leg stands, and one tap to take today's prices for the rest. */
export function DutchProgress({ header, market, sent, onSent }: Props): ReactElement {
  const { marketId } = market;
  const desk = useDesk();
  const { engine, feed } = desk;
  const report = useReport();
  const bets = useBets(marketId);
  const phase = useAppSelector(({ trading }) => trading.phase);
  const [busy, setBusy] = useState(false);
  const placed = bets.filter((bet) => sent.ids.includes(bet.id));
  const { completion, now, version, hold } = useBook(marketId, (book) => ({
    completion: book && completionOf(desk, market, book, bets, sent),
    now: positionOf(marketShape(market, book), placed),
    version: book?.version ?? 0,
    hold: holdOn(desk, market, phase),
  }));
  const waiting = placed.filter((bet) => bet.sizeRemaining > 0);
  const inDoubt = waiting.some((bet) => bet.state !== 'EXECUTABLE');
  const failure = placed.at(-1)?.state === 'FAILED' ? placed.at(-1)?.errorCode : undefined;
  const topUps = completion?.legs ?? [];
  const cancel = (some: Bet[]): ReturnType<typeof engine.cancel> => engine.cancel({ ids: some.map((bet) => bet.id) });

  /** Sized afresh once the cancel has answered, since a leg can match meanwhile, and at no worse prices than were shown. */
  const complete = async (): Promise<void> => {
    const replaced = waiting.filter((bet) => topUps.some((leg) => sameRunner(leg, bet)));
    if (replaced.length > 0) report(await cancel(replaced));
    const book = feed.book(marketId);
    const latest = engine.state().trading[marketId]?.bets ?? [];
    const isClear = (leg: Stake): boolean =>
      !latest.some((bet) => sent.ids.includes(bet.id) && sameRunner(bet, leg) && bet.sizeRemaining > 0);
    const legs = book
      ? completionOf(desk, market, book, latest, sent, topUps).legs.filter(
          (leg) => isClear(leg) && topUps.some((shown) => sameRunner(shown, leg)),
        )
      : [];
    if (legs.length === 0) return;
    const placement = engine.place(dutchIntent(marketId, version, legs));
    if (placement.status === 'sent') onSent({ ...sent, ids: [...sent.ids, ...placement.ids] });
    else if (placement.status === 'refused') report(placement);
  };

  const footer = (
    <SideBySide>
      {topUps.length > 0 && (
        <Button
          tone="primary"
          label={hold ?? 'Complete at current prices'}
          testID="dutch-complete"
          busy={busy}
          disabled={hold !== undefined || inDoubt}
          onPress={() => {
            tick();
            setBusy(true);
            void complete().finally(() => setBusy(false));
          }}
        />
      )}
      <Stack row gap="s">
        {waiting.length > 0 && (
          <Button
            grow
            tone="caution"
            label="Cancel the rest"
            testID="dutch-cancel"
            onPress={() => void cancel(waiting).then(report)}
          />
        )}
        <Button grow label="New dutch" testID="dutch-new" disabled={busy} onPress={() => onSent(undefined)} />
      </Stack>
    </SideBySide>
  );
  const completed = completion && topUps.length > 0 ? [completion.after] : [];
  return (
    <Screen scroll {...header} footer={footer}>
      {failure !== undefined && <Notice tone="bad" message={explain(failure)} code={failure} testID="dutch-failed" />}
      <Heading>Legs</Heading>
      {sent.meant.map((leg) => (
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
          headings={['If the winner is', 'Now', ...completed.map(() => 'Completed')]}
          lines={outcomeLines(market, now, ...completed)}
        />
      </Block>
    </Screen>
  );
}
