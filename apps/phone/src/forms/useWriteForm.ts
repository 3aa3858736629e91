import { zodResolver } from '@hookform/resolvers/zod';
import type { Endpoint } from '@studio/domain/api/endpoint';
import { explainIssuesIn } from '@studio/domain/api/explainIssue';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api/http.ts';
import { useCall } from '../api/queries.ts';
import { useLanguage } from '../language/language.ts';
import { feelSuccess } from '../ui/haptics.ts';

/** What a form's screen and its button need to know. */
export interface Submission {
  submit(): void;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  hasFieldErrors: boolean;
  /** Why saving failed, unless that is shown under a field. */
  error: unknown;
}

export type SavingForm<Values extends FieldValues> = UseFormReturn<Values> & Submission;

interface FormOptions<Values extends FieldValues, Result> {
  defaults: DefaultValues<Values>;
  onSaved?(result: Result): void;
}

interface SavingOptions<Values extends FieldValues, Result> extends FormOptions<NoInfer<Values>, Result> {
  schema: z.ZodType<FieldValues, Values>;
  save(values: NoInfer<Values>): Promise<Result>;
}

/** A create keeps one id through all its retries, so that the server carries it out once. */
export function useNewId(): string {
  return useState(() => randomUUID())[0];
}

/** For a form whose saving takes more than one call. What was typed survives any failure. */
export function useSavingForm<Values extends FieldValues, Result>({
  schema,
  defaults,
  save,
  onSaved,
}: SavingOptions<Values, Result>): SavingForm<Values> {
  const resolver = zodResolver(schema, explainIssuesIn(useLanguage()), { raw: true });
  const form = useForm<Values>({ resolver, defaultValues: defaults });
  const [error, setError] = useState<unknown>();
  const [saved, setSaved] = useState<{ result: Result }>();

  // In an effect, so that the screen has stopped guarding its unsaved changes before it is asked to close.
  const announceSaved = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (saved) announceSaved(saved.result);
  }, [saved]);

  function isField(name: string): name is Path<Values> {
    return get(form.getValues(), name) !== undefined;
  }

  function showFailure(failure: unknown): void {
    const fields = failure instanceof ApiError ? failure.fields : {};
    const [name] = Object.keys(fields);

    if (name && isField(name)) form.setError(name, { message: fields[name] }, { shouldFocus: true });
    else setError(failure);
  }

  async function saveValues(values: Values): Promise<void> {
    setError(undefined);
    try {
      setSaved({ result: await save(values) });
      feelSuccess();
    } catch (failure) {
      showFailure(failure);
    }
  }

  const { isSubmitting, dirtyFields, errors } = form.formState;
  return {
    ...form,
    submit: () => void form.handleSubmit(saveValues)(),
    isSaving: isSubmitting,
    hasUnsavedChanges: Object.keys(dirtyFields).length > 0 && !saved,
    hasFieldErrors: Object.keys(errors).length > 0,
    error,
  };
}

/** A form whose values are an endpoint's input, checked by the same schema as on the server. */
export function useWriteForm<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output> & { input: z.ZodType<FieldValues, z.input<Input>> },
  options: FormOptions<z.input<Input>, z.output<Output>>,
): SavingForm<z.input<Input>> {
  const save = useCall<Endpoint<Input, Output>>(endpoint);
  return useSavingForm<z.input<Input>, z.output<Output>>({ ...options, schema: endpoint.input, save });
}
