import { isolateLtr } from '@qamariya/contracts/language';
import type { PartnerRemittance } from '@qamariya/contracts/partner-network';
import { REMITTANCE_PURPOSE_NAMES } from '@qamariya/contracts/remittances';
import { formatPhone, formatTrackingCode } from '@qamariya/contracts/text';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { RemittanceTimeline, useRemittanceLabels } from '~/entity/remittance';
import { copyText } from '~/shared/device';
import { useCountries } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Button, Card, DetailRow, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function RemittanceDetails({ remittance }: { remittance: PartnerRemittance }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getLabel = useRemittanceLabels();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const country = useCountries().data?.items.find(({ code }) => code === remittance.country);
  const { receiverPhone, purpose } = remittance;

  const rows = [
    { label: common('amount'), value: formatMoney(remittance.amount, remittance.currency) },
    {
      label: getLabel('trackingCode'),
      value: isolateLtr(formatTrackingCode(remittance.trackingCode)),
    },
    { label: getLabel('sender'), value: remittance.senderName },
    { label: getLabel('receiver'), value: remittance.receiverName },
    { label: getLabel('receiverPhone'), value: receiverPhone && formatPhone(receiverPhone) },
    { label: getLabel('country'), value: country?.name },
    { label: getLabel('purpose'), value: purpose && REMITTANCE_PURPOSE_NAMES[purpose][language] },
    { label: t('partner'), value: remittance.partnerName[language] },
    { label: getLabel('partnerReference'), value: remittance.partnerReference },
  ].filter(({ value }) => value);
  const detailsText = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');

  return (
    <>
      <Card>
        {rows.map(({ label, value }) => (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ))}
        {remittance.isOutbound && (
          <Button
            label={t('copyDetails')}
            icon={Copy}
            variant="neutral"
            compact
            onPress={() => copyText(detailsText)}
          />
        )}
      </Card>
      <Card>
        <RemittanceTimeline remittance={remittance} />
      </Card>
    </>
  );
}
