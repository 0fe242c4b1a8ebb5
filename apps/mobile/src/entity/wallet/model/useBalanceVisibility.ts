import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { durableStorage } from '~/shared/storage';

export const useBalanceVisibility = create<{ isHidden: boolean }>()(
  persist((): { isHidden: boolean } => ({ isHidden: false }), {
    name: 'balance-visibility',
    storage: createJSONStorage(() => durableStorage),
  })
);

export function toggleBalanceVisibility(): void {
  useBalanceVisibility.setState(({ isHidden }) => ({ isHidden: !isHidden }));
}
