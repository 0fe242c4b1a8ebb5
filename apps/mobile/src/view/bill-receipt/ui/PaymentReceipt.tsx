import type { BillPayment, BundlePurchase } from '@qamariya/contracts/billing';
import { formatReference } from '@qamariya/contracts/text';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { formatAccountNo, useProviderMessages } from '~/entity/provider';
import { useFormatters } from '~/shared/i18n';
import { Banner, useCommonMessages } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';

const STATUS_STYLES = {
  pending: { outcome: 'pending', tone: 'sky' },
  success: { outcome: 'success', tone: 'brand' },
  active: { outcome: 'success', tone: 'brand' },
  failed: { outcome: 'failure', tone: 'ruby' },
} as const;

interface PaymentReceiptProps {
  payment: BillPayment | BundlePurchase;
  title: string;
  accountNo: string;
  expiresAt?: string | null;
  repeatPath: string;
}

export function PaymentReceipt({
  payment,
  title,
  accountNo,
  expiresAt,
  repeatPath,
}: PaymentReceiptProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const labels = useProviderMessages();
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const { status, amount } = payment;
  const { outcome, tone } = STATUS_STYLES[status];

  const highlights = {
    success: null,
    pending: (
      <Banner tone="sky" icon={Clock} title={t('pendingTitle')} message={t('pendingMessage')} />
    ),
    failure: (
      <Banner
        tone="brand"
        icon={Undo}
        title={t('refundedTitle')}
        message={t('refundedMessage', { amount: formatMoney(amount) })}
      />
    ),
  };

  return (
    <ReceiptScreen
      repeatPath={status === 'pending' ? undefined : repeatPath}
      highlight={highlights[outcome]}
      receipt={{
        outcome,
        title,
        amount,
        currency: 'YER',
        rows: [
          { label: labels('provider'), value: payment.providerName },
          { label: labels('number'), value: formatAccountNo(accountNo) },
          { label: t('validUntil'), value: expiresAt && formatDate(expiresAt) },
          { label: common('reason'), value: payment.failureReason },
          { label: common('date'), value: formatDateTime(payment.createdAt) },
          { label: common('reference'), value: formatReference(payment.id) },
          { label: labels('providerRef'), value: payment.providerRef },
          { label: common('status'), value: t(status), tone },
        ],
      }}
    />
  );
}
