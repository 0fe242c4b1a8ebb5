import { adEndpoints } from '@qamariya/contracts/ads';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RateStrip } from '~/entity/rate';
import { WaitingList } from '~/entity/remittance';
import { RoleAreaRow, useProfileRefresh } from '~/entity/user';
import { BalanceCard, useWallets } from '~/entity/wallet';
import { queryClient, useEndpointQuery, useIsOnline } from '~/shared/api';
import { OfflineBanner, QueryView } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Screen, SkeletonCard } from '~/shared/ui';

import { AdCarousel } from './AdCarousel';
import { HomeHeader } from './HomeHeader';
import { RecentActivity } from './RecentActivity';
import { ServiceTiles } from './ServiceTiles';

export function HomePage(): ReactNode {
  const wallets = useWallets();
  const ads = useEndpointQuery(adEndpoints.listFeed, {}).data?.items ?? [];
  const workRoles = useSessionUser()?.roles.filter((role) => role !== 'subscriber');
  const isOnline = useIsOnline();
  const hasLoadFailed = !wallets.data && (wallets.isError || !isOnline);
  useProfileRefresh();

  return (
    <Screen onRefresh={() => queryClient.invalidateQueries()}>
      <HomeHeader />
      {wallets.data && <OfflineBanner updatedAt={wallets.dataUpdatedAt} />}
      <QueryView query={wallets} skeleton={<SkeletonCard className="h-40 rounded-3xl" />}>
        {({ items }) => <BalanceCard wallets={items} onAddMoney={() => router.push('/cash')} />}
      </QueryView>
      <RateStrip />
      <ServiceTiles />
      <WaitingList onSelect={(code) => router.push(`/receive?code=${code}`)} />
      {ads.length > 0 && <AdCarousel ads={ads} />}
      {workRoles?.map((role) => (
        <RoleAreaRow key={role} area={role} />
      ))}
      {!hasLoadFailed && <RecentActivity />}
    </Screen>
  );
}
