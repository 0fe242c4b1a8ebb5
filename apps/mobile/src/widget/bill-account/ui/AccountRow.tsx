import type { ReactNode } from 'react';

import { formatAccountNo, PROVIDER_ICONS } from '~/entity/provider';
import { useLanguage } from '~/shared/i18n';
import { ListRow } from '~/shared/ui';

import type { BillAccount } from '../model/billAccount';

interface AccountRowProps {
  account: BillAccount;
  /** The user's own name for the number. */
  label: string | undefined;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function AccountRow({
  account,
  label,
  trailing = null,
  onPress,
}: AccountRowProps): ReactNode {
  const providerName = account.provider.name[useLanguage()];
  const number = formatAccountNo(account.accountNo);
  return (
    <ListRow
      icon={PROVIDER_ICONS[account.provider.kind]}
      tone="sky"
      title={label ?? number}
      subtitle={label ? `${providerName} · ${number}` : providerName}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
