import type { IncomingMessage, partnerMessageEndpoint } from '@qamariya/contracts/partner-network';
import { partnerRefusals } from '@qamariya/contracts/partners';
import { and, eq } from 'drizzle-orm';

import { getPartner, verifyPartnerSignature } from '#modules/partners';
import {
  applyPartnerReport,
  cancelInboundRemittance,
  findInboundRemittances,
  lockRemittance,
  recordInboundRemittance,
  remittanceFilters,
  type RemittanceRow,
} from '#modules/remittances';
import {
  hashSha256,
  requireRow,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';
import { partnerMessages } from '#schema/partner-network';
import { remittances } from '#schema/remittances';

type MessageReply = RouteReply<typeof partnerMessageEndpoint>;

/** Every look-up is scoped to `partnerId`, so a partner reaches only its own remittances. */
async function processMessage(
  tx: Transaction,
  partnerId: string,
  message: IncomingMessage
): Promise<RemittanceRow> {
  switch (message.type) {
    case 'remittance.updated': {
      const scope = and(remittanceFilters.outbound, eq(remittances.partnerId, partnerId));
      return applyPartnerReport(tx, await lockRemittance(tx, message.id, scope), message);
    }
    case 'inbound.create':
      return (await recordInboundRemittance(tx, partnerId, message)).remittance;
    case 'inbound.status':
      return requireRow(await findInboundRemittances(tx, partnerId, [message.reference]));
    case 'inbound.cancel':
      return cancelInboundRemittance(tx, partnerId, message.reference);
  }
}

/** Processes a signed message at most once per message id. A refusal leaves the id unused. */
export async function receiveMessage({
  context,
  params,
  headers,
  body,
  rawBody = Buffer.alloc(0),
}: RouteRequest<typeof partnerMessageEndpoint>): Promise<MessageReply> {
  const partner = await getPartner(context.db, params.id);
  const messageId = verifyPartnerSignature(context.keyring, partner, { rawBody, headers });
  const fingerprint = hashSha256(rawBody);
  const isThisMessage = and(
    eq(partnerMessages.partnerId, partner.id),
    eq(partnerMessages.messageId, messageId)
  );

  return runTransaction(context, async (tx) => {
    // A concurrent duplicate waits here until the first one commits or rolls back.
    const { rowCount } = await tx
      .insert(partnerMessages)
      .values({ partnerId: partner.id, messageId, fingerprint, createdAt: tx.now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const firstMessage = requireRow(await tx.select().from(partnerMessages).where(isThisMessage));
      if (firstMessage.fingerprint !== fingerprint) throw partnerRefusals.messageConflict();
      return firstMessage.reply as MessageReply;
    }

    const { id, trackingCode, status } = await processMessage(tx, partner.id, body);
    const reply = { id, trackingCode, status };
    tx.defer(tx.update(partnerMessages).set({ reply }).where(isThisMessage));
    return reply;
  });
}
