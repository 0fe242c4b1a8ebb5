import {
  isOrderOpen,
  ORDER_STATUSES,
  type orderEndpoints,
  type OrderStatus,
} from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OrderCard, useOrderMessages } from '~/entity/order';
import type { EndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Banner, Button, SkeletonRows, useCommonMessages } from '~/shared/ui';
import { StatusChips } from '~/widget/shop-orders';

const OPEN_STATUSES = ORDER_STATUSES.filter((status) => isOrderOpen({ status }));

interface OpenOrdersProps {
  query: EndpointQuery<typeof orderEndpoints.listForShop>;
  emptyHint: string;
  status: OrderStatus;
  onStatusChange: (status: OrderStatus) => void;
}

export function OpenOrders({
  query,
  emptyHint,
  status,
  onStatusChange,
}: OpenOrdersProps): ReactNode {
  const orderText = useOrderMessages();
  const common = useCommonMessages();
  return (
    <View className="gap-2.5">
      <StatusChips statuses={OPEN_STATUSES} value={status} onChange={onStatusChange} />
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && <Banner title={orderText('noOrders')} message={emptyHint} />}
            {items.map((order) => (
              <OrderCard key={order.id} order={order} updatedAt={query.dataUpdatedAt} />
            ))}
            {nextCursor && (
              <Button
                label={common('seeAll')}
                variant="text"
                compact
                onPress={() => router.push(`/shop/orders?status=${status}`)}
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}
