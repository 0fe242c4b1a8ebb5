import { itemValuesSchema } from '@qamariya/contracts/verification';
import type { ReactNode } from 'react';

import { CountryField, FormField, FormTextField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { ItemStepProps } from '../model/types';

export function ResidenceStep({ position, draft, action, onSave }: ItemStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const user = useSessionUser();
  const form = useZodForm(itemValuesSchema.shape.residence, {
    country: draft.country ?? user?.country,
    address: draft.address ?? '',
  });

  return (
    <StepScreen
      position={position}
      question={t('residenceQuestion')}
      hint={t('residenceHint')}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={action}
          onPress={form.handleSubmit((residence) => onSave({ residence }))}
        />
      }>
      <FormField control={form.control} name="country">
        {(field) => <CountryField {...field} label={t('country')} />}
      </FormField>
      <FormTextField
        control={form.control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        autoComplete="street-address"
        multiline
      />
    </StepScreen>
  );
}
