import { type CourierProfile, jobEndpoints, type Trip } from '@qamariya/contracts/delivery';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { isolateText } from '@qamariya/contracts/language';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCourierProfile } from '~/entity/courier';
import { CourierStats, useDeliveryMessages } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useEndpointList } from '~/shared/api';
import { defineMessages, useFormatters, useLanguage } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import {
  Amount,
  Badge,
  Card,
  DetailRow,
  Divider,
  EmptyState,
  ListRow,
  Screen,
  StarRating,
  Text,
} from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'History and earnings', ar: 'السجل والأرباح' },
  earnedThisWeek: { en: 'Earned in the last 7 days', ar: 'أرباح آخر 7 أيام' },
  route: { en: '{{shop}} to {{destination}}', ar: 'من {{shop}} إلى {{destination}}' },
  returned: { en: 'Returned', ar: 'أُعيد للمتجر' },
  empty: { en: 'No finished jobs yet', ar: 'لا توجد مهام مكتملة بعد' },
  emptyHint: {
    en: 'Each delivery appears here with its pay.',
    ar: 'يظهر هنا كل طلب توصله مع أجرته.',
  },
});

function EarningsSummary({
  profile: { courier, earnings },
}: {
  profile: CourierProfile;
}): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  return (
    <>
      <Card tone="brand">
        <View>
          <Text variant="small" tone="muted">
            {t('earnedThisWeek')}
          </Text>
          <Amount amount={earnings.lastSevenDays} variant="title" tone="brand" />
        </View>
        <Divider />
        <DetailRow label={deliveryText('earnedToday')}>
          <Amount amount={earnings.today} />
        </DetailRow>
      </Card>
      {courier && <CourierStats courier={courier} />}
    </>
  );
}

function TripRow({ trip }: { trip: Trip }): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const route = t('route', {
    shop: isolateText(trip.shopName, language),
    destination: GOVERNORATE_NAMES[trip.destination][language],
  });
  const texts = {
    title: orderText('order', { number: trip.number }),
    subtitle: `${route}\n${formatRecent(trip.createdAt)}`,
  };

  if (trip.outcome === 'returned')
    return <ListRow {...texts} icon={Undo} trailing={<Badge label={t('returned')} tone="ink" />} />;
  return (
    <ListRow
      {...texts}
      icon={PackageCheck}
      tone="brand"
      trailing={
        <View className="items-end">
          <Amount amount={trip.earning} signed tone="brand" />
          {trip.rating !== null && <StarRating rating={trip.rating} />}
        </View>
      }
    />
  );
}

export function CourierHistoryPage(): ReactNode {
  const t = useMessages();
  const profile = useCourierProfile().data;
  const trips = useEndpointList(jobEndpoints.listHistory, {}, { persist: true });

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={trips}
        getKey={(trip) => trip.id}
        renderItem={(trip) => <TripRow trip={trip} />}
        empty={<EmptyState title={t('empty')} message={t('emptyHint')} />}
        header={profile && <EarningsSummary profile={profile} />}
      />
    </Screen>
  );
}
