import { ORDER_STATUSES, orderEndpoints } from '@qamariya/contracts/orders';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderList, useOrderMessages } from '~/entity/order';
import { useEndpointList } from '~/shared/api';
import { EmptyState, Screen } from '~/shared/ui';
import { StatusChips } from '~/widget/shop-orders';

import { useMessages } from '../model/messages';

export function ShopOrdersPage(): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const params = useLocalSearchParams<{ status?: string }>();
  const status = ORDER_STATUSES.find((candidate) => candidate === params.status);
  const orders = useEndpointList(orderEndpoints.listForShop, { query: { status } });

  return (
    <Screen title={t('orders')} scroll={false}>
      <OrderList
        query={orders}
        header={
          <StatusChips
            statuses={[undefined, ...ORDER_STATUSES]}
            value={status}
            onChange={(newStatus) => router.setParams({ status: newStatus })}
          />
        }
        empty={<EmptyState title={orderText('noOrders')} message={t('noOrdersHint')} />}
      />
    </Screen>
  );
}
