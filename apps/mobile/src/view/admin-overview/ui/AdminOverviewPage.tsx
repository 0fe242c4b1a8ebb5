import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAdminSections } from '~/entity/admin-section';
import { defineMessages } from '~/shared/i18n';
import { AdminScreen, Badge, ListRow } from '~/shared/ui';

const useMessages = defineMessages({ title: { en: 'Back office', ar: 'لوحة الإدارة' } });

export function AdminOverviewPage(): ReactNode {
  const t = useMessages();
  const sections = useAdminSections();
  return (
    <AdminScreen title={t('title')}>
      <View>
        {sections.map(({ path, icon, title, summary }) => (
          <ListRow
            key={path}
            icon={icon}
            title={title}
            trailing={
              summary?.openCount ? (
                <Badge label={String(summary.openCount)} tone="amber" />
              ) : undefined
            }
            onPress={() => router.push(path)}
          />
        ))}
      </View>
    </AdminScreen>
  );
}
