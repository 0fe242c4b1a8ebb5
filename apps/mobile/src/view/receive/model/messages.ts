import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Receive remittance', ar: 'استلام حوالة' },
  question: { en: 'Which remittance?', ar: 'ما بيانات الحوالة؟' },
  codeHint: {
    en: '10 letters and digits, from the sender or our SMS.',
    ar: '10 حروف وأرقام، تجدها في رسالتنا أو عند المرسل.',
  },
  scan: { en: 'Scan QR', ar: 'مسح رمز QR' },
  nameHint: { en: 'In full, as the sender gave it to you.', ar: 'كاملاً كما أعطاك إياه المرسل.' },
  payout: { en: 'How do you want it?', ar: 'كيف تريد استلامها؟' },
  wallet: { en: 'In my wallet', ar: 'في محفظتي' },
  cash: { en: 'Cash at a branch', ar: 'نقداً من الفرع' },
  collect: { en: 'Collect', ar: 'استلم الحوالة' },
  showVoucher: { en: 'Show the voucher', ar: 'اعرض قسيمة الصرف' },
  voucher: { en: 'Cash pickup voucher', ar: 'قسيمة صرف نقدي' },
  where: { en: 'Where', ar: 'مكان الصرف' },
  anyBranch: { en: 'Any Qamariya branch', ar: 'أي فرع من فروع قمرية' },
  bring: { en: 'Bring', ar: 'المطلوب' },
  receiverId: { en: 'The receiver’s ID', ar: 'هوية المستلم' },
  notReceiver: {
    en: 'It was sent to another number, so it cannot go into your wallet. The receiver can take it in cash.',
    ar: 'الحوالة مرسلة إلى رقم غير رقمك فلا تُودع في محفظتك، ويمكن لصاحبها استلامها نقداً.',
  },
  branches: { en: 'Our branches', ar: 'عناوين الفروع' },
});
