import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  name: { en: 'Name', ar: 'الاسم' },
  code: { en: 'Code at the biller', ar: 'الرمز لدى مزوّد السداد' },

  bundlesTitle: { en: 'Bundles', ar: 'الباقات' },
  addBundle: { en: 'Add a bundle', ar: 'إضافة باقة' },
  bundleActive: { en: 'Available to buy', ar: 'معروضة للبيع' },
  description: { en: 'Contents', ar: 'محتوى الباقة' },
  price: { en: 'Price', ar: 'السعر' },
  validityDays: { en: 'Days of validity', ar: 'أيام الصلاحية' },
});
