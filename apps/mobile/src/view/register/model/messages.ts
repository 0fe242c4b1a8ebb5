import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'New account', ar: 'حساب جديد' },
  detailsQuestion: { en: 'Tell us who you are', ar: 'عرّفنا بنفسك' },
  detailsHint: { en: 'Exactly as on your ID.', ar: 'كما هو مكتوب في هويتك تماماً.' },
  fullName: { en: 'Full name', ar: 'الاسم الكامل' },
  dob: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
  finish: { en: 'Open my account', ar: 'افتح حسابي' },
});
