import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  logo: { en: 'Logo (optional)', ar: 'الشعار (اختياري)' },
  name: { en: 'Shop name', ar: 'اسم المتجر' },
  description: { en: 'What do you sell? (optional)', ar: 'ماذا تبيع؟ (اختياري)' },
  district: { en: 'District', ar: 'المديرية' },
  landmark: { en: 'Street and nearest landmark', ar: 'الشارع وأقرب معلم' },
});
