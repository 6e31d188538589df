import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { clamp } from 'remeda';
import { Stepper } from '../../../ui/stepper.tsx';
import { MOST_TICKS, ticks } from './slip-form.ts';

export const STOP_KINDS = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'trailing', label: 'Trailing' },
] as const;

interface Props<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  label: string;
  testID: string;
}

/** An offset's or a stop's ticks, typed or stepped. */
export function TicksField<Input extends FieldValues, Output>({
  control,
  name,
  ...named
}: Props<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const step = (by: number): void =>
    field.onChange(String(clamp((ticks.safeParse(field.value).data ?? 0) + by, { min: 0, max: MOST_TICKS })));
  return (
    <Stepper
      {...named}
      inputMode="numeric"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onStep={step}
    />
  );
}
