import { ledgerEndpoints } from '@qamariya/contracts/ledger';

import { buildSinglePage, defineRoute, type Feature } from '#platform';

import { getPaymentOutcome, voidIdempotencyKey } from './idempotency';
import { personalData } from './personal-data';
import { redactRepliesJob } from './redact-replies';
import { loadWallets } from './wallets';

export { assertWithinDailyLimit } from './daily-limit';
export { type IdempotentRequest, runIdempotent } from './idempotency';
export { assertExpectedTotal, authorizeDebit, runPayment } from './payment-gate';
export { type Entry, postEntries, sumAccount } from './posting';
export { enqueueReplyRedaction } from './redact-replies';
export { listWallets, lockWallets, openWallets, setWalletsFrozen } from './wallets';

export const ledgerFeature: Feature = {
  routes: [
    defineRoute(ledgerEndpoints.listWallets, async ({ context, session }) =>
      buildSinglePage(await loadWallets(context, session.userId))
    ),
    defineRoute(ledgerEndpoints.getPayment, ({ context, session, params }) =>
      getPaymentOutcome(context, session.userId, params.key)
    ),
    defineRoute(ledgerEndpoints.voidPayment, ({ context, session, params }) =>
      voidIdempotencyKey(context, session.userId, params.key)
    ),
  ],
  jobs: [redactRepliesJob],
  personalData,
};
