import { idSchema } from '@qamariya/contracts/http';
import { CURRENCIES, CURRENCY_NAMES } from '@qamariya/contracts/money';
import {
  convertAmountField,
  inboundEndpoints,
  typedInboundFieldsSchema,
} from '@qamariya/contracts/partner-network';
import { partnerEndpoints } from '@qamariya/contracts/partners';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRemittanceLabels } from '~/entity/remittance';
import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { FormField, FormTextField, PhoneField, SelectField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { QueryView, SubmitFooter } from '~/shared/query';
import { Screen, showToast, useCommonMessages } from '~/shared/ui';
import { INBOUND_PATH } from '~/widget/partner-remittance';

import { useMessages } from '../model/messages';

const formSchema = typedInboundFieldsSchema
  .extend({ partnerId: idSchema })
  .transform(convertAmountField);

// The currency has no default, because a wrong one would multiply the amount.
const EMPTY_VALUES = {
  partnerId: '',
  reference: '',
  senderName: '',
  receiverName: '',
  receiverPhone: '',
  amount: '',
};

export function InboundFormPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getLabel = useRemittanceLabels();
  const language = useLanguage();
  const partners = useEndpointQuery(partnerEndpoints.list, {});
  const { control, handleSubmit, formState } = useZodForm(formSchema, EMPTY_VALUES);

  const creation = useEndpointMutation(inboundEndpoints.create, {
    onSuccess: () => showToast(t('recorded')),
    onDone: ({ id }) => router.dismissTo(`${INBOUND_PATH}?remittance=${id}`),
  });
  const submitForm = handleSubmit((body) => creation.mutate({ body }));
  const partnerOptions =
    partners.data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const currencyOptions = CURRENCIES.map((value) => ({
    value,
    label: CURRENCY_NAMES[value][language],
  }));

  return (
    <Screen
      title={t('formTitle')}
      hasUnsavedInput={formState.isDirty}
      footer={<SubmitFooter label={t('submitForm')} action={creation} onPress={submitForm} />}>
      <FormField control={control} name="partnerId">
        {(field) => (
          <SelectField
            {...field}
            label={t('partner')}
            options={partnerOptions}
            fallback={!partners.data && <QueryView query={partners} />}
          />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="reference"
        label={getLabel('partnerReference')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="senderName"
        label={getLabel('senderName')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="receiverName"
        label={getLabel('receiverName')}
        autoCorrect={false}
      />
      <FormField control={control} name="receiverPhone">
        {(field) => <PhoneField {...field} label={getLabel('receiverPhone')} />}
      </FormField>
      <FormField control={control} name="currency">
        {(field) => <SelectField {...field} label={common('currency')} options={currencyOptions} />}
      </FormField>
      <FormTextField control={control} name="amount" label={common('amount')} inputMode="decimal" />
    </Screen>
  );
}
