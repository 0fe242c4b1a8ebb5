import { adEndpoints } from '@qamariya/contracts/ads';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RateStrip } from '~/entity/rate';
import { useProfileRefresh } from '~/entity/user';
import { BalanceCard, useWallets } from '~/entity/wallet';
import { queryClient, useEndpointQuery } from '~/shared/api';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Screen, Skeleton } from '~/shared/ui';

import { AdCarousel } from './AdCarousel';
import { HomeHeader } from './HomeHeader';
import { RecentActivity } from './RecentActivity';
import { ServiceTiles } from './ServiceTiles';

export function HomePage(): ReactNode {
  const wallets = useWallets();
  const ads = useEndpointQuery(adEndpoints.listFeed, {}).data?.items ?? [];
  useProfileRefresh();

  return (
    <Screen onRefresh={() => queryClient.invalidateQueries()}>
      <HomeHeader />
      <OfflineBanner updatedAt={wallets.dataUpdatedAt} />
      <QueryView query={wallets} skeleton={<Skeleton className="h-40 rounded-3xl" />}>
        {({ items }) => <BalanceCard wallets={items} onAddMoney={() => router.push('/cash')} />}
      </QueryView>
      <RateStrip />
      <ServiceTiles />
      {ads.length > 0 && <AdCarousel ads={ads} />}
      <RecentActivity />
    </Screen>
  );
}
