import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActivityRow, NoActivity, useActivity } from '~/entity/activity';
import { QueryView } from '~/shared/query';
import { Section, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function RecentActivity(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const activity = useActivity({ limit: 5 });

  if (!activity.data) return <QueryView query={activity} />;
  if (activity.data.length === 0) return <NoActivity />;
  return (
    <Section
      title={t('recent')}
      action={{ label: common('seeAll'), onPress: () => router.navigate('/activity') }}>
      {activity.data.map((item) => (
        <ActivityRow key={item.kind + item.id} item={item} />
      ))}
    </Section>
  );
}
