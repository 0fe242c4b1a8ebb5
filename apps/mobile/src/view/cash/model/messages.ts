import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  addMoney: { en: 'Add money', ar: 'تغذية المحفظة' },
  depositTitle: { en: 'Deposit cash at any branch', ar: 'أودع نقداً في أي فرع' },
  depositHint: {
    en: 'Give the teller your number and the cash. It is free, and we notify you when it is in your wallet.',
    ar: 'أعطِ الموظف رقمك والمبلغ. الإيداع مجاني، ويصلك إشعار فور إضافته إلى محفظتك.',
  },
  fromAbroad: { en: 'From outside Yemen', ar: 'من خارج اليمن' },
  fromAbroadHint: {
    en: 'Send a remittance to your number through a partner, then collect it here',
    ar: 'أرسل حوالة إلى رقمك عبر أحد شركائنا، ثم استلمها هنا',
  },
  yourNumber: { en: 'Your number', ar: 'رقمك' },
  showQr: { en: 'Show my QR', ar: 'اعرض رمزي' },
  branches: { en: 'Our branches', ar: 'فروعنا' },
  withdraw: { en: 'Withdraw cash', ar: 'سحب نقدي' },
  withdrawHint: {
    en: 'Make a voucher and collect it at any branch with your ID',
    ar: 'أنشئ قسيمة واصرفها من أي فرع بهويتك',
  },
  amountQuestion: { en: 'How much cash?', ar: 'كم تريد أن تسحب؟' },
  withdrawAll: { en: 'Withdraw all', ar: 'سحب كامل الرصيد' },
  holdNotice: {
    en: 'The amount is set aside until you collect it. If you cancel the voucher or it expires, it all returns to your wallet.',
    ar: 'يُحجز المبلغ حتى تستلمه. إذا ألغيت القسيمة أو انتهت صلاحيتها عاد كاملاً إلى محفظتك.',
  },
  pinDescription: { en: 'To withdraw {{total}} in cash', ar: 'لسحب {{total}} نقداً' },
  createVoucher: { en: 'Make the voucher', ar: 'إنشاء القسيمة' },
  voucher: { en: 'Withdrawal voucher', ar: 'قسيمة سحب' },
  openVouchers: { en: 'Ready to collect', ar: 'قسائم جاهزة للصرف' },
  voucherCode: { en: 'Voucher code', ar: 'رقم القسيمة' },
  voucherQr: { en: 'QR code of the voucher', ar: 'رمز QR للقسيمة' },
  voucherHint: {
    en: 'Show this and your ID at any branch. Only you can collect it.',
    ar: 'اعرض القسيمة وهويتك في أي فرع. لا تُصرف لغيرك.',
  },
  validUntil: { en: 'Valid until', ar: 'صالحة حتى' },
  validUntilTime: { en: 'Expires: {{time}}', ar: 'تنتهي: {{time}}' },
  findBranch: { en: 'Find a branch', ar: 'عناوين الفروع' },
  cancelVoucher: { en: 'Cancel voucher', ar: 'إلغاء القسيمة' },
  cancelQuestion: { en: 'Cancel this voucher?', ar: 'إلغاء هذه القسيمة؟' },
  cancelMessage: {
    en: '{{amount}} returns to your wallet at once.',
    ar: 'يعود {{amount}} إلى محفظتك فوراً.',
  },
  refunded: { en: 'The amount is back in your wallet.', ar: 'عاد المبلغ إلى محفظتك.' },
  pendingDeposit: {
    en: 'A second employee approves every large deposit. We notify you when it is in your wallet.',
    ar: 'الإيداعات الكبيرة يعتمدها موظف ثانٍ. سيصلك إشعار فور إضافة المبلغ إلى محفظتك.',
  },
  receipt: { en: 'Receipt', ar: 'الإيصال' },
});
