import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  details: { en: 'Personal details', ar: 'البيانات الشخصية' },
  joined: { en: 'Account opened', ar: 'تاريخ فتح الحساب' },
  otherRecords: {
    en: 'We also hold your payments, orders, saved addresses and notices. “Download my data” includes them all.',
    ar: 'نحتفظ أيضاً بمدفوعاتك وطلباتك وعناوينك المحفوظة وإشعاراتك، وتجدها كلها في «تنزيل بياناتي».',
  },
  correct: { en: 'Correct my details', ar: 'تصحيح بياناتي' },
});
