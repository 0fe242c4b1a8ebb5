import { MAX_PRODUCT_PHOTOS, type OwnProduct } from '@qamariya/contracts/catalog';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useCategoryOptions, useProductMessages } from '~/entity/product';
import { FormField, FormTextField, SelectField, useZodForm } from '~/shared/form';
import { PhotoListField } from '~/shared/photo';
import { SubmitFooter } from '~/shared/query';
import { Screen, SkeletonRows } from '~/shared/ui';

import { useMessages } from '../model/messages';
import {
  BLANK_PRODUCT_VALUES,
  createProductValues,
  type ProductBody,
  productFormSchema,
} from '../model/productForm';
import { PricingFields } from './PricingFields';

interface ProductFormProps {
  title: string;
  /** Omitted for a new product. */
  product?: OwnProduct;
  actions?: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
  submitLabel: string;
  /** The mutation that `onSubmit` starts. */
  action: { error: unknown; isPending: boolean };
  onSubmit: (body: ProductBody) => void;
}

export function ProductForm({
  product,
  children,
  submitLabel,
  action,
  onSubmit,
  ...screen
}: ProductFormProps): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const categories = useCategoryOptions();
  const [isUploading, setIsUploading] = useState(false);
  const form = useZodForm(
    productFormSchema,
    product ? createProductValues(product) : BLANK_PRODUCT_VALUES
  );
  const { control } = form;
  const { isDirty } = useFormState({ control });

  return (
    <Screen
      {...screen}
      hasUnsavedInput={isDirty || isUploading}
      footer={
        <SubmitFooter
          label={submitLabel}
          action={action}
          disabled={isUploading}
          onPress={form.handleSubmit(onSubmit)}
        />
      }>
      {children}
      <FormField control={control} name="photos">
        {({ value = [], ...field }) => (
          <PhotoListField
            {...field}
            value={value}
            label={t('photos')}
            hint={t('photosHint', { maxCount: MAX_PRODUCT_PHOTOS })}
            maxCount={MAX_PRODUCT_PHOTOS}
            onPendingChange={setIsUploading}
          />
        )}
      </FormField>
      <FormTextField control={control} name="title" label={t('name')} />
      <PricingFields form={form} />
      <FormField control={control} name="categoryId">
        {(field) => (
          <SelectField
            {...field}
            label={productText('category')}
            options={categories}
            fallback={<SkeletonRows />}
          />
        )}
      </FormField>
      <FormTextField control={control} name="description" label={t('description')} multiline />
      <FormTextField
        control={control}
        name="previousPrice"
        label={t('previousPrice')}
        hint={t('previousPriceHint')}
        inputMode="numeric"
      />
    </Screen>
  );
}
