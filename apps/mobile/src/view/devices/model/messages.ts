import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  devices: { en: 'Devices', ar: 'الأجهزة' },
  devicesNote: {
    en: 'If you do not know a device, sign it out and change your PIN.',
    ar: 'إن رأيت جهازاً لا تعرفه فأخرجه من حسابك وغيّر رمزك السري.',
  },
  signOut: { en: 'Sign out', ar: 'إخراج الجهاز' },
  signOutQuestion: { en: 'Sign out {{device}}?', ar: 'إخراج {{device}} من حسابك؟' },
  signOutMessage: {
    en: 'It will need an SMS code and your PIN to sign in again.',
    ar: 'لن يدخل مرة أخرى إلا برمز تحقق ورمزك السري.',
  },
});
