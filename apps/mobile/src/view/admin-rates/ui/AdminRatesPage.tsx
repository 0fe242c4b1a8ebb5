import { CURRENCY_NAMES, CURRENCY_SYMBOLS } from '@qamariya/contracts/money';
import {
  FOREIGN_CURRENCIES,
  RATE_SIDE_NAMES,
  RATE_SIDES,
  RATE_ZONE_NAMES,
  RATE_ZONES,
  rateRefusals,
} from '@qamariya/contracts/rates';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import {
  RateHistory,
  RateTimestamp,
  StaleRatesBanner,
  useRateHistory,
  useRates,
} from '~/entity/rate';
import { hasRefusalCode } from '~/shared/api';
import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { ErrorBanner, QueryView, SubmitFooter } from '~/shared/query';
import { Banner, Card, ChipGroup, FieldFrame, Screen, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { createFormValues, formSchema } from '../model/rateForm';
import { usePublishRates } from '../model/usePublishRates';

export function AdminRatesPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const ratesQuery = useRates();
  const { data: rates, error } = ratesQuery;
  const history = useRateHistory();
  const form = useZodForm(formSchema, createFormValues(rates));
  const publication = usePublishRates((published) => form.reset(createFormValues(published)));
  const hasUnsavedInput = Object.keys(form.formState.dirtyFields).length > 0;

  // Cached rates can be outdated, so untouched fields follow the latest reply.
  useEffect(() => form.reset(createFormValues(rates), { keepDirtyValues: true }), [form, rates]);

  if (!rates && !hasRefusalCode(error, rateRefusals.ratesUnavailable))
    return (
      <Screen title={t('title')}>
        <QueryView query={ratesQuery} />
      </Screen>
    );
  return (
    <Screen
      title={t('title')}
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <SubmitFooter
          label={t('publish')}
          action={publication}
          disabled={ratesQuery.isFetching || ratesQuery.isRefetchError}
          onPress={form.handleSubmit((values) => publication.mutate(values))}
        />
      }>
      {rates && <RateTimestamp rates={rates} />}
      <ErrorBanner error={error} />
      {rates?.isStale && <StaleRatesBanner />}
      {FOREIGN_CURRENCIES.map((currency) => (
        <Card key={currency} role="group" aria-label={CURRENCY_NAMES[currency][language]}>
          <Text variant="label">{CURRENCY_NAMES[currency][language]}</Text>
          <View className="flex-row gap-3">
            {RATE_SIDES.map((side) => (
              <View key={side} className="flex-1">
                <FormTextField
                  control={form.control}
                  name={`quotes.${currency}.${side}`}
                  label={RATE_SIDE_NAMES[side][language]}
                  inputMode="decimal"
                  trailing={CURRENCY_SYMBOLS.YER[language]}
                />
              </View>
            ))}
          </View>
        </Card>
      ))}
      <FormField control={form.control} name="zone">
        {(field) => (
          <FieldFrame label={t('zone')}>
            <ChipGroup
              {...field}
              label={t('zone')}
              options={RATE_ZONES.map((value) => ({
                value,
                label: RATE_ZONE_NAMES[value][language],
              }))}
            />
          </FieldFrame>
        )}
      </FormField>
      <Banner message={t('hint')} />
      {rates && <RateHistory query={history} />}
    </Screen>
  );
}
