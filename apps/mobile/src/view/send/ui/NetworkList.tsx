import { isolateLtr } from '@qamariya/contracts/language';
import { formatBasisPoints, type Money } from '@qamariya/contracts/money';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { Amount, Section, Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { calculateNetworkFee, type Network } from '../model/networks';
import type { SendStepProps } from '../model/stepProps';

interface NetworkOptionProps {
  network: Network;
  money?: Money;
  selected: boolean;
  onPress: () => void;
}

function NetworkOption({ network, money, selected, onPress }: NetworkOptionProps): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  const fee = money ? calculateNetworkFee(network, money) : 0;
  const rate = isolateLtr(formatBasisPoints(network.feeBasisPoints));
  const payout = t(network.partnerId === null ? 'readyAtOnce' : 'collectedInCash');

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-2xl border px-3.5 py-2.5',
        selected ? 'border-brand-600 bg-brand-50' : 'border-ink-100'
      )}>
      <View
        className={clsx(
          'h-5 w-5 rounded-full bg-white',
          selected ? 'border-[6px] border-brand-600' : 'border-2 border-ink-400'
        )}
      />
      <View className="flex-1">
        <Text weight="semibold">{network.name}</Text>
        <Text variant="caption" tone="muted">
          {money
            ? t('feeOf', { fee: formatMoney(fee, money.currency) })
            : `${t('feeOf', { fee: rate })} · ${payout}`}
        </Text>
      </View>
      {money && <Amount amount={money.amount + fee} currency={money.currency} />}
    </Touchable>
  );
}

interface NetworkListProps extends Pick<SendStepProps, 'destination' | 'network' | 'onChange'> {
  title: string;
  /** When set, each network shows its fee and total for this amount. */
  money?: Money;
}

export function NetworkList({
  title,
  destination,
  network,
  money,
  onChange,
}: NetworkListProps): ReactNode {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} className="gap-2 pt-1">
        {destination.networks.map((option) => (
          <NetworkOption
            key={option.partnerId ?? 'own'}
            network={option}
            money={money}
            selected={option.partnerId === network.partnerId}
            onPress={() => onChange({ partnerId: option.partnerId })}
          />
        ))}
      </View>
    </Section>
  );
}
