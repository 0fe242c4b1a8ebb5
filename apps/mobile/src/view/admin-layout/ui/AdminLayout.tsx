import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '~/shared/lib';
import { STACK_OPTIONS } from '~/shared/theme';

import { Sidebar } from './Sidebar';

/** The same routes stack on a phone and sit beside a sidebar in a wide window. */
export function AdminLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      {isWide && <Sidebar />}
      <View className="flex-1">
        <Stack screenOptions={STACK_OPTIONS} />
      </View>
    </View>
  );
}
