import { type Courier, courierQueue } from '@qamariya/contracts/delivery';
import { formatPhone } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';

import {
  CashCard,
  CourierStats,
  DutyBadge,
  useDeliveryMessages,
  useWorkAreaFormatter,
  VEHICLE_ICONS,
} from '~/entity/delivery';
import { useFormatters } from '~/shared/i18n';
import { Card, DetailRow, useCommonMessages } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';
import { CourierActions } from './CourierActions';

function CourierDetails({ courier }: { courier: Courier }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const deliveryText = useDeliveryMessages();
  const formatWorkArea = useWorkAreaFormatter();
  const { formatMoney } = useFormatters();
  const isAdmitted = courier.status === 'approved' || courier.status === 'suspended';

  return (
    <>
      {isAdmitted && (
        <>
          <CashCard cashInHand={courier.cashInHand} cashLimit={courier.cashLimit} />
          <CourierStats courier={courier} />
        </>
      )}
      <Card>
        <DetailRow label={common('phone')}>{formatPhone(courier.phone)}</DetailRow>
        <DetailRow label={deliveryText('vehicle')}>{deliveryText(courier.vehicle)}</DetailRow>
        <DetailRow label={deliveryText('governorates')}>
          {formatWorkArea(courier.governorates)}
        </DetailRow>
        {isAdmitted && (
          <>
            <DetailRow label={t('cashToCollect')}>{formatMoney(courier.cashToCollect)}</DetailRow>
            <DetailRow label={common('status')}>
              <DutyBadge courier={courier} />
            </DetailRow>
          </>
        )}
      </Card>
      {isAdmitted && <CourierActions courier={courier} />}
    </>
  );
}

export function AdminCouriersPage(): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  return (
    <ReviewQueue
      queue={courierQueue}
      icon={VEHICLE_ICONS.motorbike}
      decidedLabel={t('courierList')}
      searchLabel={deliveryText('searchCouriers')}
      renderDetails={({ details }) => <CourierDetails courier={details} />}
    />
  );
}
