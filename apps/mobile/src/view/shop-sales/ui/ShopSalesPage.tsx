import { orderEndpoints } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { OrderList, SaleRows } from '~/entity/order';
import { useEndpointList } from '~/shared/api';
import { Divider, EmptyState, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function ShopSalesPage(): ReactNode {
  const t = useMessages();
  const sales = useEndpointList(orderEndpoints.listForShop, { query: { status: 'delivered' } });
  return (
    <Screen title={t('sales')} scroll={false}>
      <OrderList
        query={sales}
        renderDetails={(order) => (
          <>
            <Divider />
            <SaleRows order={order} />
          </>
        )}
        empty={<EmptyState title={t('noSales')} message={t('noSalesHint')} />}
      />
    </Screen>
  );
}
