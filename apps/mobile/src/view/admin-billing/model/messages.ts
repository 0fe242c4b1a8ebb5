import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  name: { en: 'Name', ar: 'الاسم' },
  code: { en: 'Code at the biller', ar: 'الرمز لدى مزوّد السداد' },

  providersTitle: { en: 'Providers', ar: 'شركات الاتصالات' },
  addProvider: { en: 'Add a provider', ar: 'إضافة شركة' },
  noBiller: {
    en: 'No biller is connected to the server, so customers cannot pay bills or buy bundles.',
    ar: 'لم يُربط الخادم بمزوّد سداد، لذا لا يستطيع العملاء سداد الفواتير أو شراء الباقات.',
  },
  providerActive: { en: 'Customers can pay it', ar: 'السداد متاح للعملاء' },
  providerActiveHint: {
    en: 'Switching it off also hides its bundles',
    ar: 'إيقافها يخفي باقاتها أيضاً',
  },
  providerCodeHint: { en: 'It cannot be changed later', ar: 'لا يمكن تغييره لاحقاً' },
  patterns: { en: 'Number formats', ar: 'صيغ الأرقام' },
  patternsHint: {
    en: 'One a line: the first digits, then an x for each remaining digit',
    ar: 'صيغة في كل سطر: الأرقام الأولى ثم حرف x مكان كل رقم متبقٍ',
  },
  minAmount: { en: 'Smallest payment', ar: 'أصغر مبلغ للسداد' },
  maxAmount: { en: 'Largest payment', ar: 'أكبر مبلغ للسداد' },

  bundlesTitle: { en: 'Bundles', ar: 'الباقات' },
  addBundle: { en: 'Add a bundle', ar: 'إضافة باقة' },
  bundleActive: { en: 'On sale', ar: 'معروضة للبيع' },
  description: { en: 'Contents', ar: 'محتوى الباقة' },
  price: { en: 'Price', ar: 'السعر' },
  validityDays: { en: 'Days of validity', ar: 'أيام الصلاحية' },

  search: { en: 'Number or customer', ar: 'الرقم أو اسم العميل' },
  instructions: {
    en: 'Ask the provider about this payment before you decide. The amount has left the customer’s wallet and is on hold.',
    ar: 'اسأل الشركة عن هذه العملية قبل أن تقرّر. المبلغ مخصوم من محفظة العميل ومحجوز لدينا.',
  },
  payer: { en: 'Customer', ar: 'العميل' },
  checkCount: { en: 'Automatic checks', ar: 'مرات الاستعلام الآلي' },
  lastReply: { en: 'Last answer', ar: 'آخر رد' },
  nextCheck: { en: 'Next check', ar: 'الاستعلام التالي' },
  pending: { en: 'Still processing', ar: 'ما زالت قيد التنفيذ' },
  no_reply: { en: 'No answer', ar: 'لم يصل رد' },
  not_found: { en: 'No record of it', ar: 'لا سجل للعملية' },
  copyId: { en: 'Copy the full payment id', ar: 'نسخ رقم العملية كاملاً' },
  markPaid: { en: 'Mark as paid', ar: 'تأكيد وصول السداد' },
  refund: { en: 'Refund the customer', ar: 'إعادة المبلغ للعميل' },
});
