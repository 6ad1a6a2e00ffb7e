import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useRuntime } from '../context/RuntimeContext';
import { useAsyncAction } from './useAsyncAction';

interface SaveFormOptions<Values extends FieldValues, Output> {
  /** The name under which a failed save is logged. */
  operation: string;
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  saveOutput: (output: Output) => Promise<void>;
  onSaved: () => void;
}

export interface SaveForm<Values extends FieldValues, Output> extends Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'setFocus' | 'setValue'
> {
  submit: () => void;
  isSaving: boolean;
  hasSaveFailed: boolean;
  hasUnsavedChanges: boolean;
}

/** A validated form whose values survive a failed save. */
export function useSaveForm<Values extends FieldValues, Output>(
  options: SaveFormOptions<Values, Output>,
): SaveForm<Values, Output> {
  const { operation, schema, defaultValues, saveOutput, onSaved } = options;
  const { haptics } = useRuntime().services;
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [saveCount, setSaveCount] = useState(0);

  const submission = useAsyncAction(
    operation,
    form.handleSubmit(async (output) => {
      await saveOutput(output);
      haptics.playFeedback('success');
      form.reset(form.getValues());
      setSaveCount((count) => count + 1);
    }),
  );

  // `onSaved` navigates, so it runs after the render in which `hasUnsavedChanges` turns false.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saveCount > 0) handleSaved();
  }, [saveCount]);

  return {
    control: form.control,
    setFocus: form.setFocus,
    setValue: form.setValue,
    submit: () => {
      if (!submission.isPending) submission.run();
    },
    isSaving: submission.isPending,
    hasSaveFailed: submission.hasFailed,
    hasUnsavedChanges: form.formState.isDirty,
  };
}
