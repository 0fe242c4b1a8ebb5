import type { PayeeIdType } from '@qamariya/contracts/cash-desk';
import { DOCUMENT_TYPE_NAMES } from '@qamariya/contracts/verification';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Cash desk', ar: 'الصندوق' },
  addBranch: { en: 'Add a branch', ar: 'إضافة فرع' },
  branchHint: {
    en: 'Cash is recorded in the till of the branch that you choose. This device remembers it.',
    ar: 'يُقيَّد النقد في صندوق الفرع الذي تختاره، ويحفظ هذا الجهاز اختيارك.',
  },
  noOperations: { en: 'No counter operations', ar: 'لا توجد عمليات' },
  noOperationsHint: {
    en: 'Deposits and payouts appear here with their receipts.',
    ar: 'تظهر هنا عمليات الإيداع والصرف مع إيصالاتها.',
  },
  customer: { en: 'Customer', ar: 'العميل' },
  teller: { en: 'Teller', ar: 'الموظف' },
  decider: { en: 'Second operator', ar: 'الموظف الثاني' },
});

export const usePayeeIdLabels = defineMessages<PayeeIdType>({
  national_id: DOCUMENT_TYPE_NAMES.national_id,
  passport: DOCUMENT_TYPE_NAMES.passport,
  family_card: { en: 'Family card', ar: 'بطاقة عائلية' },
  residence: DOCUMENT_TYPE_NAMES.residence_permit,
});
