import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  branches: { en: 'Our branches', ar: 'فروعنا' },
  voucher: { en: 'Withdrawal voucher', ar: 'قسيمة سحب' },
  voucherCode: { en: 'Voucher code', ar: 'رقم القسيمة' },
  voucherQr: { en: 'QR code of the voucher', ar: 'رمز QR للقسيمة' },
  voucherHint: {
    en: 'Show this and your ID at any branch. Only you can collect it.',
    ar: 'اعرض القسيمة وهويتك في أي فرع. لا تُصرف لغيرك.',
  },
  validUntil: { en: 'Valid until', ar: 'صالحة حتى' },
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
