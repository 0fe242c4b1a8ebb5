import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'New account', ar: 'حساب جديد' },
  detailsQuestion: { en: 'Tell us who you are', ar: 'عرّفنا بنفسك' },
  detailsHint: { en: 'Exactly as on your ID.', ar: 'كما هو مكتوب في هويتك تماماً.' },
  fullName: { en: 'Full name', ar: 'الاسم الكامل' },
  dob: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
  photoQuestion: { en: 'The front of your ID', ar: 'الوجه الأمامي لهويتك' },
  photoHint: {
    en: 'Lay it flat, with all four corners in the frame.',
    ar: 'ضعها على سطح مستوٍ، وزواياها الأربع داخل الإطار.',
  },
  idPhoto: { en: 'ID photo', ar: 'صورة الهوية' },
  privacy: {
    en: 'Stored encrypted. Only our verification staff can open it.',
    ar: 'تُحفظ مشفّرة، ولا يطّلع عليها إلا موظفو التوثيق.',
  },
  finish: { en: 'Open my account', ar: 'افتح حسابي' },
});
