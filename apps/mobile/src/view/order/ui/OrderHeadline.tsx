import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import type { Order } from '@qamariya/contracts/orders';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAddressFormatter } from '~/entity/address';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Banner, Card, Text } from '~/shared/ui';

import { useBuyerHeadlines, useMessages, useShopHeadlines } from '../model/messages';

function HandoverCode({ code }: { code: string }): ReactNode {
  const t = useMessages();
  return (
    <Card
      role="group"
      aria-label={t('handoverCode')}
      tone="brand"
      className="flex-row items-center py-3">
      <View className="flex-1">
        <Text variant="label" tone="brand">
          {t('handoverCode')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('handoverHint')}
        </Text>
      </View>
      <Text variant="title" tone="brand" ltr style={{ letterSpacing: 4 }}>
        {code}
      </Text>
    </Card>
  );
}

/** Where the order stands, and what its viewer needs to know right now. */
export function OrderHeadline({
  order,
  isReturning,
  isAwaitingConfirmation,
}: {
  order: Order;
  isReturning: boolean;
  isAwaitingConfirmation: boolean;
}): ReactNode {
  const t = useMessages();
  const buyerHeadline = useBuyerHeadlines();
  const shopHeadline = useShopHeadlines();
  const language = useLanguage();
  const { formatMoney, formatDateTime } = useFormatters();
  const formatAddress = useAddressFormatter();
  const { status, viewer, address, handoverCode, expiresAt } = order;
  const statusHeadline = viewer === 'buyer' ? buyerHeadline(status) : shopHeadline(status);
  const headline = isAwaitingConfirmation ? t('awaitingConfirmation') : statusHeadline;

  return (
    <>
      <View>
        <Text role="heading" variant="title" aria-live="polite">
          {isReturning ? t('undeliverable') : headline}
        </Text>
        <Text variant="small" tone="muted">
          {address ? formatAddress(address) : GOVERNORATE_NAMES[order.destination][language]}
        </Text>
      </View>
      {handoverCode && !isReturning && <HandoverCode code={handoverCode} />}
      {viewer === 'buyer' && status === 'cancelled' && order.payMethod === 'wallet' && (
        <Banner
          tone="brand"
          icon={Wallet}
          message={t('returnedToWallet', { total: formatMoney(order.total) })}
        />
      )}
      {order.actions.includes('decline') && expiresAt && (
        <Banner
          tone={status === 'placed' ? 'amber' : 'ink'}
          icon={Clock}
          message={t(status === 'placed' ? 'acceptDeadline' : 'pickupDeadline', {
            time: formatDateTime(expiresAt),
          })}
        />
      )}
    </>
  );
}
