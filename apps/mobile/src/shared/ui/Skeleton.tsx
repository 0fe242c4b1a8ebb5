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

/** Two rows of picture tiles. */
export function SkeletonTiles({ columnCount }: { columnCount: number }): ReactNode {
  const t = useControlMessages();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="-mx-1.5 flex-row flex-wrap">
      {Array.from({ length: 2 * columnCount }, (_, index) => (
        <View key={index} className="gap-2 px-1.5 pb-6" style={{ width: `${100 / columnCount}%` }}>
          <Skeleton className="aspect-square w-full rounded-2xl" />
          <Skeleton className="h-3 w-4/5 rounded-full" />
          <Skeleton className="h-3.5 w-2/5 rounded-full" />
        </View>
      ))}
    </View>
  );
}

export function SkeletonCard({ className }: { className: string }): ReactNode {
  const t = useControlMessages();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton className={className} />
    </View>
  );
}
