import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  withdraw: { en: 'Withdraw cash', ar: 'سحب نقدي' },
  amountQuestion: { en: 'How much cash?', ar: 'كم تريد أن تسحب؟' },
  withdrawAll: { en: 'Withdraw all', ar: 'سحب كامل الرصيد' },
  holdNotice: {
    en: 'The amount is set aside until you collect it. If you cancel the voucher or it expires, it all returns to your wallet.',
    ar: 'يُحجز المبلغ حتى تستلمه. إذا ألغيت القسيمة أو انتهت صلاحيتها عاد كاملاً إلى محفظتك.',
  },
  pinDescription: { en: 'To withdraw {{total}} in cash', ar: 'لسحب {{total}} نقداً' },
  createVoucher: { en: 'Make the voucher', ar: 'إنشاء القسيمة' },
});
