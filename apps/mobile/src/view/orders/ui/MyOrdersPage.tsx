import { orderEndpoints } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { useAddressMessages } from '~/entity/address';
import { OrderList, useOrderMessages } from '~/entity/order';
import { useEndpointList } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { ChipGroup, EmptyState, IconButton, Screen, useCommonMessages } from '~/shared/ui';

const useMessages = defineMessages({
  open: { en: 'In progress', ar: 'الجارية' },
  delivered: { en: 'Delivered', ar: 'المستلمة' },
  cancelled: { en: 'Cancelled', ar: 'الملغاة' },
  emptyTitle: { en: 'No orders yet', ar: 'لم تطلب شيئاً بعد' },
  emptyMessage: {
    en: 'Follow what you order from the store here.',
    ar: 'تابع من هنا كل ما تطلبه من المتجر.',
  },
});

const STATUS_FILTERS = ['open', 'delivered', 'cancelled'] as const;

export function MyOrdersPage(): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const addressText = useAddressMessages();
  const common = useCommonMessages();
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>();
  const orders = useEndpointList(orderEndpoints.list, { query: { status } }, { persist: !status });

  return (
    <Screen
      title={orderText('myOrders')}
      scroll={false}
      actions={
        <IconButton
          icon={MapPin}
          label={addressText('title')}
          onPress={() => router.push('/addresses')}
        />
      }>
      <OrderList
        query={orders}
        header={
          <ChipGroup
            label={common('status')}
            layout="scroll"
            options={[
              { value: undefined, label: common('all') },
              ...STATUS_FILTERS.map((value) => ({ value, label: t(value) })),
            ]}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            title={status ? orderText('noOrders') : t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: orderText('browse'), onPress: () => router.dismissTo('/store') }}
          />
        }
      />
    </Screen>
  );
}
