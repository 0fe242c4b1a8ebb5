import type { Order, OrderStatus } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { ErrorBanner } from '~/shared/query';
import { Button, showToast } from '~/shared/ui';

import { useOrderUpdate } from '../api/orders';
import { useOrderMessages } from '../model/messages';

/** The trader's next step for a new or accepted order, beside the option to decline it. */
export function TraderActions({ order, compact }: { order: Order; compact?: boolean }): ReactNode {
  const t = useOrderMessages();
  const isOnline = useIsOnline();
  const [isDeclining, setIsDeclining] = useState(false);
  const update = useOrderUpdate(({ number, status }) => {
    setIsDeclining(false);
    showToast(t('statusChanged', { number, status: t(status) }));
  });
  const canAccept = order.actions.includes('accept');
  // A list still shows the previous status until it has been refetched.
  const isBusy = update.isPending || (update.isSuccess && update.data.status !== order.status);

  function setStatus(status: OrderStatus, reason?: string): void {
    update.mutate({ params: { id: order.id }, body: { status, reason } });
  }

  return (
    <>
      {!isDeclining && <ErrorBanner error={update.error} />}
      <View className="flex-row gap-2">
        <Button
          label={canAccept ? t('accept') : t('markReady')}
          compact={compact}
          disabled={!isOnline}
          loading={isBusy && !isDeclining}
          className="flex-1"
          onPress={() => setStatus(canAccept ? 'accepted' : 'ready')}
        />
        <Button
          label={t('decline')}
          variant="neutral"
          compact={compact}
          disabled={!isOnline || isBusy}
          onPress={() => setIsDeclining(true)}
        />
      </View>
      {isDeclining && (
        <ReasonSheet
          title={t('declineTitle', { number: order.number })}
          hint={t('declineHint')}
          confirmLabel={t('declineConfirm')}
          action={update}
          onSubmit={(reason) => setStatus('cancelled', reason)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
