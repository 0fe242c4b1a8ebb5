import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import type { partnerRemittanceSchema } from '@qamariya/contracts/partner-network';
import type { RemittanceAction, remittanceSchema } from '@qamariya/contracts/remittances';
import { listActions } from '@qamariya/contracts/state-machine';
import { maskName } from '@qamariya/contracts/text';
import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';
import type { z } from 'zod';

import { getPartner } from '#modules/partners';
import { getSettings } from '#modules/settings';
import type { Executor } from '#platform';

import { getTransitions, isOutbound, type RemittanceRow } from './remittance-rows';

export type CustomerView = z.output<typeof remittanceSchema>;
export type OperatorView = z.output<typeof partnerRemittanceSchema>;

function presentCommonFields(
  row: RemittanceRow,
  language: Language
): Omit<OperatorView, 'partnerName' | 'isTracked' | 'disputeStatus'> {
  return {
    id: row.id,
    trackingCode: row.trackingCode,
    partnerReference: row.partnerReference,
    senderName: row.senderName || CLOSED_ACCOUNT_NAME[language],
    receiverName: row.receiverName || CLOSED_ACCOUNT_NAME[language],
    receiverPhone: row.receiverPhone || null,
    country: row.country,
    amount: row.amount,
    currency: row.currency,
    fee: row.fee,
    purpose: row.purpose,
    status: row.status,
    isOutbound: isOutbound(row),
    refundedBy: row.refundedBy,
    refundReason: row.refundReason,
    createdAt: row.createdAt,
    sentAt: row.sentAt,
    availableAt: row.availableAt,
    paidAt: row.paidAt,
    refundedAt: row.refundedAt,
    cancelRequestedAt: row.cancelRequestedAt,
  };
}

async function getExpiry(executor: Executor, row: RemittanceRow): Promise<Date | null> {
  if (row.channel !== 'own' || row.status !== 'available') return null;
  const { remittanceExpiryDays } = await getSettings(executor);
  return addMilliseconds(row.createdAt, remittanceExpiryDays * DAY_MS);
}

export function listSenderActions(row: RemittanceRow): RemittanceAction[] {
  if (row.cancelRequestedAt !== null) return [];
  return listActions(getTransitions(row), { from: row.status, actor: 'sender' });
}

export async function presentToSender(
  executor: Executor,
  row: RemittanceRow,
  language: Language
): Promise<CustomerView> {
  return {
    direction: 'sent',
    channel: row.channel,
    partnerId: row.partnerId,
    partnerName: row.partnerId === null ? null : (await getPartner(executor, row.partnerId)).name,
    senderId: row.senderId,
    collectorName: null,
    payoutBranchName: null,
    expiresAt: await getExpiry(executor, row),
    actions: listSenderActions(row),
    ...presentCommonFields(row, language),
  };
}

export async function presentToReceiver(
  executor: Executor,
  row: RemittanceRow,
  language: Language
): Promise<CustomerView> {
  const senderView = await presentToSender(executor, row, language);
  const masksSender = row.status !== 'paid' && row.senderName !== '';
  return {
    ...senderView,
    direction: 'received',
    senderName: masksSender ? maskName(row.senderName) : senderView.senderName,
    receiverPhone: null,
    purpose: null,
    refundReason: null,
    actions: [],
  };
}

/** For outbound and inbound remittances only. */
export async function presentToOperator(
  executor: Executor,
  row: RemittanceRow,
  language: Language
): Promise<OperatorView> {
  return {
    ...presentCommonFields(row, language),
    partnerName: (await getPartner(executor, row.partnerId)).name,
    isTracked: row.nextPollAt !== null,
    disputeStatus: row.disputeStatus,
  };
}
