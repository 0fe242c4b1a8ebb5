import type { CashStatus } from '@qamariya/contracts/cash-desk';

import type { Tone } from '~/shared/theme';

/** The teller's route that the QR code of a withdrawal voucher links to. */
export const PAYOUT_PATH = '/admin/cash-desk/payout';

export const CASH_STATUS_APPEARANCE: Record<
  CashStatus,
  { outcome: 'success' | 'pending' | 'failure'; tone: Tone }
> = {
  pending: { outcome: 'pending', tone: 'amber' },
  completed: { outcome: 'success', tone: 'brand' },
  rejected: { outcome: 'failure', tone: 'ruby' },
  reversed: { outcome: 'failure', tone: 'ruby' },
  cancelled: { outcome: 'failure', tone: 'ink' },
  expired: { outcome: 'failure', tone: 'ink' },
};
