import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Receipt', ar: 'الإيصال' },
  bill_pending: { en: 'Waiting for {{provider}}', ar: 'بانتظار تأكيد {{provider}}' },
  bill_success: { en: 'Paid to {{provider}}', ar: 'تم سداد {{provider}}' },
  bill_failed: { en: 'The payment did not go through', ar: 'لم يتم السداد' },
  bundle_pending: { en: 'Activating {{bundle}}', ar: 'جارٍ تفعيل باقة {{bundle}}' },
  bundle_active: { en: '{{bundle}} is active', ar: 'تم تفعيل باقة {{bundle}}' },
  bundle_failed: { en: '{{bundle}} was not activated', ar: 'تعذّر تفعيل باقة {{bundle}}' },
  pending: { en: 'Pending', ar: 'قيد التنفيذ' },
  success: { en: 'Paid', ar: 'تم السداد' },
  active: { en: 'Active', ar: 'مفعّلة' },
  failed: { en: 'Failed', ar: 'لم تنجح' },
  validUntil: { en: 'Valid until', ar: 'صالحة حتى' },
  pendingTitle: { en: 'Do not pay again', ar: 'لا تكرّر الدفع' },
  pendingMessage: {
    en: 'We keep checking with the provider and will tell you the result. If it fails, you get the full amount back.',
    ar: 'نتابع العملية مع الشركة وسنبلغك بالنتيجة. إن لم تنجح يعود إليك المبلغ كاملاً.',
  },
  refundedTitle: { en: 'Your money is back', ar: 'عاد المبلغ إليك' },
  refundedMessage: {
    en: 'We returned {{amount}} to your wallet.',
    ar: 'أعدنا {{amount}} إلى محفظتك.',
  },
});
