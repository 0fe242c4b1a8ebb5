import type { ReactNode } from 'react';

import { useFormatters } from '~/shared/i18n';
import { Amount, DetailRow, useCommonMessages } from '~/shared/ui';

import { useOrderMessages } from '../model/messages';

interface OrderTotalsProps {
  total: number;
  deliveryFee: number;
  /** Defaults to "Total". */
  totalLabel?: string;
}

export function OrderTotals({ total, deliveryFee, totalLabel }: OrderTotalsProps): ReactNode {
  const t = useOrderMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  return (
    <>
      <DetailRow label={t('goods')}>{formatMoney(total - deliveryFee)}</DetailRow>
      <DetailRow label={t('delivery')}>
        {deliveryFee === 0 ? common('free') : formatMoney(deliveryFee)}
      </DetailRow>
      <DetailRow label={totalLabel ?? common('total')} emphasized>
        <Amount amount={total} />
      </DetailRow>
    </>
  );
}
