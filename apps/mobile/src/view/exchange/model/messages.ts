import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Exchange', ar: 'مصارفة' },
  amountQuestion: { en: 'How much?', ar: 'كم تريد أن تصرف؟' },
  wholeBalance: { en: 'Whole balance', ar: 'كامل الرصيد' },
  into: { en: 'Exchange into', ar: 'اصرفه إلى' },
  youPay: { en: 'You pay', ar: 'تدفع' },
  youGet: { en: 'You get', ar: 'تستلم' },
  quoteQuestion: { en: 'Check the quote', ar: 'راجع المصارفة' },
  timeLeft: {
    en: {
      zero: 'This quote has expired',
      one: 'Valid for 1 second',
      other: 'Valid for {{count}} seconds',
    },
    ar: {
      zero: 'انتهت صلاحية هذا السعر',
      one: 'السعر صالح لثانية واحدة',
      two: 'السعر صالح لثانيتين',
      few: 'السعر صالح لمدة {{count}} ثوانٍ',
      many: 'السعر صالح لمدة {{count}} ثانية',
      other: 'السعر صالح لمدة {{count}} ثانية',
    },
  },
  renew: { en: 'Get a new quote', ar: 'حدّث السعر' },
  pinDescription: { en: 'To exchange {{from}} for {{to}}', ar: 'لصرف {{from}} مقابل {{to}}' },
  confirm: { en: 'Confirm and exchange', ar: 'تأكيد المصارفة' },
});
