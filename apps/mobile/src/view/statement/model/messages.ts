import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  print: { en: 'Print', ar: 'طباعة' },
  saveCsv: { en: 'Save as CSV', ar: 'حفظ CSV' },
  empty: { en: 'Nothing moved in this period', ar: 'لا توجد حركات في هذه الفترة' },
  emptyHint: { en: 'Try another period or currency.', ar: 'جرّب فترة أو عملة أخرى.' },
  balanceAfter: { en: 'Balance {{balance}}', ar: 'الرصيد {{balance}}' },
});
