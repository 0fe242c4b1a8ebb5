import type { SettingDefinition } from '@qamariya/contracts/settings';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Rates and settings', ar: 'الأسعار والإعدادات' },
  newValue: { en: 'New value', ar: 'القيمة الجديدة' },
  bounds: {
    en: 'Lowest: {{min}}. Highest: {{max}}. Default: {{initial}}.',
    ar: 'الأدنى: {{min}}، الأعلى: {{max}}، الافتراضي: {{initial}}',
  },
  days: { en: 'days', ar: 'يوم' },
  hours: { en: 'hours', ar: 'ساعة' },
  minutes: { en: 'minutes', ar: 'دقيقة' },
});

export const useGroupLabels = defineMessages<SettingDefinition['group']>({
  remittances: { en: 'Remittances', ar: 'الحوالات' },
  cash: { en: 'Cash desk', ar: 'الصندوق' },
  exchange: { en: 'Exchange', ar: 'المصارفة' },
  market: { en: 'Store', ar: 'المتجر' },
  delivery: { en: 'Delivery', ar: 'التوصيل' },
  ads: { en: 'Ads', ar: 'الإعلانات' },
});
