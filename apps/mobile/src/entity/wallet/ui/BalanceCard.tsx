import type { Wallet } from '@qamariya/contracts/ledger';
import { CURRENCY_NAMES } from '@qamariya/contracts/money';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { colors } from '~/shared/theme';
import { Amount, Badge, IconButton, Mark, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { toggleBalanceVisibility, useBalanceVisibility } from '../model/useBalanceVisibility';

/** From this balance on, the display size would not fit a 320-point screen. */
const LONG_BALANCE = 10_000_000;

export function BalanceCard({
  wallets,
  onAddMoney,
}: {
  wallets: readonly Wallet[];
  onAddMoney: () => void;
}): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { isHidden } = useBalanceVisibility();
  const [mainWallet, ...otherWallets] = wallets;
  if (!mainWallet) return null;

  return (
    <View
      role="group"
      aria-label={t('balances')}
      className="overflow-hidden rounded-3xl bg-brand-900 px-5 pb-[18px] pt-2">
      <View className="absolute -bottom-2 -end-10 opacity-[0.08]">
        <Mark width={270} color={colors.white} />
      </View>
      <View className="-mb-2 -me-3 flex-row items-center gap-2">
        <Text variant="small" tone="mint" className="flex-1">
          {CURRENCY_NAMES[mainWallet.currency][language]}
        </Text>
        {wallets.some((wallet) => wallet.frozen) && <Badge label={t('frozen')} tone="ruby" />}
        <IconButton
          icon={isHidden ? EyeOff : Eye}
          label={isHidden ? t('show') : t('hide')}
          tone="white"
          background="none"
          onPress={toggleBalanceVisibility}
        />
      </View>
      <Amount
        amount={mainWallet.balance}
        currency={mainWallet.currency}
        concealed={isHidden}
        variant={mainWallet.balance < LONG_BALANCE ? 'display' : 'title'}
        tone="white"
        adjustsFontSizeToFit
      />
      <View className="mt-2 flex-row items-end gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {otherWallets.map(({ currency, balance }) => (
            <View key={currency} className="rounded-full bg-white/10 px-3 py-2">
              <Amount
                amount={balance}
                currency={currency}
                concealed={isHidden}
                variant="small"
                weight="semibold"
                tone="white"
              />
            </View>
          ))}
        </View>
        <IconButton icon={Plus} label={t('addMoney')} background="accent" onPress={onAddMoney} />
      </View>
    </View>
  );
}
