import { type ItemValues, itemValuesSchema, MINIMUM_AGE } from '@qamariya/contracts/verification';
import type { ReactNode } from 'react';

import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { type StepPosition, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { BirthDateField } from './BirthDateField';

const IDLE_ACTION = { error: null, isPending: false };

interface IdentityStepProps {
  position: StepPosition;
  initialValues: { fullName: string; dob?: string };
  /** The mutation that `onSubmit` starts, if any. */
  action?: { error: unknown; isPending: boolean };
  onSubmit: (identity: ItemValues['identity']) => void;
}

/** Asks for the full name and the date of birth. */
export function IdentityStep({
  position,
  initialValues,
  action = IDLE_ACTION,
  onSubmit,
}: IdentityStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const form = useZodForm(itemValuesSchema.shape.identity, initialValues);

  return (
    <StepScreen
      position={position}
      question={t('identityQuestion')}
      hint={t('identityHint')}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={action}
          onPress={form.handleSubmit((identity) => onSubmit(identity))}
        />
      }>
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={initialValues.fullName === ''}
      />
      <FormField control={form.control} name="dob">
        {(field) => <BirthDateField {...field} hint={t('dobHint', { age: MINIMUM_AGE })} />}
      </FormField>
    </StepScreen>
  );
}
