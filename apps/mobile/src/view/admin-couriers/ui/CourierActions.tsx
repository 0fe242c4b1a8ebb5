import { type Courier, courierCashEndpoints, courierEndpoints } from '@qamariya/contracts/delivery';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TellerBranchField, useBranchMessages, useTellerBranch } from '~/entity/branch';
import { CashAmountSheet } from '~/entity/delivery';
import { usePayment } from '~/entity/payment';
import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { useFormatters } from '~/shared/i18n';
import { ErrorBanner } from '~/shared/query';
import { Button, showToast, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

function BranchHandInSheet({
  courier,
  onClose,
}: {
  courier: Courier;
  onClose: () => void;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const branchText = useBranchMessages();
  const { formatMoney } = useFormatters();
  const branch = useTellerBranch();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const handIn = usePayment(courierCashEndpoints.handInAtBranch, {
    opensReceipt: false,
    onSuccess({ id }) {
      onClose();
      router.push(`/courier/hand-ins/${id}`);
    },
  });

  function submitHandIn(amount: number): void {
    setHasSubmitted(true);
    if (!branch) return;
    handIn.mutate({
      params: { id: courier.id },
      body: { amount, branchId: branch.id },
      requiresPin: false,
      description: t('handInDescription', { amount: formatMoney(amount) }),
      confirmLabel: common('confirm'),
      receiptPath: '/courier/hand-ins/:id',
    });
  }

  return (
    <CashAmountSheet
      title={t('receiveCash')}
      subtitle={courier.fullName}
      label={t('countedAmount')}
      confirmLabel={common('confirm')}
      initialAmount={courier.cashInHand}
      maxAmount={courier.cashInHand}
      action={handIn}
      onSubmit={submitHandIn}
      onClose={onClose}>
      <TellerBranchField error={hasSubmitted && !branch ? branchText('chooseBranch') : undefined} />
    </CashAmountSheet>
  );
}

export function CourierActions({ courier }: { courier: Courier }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [openSheet, setOpenSheet] = useState<'handIn' | 'limit' | 'suspension'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const params = { id: courier.id };

  function handleSuccess(submittedSheet?: typeof openSheet): void {
    if (openSheet === submittedSheet) closeSheet();
    showToast(common('saved'));
  }
  const limitChange = useEndpointMutation(courierEndpoints.setCashLimit, {
    onSuccess: () => handleSuccess('limit'),
  });
  const suspension = useEndpointMutation(courierEndpoints.suspend, {
    onSuccess: () => handleSuccess('suspension'),
  });
  const reinstatement = useEndpointMutation(courierEndpoints.reinstate, {
    onSuccess: () => handleSuccess(),
  });

  return (
    <>
      <ErrorBanner error={reinstatement.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('receiveCash')}
          disabled={courier.cashInHand === 0}
          className="grow"
          onPress={() => setOpenSheet('handIn')}
        />
        <Button
          label={t('changeLimit')}
          variant="neutral"
          className="grow"
          onPress={() => setOpenSheet('limit')}
        />
        {courier.status === 'suspended' ? (
          <Button
            label={t('reinstate')}
            variant="secondary"
            loading={reinstatement.isPending}
            className="grow"
            onPress={() => reinstatement.mutate({ params })}
          />
        ) : (
          <Button
            label={t('suspend')}
            variant="danger"
            className="grow"
            onPress={() => setOpenSheet('suspension')}
          />
        )}
      </View>
      {openSheet === 'handIn' && <BranchHandInSheet courier={courier} onClose={closeSheet} />}
      {openSheet === 'limit' && (
        <CashAmountSheet
          title={t('changeLimit')}
          label={t('cashLimit')}
          hint={t('limitHint')}
          confirmLabel={common('save')}
          initialAmount={courier.cashLimit}
          allowZero
          action={limitChange}
          onSubmit={(cashLimit) => limitChange.mutate({ params, body: { cashLimit } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'suspension' && (
        <ReasonSheet
          title={t('suspend')}
          hint={t('suspendHint')}
          confirmLabel={t('suspend')}
          action={suspension}
          onSubmit={(reason) => suspension.mutate({ params, body: { reason } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
