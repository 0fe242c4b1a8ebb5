import {
  BUNDLE_KINDS,
  bundleEndpoints,
  bundleInputSchema,
  type ManagedBundle,
  type Provider,
} from '@qamariya/contracts/billing';
import { EMPTY_TEXT } from '@qamariya/contracts/language';
import { createTypedAmountSchema, CURRENCY_SYMBOLS, formatAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { useProviderMessages } from '~/entity/provider';
import { callEndpoint } from '~/shared/api';
import {
  FormField,
  FormLocalizedField,
  FormTextField,
  SelectField,
  typedDaysSchema,
  useZodForm,
} from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SwitchRow } from '~/shared/ui';
import { RecordForm } from '~/widget/record-editor';

import { useMessages } from '../model/messages';

const formSchema = bundleInputSchema.extend({
  price: createTypedAmountSchema('YER'),
  validityDays: typedDaysSchema.pipe(bundleInputSchema.shape.validityDays),
});

const EMPTY_FORM: z.input<typeof formSchema> = {
  operator: '',
  code: '',
  name: EMPTY_TEXT,
  description: EMPTY_TEXT,
  kind: 'combo',
  price: '',
  validityDays: '30',
  active: true,
};

function createFormValues(bundle: ManagedBundle): z.input<typeof formSchema> {
  return {
    ...bundle,
    price: formatAmount(bundle.price, 'YER'),
    validityDays: String(bundle.validityDays),
  };
}

interface BundleFormProps {
  bundle: ManagedBundle | undefined;
  providers: Provider[];
}

export function BundleForm({ bundle, providers }: BundleFormProps): ReactNode {
  const t = useMessages();
  const labels = useProviderMessages();
  const language = useLanguage();
  const form = useZodForm(formSchema, bundle ? createFormValues(bundle) : EMPTY_FORM);
  const { control } = form;
  const providerOptions = providers.map(({ id, name }) => ({ value: id, label: name[language] }));
  const kindOptions = BUNDLE_KINDS.map((value) => ({ value, label: labels(value) }));

  function saveBundle(body: z.output<typeof formSchema>): Promise<unknown> {
    return bundle
      ? callEndpoint(bundleEndpoints.update, { params: { id: bundle.id }, body })
      : callEndpoint(bundleEndpoints.create, { body });
  }

  return (
    <RecordForm title={bundle?.name[language] ?? t('addBundle')} form={form} onSave={saveBundle}>
      <FormField control={control} name="active">
        {(field) => <SwitchRow {...field} label={t('bundleActive')} />}
      </FormField>
      <FormField control={control} name="operator">
        {(field) => <SelectField {...field} label={labels('provider')} options={providerOptions} />}
      </FormField>
      <FormLocalizedField control={control} name="name" label={t('name')} />
      <FormTextField
        control={control}
        name="price"
        label={t('price')}
        inputMode="numeric"
        trailing={CURRENCY_SYMBOLS.YER[language]}
      />
      <FormTextField
        control={control}
        name="validityDays"
        label={t('validityDays')}
        inputMode="numeric"
      />
      <FormField control={control} name="kind">
        {(field) => <SelectField {...field} label={labels('kind')} options={kindOptions} />}
      </FormField>
      <FormLocalizedField control={control} name="description" label={t('description')} />
      <FormTextField
        control={control}
        name="code"
        label={t('code')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </RecordForm>
  );
}
