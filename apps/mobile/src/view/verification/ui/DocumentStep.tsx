import { addDays, getAdenDate } from '@qamariya/contracts/time';
import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  itemValuesSchema,
} from '@qamariya/contracts/verification';
import type { ReactNode } from 'react';

import { CountryField, DateField, FormField, FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { ChipGroup, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { ItemStepProps } from '../model/types';

/** The range reaches into the past too: many Yemenis cannot renew an expired ID. */
const EXPIRY_RANGE_DAYS = 12 * 365;

export function DocumentStep({ position, draft, action, onSave }: ItemStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const today = getAdenDate(new Date());
  const form = useZodForm(itemValuesSchema.shape.document, {
    documentType: draft.documentType ?? 'national_id',
    documentNumber: draft.documentNumber ?? '',
    documentExpiry: draft.documentExpiry ?? undefined,
    nationality: draft.nationality ?? 'YE',
  });
  const typeOptions = DOCUMENT_TYPES.map((value) => ({
    value,
    label: DOCUMENT_TYPE_NAMES[value][language],
  }));

  return (
    <StepScreen
      position={position}
      question={t('documentQuestion')}
      hint={t('documentHint')}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={action}
          onPress={form.handleSubmit((values) => onSave({ document: values }))}
        />
      }>
      <FormField control={form.control} name="documentType">
        {(field) => <ChipGroup {...field} label={t('documentType')} options={typeOptions} />}
      </FormField>
      <FormTextField
        control={form.control}
        name="documentNumber"
        label={t('documentNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={30}
        style={{ writingDirection: 'ltr' }}
      />
      <FormField control={form.control} name="documentExpiry">
        {(field) => (
          <DateField
            {...field}
            label={t('documentExpiry')}
            hint={field.value < today ? t('expired') : undefined}
            minDate={addDays(today, -EXPIRY_RANGE_DAYS)}
            maxDate={addDays(today, EXPIRY_RANGE_DAYS)}
          />
        )}
      </FormField>
      <FormField control={form.control} name="nationality">
        {(field) => <CountryField {...field} label={t('nationality')} />}
      </FormField>
    </StepScreen>
  );
}
