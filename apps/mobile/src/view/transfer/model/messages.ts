import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Transfer', ar: 'تحويل لمشترك' },
  recipientQuestion: { en: 'Who is it for?', ar: 'إلى من تريد التحويل؟' },
  recipientHint: {
    en: 'Free and instant, to any Qamariya subscriber.',
    ar: 'فوري ومجاني لأي مشترك في قمرية.',
  },
  myQr: { en: 'My QR', ar: 'عرض QR' },
  recent: { en: 'Recent recipients', ar: 'حوّلت إليهم مؤخراً' },
  amountQuestion: { en: 'How much?', ar: 'كم تريد أن تحوّل؟' },
  note: { en: 'Note (optional)', ar: 'ملاحظة (اختياري)' },
  recipient: { en: 'Recipient', ar: 'المستفيد' },
  pinDescription: { en: 'To transfer {{total}} to {{name}}', ar: 'لتحويل {{total}} إلى {{name}}' },
  confirm: { en: 'Confirm and transfer', ar: 'تأكيد التحويل' },
});
