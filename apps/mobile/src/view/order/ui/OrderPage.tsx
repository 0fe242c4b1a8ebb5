import { isOrderOpen, type Order } from '@qamariya/contracts/orders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TraderActions, useOrder, useOrderMessages, useOrderRefunds } from '~/entity/order';
import { queryClient } from '~/shared/api';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';
import { DeliveryPrompts, OrderDelivery, useTracking } from '~/widget/order-delivery';

import { useMessages } from '../model/messages';
import { CancelButton, ClosedOrderActions } from './BuyerActions';
import { OperatorCancelButton } from './OperatorCancelButton';
import { OrderContents } from './OrderContents';
import { OrderHeadline } from './OrderHeadline';
import { OrderRefunds, RefundLink } from './OrderRefunds';
import { OrderTimeline } from './OrderTimeline';

function renderFooter(order: Order): ReactNode {
  if (order.viewer === 'trader') return order.actions.length > 0 && <TraderActions order={order} />;
  if (order.viewer === 'operator')
    return order.actions.includes('cancel') && <OperatorCancelButton order={order} />;
  return order.viewer === 'buyer' && !isOrderOpen(order) && <ClosedOrderActions order={order} />;
}

export function OrderPage(): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useOrder(id);
  const order = orderQuery.data;
  // Until the status is known, both requests run together.
  const refunds = useOrderRefunds(id, { enabled: !order || order.status === 'delivered' });
  const tracking = useTracking(id, order?.status);
  const refundable = refunds.data?.refundable;

  if (!order)
    return (
      <Screen title={t('title')}>
        <QueryView query={orderQuery} />
      </Screen>
    );

  const isReturning = order.status === 'picked_up' && tracking?.stage === 'returning';
  const progress = (
    <>
      <OrderTimeline order={order} isReturning={isReturning} />
      {tracking && <OrderDelivery order={order} tracking={tracking} />}
    </>
  );
  return (
    <Screen
      title={orderText('order', { number: order.number })}
      onRefresh={() => queryClient.invalidateQueries()}
      footer={renderFooter(order)}>
      <OfflineBanner updatedAt={orderQuery.dataUpdatedAt} />
      <OrderHeadline
        order={order}
        isReturning={isReturning}
        isAwaitingConfirmation={
          order.status === 'picked_up' && tracking?.stage === 'awaiting_confirmation'
        }
      />
      {tracking && <DeliveryPrompts order={order} tracking={tracking} />}
      {order.status === 'delivered' && order.viewer !== 'courier' && (
        <OrderRefunds query={refunds} />
      )}
      {refundable && <RefundLink orderId={id} until={refundable.until} />}
      {order.viewer === 'trader' && order.actions.length > 0 ? (
        <>
          <OrderContents order={order} />
          {progress}
        </>
      ) : (
        <>
          {progress}
          <OrderContents order={order} />
        </>
      )}
      {order.viewer === 'buyer' && order.actions.includes('cancel') && (
        <CancelButton order={order} />
      )}
    </Screen>
  );
}
