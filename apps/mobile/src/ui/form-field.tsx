import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './field.tsx';

interface Props<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Makes the keyboard's return key Next, and keeps the keyboard open. */
  onNext?(): void;
  /** Makes it Go. */
  onGo?(): void;
}

/** A Field that belongs to a react-hook-form form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  onGo,
  ...props
}: Props<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...(onGo && { returnKeyType: 'go', onSubmitEditing: onGo })}
          {...props}
        />
      )}
    />
  );
}
