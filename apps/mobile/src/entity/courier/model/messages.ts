import type { CashMovement } from '@qamariya/contracts/delivery';

import { defineMessages } from '~/shared/i18n';

export const useCashMovementLabels = defineMessages<CashMovement['kind']>({
  collection: { en: 'Order {{number}}', ar: 'تحصيل الطلب {{number}}' },
  charge: { en: 'Shortfall, order {{number}}', ar: 'نقص الطلب {{number}}' },
  reversal: { en: 'Correction, order {{number}}', ar: 'تصحيح الطلب {{number}}' },
  branch_hand_in: { en: 'Handed in at a branch', ar: 'توريد في الفرع' },
  wallet_hand_in: { en: 'Settled from the wallet', ar: 'توريد من المحفظة' },
});
