import { jobEndpoints } from '@qamariya/contracts/delivery';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { type LocalJob, useJobReport } from '~/entity/courier';
import { useEndpointMutation, useIsOnline } from '~/shared/api';
import { ErrorBanner } from '~/shared/query';
import { Banner, Button, requestConfirmation, showToast } from '~/shared/ui';

import { useActionMessages } from '../model/messages';
import { AttemptSheet } from './AttemptSheet';
import { CashDeliverySheet } from './CashDeliverySheet';
import { WalletDeliverySheet } from './WalletDeliverySheet';

/** The buttons of a job. `onFinished` runs when the courier has delivered or declined it. */
export function JobActions({
  job,
  onFinished,
}: {
  job: LocalJob;
  onFinished?: () => void;
}): ReactNode {
  const t = useActionMessages();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'delivery' | 'attempt'>();
  const pickup = useJobReport();
  const decline = useEndpointMutation(jobEndpoints.decline, { onDone: onFinished });
  const { id, number, stage, actions } = job;
  const DeliverySheet = job.payMethod === 'cod' ? CashDeliverySheet : WalletDeliverySheet;
  const closeSheet = (): void => setOpenSheet(undefined);

  async function confirmDecline(): Promise<void> {
    const question = {
      title: t('declineTitle', { number }),
      message: t('declineMessage'),
      confirmLabel: t('decline'),
      destructive: true,
    };
    if (await requestConfirmation(question)) decline.mutate({ params: { id } });
  }

  function handleDelivered(): void {
    closeSheet();
    showToast(t('delivered', { number }));
    onFinished?.();
  }

  return (
    <>
      <ErrorBanner error={pickup.error ?? decline.error} />
      {stage === 'returning' && <Banner tone="amber" icon={Undo} message={t('returning')} />}
      {stage === 'awaiting_confirmation' && (
        <Banner tone="amber" icon={Hourglass} message={t('awaitingConfirmation')} />
      )}
      {actions.includes('pick_up') && (
        <Button
          label={t('pickUp')}
          loading={pickup.isPending}
          onPress={() => pickup.mutate({ job, report: { action: 'pick_up' } })}
        />
      )}
      {actions.includes('deliver') && (
        <Button
          label={t(stage === 'returning' ? 'deliverAfterAll' : 'deliver')}
          variant={stage === 'in_transit' ? 'primary' : 'text'}
          compact={stage !== 'in_transit'}
          onPress={() => setOpenSheet('delivery')}
        />
      )}
      {actions.includes('record_attempt') && (
        <Button
          label={t('failed')}
          variant="text"
          compact
          onPress={() => setOpenSheet('attempt')}
        />
      )}
      {actions.includes('decline') && (
        <Button
          label={t('decline')}
          variant="text"
          compact
          disabled={!isOnline}
          loading={decline.isPending}
          onPress={confirmDecline}
        />
      )}
      {openSheet === 'delivery' && (
        <DeliverySheet job={job} onDelivered={handleDelivered} onClose={closeSheet} />
      )}
      {openSheet === 'attempt' && <AttemptSheet job={job} onClose={closeSheet} />}
    </>
  );
}
