import { type Refund, refundEndpoints } from '@qamariya/contracts/refunds';
import { type ReactNode, useState } from 'react';

import { usePayment } from '~/entity/payment';
import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { useFormatters } from '~/shared/i18n';
import { ErrorBanner, SubmitFooter } from '~/shared/query';
import { Button, requestConfirmation, showToast } from '~/shared/ui';

import { useMessages } from '../model/messages';

function AgreeButton({ refund }: { refund: Refund }): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  const payment = usePayment(refundEndpoints.agree, {
    opensReceipt: false,
    onSuccess: () => showToast(t('refunded')),
  });
  const expectedTotal = refund.traderShare ?? refund.amount;

  function payRefund(): void {
    payment.mutate({
      params: { id: refund.id },
      body: { expectedTotal },
      description: t('pinDescription', {
        amount: formatMoney(expectedTotal),
        number: refund.orderNumber,
      }),
      confirmLabel: t('agree'),
      receiptPath: '/orders/:orderId',
    });
  }

  return <SubmitFooter label={t('agree')} action={payment} onPress={payRefund} />;
}

function DisputeButton({ refund }: { refund: Refund }): ReactNode {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const dispute = useEndpointMutation(refundEndpoints.dispute, {
    onSuccess: () => setIsOpen(false),
  });
  return (
    <>
      <Button label={t('dispute')} variant="neutral" compact onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('disputeTitle')}
          hint={t('disputeHint')}
          confirmLabel={t('disputeConfirm')}
          variant="primary"
          action={dispute}
          onSubmit={(reason) => dispute.mutate({ params: { id: refund.id }, body: { reason } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function WithdrawButton({ refund }: { refund: Refund }): ReactNode {
  const t = useMessages();
  const withdrawal = useEndpointMutation(refundEndpoints.withdraw);

  async function confirmWithdrawal(): Promise<void> {
    const question = {
      title: t('withdrawQuestion'),
      confirmLabel: t('withdraw'),
      destructive: true,
    };
    if (await requestConfirmation(question)) withdrawal.mutate({ params: { id: refund.id } });
  }

  return (
    <>
      <ErrorBanner error={withdrawal.error} />
      <Button
        label={t('withdraw')}
        variant="neutral"
        compact
        loading={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}

/** The buttons of the buyer or the trader. Operators decide in their queue. */
export function RefundActions({ refund }: { refund: Refund }): ReactNode {
  return (
    <>
      {refund.actions.includes('agree') && <AgreeButton refund={refund} />}
      {refund.actions.includes('dispute') && <DisputeButton refund={refund} />}
      {refund.actions.includes('withdraw') && <WithdrawButton refund={refund} />}
    </>
  );
}
