import { isolateText } from '@qamariya/contracts/language';
import {
  REMITTANCE_PURPOSE_NAMES,
  REMITTANCE_PURPOSES,
  remittanceEndpoints,
} from '@qamariya/contracts/remittances';
import { formatPhone } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';

import { usePayment } from '~/entity/payment';
import { useRemittanceLabels } from '~/entity/remittance';
import { setEndpointData } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Card, ChipGroup, DetailRow, Section, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { SendStepProps } from '../model/stepProps';
import { useQuote } from '../model/useQuote';
import { CostSummary } from './CostSummary';

export function ReviewStep({
  position,
  draft,
  destination,
  network,
  onChange,
}: SendStepProps): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const quote = useQuote(draft, network);
  const { partnerId, country, receiverName, receiverPhone, purpose } = draft;

  const payment = usePayment(remittanceEndpoints.create, {
    // The receipt then opens without waiting for a second request.
    onSuccess: (remittance) =>
      setEndpointData(remittanceEndpoints.get, { params: { id: remittance.id } }, remittance),
  });

  function submitRemittance(): void {
    const { amount, currency, total } = quote;
    const channel = partnerId === null ? 'own' : 'partner';
    payment.mutate({
      body: {
        channel,
        partnerId,
        country,
        receiverName,
        receiverPhone,
        amount,
        currency,
        purpose,
        expectedTotal: total,
      },
      description: t('pinDescription', {
        total: formatMoney(total, currency),
        name: isolateText(receiverName, language),
      }),
      confirmLabel: t('confirm'),
      receiptPath: '/remittances/:id',
    });
  }

  return (
    <StepScreen
      position={position}
      question={t('reviewQuestion')}
      footer={<SubmitFooter label={t('send')} action={payment} onPress={submitRemittance} />}>
      <Card>
        <DetailRow label={getLabel('receiver')}>{receiverName}</DetailRow>
        <DetailRow label={getLabel('receiverPhone')}>{formatPhone(receiverPhone)}</DetailRow>
        <DetailRow label={getLabel('country')}>{destination.name}</DetailRow>
        <DetailRow label={getLabel('network')}>{network.name}</DetailRow>
      </Card>
      <CostSummary quote={quote} />
      <Section title={getLabel('purpose')}>
        <ChipGroup
          label={getLabel('purpose')}
          options={REMITTANCE_PURPOSES.map((value) => ({
            value,
            label: REMITTANCE_PURPOSE_NAMES[value][language],
          }))}
          value={purpose}
          onChange={(newPurpose) => onChange({ purpose: newPurpose })}
        />
      </Section>
    </StepScreen>
  );
}
