import { courierCashEndpoints } from '@qamariya/contracts/delivery';
import { type ReactNode, useState } from 'react';

import { BranchList } from '~/entity/branch';
import { CashAmountSheet } from '~/entity/delivery';
import { usePayment } from '~/entity/payment';
import { useBalance } from '~/entity/wallet';
import { useFormatters } from '~/shared/i18n';
import { Button, Sheet, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

function WalletHandInSheet({
  cashInHand,
  onClose,
}: {
  cashInHand: number;
  onClose: () => void;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const balance = useBalance('YER');
  const payment = usePayment(courierCashEndpoints.handInFromWallet, { onSuccess: onClose });

  function submitHandIn(amount: number): void {
    payment.mutate({
      body: { amount, expectedTotal: amount },
      description: t('pinDescription', { amount: formatMoney(amount) }),
      confirmLabel: common('confirm'),
      receiptPath: '/courier/hand-ins/:id',
    });
  }

  return (
    <CashAmountSheet
      title={t('fromWallet')}
      subtitle={t('walletHint')}
      label={common('amount')}
      hint={balance === undefined ? undefined : t('balance', { amount: formatMoney(balance) })}
      confirmLabel={common('continue')}
      initialAmount={Math.min(cashInHand, balance ?? cashInHand)}
      maxAmount={cashInHand}
      action={payment}
      onSubmit={submitHandIn}
      onClose={onClose}
    />
  );
}

export function HandInActions({ cashInHand }: { cashInHand: number }): ReactNode {
  const t = useMessages();
  const [openSheet, setOpenSheet] = useState<'wallet' | 'branch'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <Button
        label={t('fromWallet')}
        disabled={cashInHand === 0}
        onPress={() => setOpenSheet('wallet')}
      />
      <Button label={t('atBranch')} variant="secondary" onPress={() => setOpenSheet('branch')} />
      {openSheet === 'wallet' && <WalletHandInSheet cashInHand={cashInHand} onClose={closeSheet} />}
      {openSheet === 'branch' && (
        <Sheet title={t('atBranch')} subtitle={t('branchHint')} onClose={closeSheet}>
          <BranchList />
        </Sheet>
      )}
    </>
  );
}
