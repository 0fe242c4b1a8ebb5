import { dispatchEndpoints, type Job } from '@qamariya/contracts/delivery';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StageBadge, useDeliveryMessages } from '~/entity/delivery';
import { OperatorCancelSheet, useOrderMessages } from '~/entity/order';
import { useEndpointMutation } from '~/shared/api';
import { SubmitFooter } from '~/shared/query';
import { Button, Card, DetailRow, Sheet, showToast, useCommonMessages } from '~/shared/ui';
import { JobDetails } from '~/widget/job-details';

import { useMessages } from '../model/messages';
import { CourierList } from './CourierList';

interface JobSheetProps {
  job: Job;
  onClose: () => void;
}

function AssignmentSheet({ job, onClose }: JobSheetProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [courierId, setCourierId] = useState<string | null>(null);
  const assignment = useEndpointMutation(dispatchEndpoints.assign, {
    onSuccess: () => showToast(t('assigned', { number: job.number })),
    onDone: onClose,
  });

  return (
    <Sheet
      title={t(job.courierId ? 'reassign' : 'assign')}
      subtitle={job.courierId ? t(job.pickedUpAt ? 'handoverHint' : 'reassignHint') : undefined}
      scroll={false}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={common('confirm')}
          action={assignment}
          disabled={courierId === null || courierId === job.courierId}
          onPress={() =>
            courierId && assignment.mutate({ params: { id: job.id }, body: { courierId } })
          }
        />
      }>
      <View className="h-[420px] shrink">
        <CourierList
          selectedId={courierId}
          currentId={job.courierId}
          onSelect={({ id }) => setCourierId(id)}
        />
      </View>
    </Sheet>
  );
}

export function BoardJobSheet({ job, onClose }: JobSheetProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const deliveryText = useDeliveryMessages();
  const orderText = useOrderMessages();
  const [step, setStep] = useState<'details' | 'assignment' | 'cancellation'>('details');
  const { id, number } = job;

  function openOrder(): void {
    onClose();
    router.push(`/orders/${id}`);
  }

  if (step === 'assignment') return <AssignmentSheet job={job} onClose={onClose} />;
  if (step === 'cancellation') return <OperatorCancelSheet order={job} onClose={onClose} />;
  return (
    <Sheet
      title={orderText('order', { number })}
      onClose={onClose}
      footer={
        <>
          {job.actions.includes('assign') && (
            <Button
              label={t(job.courierId ? 'reassign' : 'assign')}
              onPress={() => setStep('assignment')}
            />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button label={t('openOrder')} variant="neutral" className="grow" onPress={openOrder} />
            <Button
              label={orderText('operatorCancel')}
              variant="danger"
              className="grow"
              onPress={() => setStep('cancellation')}
            />
          </View>
        </>
      }>
      <Card tone="ink">
        <DetailRow label={common('status')}>
          <StageBadge stage={job.stage} />
        </DetailRow>
        {job.courierName !== null && (
          <DetailRow label={deliveryText('courier')}>{job.courierName}</DetailRow>
        )}
      </Card>
      <View className="gap-2">
        <JobDetails job={job} />
      </View>
    </Sheet>
  );
}
