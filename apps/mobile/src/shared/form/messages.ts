import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  country: { en: 'Country', ar: 'الدولة' },
  countryCode: { en: 'Country code', ar: 'مفتاح الدولة' },
  governorate: { en: 'Governorate', ar: 'المحافظة' },
  inArabic: { en: '{{label}} in Arabic', ar: '{{label}} بالعربية' },
  inEnglish: { en: '{{label}} in English', ar: '{{label}} بالإنجليزية' },
  previousMonth: { en: 'Previous month', ar: 'الشهر السابق' },
  nextMonth: { en: 'Next month', ar: 'الشهر التالي' },
});
