import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { reportCrash } from '~/shared/crash-reports';
import { EmptyState, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Every route exports this, so that a crash stays within its screen. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  useEffect(() => reportCrash(error), [error]);

  return (
    <View className="flex-1 justify-center bg-white">
      <EmptyState
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: common('retry'), onPress: retry }}
      />
    </View>
  );
}
