import {
  addressEndpoints,
  type SavedAddress,
  savedAddressInputSchema,
} from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { FormField, FormTextField, GovernorateField, PhoneField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Sheet, SwitchRow, useGuardedClose } from '~/shared/ui';

import { useAddresses } from '../api/useAddresses';
import { useAddressMessages } from '../model/messages';
import { useDestinationStore } from '../model/useDestination';

interface AddressSheetProps {
  /** Omitted for a new address. */
  address?: SavedAddress;
  onSaved: (address: SavedAddress) => void;
  onClose: () => void;
}

export function AddressSheet({ address, onSaved, onClose }: AddressSheetProps): ReactNode {
  const t = useAddressMessages();
  const phone = useSessionUser()?.phone ?? '';
  const governorate = useDestinationStore().chosen;
  const savedAddresses = useAddresses().data?.items ?? [];
  const hasOtherAddresses = savedAddresses.some(({ id }) => id !== address?.id);
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useZodForm(
    savedAddressInputSchema,
    address ?? { governorate, district: '', landmark: '', phone, isDefault: false }
  );
  const creation = useEndpointMutation(addressEndpoints.create, {
    // Checkout must not fall back to another address while the list is being refetched.
    onSuccess(newAddress) {
      const items = [...savedAddresses.filter(({ id }) => id !== newAddress.id), newAddress];
      setEndpointData(addressEndpoints.list, {}, { items, nextCursor: null });
    },
    onDone: onSaved,
  });
  const update = useEndpointMutation(addressEndpoints.update, { onDone: onSaved });
  const submitAddress = handleSubmit((body) =>
    address ? update.mutate({ params: { id: address.id }, body }) : creation.mutate({ body })
  );

  const confirmClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      title={address ? t('edit') : t('add')}
      onClose={confirmClose}
      footer={
        <SubmitFooter
          label={t('save')}
          action={address ? update : creation}
          onPress={submitAddress}
        />
      }>
      <FormField control={control} name="governorate">
        {(field) => <GovernorateField {...field} />}
      </FormField>
      <FormTextField control={control} name="district" label={t('district')} />
      <FormTextField
        control={control}
        name="landmark"
        label={t('landmark')}
        hint={t('landmarkHint')}
      />
      <FormField control={control} name="phone">
        {(field) => <PhoneField {...field} hint={t('phoneHint')} />}
      </FormField>
      {hasOtherAddresses && (
        <FormField control={control} name="isDefault">
          {({ value = false, onChange }) => (
            <SwitchRow label={t('makeDefault')} value={value} onChange={onChange} />
          )}
        </FormField>
      )}
    </Sheet>
  );
}
