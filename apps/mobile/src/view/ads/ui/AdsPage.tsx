import { adEndpoints, adRefusals } from '@qamariya/contracts/ads';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { PagedList, QueryView } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Banner, Button, Divider, EmptyState, ListRow, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { AdRow } from './AdRow';
import { CompanyScreen } from './CompanyScreen';

export function AdsPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const isInYemen = useSessionUser()?.country === 'YE';
  const advertiser = useEndpointQuery(adEndpoints.getCompany, {});
  const ads = useEndpointList(adEndpoints.list, {});
  const [isEditingCompany, setIsEditingCompany] = useState(false);
  const company = advertiser.data?.company;

  if (company === null && isInYemen) return <CompanyScreen />;
  if (!company) {
    return (
      <Screen title={t('title')}>
        <QueryView query={advertiser}>
          {() => <EmptyState title={adRefusals.advertiserAbroad().text[language]} />}
        </QueryView>
      </Screen>
    );
  }
  if (isEditingCompany)
    return <CompanyScreen company={company} onClose={() => setIsEditingCompany(false)} />;

  const footer = advertiser.data?.isSuspended ? (
    <>
      <Banner tone="amber" message={adRefusals.advertisingSuspended().text[language]} />
      <Button label={t('contactUs')} variant="secondary" onPress={() => router.push('/help')} />
    </>
  ) : (
    <Button label={t('newAd')} icon={Plus} onPress={() => router.push('/ads/new')} />
  );

  return (
    <Screen title={t('title')} scroll={false} footer={footer}>
      <PagedList
        query={ads}
        header={
          <>
            <ListRow
              icon={Building}
              tone="amber"
              title={company.name}
              subtitle={GOVERNORATE_NAMES[company.governorate][language]}
              onPress={() => setIsEditingCompany(true)}
            />
            <Divider />
          </>
        }
        getKey={(ad) => ad.id}
        renderItem={(ad) => <AdRow ad={ad} />}
        empty={<EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
