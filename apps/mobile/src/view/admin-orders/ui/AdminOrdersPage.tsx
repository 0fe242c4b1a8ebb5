import { orderEndpoints } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OrderList } from '~/entity/order';
import { useEndpointList } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { useDebouncedValue } from '~/shared/lib';
import { AdminScreen, EmptyState, SearchField, useCommonMessages } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'Orders', ar: 'طلبات الشراء' },
  search: { en: 'Order number or buyer’s phone', ar: 'رقم الطلب أو هاتف المشتري' },
  emptyTitle: { en: 'No orders are in progress', ar: 'لا توجد طلبات جارية' },
  emptyMessage: { en: 'Search to find a finished order.', ar: 'ابحث للوصول إلى طلب منتهٍ.' },
});

export function AdminOrdersPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [searchText, setSearchText] = useState('');
  const orders = useEndpointList(orderEndpoints.search, {
    query: { q: useDebouncedValue(searchText) },
  });

  return (
    <AdminScreen title={t('title')} scroll={false}>
      <View className="w-full max-w-2xl flex-1">
        <View className="px-5 pb-1">
          <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        </View>
        <OrderList
          query={orders}
          empty={
            searchText ? (
              <EmptyState title={common('noMatches')} />
            ) : (
              <EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />
            )
          }
        />
      </View>
    </AdminScreen>
  );
}
