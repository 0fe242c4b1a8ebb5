import { orderEndpoints } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { usePayment } from '~/entity/payment';
import { useFormatters } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Card, showToast, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function DebtCard({ debt }: { debt: number }): ReactNode {
  const t = useMessages();
  const amount = useFormatters().formatMoney(debt);
  const payment = usePayment(orderEndpoints.payDebt, {
    opensReceipt: false,
    onSuccess: () => showToast(t('debtPaid')),
  });

  function payDebt(): void {
    payment.mutate({
      body: { expectedTotal: debt },
      description: t('payDebtDescription', { amount }),
      confirmLabel: t('payDebt'),
      receiptPath: '/shop',
    });
  }

  return (
    <Card tone="amber">
      <Text variant="small" weight="semibold" tone="amber">
        {t('debt', { amount })}
      </Text>
      <SubmitFooter label={t('payDebt')} action={payment} onPress={payDebt} />
    </Card>
  );
}
