import {
  type DutchPlan,
  dutchPrice,
  dutchSide,
  type Market,
  type Money,
  type Price,
  planDutch,
  type RunnerId,
  type RunnerKey,
  runnerKey,
} from '@greenbook/domain';
import { parseHundredths } from '@greenbook/text';
import { type ReactElement, useRef, useState } from 'react';
import { mapToObj, omit } from 'remeda';
import { tick, warn } from '../../platform/haptics';
import { decimalSeparator } from '../../platform/locale.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { type Hold, holdOn, pricingInput } from '../../trading/cash-out/cash-out-quote.ts';
import { useDesk } from '../../trading/desk.ts';
import { useBets } from '../../trading/markets/use-market.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { Button } from '../../ui/button.tsx';
import { Figure } from '../../ui/figures.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { Draft } from './draft.ts';
import { dutchIntent } from './dutch-intent.ts';
import { DutchSizing } from './dutch-sizing.tsx';
import { bookWarning, problemSentence } from './modes.ts';
import { AnyOtherRow, ColumnHeadings, RunnerRow } from './runner-row.tsx';
import type { ScreenHeader, SentDutch } from './sent-dutch.ts';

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
  onSent(sent: SentDutch): void;
}

export function DutchForm({ header, market, draft, onDraft, onSent }: Props): ReactElement | null {
  const { engine, format } = useDesk();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState<{ key: RunnerKey; valid: boolean }>();
  // The version at touch-down, so that a goal before the release lapses the legs.
  const pressedVersion = useRef<number>(undefined);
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
  const everyRunner = mapToObj(priced.runners, ({ runner }) => [runnerKey(runner), runner]);
  const all = priced.runners.length > 0 && Object.keys(everyRunner).every((key) => key in picks);

  const place = (): void => {
    const placement = engine.place({ ...intent, marketVersion: pressedVersion.current ?? priced.version });
    pressedVersion.current = undefined;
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
          label={hold ?? (plan.legs.length > 0 && amount === 0 ? 'Enter an amount' : 'Place all')}
          testID="dutch-place"
          disabled={verdict === undefined || refusal !== undefined || editing?.valid === false}
          onPressIn={() => {
            pressedVersion.current = priced.version;
          }}
          onPress={place}
        />
      </SideBySide>
    </>
  );
  return (
    <Screen scroll {...header} footer={footer}>
      <DutchSizing
        draft={draft}
        error={parsed.ok || draft.amount.trim() === '' ? undefined : parsed.message}
        onDraft={onDraft}
      />
      <ColumnHeadings all={all} onAll={() => onDraft({ ...draft, picks: all ? {} : { ...everyRunner, ...picks } })} />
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
            grey={hold !== undefined}
            editing={editing?.key === key}
            onEdit={(open) => setEditing(open ? { key, valid: true } : undefined)}
            onValid={(valid) => setEditing({ key, valid })}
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
