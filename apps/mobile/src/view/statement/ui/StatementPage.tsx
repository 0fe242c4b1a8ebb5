import { STATEMENT_LABELS, statementEndpoints } from '@qamariya/contracts/books';
import type { Currency } from '@qamariya/contracts/money';
import { type ReactNode, useState } from 'react';

import { FiguresCard, getPresetPeriod, PeriodField, useBooksMessages } from '~/entity/books';
import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { CurrencyChips } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { PagedList, QueryView } from '~/shared/query';
import { EmptyState, Screen, SkeletonCard } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ExportButtons } from './ExportButtons';
import { StatementRow } from './StatementRow';

export function StatementPage(): ReactNode {
  const t = useMessages();
  const books = useBooksMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const [currency, setCurrency] = useState<Currency>('YER');
  const [period, setPeriod] = useState(getPresetPeriod('thisMonth', useToday()));
  const query = { ...period, currency };
  const summary = useEndpointQuery(statementEndpoints.getSummary, { query });
  const lines = useEndpointList(statementEndpoints.listLines, { query });
  const getLabel = (name: keyof typeof STATEMENT_LABELS): string =>
    STATEMENT_LABELS[name][language];

  // Until one of the two queries has data, the list shows the state of both.
  const summaryCard = (summary.data ?? lines.data) && (
    <QueryView query={summary} skeleton={<SkeletonCard className="h-48 rounded-2xl" />}>
      {({ openingBalance, moneyIn, moneyOut, closingBalance }) => (
        <FiguresCard
          title={books('range', { from: formatDate(period.from), to: formatDate(period.to) })}
          currency={currency}
          figures={[
            { label: getLabel('openingBalance'), amount: openingBalance },
            { label: getLabel('moneyIn'), amount: moneyIn, signed: true },
            { label: getLabel('moneyOut'), amount: -moneyOut, signed: true },
          ]}
          total={{ label: getLabel('closingBalance'), amount: closingBalance }}
        />
      )}
    </QueryView>
  );

  return (
    <Screen title={getLabel('title')} scroll={false} footer={<ExportButtons query={query} />}>
      <PagedList
        query={lines}
        header={
          <>
            <CurrencyChips value={currency} onChange={setCurrency} />
            <PeriodField value={period} onChange={setPeriod} />
            {summaryCard}
          </>
        }
        getKey={(line) => String(line.id)}
        renderItem={(line) => <StatementRow line={line} currency={currency} />}
        empty={<EmptyState title={t('empty')} message={t('emptyHint')} />}
      />
    </Screen>
  );
}
