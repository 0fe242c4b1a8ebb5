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
  contacts: { en: 'Contacts', ar: 'بيانات التواصل' },
  contactsHint: {
    en: 'Customers see these on the Help screen.',
    ar: 'يراها العملاء في شاشة المساعدة.',
  },
  email: { en: 'Email (optional)', ar: 'البريد الإلكتروني (اختياري)' },
  address: { en: 'Head office', ar: 'عنوان المركز الرئيسي' },
  openingHours: { en: 'Hours', ar: 'أوقات الدوام' },
});

export const useGroupLabels = defineMessages<SettingDefinition['group']>({
  remittances: { en: 'Remittances', ar: 'الحوالات' },
  cash: { en: 'Cash desk', ar: 'الصندوق' },
  exchange: { en: 'Exchange', ar: 'المصارفة' },
  market: { en: 'Store', ar: 'المتجر' },
  delivery: { en: 'Delivery', ar: 'التوصيل' },
  ads: { en: 'Ads', ar: 'الإعلانات' },
});
