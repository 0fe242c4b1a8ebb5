import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Partners', ar: 'الشركاء' },
  add: { en: 'Add a partner', ar: 'إضافة شركة' },
  name: { en: 'Name', ar: 'الاسم' },
  feeHint: {
    en: 'What the sender pays, as a share of the amount.',
    ar: 'ما يدفعه المرسل نسبةً من مبلغ الحوالة.',
  },
  countries: { en: 'Countries it pays out in', ar: 'الدول التي تصرف فيها' },
  addCountry: { en: '+ Add a country', ar: '+ إضافة دولة' },
  countryCount: {
    en: { one: '1 country', other: '{{count}} countries' },
    ar: {
      zero: 'لا دول',
      one: 'دولة واحدة',
      two: 'دولتان',
      few: '{{count}} دول',
      many: '{{count}} دولة',
      other: '{{count}} دولة',
    },
  },
  active: { en: 'Takes new remittances', ar: 'تقبل حوالات جديدة' },
  activeHint: {
    en: 'Open remittances continue either way.',
    ar: 'إيقافها لا يؤثر في الحوالات القائمة.',
  },
  connected: { en: 'Connected', ar: 'ربط آلي' },
  manual: { en: 'By operator', ar: 'متابعة يدوية' },
  connectedHint: {
    en: 'Its system exchanges remittances with ours.',
    ar: 'يتبادل نظامها الحوالات مع نظامنا دون تدخل موظف.',
  },
  apiUrl: { en: 'The partner’s API URL', ar: 'رابط نظام الشريك' },
  secret: { en: 'Signing secret', ar: 'مفتاح التوقيع' },
  newSecretHint: {
    en: 'Give it to the partner now. It is never shown again.',
    ar: 'سلّمه للشركة الآن، فلن يظهر بعد الحفظ.',
  },
  storedSecretHint: {
    en: 'Leave it empty to keep the current one.',
    ar: 'اتركه فارغاً للإبقاء على المفتاح الحالي.',
  },
  generateSecret: { en: 'Generate and copy a secret', ar: 'توليد مفتاح ونسخه' },
  copyOurAddress: { en: 'Copy our address for them', ar: 'نسخ عنواننا لتسليمه للشركة' },
});
