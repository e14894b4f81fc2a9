import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  createFormControl,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';

import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { DomainError, type ErrorCode } from '@/domain/errors/domain-error';
import { describeError } from '@/lib/error-messages/describe-error';
import { describeFieldIssue } from '@/lib/error-messages/describe-field-issue';

import { useFeedback } from './useFeedback';

interface RecordFormOptions<Values extends FieldValues> {
  /** Read once, when the form opens, as is defaultValues. */
  schema: z.ZodType<Values, FieldValues>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** The field under which each DomainError is shown. Other errors appear in a toast. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<NoInfer<Values>>>>;
}

interface SubmitOptions<Result> {
  successMessage?: string;
  /** Runs once the form has no unsaved changes, so it can navigate without the discard prompt. */
  onSaved?: (result: Result) => unknown;
}

function createFormState<Values extends FieldValues>(options: RecordFormOptions<Values>) {
  const resolver = zodResolver(options.schema, { error: describeFieldIssue }) as Resolver<Values>;
  const { formControl } = createFormControl({ resolver, defaultValues: options.defaultValues });
  let isDiscarded = false;

  return {
    formControl,
    /** Lets the screen close without the discard prompt, for example after a deletion. */
    discardChanges() {
      isDiscarded = true;
    },
    isDiscarded: () => isDiscarded,
  };
}

export function useRecordForm<Values extends FieldValues>(options: RecordFormOptions<Values>) {
  const [{ formControl, discardChanges, isDiscarded }] = useState(() => createFormState(options));
  const { control, getValues, setValue, setError, reset, subscribe, handleSubmit, getFieldState } =
    useForm<Values>({ formControl, defaultValues: options.defaultValues });
  const { showSuccess, showError } = useFeedback();
  const { haptics } = useServices();
  const formatter = useFormatter();

  function reportError(error: unknown) {
    if (!(error instanceof DomainError)) return showError(error);
    const code: ErrorCode = error.code;
    const fieldName = options.errorFields?.[code];
    if (!fieldName) return showError(error);
    const message = describeError(error, formatter);
    haptics.playFeedback('error');
    setError(fieldName, { type: code, message }, { shouldFocus: true });
  }

  /** Validates and calls saveInput. When either fails, the error is shown and the input is kept. */
  function submit<Result>(
    saveInput: (values: Values) => Result | Promise<Result>,
    { successMessage, onSaved }: SubmitOptions<Result> = {},
  ): Promise<unknown> {
    async function saveValues(values: Values) {
      // The schema trims text and strips keys, so values would leave the form dirty as a baseline.
      const submittedValues = getValues();
      const result = await saveInput(values);
      // Text typed while the save was pending stays in the form as an unsaved change.
      reset(submittedValues, { keepValues: true });
      if (successMessage) showSuccess(successMessage);
      await onSaved?.(result);
    }
    return handleSubmit(saveValues, () => haptics.playFeedback('error'))().catch(reportError);
  }

  function hasUnsavedChanges(): boolean {
    const fieldNames = Object.keys(getValues()) as FieldPath<Values>[];
    return !isDiscarded() && fieldNames.some((name) => getFieldState(name).isDirty);
  }

  /** Changes a field as the user would: the form becomes dirty and a shown error is re-evaluated. */
  const changeValue: typeof setValue = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });

  function changeValues(changes: Partial<Values>) {
    for (const [name, value] of Object.entries(changes))
      changeValue(name as FieldPath<Values>, value);
  }

  return {
    control,
    getValues,
    changeValue,
    changeValues,
    reset,
    subscribe,
    submit,
    discardChanges,
    hasUnsavedChanges,
  };
}

export type RecordForm<Values extends FieldValues> = ReturnType<typeof useRecordForm<Values>>;
