import type { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { eq } from 'drizzle-orm';

import { runIdempotent } from '#modules/ledger';
import type { RouteRequest, Transaction } from '#platform';
import { remittances } from '#schema/remittances';

import { schedulePartnerSync } from './partner-sync';
import { type CustomerView, listSenderActions } from './present-remittance';
import { getRemittance } from './queries';
import { refundRemittance } from './refund-remittance';
import {
  assertOpen,
  lockRemittance,
  type RemittanceRow,
  updateRemittance,
} from './remittance-rows';

function requestCancellation(tx: Transaction, remittance: RemittanceRow): void {
  updateRemittance(tx, remittance, { cancelRequestedAt: tx.now });
  if (remittance.nextPollAt !== null) schedulePartnerSync(tx, remittance);
}

/** Repeating a cancellation request that is still pending changes nothing. */
export async function cancelRemittance(
  request: RouteRequest<typeof remittanceEndpoints.cancel>
): Promise<CustomerView> {
  await runIdempotent(request, {
    async execute(tx, sender) {
      const remittance = await lockRemittance(
        tx,
        request.params.id,
        eq(remittances.senderId, sender.id)
      );
      assertOpen(remittance);

      const actions = listSenderActions(remittance);
      if (actions.includes('cancel'))
        await refundRemittance(tx, remittance, { action: 'cancel', actor: 'sender' });
      if (actions.includes('request_cancel')) requestCancellation(tx, remittance);
      return { id: remittance.id };
    },
  });
  return getRemittance(request);
}
