import type { LineChange } from '@qamariya/contracts/orders';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CartLine, removeFromCart, updateCartLine } from '~/entity/cart';
import { useProductMessages } from '~/entity/product';
import { useFormatters } from '~/shared/i18n';
import { Banner, Button } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { RemoveLineButton } from './RemoveLineButton';

/** Says what changed in a line. The button applies only the change that the message names. */
export function LineChangePrompt({
  line,
  change,
}: {
  line: CartLine;
  change: LineChange;
}): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const { formatMoney } = useFormatters();
  const { cause, qty, price } = change;

  function getResolution(): { label: string; onPress: () => void } {
    if (qty === 0) return { label: t('removeLine'), onPress: () => removeFromCart(line) };
    if (cause === 'shortage')
      return { label: t('acceptQuantity'), onPress: () => updateCartLine(line, { qty }) };
    return { label: t('acceptPrice'), onPress: () => updateCartLine(line, { price }) };
  }

  return (
    <View className="gap-2">
      <Banner
        tone="amber"
        icon={TriangleAlert}
        message={
          cause === 'shortage'
            ? productText(qty === 0 ? 'outOfStock' : 'unitsLeft', { count: qty })
            : t(cause, { oldPrice: formatMoney(line.price), newPrice: formatMoney(price) })
        }
      />
      <View className="flex-row items-center">
        <Button {...getResolution()} variant="neutral" compact className="flex-1" />
        {qty > 0 && <RemoveLineButton line={line} />}
      </View>
    </View>
  );
}
