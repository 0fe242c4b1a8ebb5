import type { Branch } from '@qamariya/contracts/branches';
import type { ReactNode } from 'react';

import { TellerBranchField, useBranchMessages, useTellerBranch } from '~/entity/branch';
import { AdminScreen, EmptyState } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Asks for the teller's branch until one is chosen. */
export function RequireBranch({
  children,
}: {
  children: (branch: Branch) => ReactNode;
}): ReactNode {
  const t = useMessages();
  const branchMessages = useBranchMessages();
  const branch = useTellerBranch();
  if (branch) return children(branch);

  return (
    <AdminScreen title={t('title')}>
      <TellerBranchField />
      <EmptyState title={branchMessages('chooseBranch')} message={t('branchHint')} />
    </AdminScreen>
  );
}
