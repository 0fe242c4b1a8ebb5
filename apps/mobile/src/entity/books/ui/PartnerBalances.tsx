import type { Money } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';

import { Amount, DetailRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function PartnerBalances({ balances }: { balances: readonly Money[] }): ReactNode {
  const t = useMessages();
  if (balances.length === 0)
    return (
      <Text variant="small" tone="muted">
        {t('settled')}
      </Text>
    );

  return balances.map(({ amount, currency }) => (
    <DetailRow key={currency} label={t(amount > 0 ? 'weOwe' : 'theyOwe')}>
      <Amount amount={Math.abs(amount)} currency={currency} tone={amount > 0 ? 'amber' : 'brand'} />
    </DetailRow>
  ));
}
