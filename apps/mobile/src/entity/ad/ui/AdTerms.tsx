import type { Ad } from '@qamariya/contracts/ads';
import type { ReactNode } from 'react';

import { useFormatters } from '~/shared/i18n';
import { Card, DetailRow } from '~/shared/ui';

import { useAdTargetLabel } from '../api/useAdTargetLabel';
import { useAdMessages, useAudienceLabels } from '../model/messages';

export function AdTerms({ ad }: { ad: Ad }): ReactNode {
  const t = useAdMessages();
  const getAudienceLabel = useAudienceLabels();
  const { formatDate, formatMoney } = useFormatters();
  const targetLabel = useAdTargetLabel(ad.target);

  return (
    <Card>
      <DetailRow label={t('target')}>{targetLabel}</DetailRow>
      <DetailRow label={t('audience')}>{getAudienceLabel(ad.audience)}</DetailRow>
      <DetailRow label={t('start')}>{formatDate(ad.start)}</DetailRow>
      <DetailRow label={t('end')}>{formatDate(ad.end)}</DetailRow>
      <DetailRow label={t('budget')}>{formatMoney(ad.budget)}</DetailRow>
      <DetailRow label={t('price')}>{formatMoney(ad.pricePerThousand)}</DetailRow>
    </Card>
  );
}
