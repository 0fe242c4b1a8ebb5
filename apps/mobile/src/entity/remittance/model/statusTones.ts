import type { RemittanceStatus } from '@qamariya/contracts/remittances';

import type { Tone } from '~/shared/theme';

export const REMITTANCE_STATUS_TONES: Record<RemittanceStatus, Tone> = {
  created: 'amber',
  sent: 'sky',
  available: 'sky',
  paid: 'brand',
  cancelled: 'ink',
  failed: 'ruby',
};
