import { type Courier, courierEndpoints } from '@qamariya/contracts/delivery';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import type { ReactNode } from 'react';

import { useDeliveryMessages, VEHICLE_ICONS } from '~/entity/delivery';
import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Banner, ListRow } from '~/shared/ui';
import { PendingApplicationScreen } from '~/widget/pending-application';
import { WorkAreaForm } from '~/widget/work-area-form';

import { useApplicationMessages } from '../model/messages';

function PendingApplication({ application }: { application: Courier }): ReactNode {
  const t = useApplicationMessages();
  const deliveryText = useDeliveryMessages();
  const language = useLanguage();
  const { formatList } = useFormatters();
  const { vehicle, governorates } = application;

  return (
    <PendingApplicationScreen title={t('title')} finalStepLabel={t('startDelivering')}>
      <ListRow
        icon={VEHICLE_ICONS[vehicle]}
        tone="brand"
        title={deliveryText(vehicle)}
        subtitle={formatList(governorates.map((code) => GOVERNORATE_NAMES[code][language]))}
      />
    </PendingApplicationScreen>
  );
}

export function ApplicationScreen({ application }: { application: Courier | null }): ReactNode {
  const t = useApplicationMessages();
  const submission = useEndpointMutation(courierEndpoints.apply, {
    onSuccess: (profile) => setEndpointData(courierEndpoints.getProfile, {}, profile),
  });

  if (application?.status === 'pending') return <PendingApplication application={application} />;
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
