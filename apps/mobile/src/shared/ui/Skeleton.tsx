import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useControlMessages } from './messages';

export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-ink-100', className)} />;
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  const t = useControlMessages();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5 rounded-full" />
            <Skeleton className="h-2.5 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
