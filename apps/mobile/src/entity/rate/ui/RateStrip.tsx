import { isolateLtr } from '@qamariya/contracts/language';
import { FOREIGN_CURRENCIES, formatRate, RATE_ZONE_NAMES } from '@qamariya/contracts/rates';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { Icon, Text, Touchable } from '~/shared/ui';

import { useRates } from '../api/useRates';
import { useMessages } from '../model/messages';

export function RateStrip(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { data: rates, isPending } = useRates();
  if (!rates) return isPending ? <View className="-my-2.5 h-11" /> : null;

  return (
    <View className="-my-2.5 flex-row items-center gap-3 px-1">
      <Touchable
        onPress={() => router.push('/rates')}
        className="min-h-11 flex-1 flex-row items-center gap-4">
        {FOREIGN_CURRENCIES.map((currency) => {
          const { buy, sell } = rates.quotes[currency];
          return (
            <View key={currency} className="shrink">
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {t(currency)} · {RATE_ZONE_NAMES[rates.zone][language]}
              </Text>
              <Text variant="caption" weight="bold">
                {isolateLtr(`${formatRate(buy)} / ${formatRate(sell)}`)}
              </Text>
            </View>
          );
        })}
      </Touchable>
      <Touchable
        onPress={() => router.push('/exchange')}
        className="min-h-11 flex-row items-center gap-1">
        <Icon icon={Repeat} size={14} tone="brand" />
        <Text variant="caption" weight="semibold" tone="brand">
          {t('exchange')}
        </Text>
      </Touchable>
    </View>
  );
}
