import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Back office', ar: 'لوحة الإدارة' },
  setup: { en: 'To get every service running', ar: 'لتعمل كل الخدمات' },
  volume: { en: 'Today’s volume', ar: 'حجم عمليات اليوم' },
  income: { en: 'Today’s income', ar: 'إيرادات اليوم' },
  yesterday: { en: 'Yesterday {{amount}}', ar: 'أمس {{amount}}' },
  chart: {
    en: 'Daily chart since {{date}}. The highest day is {{amount}}',
    ar: 'رسم يومي منذ {{date}}. أعلى يوم {{amount}}',
  },
  oldestWait: { en: 'Oldest waiting {{duration}}', ar: 'الأقدم منذ {{duration}}' },
  queueEmpty: { en: 'Nothing waiting', ar: 'لا شيء بالانتظار' },
});
