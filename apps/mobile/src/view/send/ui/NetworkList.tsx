import { isolateLtr } from '@qamariya/contracts/language';
import { formatBasisPoints, type Money } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { RadioCard, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { calculateNetworkFee, type Network } from '../model/networks';
import type { SendStepProps } from '../model/stepProps';

interface NetworkListProps extends Pick<SendStepProps, 'destination' | 'network' | 'onChange'> {
  title: string;
  /** When set, each network shows its fee and total for this amount instead of its rate. */
  money?: Money;
}

export function NetworkList({
  title,
  destination,
  network,
  money,
  onChange,
}: NetworkListProps): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();

  function describeCost(option: Network): string {
    if (!money) {
      const rate = isolateLtr(formatBasisPoints(option.feeBasisPoints));
      return `${t('feeOf', { fee: rate })} · ${option.payout}`;
    }
    const fee = calculateNetworkFee(option, money);
    return t('feeAndTotal', {
      fee: formatMoney(fee, money.currency),
      total: formatMoney(money.amount + fee, money.currency),
    });
  }

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} className="gap-2 pt-1">
        {destination.networks.map((option) => (
          <RadioCard
            key={option.partnerId ?? 'own'}
            title={option.name}
            subtitle={describeCost(option)}
            selected={option.partnerId === network.partnerId}
            onPress={() => onChange({ partnerId: option.partnerId })}
          />
        ))}
      </View>
    </Section>
  );
}
