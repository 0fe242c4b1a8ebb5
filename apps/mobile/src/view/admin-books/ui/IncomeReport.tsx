import { ACCOUNT_NAMES, booksEndpoints, ENTRY_KIND_NAMES } from '@qamariya/contracts/books';
import type { EndpointReply } from '@qamariya/contracts/http';
import type { Currency } from '@qamariya/contracts/money';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FiguresCard, getPresetPeriod, PeriodField, useBooksMessages } from '~/entity/books';
import { useEndpointQuery } from '~/shared/api';
import { CurrencyChips } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Amount, Card, DetailRow, EmptyState, Text } from '~/shared/ui';

import { sortFigures, sumFigures } from '../model/figures';
import { useMessages } from '../model/messages';

interface IncomeCardProps {
  title: string;
  report: EndpointReply<typeof booksEndpoints.getIncome>;
  currency: Currency;
}

function IncomeCard({ title, report, currency }: IncomeCardProps): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const figures = [
    ...report.income.map(({ kind, ...money }) => ({
      ...money,
      label: kind === 'fee' ? t('remittanceFees') : ENTRY_KIND_NAMES[kind][language],
    })),
    ...report.losses.map((money) => ({ ...money, label: ACCOUNT_NAMES.losses[language] })),
  ].filter((figure) => figure.currency === currency && figure.amount !== 0);

  if (figures.length === 0) return <EmptyState title={t('noIncome')} />;
  return (
    <FiguresCard
      title={title}
      currency={currency}
      figures={sortFigures(figures)}
      total={{ label: t('netIncome'), amount: sumFigures(figures) }}
    />
  );
}

export function IncomeReport(): ReactNode {
  const t = useMessages();
  const books = useBooksMessages();
  const { formatDate } = useFormatters();
  const [period, setPeriod] = useState(getPresetPeriod('thisMonth', useToday()));
  const [currency, setCurrency] = useState<Currency>('YER');
  const query = useEndpointQuery(booksEndpoints.getIncome, { query: period });
  const title = books('range', { from: formatDate(period.from), to: formatDate(period.to) });
  const exchangeResult = query.data?.exchangeResult ?? 0;

  return (
    <View className="max-w-md gap-3">
      <PeriodField value={period} onChange={setPeriod} />
      <CurrencyChips value={currency} onChange={setCurrency} />
      {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      <QueryView query={query}>
        {(report) => <IncomeCard title={title} report={report} currency={currency} />}
      </QueryView>
      {currency === 'YER' && exchangeResult !== 0 && (
        <Card>
          <DetailRow label={t('exchangeResult')} emphasized>
            <Amount amount={exchangeResult} signed />
          </DetailRow>
          <Text variant="caption" tone="muted">
            {t('exchangeResultHint')}
          </Text>
        </Card>
      )}
    </View>
  );
}
