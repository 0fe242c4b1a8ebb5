import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Cash desk', ar: 'الصندوق' },
  recent: { en: 'Latest at this branch', ar: 'آخر عمليات الفرع' },
  deposit: { en: 'Deposit', ar: 'إيداع' },
  payout: { en: 'Pay out', ar: 'صرف' },
  tillReport: { en: 'Day report', ar: 'يومية الصندوق' },
  courierCash: { en: 'Courier cash', ar: 'عهدة مندوب' },
});
