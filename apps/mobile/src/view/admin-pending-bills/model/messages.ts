import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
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
  not_found: { en: 'No record of it', ar: 'لا سجل للعملية' },
  no_reply: { en: 'No answer', ar: 'لم يصل رد' },
  copyId: { en: 'Copy the full payment id', ar: 'نسخ رقم العملية كاملاً' },
  markPaid: { en: 'Mark as paid', ar: 'تأكيد وصول السداد' },
  refund: { en: 'Refund the customer', ar: 'إعادة المبلغ للعميل' },
});
