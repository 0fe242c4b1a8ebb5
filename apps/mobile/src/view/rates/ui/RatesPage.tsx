import { CURRENCY_NAMES } from '@qamariya/contracts/money';
import { FOREIGN_CURRENCIES, formatRate, type Quotes, RATE_SIDES } from '@qamariya/contracts/rates';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  RateHistory,
  RateTimestamp,
  StaleRatesBanner,
  useRateHistory,
  useRates,
} from '~/entity/rate';
import { useIsOnline } from '~/shared/api';
import { defineMessages, useLanguage } from '~/shared/i18n';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Button, Screen, Text } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'Exchange rates', ar: 'أسعار الصرف' },
  unit: { en: 'In YER', ar: 'مقابل اليمني' },
  buy: { en: 'We buy', ar: 'نشتري منك' },
  sell: { en: 'We sell', ar: 'نبيع لك' },
  exchange: { en: 'Exchange', ar: 'مصارفة' },
});

function RateBoard({ quotes }: { quotes: Quotes }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  return (
    <View className="gap-2 rounded-3xl bg-brand-900 p-3">
      <View className="flex-row gap-1 px-3 pt-1">
        <Text variant="small" tone="mint" className="flex-1">
          {t('unit')}
        </Text>
        {RATE_SIDES.map((side) => (
          <Text key={side} variant="small" tone="mint" align="end" className="flex-1">
            {t(side)}
          </Text>
        ))}
      </View>
      {FOREIGN_CURRENCIES.map((currency) => (
        <View key={currency} className="flex-row items-center gap-1 rounded-2xl bg-white/10 p-3">
          <Text weight="semibold" tone="white" className="flex-1">
            {CURRENCY_NAMES[currency][language]}
          </Text>
          {RATE_SIDES.map((side) => (
            <Text
              key={side}
              variant="heading"
              tone="white"
              align="end"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1">
              {formatRate(quotes[currency][side])}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function RatesPage(): ReactNode {
  const t = useMessages();
  const isOnline = useIsOnline();
  const ratesQuery = useRates();
  const historyQuery = useRateHistory();
  const canExchange = isOnline && ratesQuery.data?.isStale === false;

  return (
    <Screen
      title={t('title')}
      onRefresh={() => Promise.all([ratesQuery.refetch(), historyQuery.refetch()])}
      footer={
        <Button
          label={t('exchange')}
          icon={Repeat}
          disabled={!canExchange}
          onPress={() => router.push('/exchange')}
        />
      }>
      <QueryView query={ratesQuery}>
        {(rates) => (
          <>
            <OfflineBanner updatedAt={ratesQuery.dataUpdatedAt} />
            {rates.isStale && <StaleRatesBanner />}
            <View className="gap-2">
              <RateTimestamp rates={rates} />
              <RateBoard quotes={rates.quotes} />
            </View>
            <RateHistory query={historyQuery} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
