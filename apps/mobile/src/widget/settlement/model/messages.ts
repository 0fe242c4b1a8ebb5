import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  direction: { en: 'Direction', ar: 'الاتجاه' },
  paid: { en: 'We paid them', ar: 'دفعنا لهم' },
  received: { en: 'They paid us', ar: 'استلمنا منهم' },
  till_paid: { en: 'Into the till', ar: 'تغذية الصندوق' },
  till_received: { en: 'To the treasury', ar: 'توريد إلى الخزينة' },
  referenceHint: {
    en: 'The number of the bank transfer or paper voucher',
    ar: 'رقم التحويل البنكي أو السند',
  },
  record: { en: 'Record', ar: 'تسجيل' },
  recorded: { en: 'Recorded', ar: 'تم التسجيل' },
});
