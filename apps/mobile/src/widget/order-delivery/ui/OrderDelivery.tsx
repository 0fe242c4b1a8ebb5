import { trackingEndpoints } from '@qamariya/contracts/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttemptList, CallButton, useDeliveryMessages, VEHICLE_ICONS } from '~/entity/delivery';
import { useEndpointMutation } from '~/shared/api';
import { ErrorBanner } from '~/shared/query';
import { Banner, Card, Divider, ListRow, StarInput, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { OrderDeliveryProps } from '../model/types';

function DeliveryRating({ order, tracking }: OrderDeliveryProps): ReactNode {
  const t = useMessages();
  const change = useEndpointMutation(trackingEndpoints.rate);
  const chosenRating = change.isError ? undefined : change.variables?.body.rating;

  return (
    <View>
      <Text variant="small" weight="semibold" align="center" aria-live="polite">
        {t(tracking.rating === null ? 'rateQuestion' : 'rated')}
      </Text>
      <StarInput
        label={t('rateQuestion')}
        value={chosenRating ?? tracking.rating ?? 0}
        onChange={(rating) => change.mutate({ params: { id: order.id }, body: { rating } })}
      />
      <ErrorBanner error={change.error} />
    </View>
  );
}

/** The courier of an order, their attempts and the buyer's rating. */
export function OrderDelivery({ order, tracking }: OrderDeliveryProps): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  const { stage, courier, attempts } = tracking;

  if (stage === 'unassigned')
    return <Banner icon={VEHICLE_ICONS.motorbike} message={t('findingCourier')} />;
  if (!courier) return null;
  return (
    <Card className="gap-2 py-2.5">
      <ListRow
        icon={VEHICLE_ICONS[courier.vehicle]}
        tone="sky"
        title={courier.firstName}
        subtitle={t('courierRole', { vehicle: deliveryText(courier.vehicle) })}
        trailing={<CallButton phone={courier.phone} label={deliveryText('callCourier')} />}
      />
      <AttemptList attempts={attempts} stage={stage} />
      {tracking.canRate && (
        <>
          <Divider />
          <DeliveryRating order={order} tracking={tracking} />
        </>
      )}
    </Card>
  );
}
