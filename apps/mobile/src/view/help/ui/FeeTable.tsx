import { isolateLtr } from '@qamariya/contracts/language';
import { CURRENCIES, CURRENCY_NAMES, formatBasisPoints } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS } from '@qamariya/contracts/orders';
import type { Tariff } from '@qamariya/contracts/remittances';
import type { PublicSettings } from '@qamariya/contracts/settings';
import type { ReactNode } from 'react';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Card, DetailRow, Divider, Section, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

const FREE_SERVICES = ['receiving', 'transfer', 'billsAndBundles', 'cash'] as const;

export function FeeTable({
  tariff,
  settings,
}: {
  tariff: Tariff;
  settings: PublicSettings;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();

  return (
    <Section title={t('fees')}>
      <Card>
        <DetailRow label={t('ownRemittance')}>
          {isolateLtr(formatBasisPoints(tariff.feeBasisPoints))}
        </DetailRow>
        {CURRENCIES.map((currency) => (
          <DetailRow
            key={currency}
            label={t('minimumFee', { currency: CURRENCY_NAMES[currency][language] })}>
            {formatMoney(tariff.minimumFees[currency], currency)}
          </DetailRow>
        ))}
        <DetailRow label={t('partnerRemittance')}>{t('shownBeforePaying')}</DetailRow>
        <Divider />
        {FREE_SERVICES.map((service) => (
          <DetailRow key={service} label={t(service)}>
            {common('free')}
          </DetailRow>
        ))}
        <Divider />
        <DetailRow label={t('commission')}>
          {isolateLtr(formatBasisPoints(COMMISSION_BASIS_POINTS))}
        </DetailRow>
        <DetailRow label={t('adPrice')}>{formatMoney(settings.adPricePerThousand)}</DetailRow>
      </Card>
    </Section>
  );
}
