import { RATE_ZONE_NAMES, type RateSnapshot } from '@qamariya/contracts/rates';
import type { ReactNode } from 'react';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function RateTimestamp({ rates }: { rates: RateSnapshot }): ReactNode {
  const t = useMessages();
  const zone = RATE_ZONE_NAMES[rates.zone][useLanguage()];
  const { formatRecent } = useFormatters();
  return (
    <Text variant="small" tone="muted">
      {t('published', { zone, time: formatRecent(rates.createdAt) })}
    </Text>
  );
}
