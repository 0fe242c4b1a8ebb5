import type { NoticeKind } from '@qamariya/contracts/notices';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  settings: { en: 'Notification settings', ar: 'إعدادات الإشعارات' },
  settingsHint: {
    en: 'Choose what appears in your notifications. Every movement of money stays in Activity.',
    ar: 'اختر ما يظهر في إشعاراتك. تبقى كل حركة مالية مسجلة في «العمليات».',
  },
});

export const useKindLabels = defineMessages<NoticeKind>({
  money: { en: 'Wallet', ar: 'المحفظة' },
  remittance: { en: 'Remittances', ar: 'الحوالات' },
  bill: { en: 'Bills and bundles', ar: 'الفواتير والباقات' },
  order: { en: 'Orders', ar: 'الطلبات' },
  job: { en: 'Courier jobs', ar: 'مهام التوصيل' },
  shop: { en: 'My shop', ar: 'متجري' },
  ad: { en: 'My ads', ar: 'إعلاناتي' },
  account: { en: 'Account', ar: 'الحساب' },
  security: { en: 'Security', ar: 'الأمان' },
});

export const useKindDescriptions = defineMessages<NoticeKind>({
  money: {
    en: 'Transfers received, deposits and withdrawals',
    ar: 'التحويلات الواردة والإيداع والسحب',
  },
  remittance: { en: 'Arrival, collection and refunds', ar: 'وصول الحوالة واستلامها وإرجاعها' },
  bill: { en: 'Results of payments and activations', ar: 'نتيجة السداد والتفعيل' },
  order: { en: 'From acceptance to delivery', ar: 'من قبول الطلب حتى تسليمه' },
  job: { en: 'New jobs and cash to hand in', ar: 'المهام الجديدة وتوريد العهدة' },
  shop: { en: 'Approval, reviews and reports', ar: 'الموافقة والتقييمات والبلاغات' },
  ad: { en: 'When an ad is approved, rejected or ends', ar: 'نتيجة مراجعة إعلانك وانتهاؤه' },
  account: { en: 'Verification and deletion requests', ar: 'توثيق الهوية وطلبات الحذف' },
  security: { en: 'Always on, to protect your money', ar: 'مفعّلة دائماً لحماية أموالك' },
});
