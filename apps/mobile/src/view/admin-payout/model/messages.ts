import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  payout: { en: 'Pay out', ar: 'صرف' },
  codeQuestion: { en: 'Which voucher?', ar: 'ما رقم القسيمة؟' },
  codeHint: {
    en: 'A withdrawal voucher, or the tracking code of a remittance. The receiver needs no account.',
    ar: 'قسيمة سحب أو رقم حوالة. لا يلزم أن يكون للمستلم حساب.',
  },
  code: { en: 'Voucher or tracking code', ar: 'رقم القسيمة أو الحوالة' },
  idQuestion: { en: 'Check the ID', ar: 'طابق الهوية' },
  payeeHint: { en: 'Pay only this person', ar: 'لا يُصرف إلا لصاحب هذا الاسم' },
  sender: { en: 'Sender', ar: 'المرسل' },
  type: { en: 'Type', ar: 'النوع' },
  idType: { en: 'Type of ID', ar: 'نوع الهوية' },
  idNumber: { en: 'ID number', ar: 'رقم الهوية' },
  pay: { en: 'Pay {{amount}}', ar: 'اصرف {{amount}}' },
  payoutDescription: { en: '{{amount}} in cash to {{name}}', ar: '{{amount}} نقداً إلى {{name}}' },
  handOverHint: {
    en: 'Hand over the cash only after the receipt appears.',
    ar: 'لا تسلّم النقد إلا بعد ظهور الإيصال.',
  },
});
