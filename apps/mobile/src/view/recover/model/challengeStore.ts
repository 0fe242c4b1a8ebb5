import type { RecoveryChallenge } from '@qamariya/contracts/recovery';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '~/shared/storage';

interface StoredChallenge extends RecoveryChallenge {
  /** The number of steps in the flow that started the recovery. */
  stepCount: number;
}

interface ChallengeState {
  challenge: StoredChallenge | null;
}

function dropExpiredChallenge(storedState: unknown): ChallengeState {
  const challenge = (storedState as ChallengeState | undefined)?.challenge;
  return {
    challenge: challenge && Date.parse(challenge.expiresAt) > Date.now() ? challenge : null,
  };
}

/** Outlives a restart, so that the video can be recorded without a new code. */
export const useChallengeStore = create<ChallengeState>()(
  persist((): ChallengeState => ({ challenge: null }), {
    name: 'recovery',
    storage: createJSONStorage(() => secureStorage),
    merge: dropExpiredChallenge,
  })
);

export function setChallenge(challenge: StoredChallenge | null): void {
  useChallengeStore.setState({ challenge });
}
