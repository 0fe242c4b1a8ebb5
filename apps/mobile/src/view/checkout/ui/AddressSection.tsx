import type { SavedAddress } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AddressRow, AddressSheet, useAddresses, useAddressMessages } from '~/entity/address';
import { QueryView } from '~/shared/query';
import { Button, ListRow, Section, Sheet, SkeletonRows } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface AddressSectionProps {
  address: SavedAddress | undefined;
  onSelect: (addressId: string) => void;
}

export function AddressSection({ address, onSelect }: AddressSectionProps): ReactNode {
  const t = useMessages();
  const addressText = useAddressMessages();
  const addresses = useAddresses();
  const [openSheet, setOpenSheet] = useState<'picker' | 'form' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectAddress({ id }: SavedAddress): void {
    closeSheet();
    onSelect(id);
  }

  function openAddressBook(): void {
    closeSheet();
    router.push('/addresses');
  }

  return (
    <Section
      title={t('address')}
      action={address && { label: t('change'), onPress: () => setOpenSheet('picker') }}>
      <QueryView query={addresses} skeleton={<SkeletonRows count={1} />}>
        {() =>
          address ? (
            <AddressRow address={address} />
          ) : (
            <ListRow
              icon={Plus}
              tone="brand"
              title={addressText('add')}
              subtitle={t('addressHint')}
              onPress={() => setOpenSheet('form')}
            />
          )
        }
      </QueryView>
      {openSheet === 'picker' && (
        <Sheet
          title={t('address')}
          onClose={closeSheet}
          footer={
            <>
              <Button
                label={addressText('add')}
                icon={Plus}
                variant="secondary"
                onPress={() => setOpenSheet('form')}
              />
              <Button
                label={t('manageAddresses')}
                variant="text"
                compact
                onPress={openAddressBook}
              />
            </>
          }>
          <View>
            {addresses.data?.items.map((item) => (
              <AddressRow
                key={item.id}
                address={item}
                selected={item.id === address?.id}
                trailing={null}
                onPress={() => selectAddress(item)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {openSheet === 'form' && <AddressSheet onSaved={selectAddress} onClose={closeSheet} />}
    </Section>
  );
}
