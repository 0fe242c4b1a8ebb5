import type { CashOperationType, CashStatus } from '@qamariya/contracts/cash-desk';

import { defineMessages } from '~/shared/i18n';

export const useCashStatusLabels = defineMessages<CashStatus | 'readyToCollect'>({
  pending: { en: 'Awaiting approval', ar: 'بانتظار الاعتماد' },
  readyToCollect: { en: 'Ready to collect', ar: 'جاهزة للصرف' },
  completed: { en: 'Completed', ar: 'مكتملة' },
  rejected: { en: 'Rejected', ar: 'مرفوضة' },
  reversed: { en: 'Reversed', ar: 'معكوسة' },
  cancelled: { en: 'Cancelled', ar: 'ملغاة' },
  expired: { en: 'Expired', ar: 'منتهية الصلاحية' },
});

export const useCompletedTitles = defineMessages<CashOperationType>({
  deposit: { en: 'Cash deposited', ar: 'تم الإيداع' },
  reversal: { en: 'Deposit reversed', ar: 'تم عكس الإيداع' },
  withdrawal: { en: 'Cash withdrawn', ar: 'تم السحب' },
  pickup: { en: 'Remittance paid in cash', ar: 'تم صرف الحوالة' },
});

export const useMessages = defineMessages({
  branch: { en: 'Branch', ar: 'الفرع' },
});
