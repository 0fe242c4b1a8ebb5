import type { Branch } from '@qamariya/contracts/branches';
import { cashDeskEndpoints, type Depositor } from '@qamariya/contracts/cash-desk';
import { isolateText } from '@qamariya/contracts/language';
import { type Currency, parseAmount } from '@qamariya/contracts/money';
import { formatPhone } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';

import { useBranchMessages } from '~/entity/branch';
import { usePayment } from '~/entity/payment';
import { KycBadge } from '~/entity/user';
import { AmountEntry } from '~/entity/wallet';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import {
  Card,
  DetailRow,
  requestConfirmation,
  type StepPosition,
  StepScreen,
  useCommonMessages,
} from '~/shared/ui';
import { TELLER_RECEIPT_PATH } from '~/widget/cash-desk';

import { useMessages } from '../model/messages';

export interface DepositDraft {
  amountText: string;
  currency: Currency;
}

interface DepositAmountStepProps {
  position: StepPosition;
  branch: Branch;
  depositor: Depositor;
  draft: DepositDraft;
  onChange: (draft: DepositDraft) => void;
}

export function DepositAmountStep({
  position,
  branch,
  depositor,
  draft: { amountText, currency },
  onChange,
}: DepositAmountStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const branchMessages = useBranchMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const deposit = usePayment(cashDeskEndpoints.createDeposit);
  const amount = parseAmount(amountText, currency).value;

  async function confirmDeposit(): Promise<void> {
    if (amount === undefined || deposit.isPending) return;
    const values = {
      amount: formatMoney(amount, currency),
      name: isolateText(depositor.fullName, language),
    };
    const description = t('depositDescription', values);
    const confirmLabel = t('confirmDeposit');
    const question = { title: t('depositQuestion', values), message: description, confirmLabel };
    if (!(await requestConfirmation(question))) return;

    deposit.mutate({
      body: { userId: depositor.id, branchId: branch.id, amount, currency },
      description,
      confirmLabel,
      requiresPin: false,
      receiptPath: TELLER_RECEIPT_PATH,
    });
  }

  return (
    <StepScreen
      position={position}
      question={t('amountQuestion')}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={deposit}
          disabled={amount === undefined}
          onPress={confirmDeposit}
        />
      }>
      <AmountEntry
        value={amountText}
        onChange={(text) => onChange({ amountText: text, currency })}
        currency={currency}
        onCurrencyChange={(newCurrency) => onChange({ amountText, currency: newCurrency })}
        showsBalance={false}
        onSubmit={confirmDeposit}
      />
      <Card tone="ink">
        <DetailRow label={t('customer')}>{depositor.fullName}</DetailRow>
        <DetailRow label={common('phone')}>{formatPhone(depositor.phone)}</DetailRow>
        <DetailRow label={common('status')}>
          <KycBadge status={depositor.kycStatus} />
        </DetailRow>
        <DetailRow label={branchMessages('branch')}>{branch.name[language]}</DetailRow>
      </Card>
    </StepScreen>
  );
}
