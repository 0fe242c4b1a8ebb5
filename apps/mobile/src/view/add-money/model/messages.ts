import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Deposit or withdraw', ar: 'الإيداع والسحب' },
  or: { en: 'or', ar: 'أو' },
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
  throughPartners: {
    en: 'Send a remittance to your number through {{names}}, then collect it here',
    ar: 'أرسل حوالة إلى رقمك عبر {{names}}، ثم استلمها هنا',
  },
  yourNumber: { en: 'Your number', ar: 'رقمك' },
  showQr: { en: 'Show my QR', ar: 'اعرض رمز QR لمحفظتي' },
  branches: { en: 'Our branches', ar: 'فروعنا' },
  withdraw: { en: 'Withdraw cash', ar: 'سحب نقدي' },
  withdrawHint: {
    en: 'Make a voucher and collect it at any branch with your ID',
    ar: 'أنشئ قسيمة واصرفها من أي فرع بهويتك',
  },
  openVouchers: { en: 'Ready to collect', ar: 'قسائم جاهزة للصرف' },
  validUntilTime: { en: 'Expires: {{time}}', ar: 'تنتهي: {{time}}' },
});
