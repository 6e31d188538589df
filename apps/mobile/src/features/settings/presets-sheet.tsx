import { MAX_PRESETS } from '@greenbook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { chunk, isNonNull, range } from 'remeda';
import { z } from 'zod';
import { useAppDispatch } from '../../state/store.ts';
import { presetsEdited } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { positiveAmount } from '../../trading/staking/typed-amount.ts';
import { useStake } from '../../trading/staking/use-stake.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';

const SLOTS = range(0, MAX_PRESETS);
const styles = StyleSheet.create({ half: { flex: 1 } });

/** A tenth of a percent, in hundredths. */
const LEAST_PERCENT = 10;

function presetsSchema(
  percent: boolean,
  least: number,
  leastInWords: string,
): z.ZodType<{ amounts: (number | null)[] }, { amounts: string[] }> {
  const amount = positiveAmount
    .refine((value) => !percent || (value ?? 0) <= 10_000, 'Enter 100% or less.')
    .refine((value) => !value || value >= least, `Enter ${leastInWords} or more.`);
  return z.object({
    amounts: z
      .array(amount)
      .refine((amounts) => amounts.some(isNonNull), { path: [0], message: 'Keep at least one preset.' }),
  });
}

export function PresetsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { account, format } = useDesk();
  const dispatch = useAppDispatch();
  const { sizing, presets, presetKey, choose, label } = useStake();
  const [shown] = useState(presets);
  const percent = sizing.mode === 'percentBalance';
  const least = percent ? LEAST_PERCENT : account.stakeRules.minStake;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(presetsSchema(percent, least, label(least))),
    defaultValues: { amounts: SLOTS.map((slot) => (presets[slot] === undefined ? '' : format.plain(presets[slot]))) },
  });
  const { isDirty } = formState;
  const save = handleSubmit(({ amounts }) => {
    if (isDirty) {
      // A new, smaller preset must not become the stake unasked.
      choose(sizing.amount);
      dispatch(presetsEdited({ key: presetKey, shown, amounts: amounts.filter(isNonNull) }));
    }
    onClose();
  });

  return (
    <Sheet
      title="Presets"
      subtitle="Each staking mode keeps its own."
      onClose={onClose}
      footer={<Button label="Save" tone="primary" testID="presets-save" onPress={() => void save()} />}
    >
      {chunk(SLOTS, 2).map((pair) => (
        <Stack key={pair[0]} row gap="m" align="flex-start">
          {pair.map((slot) => (
            <FormField
              key={slot}
              control={control}
              name={`amounts.${slot}`}
              label={`Preset ${slot + 1} (${percent ? '%' : format.symbol})`}
              inputMode="decimal"
              style={styles.half}
              testID={`preset-${slot}`}
            />
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
