import {
  adEndpoints,
  adInputSchema,
  calculateMaxImpressions,
  MAX_AD_BUDGET,
  MIN_AD_BUDGET,
} from '@qamariya/contracts/ads';
import { formatAmount, formatCount, parseAmount } from '@qamariya/contracts/money';
import type { settingsEndpoints } from '@qamariya/contracts/settings';
import type { ReactNode } from 'react';

import { useAdMessages } from '~/entity/ad';
import { usePayment } from '~/entity/payment';
import { AmountEntry } from '~/entity/wallet';
import { type EndpointQuery, setEndpointData } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { QueryView, SubmitFooter } from '~/shared/query';
import {
  Amount,
  Banner,
  Card,
  DetailRow,
  Divider,
  type StepPosition,
  StepScreen,
  useCommonMessages,
} from '~/shared/ui';

import type { AdContent, AdSchedule } from '../model/forms';
import { useMessages } from '../model/messages';

interface BudgetStepProps {
  position: StepPosition;
  draft: AdContent & AdSchedule;
  terms: EndpointQuery<typeof settingsEndpoints.getCompany>;
  budgetText: string;
  onChange: (budgetText: string) => void;
}

export function BudgetStep({
  position,
  draft,
  terms,
  budgetText,
  onChange,
}: BudgetStepProps): ReactNode {
  const t = useMessages();
  const adText = useAdMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const budget = parseAmount(budgetText, 'YER').value ?? 0;
  const isBudgetValid = adInputSchema.shape.budget.safeParse(budget).success;
  const price = terms.data?.settings.adPricePerThousand;
  const rangeText = t('budgetRange', {
    min: formatAmount(MIN_AD_BUDGET, 'YER'),
    max: formatMoney(MAX_AD_BUDGET),
  });

  const payment = usePayment(adEndpoints.create, {
    onSuccess: (ad) =>
      setEndpointData(
        adEndpoints.get,
        { params: { id: ad.id } },
        { ...ad, isTargetAvailable: true, days: [] }
      ),
  });

  function submitAd(): void {
    payment.mutate({
      body: { ...draft, budget, expectedTotal: budget, expectedPricePerThousand: price },
      description: t('pinDescription', { total: formatMoney(budget) }),
      confirmLabel: common('confirm'),
      receiptPath: '/ads/:id',
    });
  }

  return (
    <StepScreen
      position={position}
      question={t('budgetQuestion')}
      hint={rangeText}
      footer={
        <SubmitFooter
          label={t('submit')}
          action={payment}
          disabled={!isBudgetValid || price === undefined}
          onPress={submitAd}
        />
      }>
      <AmountEntry onEdit={payment.reset} value={budgetText} onChange={onChange} currency="YER" />
      {budget > 0 && !isBudgetValid && <Banner tone="amber" message={rangeText} />}
      <QueryView query={terms} />
      {price !== undefined && (
        <Card tone="ink">
          <DetailRow label={adText('price')}>{formatMoney(price)}</DetailRow>
          <DetailRow label={t('maxImpressions')}>
            {formatCount(calculateMaxImpressions(budget, price))}
          </DetailRow>
          <Divider />
          <DetailRow label={t('held')} emphasized>
            <Amount amount={budget} />
          </DetailRow>
        </Card>
      )}
      <Banner message={t('refundNote')} />
    </StepScreen>
  );
}
