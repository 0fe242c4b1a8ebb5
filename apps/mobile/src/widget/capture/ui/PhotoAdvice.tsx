import type { PhotoIssue } from '@qamariya/contracts/media';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Icon, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function PhotoAdvice({ issues }: { issues: readonly PhotoIssue[] }): ReactNode {
  const t = useMessages();
  if (issues.length > 0) {
    return issues.map((issue) => (
      <Banner key={issue} tone="amber" icon={TriangleAlert} message={t(issue)} />
    ));
  }
  return (
    <View className="flex-row justify-center gap-2">
      {[t('sharp'), t('wellLit')].map((label) => (
        <View
          key={label}
          className="flex-row items-center gap-1 rounded-full bg-brand-50 px-3 py-1">
          <Icon icon={Check} size={14} tone="brand" />
          <Text variant="caption" weight="semibold" tone="brand">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
