import { reasonSchema } from '@qamariya/contracts/queues';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { SubmitFooter } from '~/shared/query';
import { Sheet, useCommonMessages, useGuardedClose } from '~/shared/ui';

import { FormTextField } from './FormField';
import { useZodForm } from './useZodForm';

const formSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  title: string;
  hint?: string;
  confirmLabel: string;
  variant?: 'primary' | 'danger';
  /** The mutation that `onSubmit` starts. */
  action: { error: unknown; isPending: boolean };
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks for the reason of a decision, such as a rejection. */
export function ReasonSheet({
  title,
  hint,
  confirmLabel,
  variant = 'danger',
  action,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const common = useCommonMessages();
  const form = useZodForm(formSchema, { reason: '' });
  const closeSheet = useGuardedClose(form.formState.dirtyFields.reason === true, onClose);
  const submitReason = form.handleSubmit(({ reason }) => onSubmit(reason));

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <SubmitFooter
          label={confirmLabel}
          variant={variant}
          action={action}
          onPress={submitReason}
        />
      }>
      <FormTextField
        control={form.control}
        name="reason"
        label={common('reason')}
        hint={hint}
        multiline
      />
    </Sheet>
  );
}
