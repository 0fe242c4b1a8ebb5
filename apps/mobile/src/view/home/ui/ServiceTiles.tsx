import { clsx } from 'clsx';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '~/shared/api';
import { BACKGROUND_CLASSES } from '~/shared/theme';
import { Icon, Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

const TILES = [
  { name: 'send', icon: ArrowUpRight, tone: 'brand' },
  { name: 'receive', icon: ArrowDownLeft, tone: 'brand' },
  { name: 'transfer', icon: ArrowLeftRight, tone: 'brand' },
  { name: 'bills', icon: FileText, tone: 'sky' },
  { name: 'bundles', icon: Wifi, tone: 'sky' },
  { name: 'store', icon: ShoppingBag, tone: 'amber' },
] as const;

export function ServiceTiles(): ReactNode {
  const t = useMessages();
  const isOnline = useIsOnline();

  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ name, icon, tone }) => {
        const isDisabled = !isOnline && name !== 'store';
        return (
          <Touchable
            key={name}
            disabled={isDisabled}
            onPress={() => router.navigate(`/${name}`)}
            className={clsx(
              'min-h-[74px] grow basis-[30%] items-center justify-center gap-1 rounded-2xl px-0.5 py-2',
              isDisabled ? 'bg-ink-50 opacity-50' : BACKGROUND_CLASSES[tone]
            )}>
            <Icon icon={icon} size={24} tone={isDisabled ? 'muted' : tone} />
            <Text variant="small" weight="semibold" align="center">
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
