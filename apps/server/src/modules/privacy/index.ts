import { deletionEndpoints, privacyEndpoints } from '@qamariya/contracts/privacy';

import { defineRoute, type Feature } from '#platform';

import { createDeletionSweep } from './decide-deletion';
import {
  createDeletionRequest,
  getDeletionStatus,
  withdrawDeletionRequest,
} from './deletion-requests';
import { exportArchive } from './export-archive';
import { getSummary, listFiles, listViews } from './my-data';
import { personalData } from './personal-data';
import { createDeletionQueue } from './queue';

export { reencryptStoredData } from './rotate-keys';

/** Serves export and deletion from the personal data policies that `features` declare. */
export function createPrivacyFeature(features: readonly Feature[]): Feature {
  const policies = [...features.flatMap((feature) => feature.personalData ?? []), personalData];
  return {
    routes: [
      defineRoute(privacyEndpoints.getSummary, getSummary),
      defineRoute(privacyEndpoints.listFiles, listFiles),
      defineRoute(privacyEndpoints.listViews, listViews),
      defineRoute(privacyEndpoints.exportData, (request) => exportArchive(policies, request)),
      defineRoute(deletionEndpoints.getStatus, (request) => getDeletionStatus(policies, request)),
      defineRoute(deletionEndpoints.create, createDeletionRequest),
      defineRoute(deletionEndpoints.withdraw, withdrawDeletionRequest),
    ],
    sweeps: [createDeletionSweep(policies)],
    queues: [createDeletionQueue(policies)],
    personalData,
  };
}
