import {
  type CourierApplication,
  courierApplicationSchema,
  VEHICLES,
} from '@qamariya/contracts/delivery';
import { GOVERNORATE_NAMES, GOVERNORATES } from '@qamariya/contracts/geography';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeliveryMessages } from '~/entity/delivery';
import { FormField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Chip, ChipGroup, FieldFrame, Screen } from '~/shared/ui';

import { useApplicationMessages } from '../model/messages';

interface WorkAreaFormProps {
  title: string;
  submitLabel: string;
  initialValues: CourierApplication | null;
  /** The mutation that `onSubmit` starts. */
  action: { error: unknown; isPending: boolean };
  onSubmit: (values: CourierApplication) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function WorkAreaForm({
  title,
  submitLabel,
  initialValues,
  action,
  onSubmit,
  children,
}: WorkAreaFormProps): ReactNode {
  const t = useApplicationMessages();
  const deliveryText = useDeliveryMessages();
  const language = useLanguage();
  const form = useZodForm(courierApplicationSchema, {
    vehicle: initialValues?.vehicle ?? 'motorbike',
    governorates: initialValues?.governorates ?? [],
  });

  return (
    <Screen
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <SubmitFooter label={submitLabel} action={action} onPress={form.handleSubmit(onSubmit)} />
      }>
      {children}
      <FormField control={form.control} name="vehicle">
        {(field) => (
          <FieldFrame label={deliveryText('vehicle')}>
            <ChipGroup
              {...field}
              label={deliveryText('vehicle')}
              options={VEHICLES.map((value) => ({ value, label: deliveryText(value) }))}
            />
          </FieldFrame>
        )}
      </FormField>
      <FormField control={form.control} name="governorates">
        {({ value, onChange, error }) => (
          <FieldFrame
            label={deliveryText('governorates')}
            hint={t('governoratesHint')}
            error={error}>
            <View className="flex-row flex-wrap gap-x-2">
              {GOVERNORATES.map((code) => (
                <Chip
                  key={code}
                  role="checkbox"
                  label={GOVERNORATE_NAMES[code][language]}
                  selected={value.includes(code)}
                  onPress={() =>
                    onChange(
                      value.includes(code)
                        ? value.filter((other) => other !== code)
                        : [...value, code]
                    )
                  }
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </FormField>
    </Screen>
  );
}
