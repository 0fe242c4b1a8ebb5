import type { AdAudience, AdScreen } from '@qamariya/contracts/ads';

import { defineMessages } from '~/shared/i18n';

export const useAdMessages = defineMessages({
  ad: { en: 'Ad', ar: 'إعلان' },
  target: { en: 'Links to', ar: 'وجهة الإعلان' },
  shop: { en: 'A shop', ar: 'أحد المتاجر' },
  product: { en: 'A product', ar: 'أحد المنتجات' },
  start: { en: 'First day', ar: 'أول يوم' },
  end: { en: 'Last day', ar: 'آخر يوم' },
  audience: { en: 'Audience', ar: 'الجمهور' },
  budget: { en: 'Budget', ar: 'الميزانية' },
  price: { en: 'Per 1,000 views', ar: 'سعر الألف مشاهدة' },
  companyName: { en: 'Company name', ar: 'اسم الشركة' },
  registrationNumber: { en: 'Registration number', ar: 'رقم السجل التجاري' },
});

export const useAudienceLabels = defineMessages<AdAudience>({
  both: { en: 'Everyone', ar: 'الجميع' },
  inside: { en: 'Inside Yemen', ar: 'داخل اليمن' },
  abroad: { en: 'Abroad', ar: 'خارج اليمن' },
});

export const useAdScreenLabels = defineMessages<AdScreen>({
  store: { en: 'Store', ar: 'المتجر' },
  send: { en: 'Send a remittance', ar: 'إرسال حوالة' },
  receive: { en: 'Receive a remittance', ar: 'استلام حوالة' },
  transfer: { en: 'Transfer', ar: 'تحويل لمشترك' },
  bills: { en: 'Bills', ar: 'الفواتير' },
  bundles: { en: 'Bundles', ar: 'الباقات' },
  exchange: { en: 'Exchange', ar: 'المصارفة' },
});
