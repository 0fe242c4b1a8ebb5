import type { Branch } from '@qamariya/contracts/branches';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  TellerBranchField,
  useBranches,
  useBranchMessages,
  useTellerBranch,
} from '~/entity/branch';
import { QueryView } from '~/shared/query';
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
  const branches = useBranches();
  const hasNoBranches = branches.data?.items.length === 0;
  if (branch) return children(branch);
  if (!branches.data)
    return (
      <AdminScreen title={t('title')}>
        <QueryView query={branches} />
      </AdminScreen>
    );

  return (
    <AdminScreen title={t('title')}>
      {hasNoBranches ? (
        <EmptyState
          title={branchMessages('noBranches')}
          action={{ label: t('addBranch'), onPress: () => router.push('/admin/settings/branches') }}
        />
      ) : (
        <>
          <TellerBranchField />
          <EmptyState title={branchMessages('chooseBranch')} message={t('branchHint')} />
        </>
      )}
    </AdminScreen>
  );
}
