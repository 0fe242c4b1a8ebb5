import type { PayMethod } from '@qamariya/contracts/orders';
import { clsx } from 'clsx';
import Banknote from 'lucide-react-native/icons/banknote';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOrderMessages } from '~/entity/order';
import { useFormatters } from '~/shared/i18n';
import { ListRow, Section, Touchable } from '~/shared/ui';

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
        {options.map(({ payMethod, ...row }) => {
          const isSelected = payMethod === value;
          const isDisabled = payMethod === 'wallet' && walletRestriction !== undefined;
          const markerClass = isSelected
            ? 'border-[7px] border-brand-600'
            : 'border-2 border-ink-400';
          return (
            <Touchable
              key={payMethod}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(payMethod)}
              className={clsx(
                'rounded-2xl border-2 px-3 py-1',
                isSelected ? 'border-brand-600' : 'border-ink-100',
                isDisabled && 'bg-ink-50'
              )}>
              <ListRow
                {...row}
                trailing={
                  !isDisabled && <View className={clsx('h-6 w-6 rounded-full', markerClass)} />
                }
              />
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
