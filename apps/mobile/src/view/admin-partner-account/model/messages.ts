import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  settlements: { en: 'Settlements', ar: 'التسويات' },
  recordSettlement: { en: 'Record a settlement', ar: 'تسجيل تسوية' },
  noSettlements: { en: 'No settlements yet', ar: 'لا توجد تسويات بعد' },
  noSettlementsHint: {
    en: 'Record each payment to or from them once it is made.',
    ar: 'سجّل كل دفعة إليهم أو منهم بعد إتمامها.',
  },
  paid: { en: 'Paid to the partner', ar: 'دفعة إلى الشريك' },
  received: { en: 'Paid by the partner', ar: 'دفعة من الشريك' },
});
