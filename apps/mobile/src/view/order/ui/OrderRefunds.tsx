import type { refundEndpoints } from '@qamariya/contracts/refunds';
import { router } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import type { EndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { ErrorBanner } from '~/shared/query';
import { ListRow } from '~/shared/ui';
import { RefundActions, RefundCard } from '~/widget/refund';

import { useMessages } from '../model/messages';

export function OrderRefunds({
  query,
}: {
  query: EndpointQuery<typeof refundEndpoints.listForOrder>;
}): ReactNode {
  if (!query.data) return <ErrorBanner error={query.error} />;
  return query.data.items.map((refund) => (
    <RefundCard key={refund.id} refund={refund}>
      <RefundActions refund={refund} />
    </RefundCard>
  ));
}

export function RefundLink({ orderId, until }: { orderId: string; until: string }): ReactNode {
  const t = useMessages();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      icon={Undo}
      tone="amber"
      title={t('requestRefund')}
      subtitle={t('refundDeadline', { time: formatDateTime(until) })}
      onPress={() => router.push(`/refunds/new?orderId=${orderId}`)}
    />
  );
}
