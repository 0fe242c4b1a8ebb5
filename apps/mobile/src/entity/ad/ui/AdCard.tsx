import type { FeedAd } from '@qamariya/contracts/ads';
import { isolateText } from '@qamariya/contracts/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { Text } from '~/shared/ui';

import { useAdMessages } from '../model/messages';

/** An ad exactly as Home shows it. The preview and the operator's review use the same card. */
export function AdCard({
  ad,
}: {
  ad: Pick<FeedAd, 'imageRef' | 'title' | 'companyName'>;
}): ReactNode {
  const t = useAdMessages();
  const language = useLanguage();

  return (
    <View className="w-full max-w-[440px] flex-row items-center gap-3 rounded-2xl bg-amber-50 py-2 pe-2 ps-4">
      <View className="flex-1">
        <Text variant="caption" weight="semibold" tone="amber">
          {t('ad')}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {isolateText(ad.title, language)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {isolateText(ad.companyName, language)}
        </Text>
      </View>
      <Photo id={ad.imageRef} className="h-[88px] w-[88px] rounded-xl" />
    </View>
  );
}
