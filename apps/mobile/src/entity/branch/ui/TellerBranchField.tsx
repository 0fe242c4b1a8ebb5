import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import type { ReactNode } from 'react';

import { SelectField } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { EmptyState } from '~/shared/ui';

import { useBranches } from '../api/useBranches';
import { useBranchMessages } from '../model/messages';
import { selectTellerBranch, useTellerBranch } from '../model/tellerBranch';

/** Picks the branch whose till the operator works at. Read the choice with `useTellerBranch`. */
export function TellerBranchField({ error }: { error?: string }): ReactNode {
  const t = useBranchMessages();
  const language = useLanguage();
  const query = useBranches();
  const options = (query.data?.items ?? []).map((branch) => ({
    value: branch.id,
    label: branch.name[language],
    description: GOVERNORATE_NAMES[branch.governorate][language],
  }));

  return (
    <SelectField
      label={t('branch')}
      options={options}
      value={useTellerBranch()?.id}
      onChange={selectTellerBranch}
      error={error}
      fallback={<QueryView query={query}>{() => <EmptyState title={t('noBranches')} />}</QueryView>}
    />
  );
}
