import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '~/shared/api';
import { ErrorBanner, OfflineBanner } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { FOREGROUND_COLORS } from '~/shared/theme';
import { Banner, Button, Sheet, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import {
  restorePayment,
  type SavedPayment,
  setRecoverySheetOpen,
  usePendingPaymentStore,
} from '../model/pendingPayments';
import { usePaymentRecovery } from '../model/usePaymentRecovery';

function RecoverySheet({ payment }: { payment: SavedPayment }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const recovery = usePaymentRecovery(payment);
  const canDecide = useIsOnline() && recovery.isNotReceived;

  return (
    <Sheet
      title={canDecide ? t('notReceived') : t('checking')}
      subtitle={payment.description}
      onClose={() => setRecoverySheetOpen(false)}
      footer={
        canDecide && (
          <>
            <Button
              label={common('retry')}
              loading={recovery.isBusy}
              onPress={recovery.retryPayment}
            />
            <Button
              label={t('cancelPayment')}
              variant="danger"
              disabled={recovery.isBusy}
              onPress={recovery.voidPayment}
            />
          </>
        )
      }>
      {!canDecide && <ActivityIndicator aria-hidden size="large" color={FOREGROUND_COLORS.brand} />}
      <Banner message={canDecide ? t('notReceivedHint') : t('checkingHint')} />
      <OfflineBanner />
      <ErrorBanner error={recovery.error} />
    </Sheet>
  );
}

/** Shown while a payment's outcome is unknown. It can be closed, and returns with the connection. */
export function PaymentRecoverySheet(): ReactNode {
  const userId = useSessionUser()?.id;
  const isOnline = useIsOnline();
  const { unresolved, isSheetOpen } = usePendingPaymentStore();

  useEffect(() => void restorePayment(userId), [userId]);
  useEffect(() => {
    if (isOnline) setRecoverySheetOpen(true);
  }, [isOnline]);

  return isSheetOpen && unresolved && unresolved.userId === userId ? (
    <RecoverySheet key={unresolved.key} payment={unresolved} />
  ) : null;
}
