import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '~/shared/lib';

import { EmptyState } from './EmptyState';

interface SplitViewProps {
  /** The list. */
  children: ReactNode;
  /** The selected item, or null. */
  detail: ReactNode;
  /** Shown in place of `detail` in a wide window. */
  placeholder: string;
  hasItems: boolean;
}

/** A list beside its selected item in a wide window, and one of the two on a phone. */
export function SplitView({ children, detail, placeholder, hasItems }: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  // Both layouts share one tree, so that a resize does not remount a form and lose its input.
  return (
    <View className="flex-1 flex-row bg-white">
      {(isWide || !detail) && <View className={isWide ? 'w-[360px]' : 'flex-1'}>{children}</View>}
      {isWide && <View className="w-px bg-ink-100" />}
      {(isWide || Boolean(detail)) && (
        <View className={clsx('flex-1', isWide && 'justify-center px-2')}>
          {detail ?? (hasItems && <EmptyState title={placeholder} />)}
        </View>
      )}
    </View>
  );
}
