import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  deposit: { en: 'Deposit', ar: 'إيداع' },
  depositorQuestion: { en: 'Whose wallet?', ar: 'في محفظة من؟' },
  depositorHint: {
    en: 'Type the customer’s number or scan their QR.',
    ar: 'اكتب رقم العميل أو امسح رمز QR لمحفظته.',
  },
  amountQuestion: { en: 'How much cash?', ar: 'كم المبلغ المستلم؟' },
  depositQuestion: { en: 'Deposit {{amount}}?', ar: 'إيداع {{amount}}؟' },
  depositDescription: {
    en: '{{amount}} into the wallet of {{name}}',
    ar: '{{amount}} في محفظة {{name}}',
  },
  confirmDeposit: { en: 'I counted it, deposit', ar: 'عددتُ المبلغ، أودِعه' },

  customer: { en: 'Customer', ar: 'العميل' },
});
