import { PRODUCT_SORTS } from '@qamariya/contracts/catalog';
import { CURRENCY_SYMBOLS } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  FormField,
  FormTextField,
  SelectField,
  useGovernorateOptions,
  useZodForm,
} from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { Button, ChipGroup, FieldFrame, Sheet, SwitchRow } from '~/shared/ui';

import { createFilterValues, filterFormSchema, type StoreFilters } from '../model/filters';
import { useMessages } from '../model/messages';

interface FilterSheetProps {
  filters: StoreFilters;
  onChange: (filters: StoreFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { control, handleSubmit } = useZodForm(filterFormSchema, createFilterValues(filters));
  const governorates = [{ value: null, label: t('anyGovernorate') }, ...useGovernorateOptions()];

  function applyFilters(newFilters: StoreFilters): void {
    onChange(newFilters);
    onClose();
  }

  return (
    <Sheet
      title={t('filters')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            label={t('applyFilters')}
            className="flex-1"
            onPress={handleSubmit(applyFilters)}
          />
          <Button label={t('resetFilters')} variant="neutral" onPress={() => applyFilters({})} />
        </View>
      }>
      <FormField control={control} name="sort">
        {(field) => (
          <FieldFrame label={t('sort')}>
            <ChipGroup
              {...field}
              label={t('sort')}
              options={PRODUCT_SORTS.map((value) => ({ value, label: t(value) }))}
            />
          </FieldFrame>
        )}
      </FormField>
      <View className="flex-row gap-3">
        {(['minPrice', 'maxPrice'] as const).map((name) => (
          <View key={name} className="flex-1">
            <FormTextField
              control={control}
              name={name}
              label={t(name)}
              inputMode="numeric"
              trailing={CURRENCY_SYMBOLS.YER[language]}
            />
          </View>
        ))}
      </View>
      <FormField control={control} name="governorate">
        {(field) => <SelectField {...field} label={t('governorate')} options={governorates} />}
      </FormField>
      <FormField control={control} name="inStockOnly">
        {(field) => <SwitchRow {...field} label={t('inStockOnly')} />}
      </FormField>
    </Sheet>
  );
}
