import { MAX_PRODUCT_OPTIONS } from '@qamariya/contracts/catalog';
import { CURRENCY_SYMBOLS } from '@qamariya/contracts/money';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { useProductMessages } from '~/entity/product';
import { FormTextField } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { Button, Card, IconButton } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { ProductFormMethods } from '../model/productForm';

interface PriceAndStockProps {
  control: ProductFormMethods['control'];
  namePrefix: '' | `options.${number}.`;
}

function PriceAndStock({ control, namePrefix }: PriceAndStockProps): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const language = useLanguage();
  return (
    <View className="flex-row gap-3">
      <View className="flex-[3]">
        <FormTextField
          control={control}
          name={`${namePrefix}price`}
          label={productText('price')}
          inputMode="numeric"
          trailing={CURRENCY_SYMBOLS.YER[language]}
        />
      </View>
      <View className="flex-[2]">
        <FormTextField
          control={control}
          name={`${namePrefix}stock`}
          label={t('stock')}
          inputMode="numeric"
        />
      </View>
    </View>
  );
}

/** One price and stock, or one of each for every option. */
export function PricingFields({
  form: { control, getValues },
}: {
  form: ProductFormMethods;
}): ReactNode {
  const t = useMessages();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });

  function addOption(): void {
    const { price, stock, options } = getValues();
    const lastOption = options.at(-1);
    append(
      lastOption ? { name: '', price: lastOption.price, stock: '' } : { name: '', price, stock }
    );
  }

  return (
    <>
      {fields.length === 0 && <PriceAndStock control={control} namePrefix="" />}
      {fields.map(({ id }, index) => (
        <Card key={id} tone="ink">
          <FormTextField
            control={control}
            name={`options.${index}.name`}
            label={t('optionName')}
            placeholder={t('optionPlaceholder')}
            trailing={
              <View className="-me-2.5">
                <IconButton
                  icon={Trash}
                  label={t('removeOption')}
                  tone="muted"
                  background="none"
                  onPress={() => remove(index)}
                />
              </View>
            }
          />
          <PriceAndStock control={control} namePrefix={`options.${index}.`} />
        </Card>
      ))}
      {fields.length < MAX_PRODUCT_OPTIONS && (
        <Button
          label={t('addOption')}
          icon={Plus}
          variant="secondary"
          compact
          onPress={addOption}
        />
      )}
    </>
  );
}
