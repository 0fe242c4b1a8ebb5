import type { Order, orderEndpoints } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EndpointList } from '~/shared/api';
import { PagedList } from '~/shared/query';

import { OrderCard } from './OrderCard';

interface OrderListProps {
  query: EndpointList<typeof orderEndpoints.list>;
  header?: ReactNode;
  empty: ReactNode;
  /** Adds content at the bottom of each card. */
  renderDetails?: (order: Order) => ReactNode;
}

export function OrderList({ renderDetails, ...list }: OrderListProps): ReactNode {
  return (
    <PagedList
      {...list}
      getKey={(order) => order.id}
      renderItem={(order) => (
        <View className="py-1.5">
          <OrderCard order={order} updatedAt={list.query.dataUpdatedAt}>
            {renderDetails?.(order)}
          </OrderCard>
        </View>
      )}
    />
  );
}
