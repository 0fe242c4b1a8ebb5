import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  partner: { en: 'Partner', ar: 'الشريك' },
  copyDetails: { en: 'Copy the details', ar: 'نسخ البيانات' },
});
