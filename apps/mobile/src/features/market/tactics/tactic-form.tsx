import { MAX_TACTIC_NAME, tacticSchema } from '@greenbook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { keys } from 'remeda';
import { z } from 'zod';
import { useAppDispatch } from '../../../state/store.ts';
import { settingsEdited } from '../../../state/synced.ts';
import { PLAIN, savingOf, type Tactic } from '../../../trading/staking/tactics.ts';
import { Button } from '../../../ui/button.tsx';
import { FormField } from '../../../ui/form-field.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Choice } from '../slip/choice.tsx';
import { ticks } from '../slip/slip-form.ts';
import { HANDLINGS } from '../slip/slip-options.tsx';
import { STOP_KINDS, TicksField } from '../slip/ticks-field.tsx';

const schema = z.object({
  name: tacticSchema.shape.name,
  offset: ticks,
  stop: ticks,
  offsetStake: z.enum(['equal', 'greened']),
  stopKind: z.enum(['fixed', 'trailing']),
  handling: z.enum(keys(HANDLINGS)),
});

const OFFSET_STAKES = [
  { value: 'equal', label: 'Equal stake' },
  { value: 'greened', label: 'Greened' },
] as const;

const ORDER_OPTIONS = keys(HANDLINGS).map((value) => ({ value, label: HANDLINGS[value].label }));

interface Props {
  tactic: Tactic;
  isNew: boolean;
  onClose(): void;
}

export function TacticForm({ tactic, isNew, onClose }: Props): ReactElement {
  const { id } = tactic;
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      name: tactic.name,
      offset: String(tactic.offsetTicks),
      stop: String(tactic.stopTicks),
      offsetStake: tactic.greened ? 'greened' : 'equal',
      stopKind: tactic.trailing ? 'trailing' : 'fixed',
      handling: tactic.fillOrKill ? 'FILL_OR_KILL' : tactic.persistence,
    },
  });
  const offsetStake = useController({ control, name: 'offsetStake' }).field;
  const stopKind = useController({ control, name: 'stopKind' }).field;
  const handling = useController({ control, name: 'handling' }).field;

  const edit = (change: Parameters<typeof settingsEdited>[0]): void => {
    dispatch(settingsEdited(change));
    onClose();
  };
  const save = handleSubmit((typed) =>
    edit(
      savingOf({
        id,
        name: typed.name,
        offsetTicks: typed.offset,
        stopTicks: typed.stop,
        greened: typed.offsetStake === 'greened',
        trailing: typed.stopKind === 'trailing',
        fillOrKill: typed.handling === 'FILL_OR_KILL',
        persistence: typed.handling === 'FILL_OR_KILL' ? 'LAPSE' : typed.handling,
      }),
    ),
  );
  const footer = (
    <Stack row gap="s">
      {id !== PLAIN && !isNew && (
        <Button
          label="Delete"
          tone="caution"
          testID="tactic-delete"
          onPress={() => edit({ tactics: { [id]: null } })}
        />
      )}
      <Button grow label="Save" tone="primary" testID="tactic-save" onPress={() => void save()} />
    </Stack>
  );
  return (
    <Sheet
      title={isNew ? 'New tactic' : tactic.name}
      subtitle={id === PLAIN ? 'These are also the defaults in Settings' : undefined}
      testID="tactic-form"
      onClose={onClose}
      footer={footer}
    >
      {id !== PLAIN && (
        <FormField
          control={control}
          name="name"
          label="Name"
          testID="tactic-name"
          autoCapitalize="words"
          maxLength={MAX_TACTIC_NAME}
        />
      )}
      <Stack row gap="s" align="flex-start">
        <Stack grow>
          <TicksField control={control} name="offset" label="Tick offset" testID="tactic-offset" />
        </Stack>
        <Stack grow>
          <TicksField control={control} name="stop" label="Stop loss, ticks" testID="tactic-stop" />
        </Stack>
      </Stack>
      <Choice
        label="Offset"
        testID="tactic-offset-stake"
        options={OFFSET_STAKES}
        value={offsetStake.value}
        onChange={offsetStake.onChange}
      />
      <Choice
        label="Stop"
        testID="tactic-stop-kind"
        options={STOP_KINDS}
        value={stopKind.value}
        onChange={stopKind.onChange}
      />
      <Choice
        label="Unmatched"
        testID="tactic-option"
        options={ORDER_OPTIONS}
        value={handling.value}
        onChange={handling.onChange}
      />
    </Sheet>
  );
}
