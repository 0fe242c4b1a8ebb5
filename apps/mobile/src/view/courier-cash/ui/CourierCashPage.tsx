import {
  type CashMovement,
  courierCashEndpoints,
  type Shortfall,
} from '@qamariya/contracts/delivery';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCashMovementLabels, useCourierProfile, useUnsentCash } from '~/entity/courier';
import { CashCard, RemainingCashButton, useDeliveryMessages } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import { Amount, Card, EmptyState, ListRow, Screen, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { HandInActions } from './HandInActions';

function ShortfallCard({ shortfall }: { shortfall: Shortfall }): ReactNode {
  const deliveryText = useDeliveryMessages();
  const orderText = useOrderMessages();
  const { formatMoney } = useFormatters();
  const { number, total, codCollected } = shortfall;
  return (
    <Card tone="amber" className="flex-row flex-wrap items-center justify-between py-3">
      <View>
        <Text variant="label">{orderText('order', { number })}</Text>
        <Text variant="small" tone="amber">
          {deliveryText('shortBy', { amount: formatMoney(total - codCollected) })}
        </Text>
      </View>
      <RemainingCashButton shortfall={shortfall} />
    </Card>
  );
}

function MovementRow({ movement }: { movement: CashMovement }): ReactNode {
  const getLabel = useCashMovementLabels();
  const { formatRecent } = useFormatters();
  const { id, kind, amount, orderNumber, branchName, createdAt } = movement;
  const isHandIn = orderNumber === null;
  return (
    <ListRow
      icon={isHandIn ? ReceiptText : Banknote}
      tone={isHandIn ? 'brand' : 'amber'}
      title={getLabel(kind, { number: orderNumber ?? '' })}
      subtitle={[formatRecent(createdAt), branchName].filter(Boolean).join(' · ')}
      trailing={<Amount amount={amount} signed />}
      onPress={isHandIn ? () => router.push(`/courier/hand-ins/${id}`) : undefined}
    />
  );
}

export function CourierCashPage(): ReactNode {
  const t = useMessages();
  const courier = useCourierProfile().data?.courier;
  const unsentCash = useUnsentCash();
  const movements = useEndpointList(courierCashEndpoints.listMovements, {}, { persist: true });
  const shortfalls = useEndpointQuery(courierCashEndpoints.listShortfalls, {}, { persist: true });

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={courier && <HandInActions cashInHand={courier.cashInHand} />}>
      <PagedList
        query={movements}
        getKey={(movement) => movement.id}
        renderItem={(movement) => <MovementRow movement={movement} />}
        empty={<EmptyState title={t('empty')} message={t('emptyHint')} />}
        header={
          <>
            {courier && (
              <CashCard
                cashInHand={courier.cashInHand + unsentCash}
                cashLimit={courier.cashLimit}
              />
            )}
            {shortfalls.data?.items.map((shortfall) => (
              <ShortfallCard key={shortfall.orderId} shortfall={shortfall} />
            ))}
            <Text role="heading" variant="label">
              {t('movements')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
