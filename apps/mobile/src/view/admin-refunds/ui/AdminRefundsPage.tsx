import type { Wire } from '@qamariya/contracts/http';
import { refundQueue } from '@qamariya/contracts/refunds';
import { formatPhone } from '@qamariya/contracts/text';
import { router } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useOrderMessages } from '~/entity/order';
import { defineMessages, useFormatters } from '~/shared/i18n';
import { Button, Card, DetailRow, Divider } from '~/shared/ui';
import { RefundCard } from '~/widget/refund';
import { ReviewQueue } from '~/widget/review-queue';

const useMessages = defineMessages({
  search: { en: 'Order number or buyer', ar: 'رقم الطلب أو المشتري' },
  approve: { en: 'Refund the buyer', ar: 'ردّ المبلغ للمشتري' },
  shop: { en: 'Shop', ar: 'المتجر' },
  buyerPhone: { en: 'Buyer’s phone', ar: 'هاتف المشتري' },
  shopPhone: { en: 'Shop’s phone', ar: 'هاتف المتجر' },
  viewOrder: { en: 'View the whole order', ar: 'عرض الطلب كاملاً' },
  consequence: {
    en: 'Refunding pays the buyer now. The shop’s share becomes its debt and is taken from its next sales.',
    ar: 'عند الموافقة يُدفع المبلغ للمشتري فوراً، ويُسجَّل ما يتحمله المتجر ديناً يُخصم من مبيعاته التالية.',
  },
});

function RefundCase({ refund, order, shopPhone }: Wire<typeof refundQueue.details>): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const { formatMoney, formatDateTime } = useFormatters();
  const { address, deliveredAt, codCollected } = order;

  return (
    <>
      {/* The queue's screen already shows the operator's note. */}
      <RefundCard refund={{ ...refund, operatorNote: null }} />
      <Card>
        <DetailRow label={orderText('buyer')}>{order.buyerName}</DetailRow>
        {address && <DetailRow label={t('buyerPhone')}>{formatPhone(address.phone)}</DetailRow>}
        <DetailRow label={t('shop')}>{order.shopName}</DetailRow>
        <DetailRow label={t('shopPhone')}>{formatPhone(shopPhone)}</DetailRow>
        <Divider />
        {deliveredAt && (
          <DetailRow label={orderText('delivered')}>{formatDateTime(deliveredAt)}</DetailRow>
        )}
        <DetailRow label={orderText(order.payMethod)}>{formatMoney(order.total)}</DetailRow>
        {codCollected !== null && (
          <DetailRow label={orderText('cashCollected')}>{formatMoney(codCollected)}</DetailRow>
        )}
        <Button
          label={t('viewOrder')}
          variant="neutral"
          compact
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      </Card>
    </>
  );
}

export function AdminRefundsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={refundQueue}
      icon={Undo}
      searchLabel={t('search')}
      getActionLabels={() => ({ approve: t('approve'), approvalWarning: t('consequence') })}
      renderDetails={({ details }) => <RefundCase {...details} />}
    />
  );
}
