import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  contacts: { en: 'Contacts', ar: 'بيانات التواصل' },
  contactsHint: {
    en: 'Customers see these on the Help screen.',
    ar: 'يراها العملاء في شاشة المساعدة.',
  },
  email: { en: 'Email (optional)', ar: 'البريد الإلكتروني (اختياري)' },
  address: { en: 'Head office', ar: 'عنوان المركز الرئيسي' },
  openingHours: { en: 'Hours', ar: 'أوقات الدوام' },
});
