import { formatAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { Text } from '~/shared/ui';

import { useProductMessages } from '../model/messages';

export function PreviousPrice({ price }: { price: number }): ReactNode {
  const t = useProductMessages();
  const { formatMoney } = useFormatters();
  return (
    <View accessible role="img" aria-label={t('previousPrice', { price: formatMoney(price) })}>
      <Text tone="muted" style={{ textDecorationLine: 'line-through' }}>
        {formatAmount(price, 'YER')}
      </Text>
    </View>
  );
}
