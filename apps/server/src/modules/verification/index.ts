import { verificationEndpoints } from '@qamariya/contracts/verification';

import { defineRoute, type Feature } from '#platform';

import { personalData } from './personal-data';
import { queue } from './queue';
import { getVerificationStatus, submitRegistration } from './submit-registration';

export const verificationFeature: Feature = {
  routes: [
    defineRoute(verificationEndpoints.register, submitRegistration),
    defineRoute(verificationEndpoints.getStatus, ({ context, session }) =>
      getVerificationStatus(context.db, session.userId)
    ),
  ],
  queues: [queue],
  personalData,
};
