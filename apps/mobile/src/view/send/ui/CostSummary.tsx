import { isolateLtr } from '@qamariya/contracts/language';
import { calculateShare, formatBasisPoints } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';

import { Amount, Card, DetailRow, Divider, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { Quote } from '../model/useQuote';

export function CostSummary({ quote }: { quote: Quote }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { amount, currency, fee, total, feeBasisPoints, firstName } = quote;
  const isMinimumFee = fee > calculateShare(amount, feeBasisPoints);
  const rate = isMinimumFee ? t('minimumFee') : isolateLtr(formatBasisPoints(feeBasisPoints));

  return (
    <Card tone="ink">
      <DetailRow label={t('receives', { name: firstName })}>
        <Amount amount={amount} currency={currency} variant="small" weight="semibold" />
      </DetailRow>
      <DetailRow label={t('feeWithRate', { rate })}>
        <Amount amount={fee} currency={currency} variant="small" weight="semibold" />
      </DetailRow>
      <Divider />
      <DetailRow label={common('total')} emphasized>
        <Amount amount={total} currency={currency} />
      </DetailRow>
    </Card>
  );
}
