import type { QueueSummary } from '@qamariya/contracts/queues';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAdminSections } from '~/entity/admin-section';
import { useFormatters } from '~/shared/i18n';
import { useIsWide } from '~/shared/lib';
import { Badge, ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Every section with the state of its queue. On a phone this is the back office's menu. */
export function SectionGroups(): ReactNode {
  const t = useMessages();
  const isWide = useIsWide();
  const groups = useAdminSections();
  const { formatElapsed } = useFormatters();

  function describeQueue({ oldestAt }: QueueSummary): string {
    return oldestAt ? t('oldestWait', { duration: formatElapsed(oldestAt) }) : t('queueEmpty');
  }

  return (
    <View className="-mx-4 flex-row flex-wrap gap-y-5">
      {groups.map((group) => (
        <View key={group.title} className={clsx('px-4', isWide ? 'w-1/3' : 'w-full')}>
          <Section title={group.title}>
            {group.sections.map(({ path, icon, title, summary }) => (
              <ListRow
                key={path}
                icon={icon}
                tone={summary?.openCount ? 'amber' : 'ink'}
                title={title}
                subtitle={summary && describeQueue(summary)}
                trailing={
                  summary?.openCount ? (
                    <Badge label={String(summary.openCount)} tone="amber" />
                  ) : undefined
                }
                onPress={() => router.push(path)}
              />
            ))}
          </Section>
        </View>
      ))}
    </View>
  );
}
