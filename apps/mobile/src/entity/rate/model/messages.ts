import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  USD: { en: 'USD', ar: 'الدولار' },
  SAR: { en: 'SAR', ar: 'السعودي' },
  exchange: { en: 'Exchange', ar: 'مصارفة' },
  published: { en: '{{zone}} rates · {{time}}', ar: 'أسعار {{zone}} · {{time}}' },
  buyRate: { en: 'We buy {{currency}} at', ar: 'سعر شراء {{currency}}' },
  sellRate: { en: 'We sell {{currency}} at', ar: 'سعر بيع {{currency}}' },
  history: { en: 'History', ar: 'حركة السعر' },
  period: { en: 'Period', ar: 'الفترة' },
  week: { en: 'Week', ar: 'أسبوع' },
  month: { en: 'Month', ar: 'شهر' },
  quarter: { en: '3 months', ar: '3 أشهر' },
  noHistory: { en: 'Not enough history for a chart', ar: 'لا يوجد سجل كافٍ لهذه الفترة' },
  noHistoryHint: {
    en: 'It appears once rates have been published on two days.',
    ar: 'يظهر الرسم بعد نشر الأسعار في يومين مختلفين.',
  },
  rose: {
    en: 'The buy rate rose from {{from}} to {{to}}',
    ar: 'ارتفع سعر الشراء من {{from}} إلى {{to}}',
  },
  fell: {
    en: 'The buy rate fell from {{from}} to {{to}}',
    ar: 'انخفض سعر الشراء من {{from}} إلى {{to}}',
  },
  unchanged: {
    en: 'The buy rate began and ended at {{to}}',
    ar: 'بدأ سعر الشراء وانتهى عند {{to}}',
  },
});
