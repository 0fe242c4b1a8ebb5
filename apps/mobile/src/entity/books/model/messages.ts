import { defineMessages } from '~/shared/i18n';

export const useBooksMessages = defineMessages({
  period: { en: 'Period', ar: 'الفترة' },
  thisMonth: { en: 'This month', ar: 'هذا الشهر' },
  lastMonth: { en: 'Last month', ar: 'الشهر الماضي' },
  lastQuarter: { en: 'Last 3 months', ar: 'آخر 3 أشهر' },
  lastYear: { en: 'Last 12 months', ar: 'آخر 12 شهراً' },
  custom: { en: 'Other dates', ar: 'فترة أخرى' },
  from: { en: 'From', ar: 'من' },
  to: { en: 'To', ar: 'إلى' },
  range: { en: '{{from}} to {{to}}', ar: 'من {{from}} إلى {{to}}' },
  notChecked: { en: 'The ledger has not been checked yet', ar: 'لم تُفحص الدفاتر بعد' },
  checkSchedule: { en: 'A check runs every day', ar: 'يجري الفحص تلقائياً كل يوم' },
  checkPassed: { en: 'The books balance', ar: 'الدفاتر متطابقة' },
  checkFailed: {
    en: { one: '1 difference found', other: '{{count}} differences found' },
    ar: {
      zero: 'لا توجد فروق',
      one: 'وُجد فرق واحد',
      two: 'وُجد فرقان',
      few: 'وُجدت {{count}} فروق',
      many: 'وُجد {{count}} فرقاً',
      other: 'وُجد {{count}} فرق',
    },
  },
  checkedAt: { en: 'Checked: {{time}}', ar: 'وقت الفحص: {{time}}' },
});

export const useMessages = defineMessages({
  weOwe: { en: 'We owe', ar: 'لهم عندنا' },
  theyOwe: { en: 'They owe us', ar: 'لنا عندهم' },
  settled: { en: 'Nothing is owed', ar: 'لا توجد مستحقات' },
});
