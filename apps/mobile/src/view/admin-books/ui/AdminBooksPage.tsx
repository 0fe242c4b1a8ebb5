import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { queryClient } from '~/shared/api';
import { AdminScreen, ChipGroup } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { IncomeReport } from './IncomeReport';
import { LedgerChecks } from './LedgerChecks';
import { PartnerPositions } from './PartnerPositions';
import { TrialBalance } from './TrialBalance';

const REPORTS = [
  { name: 'balance', Report: TrialBalance },
  { name: 'income', Report: IncomeReport },
  { name: 'partners', Report: PartnerPositions },
  { name: 'checks', Report: LedgerChecks },
] as const;

export function AdminBooksPage(): ReactNode {
  const t = useMessages();
  const params = useLocalSearchParams<{ report?: string }>();
  const selected = REPORTS.find(({ name }) => name === params.report) ?? REPORTS[0];

  return (
    <AdminScreen title={t('title')} onRefresh={() => queryClient.invalidateQueries()}>
      <ChipGroup
        label={t('report')}
        options={REPORTS.map(({ name }) => ({ value: name, label: t(name) }))}
        value={selected.name}
        onChange={(report) => router.setParams({ report })}
      />
      <selected.Report />
    </AdminScreen>
  );
}
