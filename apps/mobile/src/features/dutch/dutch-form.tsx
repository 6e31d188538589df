import {
  type DutchMode,
  type DutchPick,
  type DutchPlan,
  dutchPrice,
  dutchSide,
  type Market,
  type Money,
  type Price,
  parseHundredths,
  planDutch,
  type RunnerId,
  type RunnerKey,
  runnerKey,
} from '@greenbook/domain';
import { type ReactElement, useState } from 'react';
import { mapValues, omit } from 'remeda';
import { tick, warn } from '../../platform/haptics';
import { decimalSeparator } from '../../platform/locale.ts';
import { type Hold, holdOn, pricingInput } from '../../state/cash-out-quote.ts';
import { useDesk } from '../../state/desk.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useBook } from '../../state/use-book.ts';
import { useBets } from '../../state/use-market.ts';
import { Button } from '../../ui/button.tsx';
import { Field } from '../../ui/field.tsx';
import { Figure } from '../../ui/figures.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Profit } from '../../ui/profit.tsx';
import { Block } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { dutchIntent } from './dutch-intent.ts';
import { AMOUNT_LABELS, bookWarning, DEFAULT_MODE, MODES, problemSentence, SIDES } from './modes.ts';
import { AnyOtherRow, ColumnHeadings, RunnerRow } from './runner-row.tsx';
import type { ScreenHeader, SentDutch } from './sent-dutch.ts';

export interface Draft {
  mode: DutchMode;
  amount: string;
  picks: Record<RunnerKey, DutchPick>;
}

export const EMPTY_DRAFT: Draft = { mode: 'totalStake', amount: '', picks: {} };

interface Priced {
  runners: { runner: RunnerId; best: Price | undefined }[];
  plan: DutchPlan;
  version: number;
  hold: Hold | undefined;
}

/** A non-runner leaves the list, and so the dutch. */
function usePriced(market: Market, { mode, picks }: Draft, amount: Money): Priced | undefined {
  const desk = useDesk();
  const bets = useBets(market.marketId);
  const phase = useAppSelector(({ trading }) => trading.phase);
  return useBook(market.marketId, (book) => {
    if (!book) return undefined;
    const input = pricingInput(desk, market, book, bets);
    const active = book.runners.filter((runner) => runner.status === 'ACTIVE');
    return {
      runners: active.map(({ selectionId, handicap }) => {
        const runner = { selectionId, handicap };
        return { runner, best: dutchPrice(input, runner, dutchSide(mode)) };
      }),
      plan: planDutch(
        input,
        active.flatMap(({ key }) => picks[key] ?? []),
        mode,
        amount,
      ),
      version: book.version,
      hold: holdOn(desk, market, phase),
    };
  });
}

function Summary({ plan, sized }: { plan: DutchPlan; sized: boolean }): ReactElement {
  const { format } = useDesk();
  const worst = Math.min(...plan.legs.map((leg) => leg.profit), plan.anyOther ?? Infinity);
  return (
    <Stack row gap="s" pad="xs">
      <Figure caption="Book">
        <Text strong color={bookWarning(plan) === undefined ? 'text' : 'warning'} testID="dutch-book">
          {format.plain(Math.round(plan.bookPercent * 100))}%
        </Text>
      </Figure>
      <Figure caption="Total stake">
        <Text strong testID="dutch-total">
          {format.money(plan.totalStake)}
        </Text>
      </Figure>
      <Figure caption="Worst result">
        <Profit amount={sized ? worst : 0} testID="dutch-worst" />
      </Figure>
    </Stack>
  );
}

interface Props {
  header: ScreenHeader;
  market: Market;
  draft: Draft;
  onDraft(draft: Draft): void;
  onSent(sent: SentDutch): void;
}

export function DutchForm({ header, market, draft, onDraft, onSent }: Props): ReactElement | null {
  const { engine, format } = useDesk();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState<RunnerKey>();
  // The engine's verdict turns on the balance, so a new balance must ask it again.
  useAppSelector(({ trading }) => trading.funds);
  const parsed = parseHundredths(draft.amount, decimalSeparator);
  const amount = parsed.ok ? parsed.value : 0;
  const priced = usePriced(market, draft, amount);
  if (!priced) return null;

  const { mode, picks } = draft;
  const { plan, hold } = priced;
  const sized = amount > 0 && plan.legs.length > 0;
  const intent = dutchIntent(market.marketId, priced.version, plan.legs);
  const problem =
    plan.problem && (sized || plan.legs.length === 0) ? problemSentence(plan.problem, mode, market, format) : undefined;
  const verdict = sized && problem === undefined && hold === undefined ? engine.check(intent) : undefined;
  const refusal = problem ?? (verdict?.status === 'refused' ? verdict.message : undefined);
  const warning = bookWarning(plan);

  const place = (): void => {
    const placement = engine.place(intent);
    if (placement.status === 'sent') {
      tick();
      onSent({ meant: plan.legs, ids: placement.ids });
    } else if (placement.status !== 'bounce') {
      warn();
      dispatch(toastShown({ tone: 'bad', message: placement.message }));
    }
  };

  const footer = (
    <>
      {refusal !== undefined && <Notice tone="bad" message={refusal} testID="dutch-problem" />}
      {refusal === undefined && warning !== undefined && (
        <Notice tone="warning" message={warning} testID="dutch-warning" />
      )}
      <Summary plan={plan} sized={sized} />
      <Button
        tone={plan.side}
        label={hold ?? 'Place all'}
        testID="dutch-place"
        disabled={verdict === undefined || refusal !== undefined}
        onPress={place}
      />
    </>
  );
  return (
    <Screen scroll {...header} footer={footer}>
      <Block>
        <Segmented
          label="Back or lay"
          options={SIDES}
          value={plan.side}
          testID="dutch-side"
          onChange={(side) =>
            // A price chosen for a back would be a poor one for a lay.
            side !== plan.side &&
            onDraft({ ...draft, mode: DEFAULT_MODE[side], picks: mapValues(picks, (pick) => omit(pick, ['ownPrice'])) })
          }
        />
        <Segmented
          label="Size by"
          options={MODES[plan.side]}
          value={mode}
          testID="dutch-mode"
          onChange={(next) => onDraft({ ...draft, mode: next })}
        />
        <Field
          label={`${AMOUNT_LABELS[mode]} (${format.symbol})`}
          inputMode="decimal"
          testID="dutch-amount"
          value={draft.amount}
          error={parsed.ok || draft.amount.trim() === '' ? undefined : parsed.message}
          onChangeText={(text) => onDraft({ ...draft, amount: text })}
        />
      </Block>
      <ColumnHeadings />
      {priced.runners.map(({ runner, best }) => {
        const key = runnerKey(runner);
        return (
          <RunnerRow
            key={key}
            market={market}
            runner={runner}
            side={plan.side}
            best={best}
            pick={picks[key]}
            leg={sized ? plan.legs.find((leg) => runnerKey(leg) === key) : undefined}
            editing={editing === key}
            onEdit={(open) => setEditing(open ? key : undefined)}
            onPick={(pick) => onDraft({ ...draft, picks: pick ? { ...picks, [key]: pick } : omit(picks, [key]) })}
          />
        );
      })}
      {sized && plan.anyOther !== undefined && <AnyOtherRow profit={plan.anyOther} />}
      <Stack pad="m">
        <Text size="micro" color="muted">
          Results are for these bets alone, before commission. Tap a price to set your own.
        </Text>
      </Stack>
    </Screen>
  );
}
