import { defineMessages } from '~/shared/i18n';

export const useAddressMessages = defineMessages({
  title: { en: 'My addresses', ar: 'عناويني' },
  add: { en: 'Add an address', ar: 'إضافة عنوان' },
  edit: { en: 'Edit address', ar: 'تعديل العنوان' },
  save: { en: 'Save address', ar: 'حفظ العنوان' },
  district: { en: 'District or neighbourhood', ar: 'المديرية أو الحي' },
  landmark: { en: 'Street and nearest landmark', ar: 'الشارع وأقرب معلم' },
  landmarkHint: {
    en: 'For example: behind the post office, second floor',
    ar: 'مثلاً: خلف مكتب البريد، الدور الثاني',
  },
  phoneHint: { en: 'The courier calls this number', ar: 'سيتصل المندوب بهذا الرقم' },
  makeDefault: { en: 'Use as my default address', ar: 'اجعله عنواني الأساسي' },
});
