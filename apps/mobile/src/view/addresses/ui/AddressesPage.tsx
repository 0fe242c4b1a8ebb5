import { addressEndpoints, type SavedAddress } from '@qamariya/contracts/orders';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  AddressRow,
  AddressSheet,
  useAddresses,
  useAddressFormatter,
  useAddressMessages,
} from '~/entity/address';
import { useEndpointMutation } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { ErrorBanner, OfflineBanner, QueryView } from '~/shared/query';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  IconButton,
  requestConfirmation,
  Screen,
  useCommonMessages,
} from '~/shared/ui';

const useMessages = defineMessages({
  default: { en: 'Default', ar: 'العنوان الأساسي' },
  emptyTitle: { en: 'No saved addresses', ar: 'لا توجد عناوين محفوظة' },
  emptyMessage: {
    en: 'Save your address once and choose it at every checkout.',
    ar: 'احفظ عنوانك مرة واحدة واختره عند كل طلب.',
  },
  removeQuestion: { en: 'Remove this address?', ar: 'حذف هذا العنوان؟' },
});

export function AddressesPage(): ReactNode {
  const t = useMessages();
  const addressText = useAddressMessages();
  const common = useCommonMessages();
  const formatAddress = useAddressFormatter();
  const addresses = useAddresses();
  const removal = useEndpointMutation(addressEndpoints.remove);
  const [editor, setEditor] = useState<{ address?: SavedAddress } | null>(null);
  const closeEditor = (): void => setEditor(null);

  async function confirmRemoval(address: SavedAddress): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removeQuestion'),
      message: formatAddress(address),
      confirmLabel: common('remove'),
      destructive: true,
    });
    if (isConfirmed) removal.mutate({ params: { id: address.id } });
  }

  return (
    <Screen
      title={addressText('title')}
      onRefresh={addresses.refetch}
      footer={
        <>
          <ErrorBanner error={removal.error} />
          <Button label={addressText('add')} icon={Plus} onPress={() => setEditor({})} />
        </>
      }>
      <QueryView query={addresses}>
        {() => <OfflineBanner updatedAt={addresses.dataUpdatedAt} />}
      </QueryView>
      {addresses.data?.items.length === 0 && (
        <EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {addresses.data?.items.map((address, index) => (
        <Card key={address.id} className="gap-0 py-2">
          <AddressRow address={address} />
          <View className="flex-row items-center">
            {index === 0 && <Badge label={t('default')} tone="brand" />}
            <View className="flex-1" />
            <IconButton
              icon={Pencil}
              label={common('edit')}
              background="none"
              onPress={() => setEditor({ address })}
            />
            <IconButton
              icon={Trash}
              label={common('remove')}
              tone="ruby"
              background="none"
              disabled={removal.isPending}
              onPress={() => confirmRemoval(address)}
            />
          </View>
        </Card>
      ))}
      {editor && <AddressSheet {...editor} onSaved={closeEditor} onClose={closeEditor} />}
    </Screen>
  );
}
