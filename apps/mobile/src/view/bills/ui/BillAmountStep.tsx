import { billEndpoints, billingRefusals } from '@qamariya/contracts/billing';
import { UNVERIFIED_DAILY_LIMIT_YER } from '@qamariya/contracts/ledger';
import { formatAmount, parseAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';

import { usePayment } from '~/entity/payment';
import { formatAccountNo } from '~/entity/provider';
import { AmountEntry } from '~/entity/wallet';
import { setEndpointData } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import {
  Banner,
  ChipGroup,
  type StepPosition,
  StepScreen,
  Text,
  useCommonMessages,
} from '~/shared/ui';
import type { BillAccount } from '~/widget/bill-account';
import { AccountCard, useInquiry } from '~/widget/bill-account';

import { useMessages } from '../model/messages';

const TOP_UP_AMOUNTS = [200, 500, 1000, 2000];

interface BillAmountStepProps {
  position: StepPosition;
  account: BillAccount;
  /** Undefined until the user types. The amount due is shown meanwhile. */
  typedAmount: string | undefined;
  /** The amount of the payment being repeated. It applies to a prepaid account only. */
  repeatAmount: string;
  onChange: (text: string) => void;
}

export function BillAmountStep({
  position,
  account,
  typedAmount,
  repeatAmount,
  onChange,
}: BillAmountStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const isVerified = useSessionUser()?.kycStatus === 'verified';
  const inquiry = useInquiry(account);
  const payment = usePayment(billEndpoints.payBill, {
    onSuccess: (reply) =>
      setEndpointData(billEndpoints.getBillPayment, { params: { id: reply.id } }, reply),
  });

  const { provider, accountNo } = account;
  const { amountDue, loan = 0, pendingAmount = 0 } = inquiry.summary ?? {};
  const unpaidAmount = (amountDue ?? 0) - pendingAmount;
  const dueText = unpaidAmount > 0 ? formatAmount(unpaidAmount, 'YER') : '';
  const amountText = typedAmount ?? (amountDue === null ? repeatAmount : dueText);
  const amount = parseAmount(amountText, 'YER').value ?? 0;
  const isInRange = amount >= provider.minAmount && amount <= provider.maxAmount;
  const suggestedAmounts =
    unpaidAmount > 0
      ? [{ value: unpaidAmount, label: t(pendingAmount > 0 ? 'payRemainder' : 'payInFull') }]
      : TOP_UP_AMOUNTS.map((value) => ({ value, label: formatAmount(value, 'YER') }));

  function submitPayment(): void {
    payment.mutate({
      body: { provider: provider.id, accountNo, amount, expectedTotal: amount },
      description: t('billPinDescription', {
        total: formatMoney(amount),
        provider: provider.name[language],
        number: formatAccountNo(accountNo),
      }),
      confirmLabel: t('confirmBill'),
      receiptPath: '/bills/:id',
    });
  }

  return (
    <StepScreen
      position={position}
      question={t('amountQuestion')}
      footer={
        <>
          {amount > 0 && !isInRange && (
            <Banner
              tone="ruby"
              message={billingRefusals.amountOutOfRange(provider).text[language]}
            />
          )}
          <SubmitFooter
            label={common('continue')}
            action={payment}
            disabled={!isInRange || inquiry.isUnknownAccount}
            onPress={submitPayment}
          />
        </>
      }>
      <AccountCard account={account} inquiry={inquiry} />
      {pendingAmount > 0 && (
        <Banner
          tone="amber"
          title={t('pendingTitle', { amount: formatMoney(pendingAmount) })}
          message={t('pendingHint')}
        />
      )}
      {loan > 0 && (
        <Banner
          tone="amber"
          title={t('loanTitle', { amount: formatMoney(loan) })}
          message={t('billLoanHint')}
        />
      )}
      <AmountEntry onEdit={payment.reset} value={amountText} onChange={onChange} currency="YER" />
      <ChipGroup
        label={t('suggestedAmounts')}
        layout="center"
        options={suggestedAmounts}
        value={amount}
        onChange={(value) => onChange(formatAmount(value, 'YER'))}
      />
      <Text variant="caption" tone="muted" align="center">
        {t('noFee')}
      </Text>
      {!isVerified && (
        <Banner
          message={t('unverifiedLimit', { amount: formatMoney(UNVERIFIED_DAILY_LIMIT_YER) })}
        />
      )}
    </StepScreen>
  );
}
