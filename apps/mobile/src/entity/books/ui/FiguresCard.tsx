import type { Currency } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Amount, Card, DetailRow, Divider, Text } from '~/shared/ui';

export interface Figure {
  label: string;
  amount: number;
  /** A movement, which shows its sign, as opposed to a balance. */
  signed?: boolean;
}

interface FiguresCardProps {
  title: string;
  currency: Currency;
  figures: readonly Figure[];
  total: Figure;
  className?: string;
}

/** A column of amounts above the total that they add up to. */
export function FiguresCard({
  title,
  currency,
  figures,
  total,
  className,
}: FiguresCardProps): ReactNode {
  return (
    <Card tone="ink" role="group" aria-label={title} className={className}>
      <Text variant="small" weight="semibold" tone="brand">
        {title}
      </Text>
      {figures.map(({ label, amount, signed }) => (
        <DetailRow key={label} label={label}>
          <Amount
            amount={amount}
            currency={currency}
            signed={signed}
            variant="small"
            weight="semibold"
            tone={signed && amount > 0 ? 'brand' : 'ink'}
          />
        </DetailRow>
      ))}
      <Divider />
      <View className="flex-row items-center gap-4">
        <Text variant="label" className="flex-1">
          {total.label}
        </Text>
        <Amount amount={total.amount} currency={currency} />
      </View>
    </Card>
  );
}
