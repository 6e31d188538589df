import { sportName } from '@greenbook/domain';
import type { Choice } from '@greenbook/engine';
import { matchesText } from '@greenbook/text';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { sortBy } from 'remeda';
import type { Fault } from '../../state/fault.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Block, Row } from '../../ui/rows.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { useDesk } from '../desk.ts';
import { useChoicesQuery } from './market-queries.ts';

const CHIPS_SHOWN = 6;
const ROWS_SHOWN = 60;

interface Props {
  label: string;
  of: 'listSports' | 'listCountries' | 'listMarketTypes';
  /** Narrows the choices to what these sports have. */
  sportIds?: string[];
  /** Names a choice that the exchange gives only as a code. */
  nameOf?(id: string): string;
  value: string[];
  onChange(ids: string[]): void;
  /** Each choice gets `<testID>-<id>`. */
  testID: string;
}

interface SheetProps extends Pick<Props, 'label' | 'value' | 'testID'> {
  choices: Choice[];
  onToggle(id: string): void;
  onClose(): void;
}

function ChoiceSheet({ label, choices, value, onToggle, onClose, testID }: SheetProps): ReactElement {
  const { format } = useDesk();
  const [text, setText] = useState('');
  const found = choices.filter(({ id, name }) => matchesText(`${name} ${id}`, text));
  return (
    <Sheet
      flush
      title={label}
      onClose={onClose}
      footer={<Button label="Done" tone="primary" testID="choices-done" onPress={onClose} />}
    >
      <Block>
        <SearchField label={`Search ${label.toLowerCase()}`} value={text} onChange={setText} testID="choices-search" />
      </Block>
      {found.slice(0, ROWS_SHOWN).map(({ id, name, marketCount }) => (
        <Row
          key={id}
          title={name}
          role="checkbox"
          aria-checked={value.includes(id)}
          testID={`${testID}-row-${id}`}
          onPress={() => onToggle(id)}
        >
          <Text size="small" color="muted">
            {format.count(marketCount)}
          </Text>
          {value.includes(id) ? <Icon glyph={SquareCheck} color="accent" /> : <Icon glyph={Square} color="muted" />}
        </Row>
      ))}
      {found.length === 0 && <Row title="Nothing has that name." />}
      {found.length > ROWS_SHOWN && (
        <Row title={`Search to find the other ${format.count(found.length - ROWS_SHOWN)}.`} />
      )}
    </Sheet>
  );
}

/** Picks any number of the exchange's choices: the commonest as chips, and all of them in a sheet. */
export function ChoiceField({ label, of, sportIds, nameOf, value, onChange, testID }: Props): ReactElement {
  const { data = [], error, isFetching, refetch } = useChoicesQuery({ of, search: { sportIds } });
  const [open, setOpen] = useState(false);
  // A saved choice stays, even on a day when it has no markets.
  const absent = value.filter((id) => !data.some((choice) => choice.id === id));
  const choices = sortBy(
    [...data, ...absent.map((id) => ({ id, name: sportName(id), marketCount: 0 }))],
    [({ marketCount }) => marketCount, 'desc'],
  ).map((choice) => ({ ...choice, name: nameOf?.(choice.id) ?? choice.name }));
  const chips = choices.filter(({ id }, index) => index < CHIPS_SHOWN || value.includes(id));
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <Block>
      <Stack row justify="space-between">
        <Text>{label}</Text>
        <Text size="small" color="muted">
          {isFetching && data.length === 0 ? 'Loading' : value.length === 0 ? 'Any' : `${value.length} chosen`}
        </Text>
      </Stack>
      <Stack row wrap style={{ columnGap: space.s }}>
        {chips.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={value.includes(id)}
            testID={`${testID}-${id}`}
            onPress={() => toggle(id)}
          />
        ))}
        {choices.length > chips.length && (
          <Button label={`All ${choices.length}`} tone="quiet" testID={`${testID}-all`} onPress={() => setOpen(true)} />
        )}
      </Stack>
      {error && !isFetching && (
        <Notice tone="warning" {...(error as Fault)}>
          <Button label="Try again" onPress={() => void refetch()} />
        </Notice>
      )}
      {open && (
        <ChoiceSheet
          label={label}
          choices={choices}
          value={value}
          testID={testID}
          onToggle={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </Block>
  );
}
