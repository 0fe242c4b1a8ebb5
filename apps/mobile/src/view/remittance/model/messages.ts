import type { RemittanceStatus } from '@qamariya/contracts/remittances';

import { defineMessages } from '~/shared/i18n';

export const useSenderTitles = defineMessages<RemittanceStatus>({
  created: { en: 'We are sending it to {{name}}', ar: 'نجهّز حوالتك إلى {{name}}' },
  sent: { en: 'On its way to {{name}}', ar: 'في طريقها إلى {{name}}' },
  available: { en: 'Ready for {{name}} to collect', ar: 'حوالتك إلى {{name}} جاهزة للاستلام' },
  paid: { en: 'Remittance to {{name}} collected', ar: 'صُرفت حوالتك إلى {{name}}' },
  cancelled: { en: 'Remittance to {{name}} cancelled', ar: 'أُلغيت حوالتك إلى {{name}}' },
  failed: { en: 'It could not reach {{name}}', ar: 'تعذّر تسليم الحوالة إلى {{name}}' },
});

export const useMessages = defineMessages({
  title: { en: 'Remittance', ar: 'حوالة' },
  receiverTitle: { en: 'Remittance from {{name}}', ar: 'حوالة من {{name}}' },
  paidTo: { en: 'Paid to the wallet of', ar: 'أُودعت في محفظة' },
  paidAt: { en: 'Paid in cash at', ar: 'صُرفت نقداً في' },
  refunded: { en: 'Back in your wallet', ar: 'أُعيد إلى محفظتك' },
  passOnName: {
    en: 'Give the receiver the code and this name',
    ar: 'أعطِ المستلم رقم الحوالة واسمك كما يظهر هنا',
  },
  tracking: { en: 'Tracking', ar: 'تتبّع الحوالة' },
  expiry: {
    en: 'If nobody collects it by {{date}}, it goes back to the sender with its fee.',
    ar: 'إن لم تُستلم حتى {{date}} تعود إلى المرسل مع رسومها.',
  },
  collect: { en: 'Collect it now', ar: 'استلمها الآن' },
  cancel: { en: 'Cancel remittance', ar: 'إلغاء الحوالة' },
  confirmCancel: { en: 'Cancel remittance', ar: 'نعم، ألغِ الحوالة' },
  cancelQuestion: { en: 'Cancel this remittance?', ar: 'هل تريد إلغاء الحوالة؟' },
  cancelEffect: {
    en: '{{total}}, fee included, goes back to your wallet now.',
    ar: 'يعود إلى محفظتك الآن {{total}} شاملاً الرسوم.',
  },
  requestCancel: { en: 'Request cancellation', ar: 'طلب إلغاء الحوالة' },
  requestEffect: {
    en: '{{partner}} has it already. {{total}} goes back to your wallet once they confirm that it was not paid out.',
    ar: 'الحوالة الآن لدى {{partner}}. يعود {{total}} إلى محفظتك بعد أن يؤكدوا أنها لم تُصرف.',
  },
  cancelRequested: { en: 'You asked to cancel it', ar: 'طلبت إلغاء الحوالة' },
});
