import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  balances: { en: 'Balances', ar: 'الأرصدة' },
  balance: { en: 'Balance {{amount}}', ar: 'الرصيد {{amount}}' },
  hide: { en: 'Hide balances', ar: 'إخفاء الأرصدة' },
  show: { en: 'Show balances', ar: 'إظهار الأرصدة' },
  addMoney: { en: 'Add money', ar: 'تغذية المحفظة' },
  frozen: { en: 'Frozen', ar: 'مجمّدة' },
});
