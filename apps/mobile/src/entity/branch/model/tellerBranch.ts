import type { Branch } from '@qamariya/contracts/branches';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { durableStorage } from '~/shared/storage';

import { useBranches } from '../api/useBranches';

interface TellerBranchState {
  branchId: string | null;
}

const useTellerBranchStore = create<TellerBranchState>()(
  persist((): TellerBranchState => ({ branchId: null }), {
    name: 'teller-branch',
    storage: createJSONStorage(() => durableStorage),
  })
);

export function selectTellerBranch(branchId: string): void {
  useTellerBranchStore.setState({ branchId });
}

/**
 * Returns the branch chosen on this device, or the only branch. Among several there is no default,
 * because a wrong guess would post cash to another branch's till.
 */
export function useTellerBranch(): Branch | undefined {
  const branchId = useTellerBranchStore((state) => state.branchId);
  const branches = useBranches().data?.items ?? [];
  return branches.length === 1 ? branches[0] : branches.find(({ id }) => id === branchId);
}
