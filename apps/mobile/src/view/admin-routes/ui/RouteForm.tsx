import {
  coverageEndpoints,
  type ManagedRoute,
  routeTermsSchema,
} from '@qamariya/contracts/coverage';
import { GOVERNORATE_NAMES, GOVERNORATES } from '@qamariya/contracts/geography';
import { createTypedAmountSchema, CURRENCY_SYMBOLS, formatAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useRouteFormatter } from '~/entity/coverage';
import { callEndpoint } from '~/shared/api';
import { FormField, FormTextField, typedDaysSchema, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SwitchRow } from '~/shared/ui';
import { RecordForm } from '~/widget/record-editor';

import { useMessages } from '../model/messages';

const typedAmountSchema = createTypedAmountSchema('YER', { allowZero: true });

const formSchema = z.object({
  active: z.boolean(),
  fee: typedAmountSchema.pipe(routeTermsSchema.shape.fee.unwrap()),
  courierPay: typedAmountSchema.pipe(routeTermsSchema.shape.courierPay.unwrap()),
  usualDays: typedDaysSchema.pipe(routeTermsSchema.shape.usualDays.unwrap()),
  appliesToAll: z.boolean(),
});

export function RouteForm({ route }: { route: ManagedRoute }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const formatRoute = useRouteFormatter();
  const form = useZodForm(formSchema, {
    active: route.active,
    fee: formatAmount(route.fee, 'YER'),
    courierPay: formatAmount(route.courierPay, 'YER'),
    usualDays: String(route.usualDays),
    appliesToAll: false,
  });

  function saveRoute({ appliesToAll, ...terms }: z.output<typeof formSchema>): Promise<unknown> {
    const destinations = appliesToAll ? GOVERNORATES : [route.destination];
    return callEndpoint(coverageEndpoints.save, {
      body: { ...terms, origin: route.origin, destinations },
    });
  }

  return (
    <RecordForm title={formatRoute(route.origin, route.destination)} form={form} onSave={saveRoute}>
      <FormField control={form.control} name="active">
        {(field) => <SwitchRow {...field} label={t('active')} description={t('activeHint')} />}
      </FormField>
      {(['fee', 'courierPay'] as const).map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(name)}
          inputMode="numeric"
          trailing={CURRENCY_SYMBOLS.YER[language]}
        />
      ))}
      <FormTextField
        control={form.control}
        name="usualDays"
        label={t('usualDays')}
        inputMode="numeric"
      />
      <FormField control={form.control} name="appliesToAll">
        {(field) => (
          <SwitchRow
            {...field}
            label={t('applyToAll')}
            description={t('applyToAllHint', { origin: GOVERNORATE_NAMES[route.origin][language] })}
          />
        )}
      </FormField>
    </RecordForm>
  );
}
