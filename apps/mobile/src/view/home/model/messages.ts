import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  morning: { en: 'Good morning', ar: 'صباح الخير' },
  afternoon: { en: 'Good afternoon', ar: 'مساء الخير' },
  evening: { en: 'Good evening', ar: 'مساء الخير' },
  scan: { en: 'Scan a QR code', ar: 'مسح رمز QR' },
  notices: { en: 'Notifications', ar: 'الإشعارات' },
  nextAd: { en: 'Next ad', ar: 'الإعلان التالي' },
  send: { en: 'Send', ar: 'إرسال حوالة' },
  receive: { en: 'Receive', ar: 'استلام حوالة' },
  transfer: { en: 'Transfer', ar: 'تحويل لمشترك' },
  bills: { en: 'Bills', ar: 'الفواتير' },
  bundles: { en: 'Bundles', ar: 'الباقات' },
  store: { en: 'Store', ar: 'المتجر' },
  recent: { en: 'Recent activity', ar: 'آخر العمليات' },
});
