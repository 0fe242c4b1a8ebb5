import { create } from 'zustand';

const useSystemScreenStore = create(() => ({ openCount: 0 }));

/** Runs `present`, which shows a picker, camera, share sheet or print dialog until it settles. */
export async function presentSystemScreen<Result>(present: () => Promise<Result>): Promise<Result> {
  useSystemScreenStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  try {
    return await present();
  } finally {
    useSystemScreenStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }
}

export function useIsSystemScreenOpen(): boolean {
  return useSystemScreenStore(({ openCount }) => openCount > 0);
}
