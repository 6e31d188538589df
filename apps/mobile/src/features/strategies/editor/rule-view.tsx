import {
  type Condition,
  type Edit,
  fieldName,
  isGroup,
  type Path,
  ruleLines,
  type Strategy,
  type StrategyRule,
  valueAt,
} from '@greenbook/strategy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Block } from '../../../ui/rows.tsx';
import { Stack } from '../../../ui/stack.tsx';
import type { Change } from './changes.ts';
import { SentenceView } from './sentence-view.tsx';
import type { RulePreview } from './use-preview.ts';

interface Props {
  strategy: Strategy;
  index: number;
  problems: string[];
  preview: RulePreview | undefined;
  onEdit(edit: Edit): void;
  onChange: Change;
}

/** Its words change with the prices. It never shrinks, so the parts below do not move up and down under a finger. */
function Preview({ fires, text, testID }: RulePreview & { testID: string }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Stack style={{ minHeight }} onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}>
      <Notice tone={fires ? 'good' : 'neutral'} message={text} testID={testID} />
    </Stack>
  );
}

export function RuleView({ strategy, index, problems, preview, onEdit, onChange }: Props): ReactElement {
  const { format } = useDesk();
  const rule = strategy.rules[index] as StrategyRule;
  const path = ['rules', index];
  const add = (type: 'condition' | 'action', list: Path): void =>
    onEdit({ type, path: [...list, (valueAt(strategy, list) as unknown[]).length], label: `Add ${type}` });
  const name: Edit = { type: 'text', path: [...path, 'name'], label: "Rule's name" };

  return (
    <Block testID={`rule-${index}`}>
      <Stack row>
        <Stack grow>
          <SentenceView sentence={[`Rule ${index + 1}`, { text: rule.name, edit: name }]} onEdit={onEdit} />
        </Stack>
        {strategy.rules.length > 1 && (
          <IconButton
            label={`Remove ${rule.name}`}
            glyph={Trash}
            color="muted"
            onPress={() => onChange(path, undefined)}
          />
        )}
      </Stack>
      {problems.map((problem) => (
        <Notice key={problem} tone="bad" message={problem} testID="strategy-problem" />
      ))}
      {preview && <Preview {...preview} testID={`rule-${index}-preview`} />}
      {ruleLines(strategy, index, format).map(({ kind, path: at, depth, sentence }) => {
        const group = kind === 'condition' && isGroup(valueAt(strategy, at) as Condition);
        const end = group ? (valueAt(strategy, [...at, 'of']) as unknown[]).length : 0;
        const more: Edit = { type: 'condition', path: [...at, 'of', end], label: 'Add condition' };
        return (
          <SentenceView
            key={`${kind} ${fieldName(at)}`}
            depth={depth}
            sentence={group ? [...sentence, { text: '+', edit: more }] : sentence}
            onEdit={onEdit}
          />
        );
      })}
      <Stack row wrap>
        <Button
          label="Condition"
          aria-label="Add a condition"
          glyph={Plus}
          tone="quiet"
          testID={`rule-${index}-add-condition`}
          onPress={() => add('condition', [...path, 'if'])}
        />
        <Button
          label="Action"
          aria-label="Add an action"
          glyph={Plus}
          tone="quiet"
          testID={`rule-${index}-add-action`}
          onPress={() => add('action', [...path, 'do'])}
        />
      </Stack>
    </Block>
  );
}
