import { verificationEndpoints } from '@qamariya/contracts/verification';

import { defineRoute, type Feature } from '#platform';

import { requestItem } from './decisions';
import { expiredDraftsSweep, startDraft } from './drafts';
import { getVerificationStatus } from './get-status';
import { personalData } from './personal-data';
import { queue } from './queue';
import { saveItems } from './save-items';
import { submitDraft, submitRegistration } from './submissions';

export { findCurrentApplication, getItemsByFileId } from './applications';
export { IDENTITY_VIEW_ACTION, recordIdentityView } from './record-view';

export const verificationFeature: Feature = {
  routes: [
    defineRoute(verificationEndpoints.register, submitRegistration),
    defineRoute(verificationEndpoints.getStatus, ({ context, session }) =>
      getVerificationStatus(context, session.userId)
    ),
    defineRoute(verificationEndpoints.startDraft, ({ context, session }) =>
      startDraft(context, session.userId)
    ),
    defineRoute(verificationEndpoints.saveItems, saveItems),
    defineRoute(verificationEndpoints.submitDraft, async ({ context, session }) => {
      await submitDraft(context, session.userId);
      return getVerificationStatus(context, session.userId);
    }),
    defineRoute(verificationEndpoints.requestItem, async (request) => {
      await requestItem(request);
      return {};
    }),
  ],
  sweeps: [expiredDraftsSweep],
  queues: [queue],
  personalData,
};
