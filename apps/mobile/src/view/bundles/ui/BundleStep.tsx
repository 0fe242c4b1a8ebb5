import { billEndpoints, bundleEndpoints } from '@qamariya/contracts/billing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePayment } from '~/entity/payment';
import { formatAccountNo } from '~/entity/provider';
import { setEndpointData, useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { QueryView, SubmitFooter } from '~/shared/query';
import { Banner, Button, type StepPosition, StepScreen, useCommonMessages } from '~/shared/ui';
import type { BillAccount } from '~/widget/bill-account';
import { AccountCard, useInquiry } from '~/widget/bill-account';

import { useMessages } from '../model/messages';
import { BundleList } from './BundleList';

interface BundleStepProps {
  position: StepPosition;
  account: BillAccount;
  bundleId: string | undefined;
  onSelect: (bundleId: string) => void;
}

export function BundleStep({ position, account, bundleId, onSelect }: BundleStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const { provider, accountNo } = account;
  const inquiry = useInquiry(account);
  const bundles = useEndpointQuery(bundleEndpoints.list, { query: { operator: provider.id } });
  const payment = usePayment(billEndpoints.buyBundle, {
    onSuccess: (reply) =>
      setEndpointData(billEndpoints.getBundlePurchase, { params: { id: reply.id } }, reply),
  });
  const bundle = bundles.data?.items.find(({ id }) => id === bundleId);
  const loan = inquiry.summary?.loan ?? 0;

  function submitPayment(): void {
    if (!bundle) return;
    payment.mutate({
      body: { bundleId: bundle.id, number: accountNo, expectedTotal: bundle.price },
      description: t('bundlePinDescription', {
        total: formatMoney(bundle.price),
        bundle: bundle.name,
        number: formatAccountNo(accountNo),
      }),
      confirmLabel: t('confirmBundle'),
      receiptPath: '/bundles/:id',
    });
  }

  function openLoanRepayment(): void {
    router.push(`/bills?provider=${provider.id}&accountNo=${accountNo}&amount=${loan}`);
  }

  return (
    <StepScreen
      position={position}
      question={t('bundleQuestion')}
      footer={
        <SubmitFooter
          label={bundle ? t('buyFor', { total: formatMoney(bundle.price) }) : common('continue')}
          action={payment}
          disabled={!bundle || inquiry.isUnknownAccount}
          onPress={submitPayment}
        />
      }>
      <AccountCard account={account} inquiry={inquiry} />
      {loan > 0 && (
        <Banner
          tone="amber"
          title={t('loanTitle', { amount: formatMoney(loan) })}
          message={t('bundleLoanHint')}
          trailing={
            <Button
              label={t('repayLoan')}
              variant="text"
              compact
              className="-mx-3"
              onPress={openLoanRepayment}
            />
          }
        />
      )}
      <QueryView query={bundles}>
        {({ items }) => <BundleList bundles={items} selectedId={bundleId} onSelect={onSelect} />}
      </QueryView>
    </StepScreen>
  );
}
