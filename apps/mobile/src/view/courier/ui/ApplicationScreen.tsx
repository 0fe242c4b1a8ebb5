import { type Courier, courierEndpoints } from '@qamariya/contracts/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VEHICLE_ICONS } from '~/entity/delivery';
import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { goBack } from '~/shared/lib';
import { Banner, Button, EmptyState, Screen, useCommonMessages } from '~/shared/ui';
import { WorkAreaForm } from '~/widget/work-area-form';

import { useApplicationMessages } from '../model/messages';

export function ApplicationScreen({ application }: { application: Courier | null }): ReactNode {
  const t = useApplicationMessages();
  const common = useCommonMessages();
  const submission = useEndpointMutation(courierEndpoints.apply, {
    onSuccess: (profile) => setEndpointData(courierEndpoints.getProfile, {}, profile),
  });

  if (application?.status === 'pending')
    return (
      <Screen title={t('title')} footer={<Button label={common('done')} onPress={goBack} />}>
        <View className="grow justify-center">
          <EmptyState title={t('pendingTitle')} message={t('pendingMessage')} />
        </View>
      </Screen>
    );
  return (
    <WorkAreaForm
      title={t('title')}
      submitLabel={t('apply')}
      initialValues={application}
      action={submission}
      onSubmit={(body) => submission.mutate({ body })}>
      {application?.reason ? (
        <Banner tone="ruby" title={t('rejected')} message={application.reason} />
      ) : (
        <Banner
          tone="brand"
          icon={VEHICLE_ICONS.motorbike}
          title={t('pitchTitle')}
          message={t('pitch')}
        />
      )}
    </WorkAreaForm>
  );
}
