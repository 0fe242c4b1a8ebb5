import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useCourierProfile, useCourierUpdate } from '~/entity/courier';
import { goBack } from '~/shared/lib';
import { QueryView } from '~/shared/query';
import { Screen, showToast, useCommonMessages } from '~/shared/ui';
import { WorkAreaForm } from '~/widget/work-area-form';

import { useApplicationMessages } from '../model/messages';

export function WorkAreaPage(): ReactNode {
  const t = useApplicationMessages();
  const common = useCommonMessages();
  const profile = useCourierProfile();
  const update = useCourierUpdate(() => {
    showToast(common('saved'));
    goBack('/courier');
  });

  if (!profile.data)
    return (
      <Screen title={t('workArea')}>
        <QueryView query={profile} />
      </Screen>
    );

  const { courier } = profile.data;
  if (courier?.status !== 'approved') return <Redirect href="/courier" />;
  return (
    <WorkAreaForm
      title={t('workArea')}
      submitLabel={common('save')}
      initialValues={courier}
      action={update}
      onSubmit={(body) => update.mutate({ body })}
    />
  );
}
