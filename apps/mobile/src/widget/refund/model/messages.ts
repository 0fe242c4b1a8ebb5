import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Refund of {{amount}}', ar: 'طلب استرداد {{amount}}' },
  requested: { en: 'Waiting for the shop', ar: 'بانتظار المتجر' },
  awaitingYou: { en: 'Waiting for your answer', ar: 'بانتظار ردّك' },
  disputed: { en: 'With our staff', ar: 'يراجعه موظفونا' },
  refunded: { en: 'Refunded', ar: 'تم الاسترداد' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
  withdrawn: { en: 'Withdrawn', ar: 'تم التراجع' },
  reason: { en: 'Reason', ar: 'سبب الاسترداد' },
  traderNote: { en: 'The shop’s answer', ar: 'رد المتجر' },
  operatorNote: { en: 'Our decision', ar: 'قرار قمرية' },
  photo: { en: 'Photo {{number}}', ar: 'الصورة {{number}}' },
  escalation: {
    en: 'The shop can answer until {{time}}. After that our staff decide.',
    ar: 'آخر موعد لرد المتجر: {{time}}. بعده يفصل موظفونا في الطلب.',
  },
  paidToBuyer: { en: 'The money is in your wallet.', ar: 'أُضيف المبلغ إلى محفظتك.' },
  traderShare: { en: 'The shop pays, less commission', ar: 'ما يتحمله المتجر بعد ردّ العمولة' },
  debt: {
    en: 'The shop’s share was recorded as its debt.',
    ar: 'سُجّل ما يتحمله المتجر ديناً عليه.',
  },
  agree: { en: 'Refund', ar: 'ردّ المبلغ' },
  pinDescription: {
    en: 'Pay {{amount}} to refund order {{number}}',
    ar: 'دفع {{amount}} لردّ مبلغ الطلب {{number}}',
  },
  dispute: { en: 'Dispute', ar: 'اعتراض' },
  disputeTitle: { en: 'Dispute the refund', ar: 'الاعتراض على الاسترداد' },
  disputeHint: { en: 'The buyer and our staff will read this', ar: 'سيطّلع عليه المشتري وموظفونا' },
  disputeConfirm: { en: 'Send to our staff', ar: 'إرسال إلى موظفي قمرية' },
  withdraw: { en: 'Withdraw the request', ar: 'التراجع عن الاسترداد' },
  withdrawQuestion: {
    en: 'Withdraw your refund request?',
    ar: 'هل تريد التراجع عن طلب الاسترداد؟',
  },
});
