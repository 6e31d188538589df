import { fromDecimal } from '@greenbook/domain';
import { checkStrategy, type Edit, fieldName, type Strategy, valueAt } from '@greenbook/strategy';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { Button } from '../../../ui/button.tsx';
import { Field } from '../../../ui/field.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { parseSigned } from '../typed-number.ts';
import { type Change, changed } from './changes.ts';

interface Props {
  strategy: Strategy;
  edit: Edit & { type: 'number' | 'text' };
  onChange: Change;
  onClose(): void;
}

/** Takes a number or a name, and refuses one that its field cannot hold. */
export function ValueSheet({ strategy, edit, onChange, onClose }: Props): ReactElement {
  const { format } = useDesk();
  const held = valueAt(strategy, edit.path) as number | string | null;
  const [text, setText] = useState(typeof held === 'number' ? format.plain(fromDecimal(held)) : (held ?? ''));
  const [error, setError] = useState<string>();
  const causeWith = (value: unknown): string | undefined => {
    const checked = checkStrategy(changed(strategy, edit.path, value));
    return checked.ok
      ? undefined
      : checked.problems.find(({ path }) => fieldName(path) === fieldName(edit.path))?.cause;
  };
  // A phone's number pad has no minus sign.
  const [signed] = useState(() => edit.type === 'number' && causeWith(-1) === undefined);

  function set(value: unknown): void {
    const cause = causeWith(value);
    if (cause !== undefined) return setError(cause);
    onChange(edit.path, value);
    onClose();
  }

  function submit(): void {
    if (edit.type === 'text') return set(text.trim());
    if (edit.optional && text.trim() === '') return set(null);
    const parsed = parseSigned(text);
    if (parsed.ok) set(parsed.value);
    else setError(parsed.message);
  }

  return (
    <Sheet
      title={edit.label}
      onClose={onClose}
      footer={<Button label="Set" tone="primary" testID="part-set" onPress={submit} />}
    >
      <Field
        autoFocus
        selectTextOnFocus
        hideLabel
        label={edit.label}
        hint={
          edit.type === 'number'
            ? edit.optional
              ? 'Real money needs one. Leave it empty for none.'
              : edit.hint
            : undefined
        }
        keyboardType={edit.type === 'text' ? 'default' : signed ? 'numbers-and-punctuation' : 'decimal-pad'}
        value={text}
        error={error}
        testID="part-value"
        onChangeText={(next) => {
          setText(next);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
