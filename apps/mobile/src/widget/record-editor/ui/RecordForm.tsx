import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { refreshQueries } from '~/shared/api';
import { useIsWide } from '~/shared/lib';
import { SubmitFooter } from '~/shared/query';
import { Screen, showToast, useCommonMessages, useUnsavedInput } from '~/shared/ui';

import { useEditorCallbacks } from '../model/editorContext';

interface RecordFormProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Sends the valid values with `callEndpoint`. A refusal is shown and the input is kept. */
  onSave: (values: Output) => Promise<unknown>;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

/** The form of the record that is selected in a `RecordEditor`. It closes after a save. */
export function RecordForm<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  actions,
  children,
}: RecordFormProps<Input, Output>): ReactNode {
  const common = useCommonMessages();
  const isWide = useIsWide();
  const { onBack, onSaved } = useEditorCallbacks();
  useUnsavedInput(useFormState({ control: form.control }).isDirty);

  const save = useMutation({
    mutationFn: (values: Output) => onSave(values),
    async onSuccess() {
      // The list is refetched first, so that a form that is reopened starts from the saved values.
      await refreshQueries();
      showToast(common('saved'));
    },
  });
  // A callback of `mutate` is skipped after unmount, so a late reply cannot close another form.
  const submitForm = form.handleSubmit((values) => save.mutate(values, { onSuccess: onSaved }));

  return (
    <Screen
      title={title}
      topLevel={isWide}
      actions={actions}
      onBack={onBack}
      footer={<SubmitFooter label={common('save')} action={save} onPress={submitForm} />}>
      {children}
    </Screen>
  );
}
