import { ACCOUNT_NAMES, booksEndpoints } from '@qamariya/contracts/books';
import type { Currency } from '@qamariya/contracts/money';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type Figure, FiguresCard, ReportDateField } from '~/entity/books';
import { useEndpointQuery } from '~/shared/api';
import { CurrencyChips } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Banner, EmptyState, useCommonMessages } from '~/shared/ui';

import { sortFigures, sumFigures } from '../model/figures';
import { useMessages } from '../model/messages';

/** A credit balance is positive in `balances`. */
function BalanceSides({
  balances,
  currency,
}: {
  balances: Figure[];
  currency: Currency;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  if (balances.length === 0) return <EmptyState title={t('noBalances')} />;

  const isBalanced = sumFigures(balances) === 0;
  const sides = [
    { title: t('debits'), sign: -1 },
    { title: t('credits'), sign: 1 },
  ];
  return (
    <>
      <Banner
        icon={Scale}
        tone={isBalanced ? 'brand' : 'ruby'}
        message={t(isBalanced ? 'balanced' : 'unbalanced')}
      />
      <View className="flex-row flex-wrap items-start gap-4">
        {sides.map(({ title, sign }) => {
          const figures = balances
            .map(({ label, amount }) => ({ label, amount: amount * sign }))
            .filter(({ amount }) => amount > 0);
          return (
            <FiguresCard
              key={title}
              title={title}
              currency={currency}
              figures={sortFigures(figures)}
              total={{ label: common('total'), amount: sumFigures(figures) }}
              className="grow basis-64"
            />
          );
        })}
      </View>
    </>
  );
}

export function TrialBalance(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const [date, setDate] = useState(useToday());
  const [currency, setCurrency] = useState<Currency>('YER');
  const query = useEndpointQuery(booksEndpoints.getTrialBalance, { query: { date } });

  return (
    <>
      <View className="max-w-md gap-2">
        <ReportDateField label={t('asOf')} value={date} onChange={setDate} />
        <CurrencyChips value={currency} onChange={setCurrency} />
      </View>
      {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      <QueryView query={query}>
        {({ items }) => (
          <BalanceSides
            currency={currency}
            balances={items
              .filter((item) => item.currency === currency)
              .map(({ account, amount }) => ({ label: ACCOUNT_NAMES[account][language], amount }))}
          />
        )}
      </QueryView>
    </>
  );
}
