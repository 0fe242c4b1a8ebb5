import { type Governorate, GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { getLineKey } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QuantityStepper, updateCartLine } from '~/entity/cart';
import { useCoverageMessages } from '~/entity/coverage';
import { OrderLineRow } from '~/entity/order';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Amount, Banner, Card, Divider, Icon, Text } from '~/shared/ui';

import type { ReviewedLine, ReviewedShop } from '../model/useCartReview';
import { LineChangePrompt } from './LineChangePrompt';
import { RemoveLineButton } from './RemoveLineButton';

function LineControls({ line }: { line: ReviewedLine }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center">
      <QuantityStepper
        label={line.title}
        value={line.qty}
        max={line.stock}
        onChange={(qty) => updateCartLine(line, { qty })}
      />
      <RemoveLineButton line={line} />
      <Amount amount={line.qty * line.price} align="end" className="grow" />
    </View>
  );
}

function DeliveryTerms({
  terms,
  governorate,
}: Pick<ReviewedShop, 'terms'> & { governorate: Governorate }): ReactNode {
  const t = useCoverageMessages();
  const { formatMoney } = useFormatters();
  const destination = GOVERNORATE_NAMES[governorate][useLanguage()];
  if (terms === undefined) return null;
  if (terms === null)
    return <Banner tone="ruby" icon={Truck} message={t('notServed', { destination })} />;

  const feeText = t(terms.fee === 0 ? 'freeDelivery' : 'paidDelivery', {
    destination,
    fee: formatMoney(terms.fee),
  });
  return (
    <Banner icon={Truck} message={`${feeText}\n${t('usualDays', { count: terms.usualDays })}`} />
  );
}

interface CartShopCardProps {
  shop: ReviewedShop;
  governorate: Governorate | undefined;
  /** Shows the quantity and removal controls. */
  editable?: boolean;
}

/** The lines of one shop, which become one order. */
export function CartShopCard({ shop, governorate, editable }: CartShopCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Icon icon={Store} size={18} tone="amber" />
        <Text role="heading" variant="label" className="flex-1">
          {shop.name}
        </Text>
      </View>
      {shop.lines.map((line) => (
        <View key={getLineKey(line)} className="gap-0.5">
          <Divider />
          <OrderLineRow
            line={line}
            onPress={editable ? () => router.push(`/products/${line.productId}`) : undefined}
          />
          {line.change ? (
            <LineChangePrompt line={line} change={line.change} />
          ) : (
            editable && <LineControls line={line} />
          )}
        </View>
      ))}
      {governorate && <DeliveryTerms terms={shop.terms} governorate={governorate} />}
    </Card>
  );
}
