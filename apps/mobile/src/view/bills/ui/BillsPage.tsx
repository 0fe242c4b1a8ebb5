import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { formatAmountParam } from '~/entity/wallet';
import { AccountFlow } from '~/widget/bill-account';

import { BillAmountStep } from './BillAmountStep';

/** "Do it again" passes `repeatAmount`, and the repayment of a loan `amount`. */
type BillParams = Partial<Record<'provider' | 'accountNo' | 'amount' | 'repeatAmount', string>>;

function createInitialAmounts({ provider, accountNo, amount }: BillParams): Record<string, string> {
  return amount ? { [`${provider}:${accountNo}`]: formatAmountParam(amount, 'YER') } : {};
}

export function BillsPage(): ReactNode {
  const params = useLocalSearchParams<BillParams>();
  // An amount typed for one account must not replace the amount due of another.
  const [amountsByAccount, setAmountsByAccount] = useState(() => createInitialAmounts(params));

  return (
    <AccountFlow
      product="bills"
      renderPaymentStep={(account, position) => {
        const accountKey = `${account.provider.id}:${account.accountNo}`;
        return (
          <BillAmountStep
            position={position}
            account={account}
            typedAmount={amountsByAccount[accountKey]}
            repeatAmount={formatAmountParam(params.repeatAmount, 'YER')}
            onChange={(text) => setAmountsByAccount({ ...amountsByAccount, [accountKey]: text })}
          />
        );
      }}
    />
  );
}
