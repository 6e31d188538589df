import { type Market, sameRunner } from '@greenbook/domain';
import {
  type Condition,
  type Edit,
  newActions,
  newConditions,
  RUNNER_CHOICES,
  type RuleAction,
  type RunnerChoice,
  type Strategy,
  valueAt,
} from '@greenbook/strategy';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { capitalize } from 'remeda';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { Button } from '../../../ui/button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Heading, Row, SwitchRow } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import type { Change } from './changes.ts';
import { ValueSheet } from './value-sheet.tsx';

interface Props {
  strategy: Strategy;
  edit: Edit;
  /** Runners can be picked by hand from it. */
  market: Market | undefined;
  onChange: Change;
  onClose(): void;
}

interface Option {
  label: string;
  value: unknown;
  chosen: boolean;
}

const IN_A_NEW_GROUP: Condition = { type: 'spread', is: 'atMost', value: 2 };

/** Choosing the type that is there already changes nothing. */
function optionsOf(strategy: Strategy, edit: Edit, held: { type: string } | undefined): Option[] {
  const option = (label: string, value: { type: string }): Option => {
    const chosen = value.type === held?.type;
    return { label, value: chosen ? held : value, chosen };
  };
  switch (edit.type) {
    case 'choice':
      return edit.choices;
    case 'condition':
      return newConditions((held as Condition | undefined) ?? IN_A_NEW_GROUP, strategy.rules[0]?.name ?? '').map(
        ({ label, condition }) => option(label, condition),
      );
    case 'action':
      return newActions(held as RuleAction | undefined).map(({ label, action }) => option(label, action));
    default:
      return RUNNER_CHOICES.map(({ label, runners }) => option(label, runners));
  }
}

function RunnerPicks({ strategy, edit, market, onChange }: Props & { market: Market }): ReactElement {
  const choice = valueAt(strategy, edit.path) as RunnerChoice;
  const picked = choice.type === 'picked' ? choice.runners : [];
  return (
    <>
      <Heading>{`Or by hand, which keeps the strategy to ${market.event.name}, ${market.name}`}</Heading>
      {market.runners.map((runner) => (
        <SwitchRow
          key={`${runner.selectionId} ${runner.handicap}`}
          title={runnerName(market, runner)}
          testID={`pick-${runner.selectionId}`}
          value={picked.some((each) => sameRunner(each, runner))}
          onChange={(on) => {
            const { selectionId, handicap } = runner;
            const others = picked.filter((each) => !sameRunner(each, runner));
            const runners = on ? [...others, { selectionId, handicap, name: runnerName(market, runner) }] : others;
            onChange(edit.path, { type: 'picked', runners });
            if (on) onChange(['markets', 'ids'], [...new Set([...strategy.markets.ids, market.marketId])]);
          }}
        />
      ))}
    </>
  );
}

/** Changes one part of a sentence, or adds a condition or an action where the path has none yet. */
export function PartSheet(props: Props): ReactElement {
  const { strategy, edit, market, onChange, onClose } = props;
  if (edit.type === 'number' || edit.type === 'text') return <ValueSheet {...props} edit={edit} />;
  const held = valueAt(strategy, edit.path) as { type: string } | undefined;
  const set = (value: unknown): void => {
    onChange(edit.path, value);
    onClose();
  };
  const removable = held !== undefined && (edit.type === 'condition' || edit.type === 'action');
  return (
    <Sheet
      flush
      title={edit.label}
      onClose={onClose}
      footer={
        removable ? (
          <Button
            label={`Remove this ${edit.type}`}
            tone="caution"
            testID="part-remove"
            onPress={() => set(undefined)}
          />
        ) : (
          edit.type === 'runners' &&
          market && <Button label="Done" tone="primary" testID="part-set" onPress={onClose} />
        )
      }
    >
      {optionsOf(strategy, edit, held).map(({ label, value, chosen }) => (
        <Row
          key={label}
          role="radio"
          aria-checked={chosen}
          title={capitalize(label)}
          testID={`option-${label}`}
          onPress={() => set(value)}
        >
          {chosen && <Icon glyph={Check} color="accent" />}
        </Row>
      ))}
      {edit.type === 'runners' && market && <RunnerPicks {...props} market={market} />}
    </Sheet>
  );
}
