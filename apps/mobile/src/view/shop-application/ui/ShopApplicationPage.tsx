import type { Shop } from '@qamariya/contracts/catalog';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMyShop } from '~/entity/shop';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Photo } from '~/shared/photo';
import { FormLoader } from '~/shared/query';
import { Button, Card, ListRow, Screen, Text, Timeline, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ApplicationSteps } from './ApplicationSteps';

function PendingApplication({ shop }: { shop: Shop }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatList } = useFormatters();

  return (
    <Screen
      title={t('applyTitle')}
      footer={<Button label={common('done')} onPress={() => goBack()} />}>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('pending')}
        </Text>
        <Text tone="muted">{t('pendingHint')}</Text>
      </View>
      <Card className="py-2">
        <ListRow
          leading={<Photo id={shop.logoRef} className="h-14 w-14 rounded-2xl" />}
          title={shop.name}
          subtitle={formatList([shop.district, GOVERNORATE_NAMES[shop.governorate][language]])}
        />
      </Card>
      <Timeline
        steps={[
          { label: t('applied'), state: 'done' },
          { label: t('inReview'), state: 'current' },
          { label: t('startSelling'), state: 'upcoming' },
        ]}
      />
    </Screen>
  );
}

function renderApplication({ shop }: { shop: Shop | null }): ReactNode {
  if (shop === null || shop.actions.includes('reapply'))
    return <ApplicationSteps rejectedShop={shop} />;
  return shop.status === 'pending' ? <PendingApplication shop={shop} /> : <Redirect href="/shop" />;
}

export function ShopApplicationPage(): ReactNode {
  const t = useMessages();
  return (
    <FormLoader title={t('applyTitle')} query={useMyShop()}>
      {renderApplication}
    </FormLoader>
  );
}
