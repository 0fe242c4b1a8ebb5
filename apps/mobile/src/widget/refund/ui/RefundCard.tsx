import { isolateText } from '@qamariya/contracts/language';
import { getLineKey } from '@qamariya/contracts/orders';
import { isRefundOpen, type Refund, type RefundStatus } from '@qamariya/contracts/refunds';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OrderLineRow } from '~/entity/order';
import { useFormatters, useLanguage } from '~/shared/i18n';
import type { Tone } from '~/shared/theme';
import { Badge, Banner, Card, DetailRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { RefundPhotos } from './RefundPhotos';

const STATUS_TONES: Record<RefundStatus, Tone> = {
  requested: 'amber',
  disputed: 'sky',
  refunded: 'brand',
  rejected: 'ruby',
  withdrawn: 'ink',
};

function Note({ label, text }: { label: string; text: string | null }): ReactNode {
  const language = useLanguage();
  if (!text) return null;
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="small">{isolateText(text, language)}</Text>
    </View>
  );
}

/** A refund request with what each side said. `children` are its buttons. */
export function RefundCard({
  refund,
  children,
}: {
  refund: Refund;
  children?: ReactNode;
}): ReactNode {
  const t = useMessages();
  const { formatMoney, formatDateTime } = useFormatters();
  const { status, traderShare, escalatesAt } = refund;
  const isPaid = status === 'refunded';
  const isBuyer = traderShare === null;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="label">
          {t('title', { amount: formatMoney(refund.amount) })}
        </Text>
        <Badge
          label={t(refund.actions.includes('dispute') ? 'awaitingYou' : status)}
          tone={STATUS_TONES[status]}
        />
      </View>
      <View>
        {refund.items.map((line) => (
          <OrderLineRow key={getLineKey(line)} line={line} />
        ))}
      </View>
      <Note label={t('reason')} text={refund.reason} />
      {refund.photos.length > 0 && <RefundPhotos photoIds={refund.photos} />}
      <Note label={t('traderNote')} text={refund.traderNote} />
      <Note label={t('operatorNote')} text={refund.operatorNote} />
      {!isBuyer && (isPaid || isRefundOpen(refund)) && (
        <DetailRow label={t('traderShare')}>{formatMoney(traderShare)}</DetailRow>
      )}
      {escalatesAt && <Banner message={t('escalation', { time: formatDateTime(escalatesAt) })} />}
      {isPaid && isBuyer && <Banner tone="brand" message={t('paidToBuyer')} />}
      {isPaid && !isBuyer && refund.decidedBy === 'operator' && <Banner message={t('debt')} />}
      {children}
    </Card>
  );
}
