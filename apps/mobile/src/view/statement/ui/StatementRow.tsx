import { ENTRY_KIND_NAMES, type StatementLine } from '@qamariya/contracts/books';
import { isolateText } from '@qamariya/contracts/language';
import { type Currency, formatAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Amount, Divider, ListRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface StatementRowProps {
  line: StatementLine;
  currency: Currency;
}

export function StatementRow({ line, currency }: StatementRowProps): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const time = useFormatters().formatRecent(line.createdAt);

  return (
    <>
      <ListRow
        title={ENTRY_KIND_NAMES[line.kind][language]}
        subtitle={line.counterparty ? `${isolateText(line.counterparty, language)}\n${time}` : time}
        trailing={
          <View className="items-end">
            <Amount
              amount={line.amount}
              currency={currency}
              signed
              tone={line.amount > 0 ? 'brand' : 'ink'}
            />
            <Text variant="caption" tone="muted">
              {t('balanceAfter', { balance: formatAmount(line.balance, currency) })}
            </Text>
          </View>
        }
      />
      <Divider />
    </>
  );
}
