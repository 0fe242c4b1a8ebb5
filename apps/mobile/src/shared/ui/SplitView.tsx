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
  if (!useIsWide()) return detail ?? children;
  return (
    <View className="flex-1 flex-row bg-white">
      <View className="w-[360px]">{children}</View>
      <View className="w-px bg-ink-100" />
      <View className="flex-1 justify-center px-2">
        {detail ?? (hasItems && <EmptyState title={placeholder} />)}
      </View>
    </View>
  );
}
