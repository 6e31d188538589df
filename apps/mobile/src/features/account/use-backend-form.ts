import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, type UseFormReturn, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { backendErrorOf } from '../../state/backend.ts';

interface BackendForm<Values extends FieldValues> extends UseFormReturn<Values, unknown, Values> {
  submit(): void;
  busy: boolean;
  /** A refusal that belongs to no one field. */
  fault: string | undefined;
}

/** A form checked by the schema that the backend checks it with, whose refusals show beside their field. */
export function useBackendForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<void>,
): BackendForm<Values> {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;
  const submit = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      const { field = '', message } = backendErrorOf(error).problem;
      form.setError(field in values ? (field as Path<Values>) : 'root', { message });
    }),
  );
  return { ...form, submit: () => void (isSubmitting || submit()), busy: isSubmitting, fault: errors.root?.message };
}
