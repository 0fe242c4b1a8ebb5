import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  language: { en: 'Language', ar: 'اللغة' },
  pending_kyc: { en: 'Not verified yet', ar: 'لم يُوثّق بعد' },
  verified: { en: 'Verified', ar: 'موثّق' },
  rejected: { en: 'Not verified', ar: 'غير موثّق' },
  phoneHint: { en: 'We will send a code to it by SMS.', ar: 'سنرسل إليه رمز تحقق في رسالة نصية.' },
  sendCode: { en: 'Send code', ar: 'أرسل الرمز' },
  codeQuestion: { en: 'Enter the code', ar: 'أدخل رمز التحقق' },
  codeHint: { en: 'We sent it to {{phone}}', ar: 'أرسلناه إلى {{phone}}' },
  code: { en: 'Verification code', ar: 'رمز التحقق' },
  resend: { en: 'Send a new code', ar: 'أرسل رمزاً جديداً' },
  resendIn: { en: 'New code in {{seconds}} s', ar: 'رمز جديد بعد {{seconds}} ث' },
  newPinQuestion: { en: 'Choose a new PIN', ar: 'اختر رمزاً سرياً جديداً' },
  newPinHint: {
    en: '4 to 6 digits. You will enter it for every payment.',
    ar: 'من 4 إلى 6 أرقام، تُدخله عند كل عملية دفع.',
  },
  repeatPinQuestion: { en: 'Repeat the PIN', ar: 'أعد إدخال الرمز' },
  repeatPinHint: {
    en: 'Never share it, even with our staff.',
    ar: 'لا تشاركه مع أحد، ولا مع موظفينا.',
  },
  pinMismatch: { en: 'The two PINs are different', ar: 'الرمزان غير متطابقين' },
});

export const useRoleAreaLabels = defineMessages({
  operator: { en: 'Back office', ar: 'لوحة الإدارة' },
  trader: { en: 'My shop', ar: 'متجري' },
  courier: { en: 'Courier jobs', ar: 'مهام التوصيل' },
  advertiser: { en: 'Ads manager', ar: 'إدارة الإعلانات' },
});
