import type { ReactNode } from 'react';

import { FormField, FormTextField, GovernorateField, PhoneField } from '~/shared/form';
import { PhotoListField } from '~/shared/photo';

import { useMessages } from '../model/messages';
import type { ShopForm } from '../model/useShopForm';

interface FieldsProps {
  control: ShopForm['control'];
}

export function IdentityFields({
  control,
  onUploadingChange,
}: FieldsProps & { onUploadingChange: (isUploading: boolean) => void }): ReactNode {
  const t = useMessages();
  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} />
      <FormTextField control={control} name="description" label={t('description')} multiline />
      <FormField control={control} name="logoRef">
        {({ value, onChange }) => (
          <PhotoListField
            label={t('logo')}
            maxCount={1}
            value={value ? [value] : []}
            onChange={([logoRef = null]) => onChange(logoRef)}
            onPendingChange={onUploadingChange}
          />
        )}
      </FormField>
    </>
  );
}

export function PickupFields({ control }: FieldsProps): ReactNode {
  const t = useMessages();
  return (
    <>
      <FormField control={control} name="governorate">
        {(field) => <GovernorateField {...field} />}
      </FormField>
      <FormTextField control={control} name="district" label={t('district')} />
      <FormTextField control={control} name="landmark" label={t('landmark')} />
      <FormField control={control} name="phone">
        {(field) => <PhoneField {...field} />}
      </FormField>
    </>
  );
}
