import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { isDeepEqual } from 'remeda';
import { useNavigator } from '../../state/routes.ts';
import { IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { ChipRow } from '../../ui/chip-row.tsx';
import { Stack } from '../../ui/stack.tsx';
import { ArrangeFiltersSheet } from './arrange-filters-sheet.tsx';
import type { Chosen, Selection } from './use-selection.ts';

interface Props {
  selection: Selection;
  /** False while a search has taken over the list. */
  active: boolean;
  onChoose(): void;
}

/** Any recorded markets, the trader's filters, then today's sports. */
export function SelectionChips({
  selection: { filters, sports, hasReplayed, chosen, choose },
  active,
  onChoose,
}: Props): ReactElement {
  const navigator = useNavigator();
  const [arranging, setArranging] = useState(false);

  const choosing = (choice: Chosen): { selected: boolean; onPress(): void } => ({
    selected: active && isDeepEqual(choice, chosen),
    onPress() {
      choose(choice);
      onChoose();
    },
  });

  return (
    <Stack row>
      <Stack grow>
        <ChipRow>
          {hasReplayed && <Chip label="Replayed" glyph={Play} testID="replayed" {...choosing({ kind: 'replayed' })} />}
          {filters.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              glyph={Funnel}
              testID="filter-chip"
              {...choosing({ kind: 'filter', id })}
              onLongPress={() => setArranging(true)}
            />
          ))}
          {sports.map(({ id, name }) => (
            <Chip key={id} label={name} testID={`sport-${id}`} {...choosing({ kind: 'sport', id })} />
          ))}
        </ChipRow>
      </Stack>
      {filters.length > 0 && (
        <IconButton
          label="Edit and reorder filters"
          glyph={Pencil}
          testID="arrange-filters"
          onPress={() => setArranging(true)}
        />
      )}
      <IconButton
        label="New filter"
        glyph={Plus}
        color="accent"
        testID="new-filter"
        onPress={() => navigator.navigate('FilterEditor', {})}
      />
      {arranging && <ArrangeFiltersSheet filters={filters} onClose={() => setArranging(false)} />}
    </Stack>
  );
}
