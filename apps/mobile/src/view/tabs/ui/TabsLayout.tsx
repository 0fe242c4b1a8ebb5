import { clsx } from 'clsx';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineMessages } from '~/shared/i18n';
import { Icon, Text, Touchable } from '~/shared/ui';

const useMessages = defineMessages({
  index: { en: 'Home', ar: 'الرئيسية' },
  activity: { en: 'Activity', ar: 'العمليات' },
  store: { en: 'Store', ar: 'المتجر' },
  profile: { en: 'Profile', ar: 'حسابي' },
});

const TABS = [
  { name: 'index', path: '/', icon: House },
  { name: 'activity', path: '/activity', icon: ReceiptText },
  { name: 'store', path: '/store', icon: Store },
  { name: 'profile', path: '/profile', icon: UserRound },
] as const;

function TabBar({ activeName }: { activeName: string | undefined }): ReactNode {
  const t = useMessages();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-ink-100 bg-white"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      <View role="tablist" className="w-full max-w-[480px] flex-row self-center">
        {TABS.map(({ name, path, icon }) => {
          const isActive = name === activeName;
          const tone = isActive ? 'brand' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => router.navigate(path)}
              className="flex-1 items-center pt-2">
              <View
                className={clsx(
                  'overflow-hidden rounded-full px-[18px] py-1',
                  isActive ? 'bg-brand-100' : 'bg-white'
                )}>
                <Icon icon={icon} tone={tone} />
              </View>
              <Text
                variant="caption"
                tone={tone}
                weight={isActive ? 'semibold' : 'regular'}
                numberOfLines={1}>
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar activeName={state.routes[state.index]?.name} />}
    />
  );
}
