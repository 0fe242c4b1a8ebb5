import { UNVERIFIED_DAILY_LIMIT_YER } from '@qamariya/contracts/ledger';
import { formatCount } from '@qamariya/contracts/money';
import type { PublicSettings } from '@qamariya/contracts/settings';
import type { ReactNode } from 'react';

import { useQuantityLabels } from '~/entity/setting';
import { useFormatters } from '~/shared/i18n';
import { Card, DetailRow, Divider, Section, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function LimitTable({ settings }: { settings: PublicSettings }): ReactNode {
  const t = useMessages();
  const getQuantityLabel = useQuantityLabels();
  const { formatMoney } = useFormatters();

  return (
    <Section title={t('limits')}>
      <Card>
        <DetailRow label={t('dailyLimit')}>{formatMoney(UNVERIFIED_DAILY_LIMIT_YER)}</DetailRow>
        <Text variant="caption" tone="muted">
          {t('dailyLimitNote')}
        </Text>
        <Divider />
        <DetailRow label={t('remittanceExpiry')}>
          {getQuantityLabel('days', { count: settings.remittanceExpiryDays })}
        </DetailRow>
        <DetailRow label={t('withdrawalExpiry')}>
          {getQuantityLabel('hours', { count: settings.withdrawalExpiryHours })}
        </DetailRow>
        <DetailRow label={t('refundWindow')}>
          {getQuantityLabel('days', { count: settings.refundWindowDays })}
        </DetailRow>
        <DetailRow label={t('openCashOrders')}>{formatCount(settings.maxOpenCashOrders)}</DetailRow>
      </Card>
    </Section>
  );
}
