import {
  ATTEMPT_REASON_TEXTS,
  type ExceptionDetails,
  RESOLUTIONS,
} from '@qamariya/contracts/delivery';
import { formatPhone } from '@qamariya/contracts/text';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallButton, useDeliveryMessages, VEHICLE_ICONS } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { PrivatePhoto } from '~/shared/photo';
import { Amount, Banner, Card, DetailRow, ListRow, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function ExceptionFacts({ details }: { details: ExceptionDetails }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const deliveryText = useDeliveryMessages();
  const orderText = useOrderMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { kind, amount, reportedAction, attemptReason, photoRef, resolution } = details;

  return (
    <>
      {resolution === null && <Banner tone="amber" message={t(kind)} />}
      {details.isDisputed && <Banner tone="ruby" icon={Flag} message={t('disputed')} />}
      {photoRef && (
        <PrivatePhoto
          id={photoRef}
          label={deliveryText('proofPhoto')}
          className="aspect-[8/5] w-full max-w-md rounded-2xl"
        />
      )}
      <Card>
        {resolution && (
          <DetailRow label={t('decision')}>{RESOLUTIONS[resolution].label[language]}</DetailRow>
        )}
        <DetailRow label={t('orderStatus')}>{orderText(details.orderStatus)}</DetailRow>
        <DetailRow label={common('total')}>{formatMoney(details.total)}</DetailRow>
        {(kind === 'short_cash' || details.resolutions.includes('cover_shortfall')) && (
          <DetailRow label={orderText('cashCollected')}>
            {formatMoney(details.codCollected)}
          </DetailRow>
        )}
        {reportedAction && (
          <DetailRow label={t('reportedAction')}>{deliveryText(reportedAction)}</DetailRow>
        )}
        {reportedAction === 'record_attempt' && attemptReason && (
          <DetailRow label={common('reason')}>
            {ATTEMPT_REASON_TEXTS[attemptReason][language]}
          </DetailRow>
        )}
        {amount > 0 && resolution !== 'cash_recorded' && (
          <DetailRow label={t(kind === 'conflict' ? 'reportedCash' : 'missing')} emphasized>
            <Amount amount={amount} />
          </DetailRow>
        )}
      </Card>
    </>
  );
}

function describeParty(role: string, phone: string | null): string {
  return phone ? `${role} · ${formatPhone(phone)}` : role;
}

export function ExceptionParties({ details }: { details: ExceptionDetails }): ReactNode {
  const deliveryText = useDeliveryMessages();
  const orderText = useOrderMessages();
  const { courierPhone, buyerPhone } = details;
  return (
    <View>
      <ListRow
        icon={VEHICLE_ICONS.motorbike}
        tone="sky"
        title={details.courierName}
        subtitle={describeParty(deliveryText('courier'), courierPhone)}
        trailing={<CallButton phone={courierPhone} label={deliveryText('callCourier')} />}
      />
      <ListRow
        icon={UserRound}
        title={details.buyerName}
        subtitle={describeParty(orderText('buyer'), buyerPhone)}
        trailing={<CallButton phone={buyerPhone} label={deliveryText('callBuyer')} />}
      />
      <ListRow
        icon={Store}
        tone="amber"
        title={orderText('order', { number: details.number })}
        subtitle={details.shopName}
        onPress={() => router.push(`/orders/${details.orderId}`)}
      />
    </View>
  );
}
