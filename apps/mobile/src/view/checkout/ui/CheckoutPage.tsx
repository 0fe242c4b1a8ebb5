import { MAX_ORDER_NOTE_LENGTH, orderRefusals, type PayMethod } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';

import { useAddresses } from '~/entity/address';
import { OrderTotals } from '~/entity/order';
import { useProfileRefresh } from '~/entity/user';
import { useBalance } from '~/entity/wallet';
import { hasRefusalCode } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { QueryView, SubmitFooter } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Amount, Banner, Card, DetailRow, Screen, TextField } from '~/shared/ui';
import { CartShopCard, EmptyCart, useCartReview } from '~/widget/cart-review';

import { useMessages } from '../model/messages';
import { useCheckout } from '../model/useCheckout';
import { AddressSection } from './AddressSection';
import { PayMethodSection, type WalletRestriction } from './PayMethodSection';

export function CheckoutPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const user = useSessionUser();
  useProfileRefresh();
  const balance = useBalance('YER');
  const { payment, submitCheckout } = useCheckout();
  const [addressId, setAddressId] = useState<string>();
  const [chosenPayMethod, setChosenPayMethod] = useState<PayMethod>('wallet');
  const [note, setNote] = useState('');

  const addressQuery = useAddresses();
  const addresses = addressQuery.data?.items ?? [];
  const address = addresses.find(({ id }) => id === addressId) ?? addresses[0];
  const { items, shops, goodsTotal, deliveryFee, hasChanges, quote } = useCartReview(
    address?.governorate
  );
  const total = goodsTotal + (deliveryFee ?? 0);

  function getWalletRestriction(): WalletRestriction | undefined {
    if (user?.kycStatus !== 'verified') return 'unverified';
    return balance !== undefined && balance < total ? 'insufficientBalance' : undefined;
  }

  function getBlockingMessage(): string | undefined {
    if (user?.country !== 'YE') return orderRefusals.outsideYemen().text[language];
    if (addressQuery.data && !address) return t('addressRequired');
    if (shops.some((shop) => shop.terms === null)) return t('unservedShop');
    return hasChanges ? t('reviewChanges') : undefined;
  }

  const walletRestriction = getWalletRestriction();
  const payMethod = walletRestriction ? 'cod' : chosenPayMethod;
  const blockingMessage = getBlockingMessage();
  // These refusals refetch the quote, which then shows each change beside its line.
  const isShownByLine =
    hasRefusalCode(payment.error, orderRefusals.priceChanged, orderRefusals.outOfStock) &&
    quote.dataUpdatedAt > payment.submittedAt;

  if (items.length === 0)
    return (
      <Screen title={t('checkout')}>
        <EmptyCart />
      </Screen>
    );
  return (
    <Screen
      title={t('checkout')}
      hasUnsavedInput={note !== ''}
      footer={
        <>
          {deliveryFee !== undefined && (
            <DetailRow label={payMethod === 'wallet' ? t('walletTotal') : t('cashTotal')}>
              <Amount amount={total} variant="heading" />
            </DetailRow>
          )}
          {blockingMessage !== undefined && <Banner tone="amber" message={blockingMessage} />}
          <SubmitFooter
            label={t('placeOrder')}
            action={{ isPending: payment.isPending, error: isShownByLine ? null : payment.error }}
            disabled={deliveryFee === undefined || blockingMessage !== undefined}
            onPress={() =>
              address && submitCheckout({ items, payMethod, address, note, expectedTotal: total })
            }
          />
        </>
      }>
      <AddressSection address={address} onSelect={setAddressId} />
      <PayMethodSection
        value={payMethod}
        onChange={setChosenPayMethod}
        balance={balance}
        walletRestriction={walletRestriction}
      />
      {quote.isError && <QueryView query={quote} />}
      {shops.map((shop) => (
        <CartShopCard key={shop.id} shop={shop} governorate={address?.governorate} />
      ))}
      <TextField
        label={t('note')}
        maxLength={MAX_ORDER_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      {deliveryFee !== undefined && (
        <Card tone="ink">
          <OrderTotals total={total} deliveryFee={deliveryFee} />
        </Card>
      )}
    </Screen>
  );
}
