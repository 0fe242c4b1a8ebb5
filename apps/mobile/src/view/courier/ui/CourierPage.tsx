import type { ReactNode } from 'react';

import { useCourierProfile, useJobs } from '~/entity/courier';
import { QueryView } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Screen } from '~/shared/ui';
import { RequireAccess } from '~/widget/access';

import { useMessages } from '../model/messages';
import { ApplicationScreen } from './ApplicationScreen';
import { JobsScreen } from './JobsScreen';

export function CourierPage(): ReactNode {
  const t = useMessages();
  const profile = useCourierProfile();
  // Requests the jobs together with the profile instead of after it.
  useJobs({ enabled: useSessionUser()?.roles.includes('courier') });

  if (!profile.data)
    return (
      <Screen title={t('title')}>
        <QueryView query={profile} />
      </Screen>
    );

  const { courier, earnings } = profile.data;
  if (courier?.status === 'approved' || courier?.status === 'suspended')
    return <JobsScreen courier={courier} earnedToday={earnings.today} />;
  return (
    <RequireAccess level="verified">
      <ApplicationScreen application={courier} />
    </RequireAccess>
  );
}
