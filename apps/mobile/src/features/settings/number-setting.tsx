import { type SyncedSettings, syncedSettingsSchema } from '@greenbook/contract';
import { toDecimal } from '@greenbook/domain';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectSettings, settingsEdited } from '../../state/synced.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../../trading/desk.ts';
import { optionalAmount } from '../../trading/staking/typed-amount.ts';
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

/** A number that is saved when it is stepped or left. One stored in milliseconds is shown in seconds. */
export function NumberSetting({ name, title, detail, step = 1, testID = name }: Props): ReactElement {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[name]);
  const [draft, setDraft] = useState<{ text: string; refused: boolean }>();
  const schema = syncedSettingsSchema.shape[name];
  const scale = name.endsWith('Ms') ? 1000 : 1;
  const shown = (stored: number): string => format.plain((stored * 100) / scale);
  const min = schema.minValue ?? 0;
  const max = schema.maxValue ?? Infinity;

  // Saved only at the end, or the 5 on the way to a refused 55 would reach armed stops and other devices.
  const unsaved = useRef<number>(undefined);
  const save = useCallback(() => {
    if (unsaved.current !== undefined) dispatch(settingsEdited({ [name]: unsaved.current }));
    unsaved.current = undefined;
  }, [dispatch, name]);
  // Leaving the screen or the app does not blur the field.
  const onScreen = useOnScreen();
  useEffect(() => (onScreen ? save : undefined), [onScreen, save]);

  function propose(next: number | undefined): void {
    unsaved.current = next === value ? undefined : next;
  }

  function type(text: string): void {
    const typed = optionalAmount.safeParse(text).data;
    const { data } = schema.safeParse(typed == null ? undefined : toDecimal(typed * scale));
    propose(data);
    setDraft({ text, refused: data === undefined });
  }

  function finish(): void {
    save();
    setDraft(undefined);
  }

  function stepBy(direction: number): void {
    propose(Math.min(max, Math.max(min, (unsaved.current ?? value) + direction * step)));
    finish();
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
          onBlur={() => !draft?.refused && finish()}
          style={styles.stepper}
          testID={testID}
        />
      </Stack>
      {draft?.refused && (
        <Text role="alert" size="small" color="loss" testID={`${testID}-error`}>
          {`Enter a ${scale === 1 ? 'whole ' : ''}number from ${shown(min)} to ${shown(max)}. It is still ${shown(value)}.`}
        </Text>
      )}
    </Block>
  );
}
