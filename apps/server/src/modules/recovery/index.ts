import { recoveryEndpoints } from '@qamariya/contracts/recovery';

import { defineRoute, type Feature } from '#platform';

import { cancelPendingRecoveries, findPendingRequestTime } from './pending-recoveries';
import { personalData } from './personal-data';
import { queue } from './queue';
import { expiredChallengesSweep, startRecovery } from './start-recovery';
import { submitVideo } from './submit-video';

export { listFormerPhones } from './former-phones';

export const recoveryFeature: Feature = {
  routes: [
    defineRoute(recoveryEndpoints.start, startRecovery),
    defineRoute(recoveryEndpoints.submitVideo, async (request) => {
      await submitVideo(request);
      return {};
    }),
    defineRoute(recoveryEndpoints.getPending, async ({ context, session }) => ({
      requestedAt: await findPendingRequestTime(context.db, session.userId),
    })),
    defineRoute(recoveryEndpoints.cancelPending, async (request) => {
      await cancelPendingRecoveries(request);
      return {};
    }),
  ],
  sweeps: [expiredChallengesSweep],
  queues: [queue],
  personalData,
};
