import type { Shop } from '@qamariya/contracts/catalog';
import { orderEndpoints, type OrderStatus } from '@qamariya/contracts/orders';
import { refundEndpoints } from '@qamariya/contracts/refunds';
import { Redirect, router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useMyShop } from '~/entity/shop';
import { queryClient, useEndpointQuery } from '~/shared/api';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Badge, Banner, Button, Screen } from '~/shared/ui';
import { LIVE_QUERY_OPTIONS, useDashboard } from '~/widget/shop-orders';

import { useMessages } from '../model/messages';
import { ManagementLinks, ProductSections, RefundRequests } from './DashboardSections';
import { OpenOrders } from './OpenOrders';
import { ShopFigures } from './ShopFigures';

const LISTED_ORDER_COUNT = 5;

function ShopBadge({ shop }: { shop: Shop }): ReactNode {
  const t = useMessages();
  if (shop.status === 'suspended') return <Badge label={t('suspended')} tone="ruby" />;
  return shop.paused ? (
    <Badge label={t('paused')} tone="amber" />
  ) : (
    <Badge label={t('open')} tone="brand" />
  );
}

export function ShopDashboardPage(): ReactNode {
  const t = useMessages();
  const [status, setStatus] = useState<OrderStatus>('placed');
  const shopQuery = useMyShop();
  const dashboard = useDashboard();
  const orders = useEndpointQuery(
    orderEndpoints.listForShop,
    { query: { status, limit: LISTED_ORDER_COUNT } },
    LIVE_QUERY_OPTIONS
  );
  const refunds = useEndpointQuery(refundEndpoints.listOpenForShop, {}, LIVE_QUERY_OPTIONS);

  if (!shopQuery.data)
    return (
      <Screen title={t('title')}>
        <QueryView query={shopQuery} />
      </Screen>
    );
  const { shop } = shopQuery.data;
  if (shop?.status !== 'approved' && shop?.status !== 'suspended')
    return <Redirect href="/shop/apply" />;
  const hasNoProducts = dashboard.data?.productCount === 0;

  return (
    <Screen
      title={shop.name}
      actions={<ShopBadge shop={shop} />}
      onRefresh={() => queryClient.invalidateQueries()}
      footer={
        <Button
          label={t('addProduct')}
          icon={Plus}
          variant={hasNoProducts ? 'primary' : 'secondary'}
          onPress={() => router.push('/shop/products/new')}
        />
      }>
      <OfflineBanner updatedAt={dashboard.dataUpdatedAt} />
      {!shop.isOpen && (
        <Banner
          tone={shop.status === 'suspended' ? 'ruby' : 'amber'}
          title={shop.reason ?? undefined}
          message={t('closedHint')}
        />
      )}
      <QueryView query={dashboard}>
        {(figures) => <ShopFigures shop={shop} dashboard={figures} />}
      </QueryView>
      <OpenOrders
        query={orders}
        emptyHint={t(hasNoProducts ? 'noProductsHint' : 'noOrdersHint')}
        status={status}
        onStatusChange={setStatus}
      />
      <RefundRequests refunds={refunds.data?.items ?? []} />
      {dashboard.data && <ProductSections dashboard={dashboard.data} />}
      <ManagementLinks />
    </Screen>
  );
}
