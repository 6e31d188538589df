import type { Market } from '@greenbook/domain';
import {
  checkStrategy,
  type Edit,
  limitsSentence,
  offersSentence,
  STRATEGY_LIMITS,
  type Strategy,
  tradesMarket,
} from '@greenbook/strategy';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { isDeepEqual, unique } from 'remeda';
import { newUuid } from '../../../platform/ids.ts';
import { faultOf } from '../../../state/fault.ts';
import { type Routes, useNavigator } from '../../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { toastShown } from '../../../state/toasts.ts';
import { useDesk } from '../../../trading/desk.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { DiscardGuard } from '../../../ui/discard-guard.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Block, Heading, Row } from '../../../ui/rows.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { shareStrategy } from '../files.ts';
import { selectLibrary, strategyDeleted, strategySaved, whyNoRoom } from '../library.ts';
import { RunRow, summaryOf } from '../running/run-row.tsx';
import { StartButton } from '../running/start-button.tsx';
import { type Change, changed, newRule } from './changes.ts';
import { MarketsFields } from './markets-fields.tsx';
import { PartSheet } from './part-sheet.tsx';
import { RuleView } from './rule-view.tsx';
import { SentenceView } from './sentence-view.tsx';
import { usePreview } from './use-preview.ts';

/** The market that the trader came from, or else the one opened last, with its prices watched. */
function usePreviewMarket(from: string | undefined): Market | undefined {
  const { engine, prices } = useDesk();
  const marketId = useAppSelector(({ recent }) => from ?? recent[prices][0]?.marketId);
  useEffect(() => {
    if (marketId === undefined) return undefined;
    // Without the market there is no preview, and the heading says how to get one.
    engine.loadMarket(marketId).catch(() => undefined);
    return engine.watch(marketId, 'open');
  }, [engine, marketId]);
  return useAppSelector(({ trading }) => trading.markets[marketId ?? '']);
}

function rulesHeading(strategy: Strategy, market: Market | undefined): string {
  if (!market) return 'Rules. Open a market to see what they would do there.';
  const name = `${market.event.name}, ${market.name}`;
  return tradesMarket(strategy, market)
    ? `Rules, and what they would do now in ${name}`
    : `Rules. They leave out ${name}.`;
}

export function EditorScreen({ strategyId, draft: opened, marketId }: Routes['StrategyEditor']): ReactElement {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const [id] = useState(() => strategyId ?? newUuid());
  const library = useAppSelector(selectLibrary);
  const run = useAppSelector(({ trading }) => trading.strategies[id]);
  const [draft, setDraft] = useState(opened);
  const [editing, setEditing] = useState<Edit>();
  const [deleted, setDeleted] = useState(false);
  const market = usePreviewMarket(marketId);
  const checked = useMemo(() => checkStrategy(draft), [draft]);
  const preview = usePreview(checked.ok ? checked.strategy : undefined, market);
  const saved = library.find((each) => each.id === id)?.strategy;
  const isSaved = isDeepEqual(saved, draft);
  const problems = checked.ok ? [] : checked.problems;
  const causesIn = (rule: number | undefined): string[] =>
    unique(
      problems.filter(({ path }) => (path[0] === 'rules' ? path[1] : undefined) === rule).map(({ cause }) => cause),
    );
  const change: Change = (path, value) => setDraft((before) => changed(before, path, value));
  const complain = (message: string): void => void dispatch(toastShown({ tone: 'bad', message }));

  // Leaving waits for a render, so that the guard knows there is nothing to lose.
  useEffect(() => {
    if (deleted) navigator.goBack();
  }, [deleted, navigator]);

  function save(): void {
    if (!checked.ok) return complain(checked.problems[0].cause);
    const full = whyNoRoom(library, id, checked.strategy);
    if (full !== undefined) return complain(full);
    dispatch(strategySaved(id, checked.strategy));
    setDraft(checked.strategy);
  }

  function remove(strategy: Strategy): void {
    if (run?.status === 'running') return complain('Stop the strategy before you delete it.');
    dispatch(strategyDeleted(id));
    dispatch(
      toastShown({ tone: 'neutral', message: `Deleted “${strategy.name}”.`, undo: strategySaved(id, strategy) }),
    );
    setDeleted(true);
  }

  const name: Edit = { type: 'text', path: ['name'], label: "Strategy's name" };
  return (
    <Screen
      scroll
      title={draft.name}
      testID="strategy-editor"
      actions={
        saved && (
          <>
            <IconButton
              label="Save as a file"
              glyph={Share}
              testID="strategy-share"
              disabled={!isSaved}
              onPress={() => void shareStrategy(saved).catch((error) => complain(faultOf(error).message))}
            />
            <IconButton
              label="Delete this strategy"
              glyph={Trash}
              color="loss"
              testID="strategy-delete"
              onPress={() => remove(saved)}
            />
          </>
        )
      }
      footer={
        <Stack row gap="s">
          <Button
            grow
            label="Back-test"
            disabled={!checked.ok}
            testID="strategy-backtest"
            onPress={() => navigator.navigate('Backtest', { strategy: draft })}
          />
          {isSaved ? (
            <StartButton id={id} strategy={draft} />
          ) : (
            <Button grow label="Save" tone="primary" testID="strategy-save" onPress={save} />
          )}
        </Stack>
      }
    >
      {run && <RunRow run={summaryOf(run)} outdated={run.status === 'running' && !isDeepEqual(run.strategy, draft)} />}
      <Block>
        <SentenceView sentence={['Name', { text: draft.name, edit: name }]} onEdit={setEditing} />
        <SentenceView sentence={limitsSentence(draft, format)} onEdit={setEditing} />
        {causesIn(undefined).map((cause) => (
          <Notice key={cause} tone="bad" message={cause} testID="strategy-problem" />
        ))}
      </Block>
      <Heading>{rulesHeading(draft, market)}</Heading>
      {draft.rules.map((_, index) => (
        <RuleView
          key={index}
          strategy={draft}
          index={index}
          problems={causesIn(index)}
          preview={preview?.[index]}
          onEdit={setEditing}
          onChange={change}
        />
      ))}
      {draft.rules.length < STRATEGY_LIMITS.rules && (
        <Row
          glyph={Plus}
          title="Add a rule"
          testID="strategy-add-rule"
          onPress={() => change(['rules', draft.rules.length], newRule(draft))}
        />
      )}
      <Heading>Markets</Heading>
      <MarketsFields markets={draft.markets} market={market} onChange={change} />
      <Block>
        <SentenceView sentence={offersSentence(draft)} onEdit={setEditing} />
      </Block>
      {editing && (
        <PartSheet
          strategy={draft}
          edit={editing}
          market={market}
          onChange={change}
          onClose={() => setEditing(undefined)}
        />
      )}
      <DiscardGuard unsaved={!deleted && !isSaved && draft !== opened} />
    </Screen>
  );
}
