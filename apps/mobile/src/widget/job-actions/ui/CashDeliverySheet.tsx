import type { ReactNode } from 'react';

import { useJobReport } from '~/entity/courier';
import { CashAmountSheet, useDeliveryMessages } from '~/entity/delivery';
import { useFormatters } from '~/shared/i18n';
import { requestConfirmation } from '~/shared/ui';

import { useActionMessages } from '../model/messages';
import type { DeliverySheetProps } from '../model/types';

export function CashDeliverySheet({ job, onDelivered, onClose }: DeliverySheetProps): ReactNode {
  const t = useActionMessages();
  const deliveryText = useDeliveryMessages();
  const { formatMoney } = useFormatters();
  const delivery = useJobReport(onDelivered);

  function confirmShortfall(codCollected: number): Promise<boolean> {
    return requestConfirmation({
      title: deliveryText('shortBy', { amount: formatMoney(job.cashDue - codCollected) }),
      message: t('shortMessage'),
      confirmLabel: t('shortConfirm', { amount: formatMoney(codCollected) }),
      destructive: true,
    });
  }

  async function submitCash(codCollected: number): Promise<void> {
    if (codCollected < job.cashDue && !(await confirmShortfall(codCollected))) return;
    delivery.mutate({ job, report: { action: 'deliver', body: { codCollected } } });
  }

  return (
    <CashAmountSheet
      title={t('cashTitle')}
      subtitle={t('cashDue', { amount: formatMoney(job.cashDue) })}
      label={t('cashLabel')}
      confirmLabel={t('deliver')}
      initialAmount={job.cashDue}
      maxAmount={job.cashDue}
      allowZero
      worksOffline
      action={delivery}
      onSubmit={submitCash}
      onClose={onClose}
    />
  );
}
