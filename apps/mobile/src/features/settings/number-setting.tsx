import { type SyncedSettings, syncedSettingsSchema } from '@greenbook/contract';
import { toDecimal } from '@greenbook/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDesk } from '../../state/desk.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectSettings, settingsEdited } from '../../state/synced.ts';
import { optionalAmount } from '../../state/typed-amount.ts';
import { Block } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { Text } from '../../ui/text.tsx';

type NumberKey = {
  [Key in keyof SyncedSettings]: SyncedSettings[Key] extends number ? Key : never;
}[keyof SyncedSettings];

interface Props {
  name: NumberKey;
  title: string;
  detail?: string;
  /** In the stored unit. */
  step?: number;
  testID?: string;
}

const styles = StyleSheet.create({ stepper: { width: 140 } });

/** A number that is saved as soon as it is valid. One stored in milliseconds is shown in seconds. */
export function NumberSetting({ name, title, detail, step = 1, testID = name }: Props): ReactElement {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[name]);
  const [draft, setDraft] = useState<{ text: string; before: number; error?: string }>();
  const schema = syncedSettingsSchema.shape[name];
  const scale = name.endsWith('Ms') ? 1000 : 1;
  const shown = (stored: number): string => format.plain((stored * 100) / scale);
  const min = schema.minValue ?? 0;
  const max = schema.maxValue ?? Infinity;

  function type(text: string): void {
    const typed = optionalAmount.safeParse(text).data;
    const { data } = schema.safeParse(typed == null ? undefined : toDecimal(typed * scale));
    // On the way to an invalid 55 the trader typed a valid 5, which must not stay.
    const before = draft?.before ?? value;
    dispatch(settingsEdited({ [name]: data ?? before }));
    const error = `Enter a ${scale === 1 ? 'whole ' : ''}number from ${shown(min)} to ${shown(max)}. It is still ${shown(before)}.`;
    setDraft({ text, before, error: data === undefined ? error : undefined });
  }

  function stepBy(direction: number): void {
    dispatch(settingsEdited({ [name]: Math.min(max, Math.max(min, value + direction * step)) }));
    setDraft(undefined);
  }

  return (
    <Block>
      <Stack row gap="m">
        <Stack grow>
          <Text>{title}</Text>
          {detail !== undefined && (
            <Text size="small" color="muted">
              {detail}
            </Text>
          )}
        </Stack>
        <Stepper
          hideLabel
          label={title}
          value={draft?.text ?? shown(value)}
          onChangeText={type}
          onStep={stepBy}
          onBlur={() => draft?.error === undefined && setDraft(undefined)}
          style={styles.stepper}
          testID={testID}
        />
      </Stack>
      {draft?.error !== undefined && (
        <Text role="alert" size="small" color="loss" testID={`${testID}-error`}>
          {draft.error}
        </Text>
      )}
    </Block>
  );
}
