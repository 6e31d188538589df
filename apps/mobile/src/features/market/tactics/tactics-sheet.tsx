import type { Market } from '@greenbook/domain';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalize } from 'remeda';
import { newId } from '../../../platform/ids.ts';
import { useAppSelector } from '../../../state/store.ts';
import { MOST_TACTICS, selectTactics, type Tactic, tacticWords, useTactic } from '../../../trading/staking/tactics.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row, useRowStyles } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { TacticForm } from './tactic-form.tsx';
import { useChooseTactic } from './use-choose-tactic.ts';

const styles = StyleSheet.create({
  split: { paddingLeft: 0, paddingRight: 4, paddingVertical: 0, gap: 0 },
  choice: { flex: 1, borderBottomWidth: 0 },
});

interface Props {
  market: Market;
  /** Keys for which the ladder has no room. */
  footer?: ReactElement;
  onClose(): void;
}

export function TacticsSheet({ market, footer, onClose }: Props): ReactElement {
  const { row } = useRowStyles();
  const [tactics, chosen] = [useAppSelector(selectTactics), useTactic(market)];
  const choose = useChooseTactic(market);
  const [editing, setEditing] = useState<Tactic>();
  if (editing) {
    return (
      <TacticForm
        tactic={editing}
        isNew={!tactics.some(({ id }) => id === editing.id)}
        onClose={() => setEditing(undefined)}
      />
    );
  }
  return (
    <Sheet
      flush
      title="Tactics"
      subtitle={`What goes with each bet in ${market.sportName}`}
      testID="tactics-sheet"
      {...{ footer, onClose }}
    >
      {tactics.map((tactic) => (
        <Stack key={tactic.id} row style={[row, styles.split]}>
          <Row
            role="radio"
            aria-checked={tactic === chosen}
            title={tactic.name}
            detail={capitalize(tacticWords(tactic))}
            testID={`tactics-choose-${tactic.id}`}
            style={styles.choice}
            onPress={() => {
              choose(tactic.id);
              onClose();
            }}
          >
            {tactic === chosen ? <Icon glyph={Check} color="accent" /> : <View />}
          </Row>
          <IconButton
            label={`Change ${tactic.name}`}
            glyph={Pencil}
            color="muted"
            testID={`tactics-edit-${tactic.id}`}
            onPress={() => setEditing(tactic)}
          />
        </Stack>
      ))}
      {tactics.length < MOST_TACTICS && (
        <Row
          title="New tactic"
          glyph={Plus}
          testID="tactics-new"
          onPress={() => setEditing({ ...chosen, id: newId(), name: '' })}
        />
      )}
    </Sheet>
  );
}
