import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  loanTitle: { en: 'A loan of {{amount}}', ar: 'على الرقم سلفة {{amount}}' },
  billLoanHint: {
    en: 'The provider takes it from this payment first.',
    ar: 'تخصمها الشركة أولاً من مبلغ السداد.',
  },
  amountQuestion: { en: 'How much?', ar: 'كم تريد أن تسدّد؟' },
  suggestedAmounts: { en: 'Suggested amounts', ar: 'مبالغ مقترحة' },
  noFee: { en: 'No fee: you pay only this amount', ar: 'بدون رسوم: تدفع هذا المبلغ فقط' },
  payInFull: { en: 'The full amount due', ar: 'كامل المبلغ المستحق' },
  unverifiedLimit: {
    en: 'Until your identity is verified, bills, bundles and receiving share a limit of {{amount}} a day.',
    ar: 'إلى أن تُوثَّق هويتك، سقفك اليومي للفواتير والباقات والاستلام معاً {{amount}}.',
  },
  billPinDescription: {
    en: 'To pay {{total}} to {{provider}} {{number}}',
    ar: 'لسداد {{total}} لرقم {{provider}} {{number}}',
  },
  confirmBill: { en: 'Confirm and pay', ar: 'تأكيد السداد' },
  pendingTitle: {
    en: 'Your payment of {{amount}} is in progress',
    ar: 'سدادك بمبلغ {{amount}} قيد التنفيذ',
  },
  pendingHint: {
    en: 'You do not need to pay it again. If it fails, it returns to your wallet.',
    ar: 'لا داعي لدفعه مرة أخرى. إن لم ينجح يعود المبلغ إلى محفظتك.',
  },
  payRemainder: { en: 'The rest of the amount due', ar: 'باقي المبلغ المستحق' },
});
