import type { LocalizedText } from '../language';
import type { Transition } from '../state-machine';

export const REMITTANCE_CHANNELS = ['own', 'partner'] as const;

export const REMITTANCE_STATUSES = [
  'created',
  'sent',
  'available',
  'paid',
  'cancelled',
  'failed',
] as const;
export type RemittanceStatus = (typeof REMITTANCE_STATUSES)[number];

export const REMITTANCE_STATUS_NAMES: Record<RemittanceStatus, LocalizedText> = {
  created: { en: 'Being prepared', ar: 'قيد التجهيز' },
  sent: { en: 'Sent', ar: 'أُرسلت' },
  available: { en: 'Available', ar: 'جاهزة للاستلام' },
  paid: { en: 'Paid', ar: 'مصروفة' },
  cancelled: { en: 'Cancelled', ar: 'ملغاة' },
  failed: { en: 'Failed', ar: 'تعذّر تسليمها' },
};

export function isRefundedStatus(status: RemittanceStatus): boolean {
  return status === 'cancelled' || status === 'failed';
}

export function isOpenStatus(status: RemittanceStatus): boolean {
  return status !== 'paid' && !isRefundedStatus(status);
}

export const REMITTANCE_ACTIONS = [
  'mark_sent',
  'mark_available',
  'mark_paid',
  'fail',
  'cancel',
  'request_cancel',
] as const;
export type RemittanceAction = (typeof REMITTANCE_ACTIONS)[number];

export const REMITTANCE_ACTORS = ['sender', 'receiver', 'operator', 'partner', 'system'] as const;
export type RemittanceActor = (typeof REMITTANCE_ACTORS)[number];

export type RemittanceTransition = Transition<RemittanceStatus, RemittanceAction, RemittanceActor>;

/** For remittances that the company pays out: own-network and inbound ones. */
export const LOCAL_TRANSITIONS: readonly RemittanceTransition[] = [
  { from: 'available', action: 'mark_paid', actors: ['receiver', 'operator'], to: 'paid' },
  {
    from: 'available',
    action: 'cancel',
    actors: ['sender', 'operator', 'partner', 'system'],
    to: 'cancelled',
  },
];

/** For remittances that a partner pays out. A partner's report may skip states. */
export const OUTBOUND_TRANSITIONS: readonly RemittanceTransition[] = [
  { from: 'created', action: 'mark_sent', actors: ['operator', 'partner', 'system'], to: 'sent' },
  { from: 'created', action: 'mark_available', actors: ['partner'], to: 'available' },
  { from: 'created', action: 'mark_paid', actors: ['partner'], to: 'paid' },
  { from: 'created', action: 'fail', actors: ['operator', 'partner'], to: 'failed' },
  { from: 'created', action: 'cancel', actors: ['sender', 'partner'], to: 'cancelled' },

  { from: 'sent', action: 'mark_available', actors: ['operator', 'partner'], to: 'available' },
  { from: 'sent', action: 'mark_paid', actors: ['partner'], to: 'paid' },
  { from: 'sent', action: 'fail', actors: ['operator', 'partner'], to: 'failed' },
  { from: 'sent', action: 'request_cancel', actors: ['sender'], to: 'sent' },
  { from: 'sent', action: 'cancel', actors: ['operator', 'partner'], to: 'cancelled' },

  { from: 'available', action: 'mark_paid', actors: ['operator', 'partner'], to: 'paid' },
  { from: 'available', action: 'fail', actors: ['operator', 'partner'], to: 'failed' },
  { from: 'available', action: 'request_cancel', actors: ['sender'], to: 'available' },
  { from: 'available', action: 'cancel', actors: ['operator', 'partner'], to: 'cancelled' },
];
