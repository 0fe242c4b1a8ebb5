import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  importSheet: { en: 'Import a sheet', ar: 'استيراد كشف' },
  choosePartner: { en: 'Whose sheet is it?', ar: 'من أي شركة هذا الكشف؟' },
  sheetOf: { en: 'Sheet from {{name}}', ar: 'كشف {{name}}' },
  noPartners: { en: 'There is no active partner', ar: 'لا توجد شركة شريكة مفعّلة' },
  addPartner: { en: 'Add a partner', ar: 'إضافة شركة' },
  importHint: {
    en: 'A reference that is already recorded is skipped, so the same sheet can be imported again.',
    ar: 'نتجاوز كل رقم مرجع سبق تسجيله، فلا ضرر من استيراد الكشف نفسه مرة أخرى.',
  },
});
