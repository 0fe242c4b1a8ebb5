import type { PayMethod } from '@qamariya/contracts/orders';
import Banknote from 'lucide-react-native/icons/banknote';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOrderMessages } from '~/entity/order';
import { useFormatters } from '~/shared/i18n';
import { RadioCard, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Why the wallet cannot pay for the order. */
export type WalletRestriction = 'unverified' | 'insufficientBalance';

interface PayMethodSectionProps {
  value: PayMethod;
  onChange: (payMethod: PayMethod) => void;
  balance: number | undefined;
  walletRestriction: WalletRestriction | undefined;
}

export function PayMethodSection({
  value,
  onChange,
  balance,
  walletRestriction,
}: PayMethodSectionProps): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const { formatMoney } = useFormatters();
  const balanceLine =
    balance === undefined ? '' : `${t('balance', { balance: formatMoney(balance) })}\n`;
  const options = [
    {
      payMethod: 'wallet',
      icon: Wallet,
      tone: 'brand',
      title: t('wallet'),
      subtitle: balanceLine + t(walletRestriction ?? 'walletHint'),
    },
    {
      payMethod: 'cod',
      icon: Banknote,
      tone: 'amber',
      title: orderText('cod'),
      subtitle: t('cashHint'),
    },
  ] as const;

  return (
    <Section title={t('payMethod')}>
      <View role="radiogroup" aria-label={t('payMethod')} className="mt-1 gap-2">
        {options.map(({ payMethod, ...row }) => (
          <RadioCard
            key={payMethod}
            {...row}
            selected={payMethod === value}
            disabled={payMethod === 'wallet' && walletRestriction !== undefined}
            onPress={() => onChange(payMethod)}
          />
        ))}
      </View>
    </Section>
  );
}
