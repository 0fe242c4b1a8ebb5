import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Cash and hand-in', ar: 'العهدة والتوريد' },
  fromWallet: { en: 'Pay from my wallet', ar: 'ورّد من محفظتك' },
  atBranch: { en: 'Hand in at a branch', ar: 'ورّد في أحد الفروع' },
  branchHint: {
    en: 'Give the teller the cash and your phone number. Your receipt appears here.',
    ar: 'سلّم الموظف المبلغ واذكر رقم هاتفك، وسيظهر إيصالك هنا.',
  },
  walletHint: {
    en: 'You keep the cash, and your wallet pays the same amount',
    ar: 'يبقى النقد معك ويُخصم مثله من محفظتك',
  },
  balance: { en: 'Wallet balance {{amount}}', ar: 'رصيد المحفظة {{amount}}' },
  pinDescription: { en: 'Settle {{amount}} of your cash in hand', ar: 'توريد {{amount}} من عهدتك' },
  movements: { en: 'Movements', ar: 'حركة العهدة' },
  empty: { en: 'No cash yet', ar: 'لا توجد حركات بعد' },
  emptyHint: {
    en: 'The cash that you collect and hand in is listed here.',
    ar: 'يظهر هنا ما تحصّله وما تورّده.',
  },
});
