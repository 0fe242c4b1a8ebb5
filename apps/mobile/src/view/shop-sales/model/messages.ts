import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  sales: { en: 'Sales and commission', ar: 'المبيعات والعمولة' },
  noSales: { en: 'No sales yet', ar: 'لا توجد مبيعات بعد' },
  noSalesHint: {
    en: 'Each delivered order appears here with what you earned.',
    ar: 'يظهر هنا كل طلب تم تسليمه مع صافي مبلغه.',
  },
});
