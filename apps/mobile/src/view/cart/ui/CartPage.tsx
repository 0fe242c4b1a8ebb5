import { orderRefusals } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAddresses } from '~/entity/address';
import { useLanguage } from '~/shared/i18n';
import { OfflineBanner } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Amount, Banner, Button, DetailRow, Screen, Text } from '~/shared/ui';
import { CartShopCard, EmptyCart, useCartReview } from '~/widget/cart-review';

import { useMessages } from '../model/messages';

export function CartPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const country = useSessionUser()?.country;
  const isAbroad = country !== undefined && country !== 'YE';
  const governorate = useAddresses().data?.items[0]?.governorate;
  const { shops, goodsTotal, hasChanges, quote } = useCartReview(governorate);

  if (shops.length === 0)
    return (
      <Screen title={t('cart')}>
        <EmptyCart />
      </Screen>
    );
  return (
    <Screen
      title={t('cart')}
      onRefresh={quote.refetch}
      footer={
        <>
          <DetailRow label={t('goodsTotal')}>
            <Amount amount={goodsTotal} variant="heading" />
          </DetailRow>
          {hasChanges && <Banner tone="amber" message={t('reviewChanges')} />}
          {isAbroad && (
            <Banner tone="amber" message={orderRefusals.outsideYemen().text[language]} />
          )}
          <Button
            label={t('checkout')}
            disabled={hasChanges || isAbroad}
            onPress={() => router.push('/checkout')}
          />
        </>
      }>
      <OfflineBanner />
      {shops.length > 1 && (
        <Text variant="small" tone="muted">
          {t('severalShops')}
        </Text>
      )}
      {shops.map((shop) => (
        <CartShopCard key={shop.id} shop={shop} governorate={governorate} editable />
      ))}
    </Screen>
  );
}
