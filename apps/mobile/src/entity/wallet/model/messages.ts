import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  balances: { en: 'Balances', ar: 'الأرصدة' },
  balance: { en: 'Balance {{amount}}', ar: 'رصيد محفظتك {{amount}}' },
  hide: { en: 'Hide balances', ar: 'إخفاء الأرصدة' },
  show: { en: 'Show balances', ar: 'إظهار الأرصدة' },
  overBalance: {
    en: 'More than your balance of {{amount}}',
    ar: 'أكبر من رصيدك البالغ {{amount}}',
  },
  addMoney: { en: 'Add money', ar: 'تغذية المحفظة' },
  frozen: { en: 'Frozen', ar: 'مجمّدة' },
  balanceFailed: { en: 'We could not load your balance', ar: 'تعذّر عرض رصيدك' },
});
