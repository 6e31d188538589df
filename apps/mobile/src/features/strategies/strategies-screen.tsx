import { TEMPLATES } from '@greenbook/strategy';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { isDeepEqual } from 'remeda';
import { faultOf } from '../../state/fault.ts';
import { counted } from '../../state/format.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { IconButton } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Heading, Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { openStrategyFile } from './files.ts';
import { selectLibrary, strategyDeleted } from './library.ts';
import { RunRow, summaryOf } from './running/run-row.tsx';

/** `marketId` is the market that the trader came from, which the editor previews in. */
export function StrategiesScreen({ marketId }: { marketId?: string }): ReactElement {
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const runs = useAppSelector(({ trading }) => Object.values(trading.strategies).map(summaryOf), isDeepEqual);
  const [fileProblem, setFileProblem] = useState<string>();

  async function openFile(): Promise<void> {
    setFileProblem(undefined);
    try {
      const draft = await openStrategyFile();
      if (draft) navigator.navigate('StrategyEditor', { draft, marketId });
    } catch (error) {
      setFileProblem(faultOf(error).message);
    }
  }

  return (
    <Screen
      scroll
      title="Strategies"
      testID="strategies"
      actions={
        <IconButton
          label="Open a strategy file"
          glyph={FolderOpen}
          testID="strategy-open"
          onPress={() => void openFile()}
        />
      }
    >
      {fileProblem !== undefined && (
        <Stack pad="m">
          <Notice tone="bad" message={fileProblem} testID="strategy-file-error" />
        </Stack>
      )}
      {runs.length > 0 && <Heading>Started</Heading>}
      {runs.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
      {library.length > 0 && <Heading>Saved</Heading>}
      {library.map(({ id, strategy, problem }) =>
        strategy ? (
          <Row
            key={id}
            title={strategy.name}
            detail={counted(strategy.rules.length, 'rule')}
            testID={`strategy-saved-${strategy.name}`}
            onPress={() => navigator.navigate('StrategyEditor', { strategyId: id, draft: strategy, marketId })}
          />
        ) : (
          <Row key={id} title="This one cannot be read" detail={problem}>
            <IconButton label="Delete it" glyph={Trash} color="loss" onPress={() => dispatch(strategyDeleted(id))} />
          </Row>
        ),
      )}
      <Heading>Start from an example. None promises a profit.</Heading>
      {TEMPLATES.map(({ id, summary, strategy }) => (
        <Row
          key={id}
          title={id}
          detail={summary}
          testID={`strategy-template-${id}`}
          onPress={() => navigator.navigate('StrategyEditor', { draft: strategy, marketId })}
        />
      ))}
    </Screen>
  );
}
