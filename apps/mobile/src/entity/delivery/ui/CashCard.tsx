import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { Amount, Card, ProgressBar, Text } from '~/shared/ui';

import { useDeliveryMessages } from '../model/messages';

const NEAR_LIMIT_FRACTION = 0.8;

interface CashCardProps {
  cashInHand: number;
  cashLimit: number;
  earnedToday?: number;
}

export function isNearCashLimit({ cashInHand, cashLimit }: CashCardProps): boolean {
  return cashInHand > cashLimit * NEAR_LIMIT_FRACTION;
}

/** A courier's cash in hand against their limit. */
export function CashCard({ cashInHand, cashLimit, earnedToday }: CashCardProps): ReactNode {
  const t = useDeliveryMessages();
  const { formatMoney } = useFormatters();
  const limitText = t('limit', { amount: formatMoney(cashLimit) });

  return (
    <Card tone="ink" role="group" aria-label={t('cashInHand')} className="gap-1.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <View>
          <Text variant="caption" tone="muted">
            {t('cashInHand')}
          </Text>
          <Amount amount={cashInHand} variant="heading" />
        </View>
        {earnedToday !== undefined && (
          <View>
            <Text variant="caption" tone="muted">
              {t('earnedToday')}
            </Text>
            <Amount amount={earnedToday} variant="heading" tone="brand" />
          </View>
        )}
      </View>
      <ProgressBar
        label={limitText}
        fraction={cashInHand / Math.max(cashLimit, 1)}
        tone={isNearCashLimit({ cashInHand, cashLimit }) ? 'amber' : 'brand'}
      />
      <Text variant="caption" tone="muted">
        {limitText}
      </Text>
    </Card>
  );
}
