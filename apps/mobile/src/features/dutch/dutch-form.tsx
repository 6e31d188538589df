import {
  type DutchPick,
  type DutchPlan,
  dutchPrice,
  dutchSide,
  type Market,
  type Money,
  planDutch,
  type RunnerId,
  type RunnerKey,
  runnerKey,
} from '@greenbook/domain';
import { parseHundredths } from '@greenbook/text';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { mapToObj, omit, sortBy } from 'remeda';
import { tick } from '../../platform/haptics';
import { decimalSeparator } from '../../platform/locale.ts';
import { useDesk } from '../../trading/desk.ts';
import { useMarketTerms } from '../../trading/markets/market-terms.ts';
import { reasonLabel, useVerdict, useWhyNotTradable } from '../../trading/markets/tradable.ts';
import { useMatched, useUnmatched } from '../../trading/markets/use-market.ts';
import { useRunnerOrder } from '../../trading/markets/use-runner-order.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useSend } from '../../trading/use-send.ts';
import { useTouchDown } from '../../trading/use-touch-down.ts';
import { Button } from '../../ui/button.tsx';
import { Figure } from '../../ui/figures.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen, useScroller } from '../../ui/screen.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { Draft, ScreenHeader } from './draft.ts';
import { dutchIntent } from './dutch-intent.ts';
import { DutchSizing } from './dutch-sizing.tsx';
import { bookWarning, problemSentence } from './modes.ts';
import { AnyOtherRow, type BestOf, ColumnHeadings, RunnerRow } from './runner-row.tsx';

/** A screenful. Later rows are drawn as they come near, and never recycled, since one may hold a field. */
const FIRST_ROWS = 12;

interface Priced {
  runners: RunnerId[];
  /** Each row reads its own price, so that a runner outside the dutch renders only its row as it moves. */
  bestOf: BestOf;
  plan: DutchPlan;
  version: number;
}

/** In the grid's order. A non-runner leaves the list, and so the dutch. */
function usePriced(market: Market, { mode, picks }: Draft, amount: Money): Priced | undefined {
  const { account, feed } = useDesk();
  const rules = account.stakeRules;
  const listed = useRunnerOrder(market, feed.book(market.marketId)).runners;
  const places = new Map(listed.map((runner, place) => [runnerKey(runner), place]));
  const orders = useMatched(market.marketId);
  const unmatched = useUnmatched(market.marketId);
  const held = useMemo(
    // A bet that the exchange has yet to accept is not in its book.
    () => ({ market, orders, rules, resting: unmatched.filter((bet) => bet.betId !== undefined) }),
    [market, orders, rules, unmatched],
  );
  const bestOf = useCallback<BestOf>(
    (book, runner) => dutchPrice({ ...held, book }, runner, dutchSide(mode)),
    [held, mode],
  );
  return useBook(market.marketId, (book) => {
    if (!book) return undefined;
    const active = sortBy(
      book.runners.filter((runner) => runner.status === 'ACTIVE'),
      ({ key }) => places.get(key) ?? Infinity,
    );
    return {
      runners: active.map(({ selectionId, handicap }) => ({ selectionId, handicap })),
      bestOf,
      plan: planDutch(
        { ...held, book },
        active.flatMap(({ key }) => picks[key] ?? []),
        mode,
        amount,
      ),
      version: book.version,
    };
  });
}

function Summary({ plan, sized }: { plan: DutchPlan; sized: boolean }): ReactElement {
  const { format } = useDesk();
  const results = sized
    ? [...plan.legs.map((leg) => leg.profit), ...(plan.anyOther === undefined ? [] : [plan.anyOther])]
    : [0];
  const figure = { size: 'small', strong: true, maxFontSizeMultiplier: MOST_IN_CONTROL } as const;
  return (
    <Stack row wrap gap="s" pad="xs">
      <Figure whole caption="Book">
        <Text {...figure} color={bookWarning(plan) === undefined ? 'text' : 'warning'} testID="dutch-book">
          {format.plain(Math.round(plan.bookPercent * 100))}%
        </Text>
      </Figure>
      <Figure whole caption="Total stake">
        <Text {...figure} testID="dutch-total">
          {format.money(plan.totalStake)}
        </Text>
      </Figure>
      <Figure whole caption="Best result">
        <Profit {...figure} amount={Math.max(...results)} testID="dutch-best" />
      </Figure>
      <Figure whole caption="Worst result">
        <Profit {...figure} amount={Math.min(...results)} testID="dutch-worst" />
      </Figure>
    </Stack>
  );
}

interface Props {
  header: ScreenHeader;
  market: Market;
  draft: Draft;
  onDraft(draft: Draft): void;
  onSent(): void;
}

export function DutchForm(props: Props): ReactElement | null {
  const parsed = parseHundredths(props.draft.amount, decimalSeparator);
  const amount = parsed.ok ? parsed.value : 0;
  const priced = usePriced(props.market, props.draft, amount);
  const error = parsed.ok || props.draft.amount.trim() === '' ? undefined : parsed.message;
  return priced ? <PricedForm {...props} {...{ priced, amount, error }} /> : null;
}

function PricedForm(props: Props & { priced: Priced; amount: Money; error: string | undefined }): ReactElement {
  const { header, market, draft, onDraft, onSent, priced, amount, error } = props;
  const { format } = useDesk();
  const send = useSend();
  const [editing, setEditing] = useState<{ key: RunnerKey; valid: boolean }>();
  const sending = useRef(false);
  const reason = useWhyNotTradable(market, 'bet');

  const { mode, picks } = draft;
  const { plan, bestOf } = priced;
  const sized = amount > 0 && plan.legs.length > 0;
  const intent = dutchIntent(market.marketId, priced.version, plan.legs);
  const problem =
    plan.problem && (sized || plan.legs.length === 0) ? problemSentence(plan.problem, mode, market, format) : undefined;
  const verdict = useVerdict(market, sized && problem === undefined && reason === undefined ? intent : undefined);
  const refusal = problem ?? (verdict?.status === 'refused' ? verdict.message : undefined);
  const warning = bookWarning(plan);
  const everyRunner = mapToObj(priced.runners, (runner) => [runnerKey(runner), runner]);
  const all = priced.runners.length > 0 && Object.keys(everyRunner).every((key) => key in picks);

  const legs = new Map(sized ? plan.legs.map((leg) => [runnerKey(leg), leg]) : []);
  const scroller = useScroller();
  const onPick = useCallback(
    (key: RunnerKey, pick: DutchPick | undefined) =>
      onDraft({ ...draft, picks: pick ? { ...draft.picks, [key]: pick } : omit(draft.picks, [key]) }),
    [draft, onDraft],
  );

  const press = useTouchDown(intent, (touched) => {
    if (sending.current) return;
    sending.current = true;
    void send({ type: 'place', ...touched }).then(({ status }) => {
      sending.current = false;
      if (status !== 'sent') return;
      tick();
      onSent();
    });
  });

  const footer = (
    <>
      {refusal !== undefined && <Notice tone="bad" message={refusal} testID="dutch-problem" />}
      {refusal === undefined && warning !== undefined && (
        <Notice tone="warning" message={warning} testID="dutch-warning" />
      )}
      <SideBySide>
        {Object.keys(picks).length === 0 ? (
          <Text size="small" color="muted" align="center" testID="dutch-hint">
            Tick the runners to {plan.side === 'BACK' ? 'back' : 'lay'}, and give an amount.
          </Text>
        ) : (
          <Summary plan={plan} sized={sized} />
        )}
        <Button
          tone={plan.side}
          label={reason ? reasonLabel(reason) : plan.legs.length > 0 && amount === 0 ? 'Enter an amount' : 'Place all'}
          testID="dutch-place"
          disabled={verdict === undefined || refusal !== undefined || editing?.valid === false}
          {...press}
        />
      </SideBySide>
    </>
  );
  const terms = useMarketTerms(market);
  return (
    <Screen {...header} footer={footer}>
      <FlatList
        {...scroller}
        data={priced.runners}
        keyExtractor={runnerKey}
        initialNumToRender={FIRST_ROWS}
        windowSize={5}
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            <DutchSizing draft={draft} error={error} onDraft={onDraft} />
            <ColumnHeadings
              all={all}
              onAll={() => onDraft({ ...draft, picks: all ? {} : { ...everyRunner, ...picks } })}
            />
          </>
        }
        renderItem={({ item: runner }) => {
          const key = runnerKey(runner);
          return (
            <RunnerRow
              {...{ market, runner, bestOf, onPick }}
              side={plan.side}
              pick={picks[key]}
              leg={legs.get(key)}
              grey={reason !== undefined}
              editing={editing?.key === key}
              onEdit={setEditing}
            />
          );
        }}
        ListFooterComponent={
          <>
            {sized && plan.anyOther !== undefined && <AnyOtherRow profit={plan.anyOther} />}
            <Stack pad="m">
              <Text size="micro" color="muted">
                Results are for these bets alone, before commission. Tap a price to set your own. {terms}
              </Text>
            </Stack>
          </>
        }
      />
    </Screen>
  );
}
