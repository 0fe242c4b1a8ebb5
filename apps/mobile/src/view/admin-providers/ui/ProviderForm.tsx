import {
  type Provider,
  PROVIDER_KINDS,
  providerEndpoints,
  providerSchema,
} from '@qamariya/contracts/billing';
import { EMPTY_TEXT } from '@qamariya/contracts/language';
import { createTypedAmountSchema, CURRENCY_SYMBOLS, formatAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useProviderMessages } from '~/entity/provider';
import { callEndpoint } from '~/shared/api';
import {
  FormField,
  FormLocalizedField,
  FormTextField,
  SelectField,
  useZodForm,
} from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SwitchRow } from '~/shared/ui';
import { RecordForm } from '~/widget/record-editor';

import { useMessages } from '../model/messages';

const formSchema = z
  .object({
    ...providerSchema.shape,
    patterns: z.string().transform((text) => text.split(/[\s,،]+/).filter(Boolean)),
    minAmount: createTypedAmountSchema('YER'),
    maxAmount: createTypedAmountSchema('YER'),
  })
  .pipe(providerSchema);

const EMPTY_FORM: z.input<typeof formSchema> = {
  id: '',
  name: EMPTY_TEXT,
  kind: 'mobile',
  patterns: '',
  minAmount: '',
  maxAmount: '',
  active: true,
};

function createFormValues(provider: Provider): z.input<typeof formSchema> {
  return {
    ...provider,
    patterns: provider.patterns.join('\n'),
    minAmount: formatAmount(provider.minAmount, 'YER'),
    maxAmount: formatAmount(provider.maxAmount, 'YER'),
  };
}

export function ProviderForm({ provider }: { provider: Provider | undefined }): ReactNode {
  const t = useMessages();
  const labels = useProviderMessages();
  const language = useLanguage();
  const form = useZodForm(formSchema, provider ? createFormValues(provider) : EMPTY_FORM);
  const { control } = form;

  function saveProvider(body: Provider): Promise<unknown> {
    return provider
      ? callEndpoint(providerEndpoints.update, { params: { id: provider.id }, body })
      : callEndpoint(providerEndpoints.create, { body });
  }

  return (
    <RecordForm
      title={provider?.name[language] ?? t('addProvider')}
      form={form}
      onSave={saveProvider}>
      <FormField control={control} name="active">
        {(field) => (
          <SwitchRow {...field} label={t('providerActive')} description={t('providerActiveHint')} />
        )}
      </FormField>
      <FormLocalizedField control={control} name="name" label={t('name')} />
      {!provider && (
        <FormTextField
          control={control}
          name="id"
          label={t('code')}
          hint={t('providerCodeHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField control={control} name="kind">
        {(field) => (
          <SelectField
            {...field}
            label={labels('kind')}
            options={PROVIDER_KINDS.map((value) => ({ value, label: labels(value) }))}
          />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="patterns"
        label={t('patterns')}
        hint={t('patternsHint')}
        placeholder="77xxxxxxx"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      {(['minAmount', 'maxAmount'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          inputMode="numeric"
          trailing={CURRENCY_SYMBOLS.YER[language]}
        />
      ))}
    </RecordForm>
  );
}
