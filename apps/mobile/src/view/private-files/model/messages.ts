import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  files: { en: 'Photos and video', ar: 'الصور والفيديو' },
  filesNote: {
    en: 'Stored encrypted. No copy stays on this device.',
    ar: 'محفوظة مشفّرة، ولا تبقى منها نسخة على هذا الجهاز.',
  },
  otherPhoto: { en: 'Document photo', ar: 'صورة مستند' },
  otherVideo: { en: 'Account recovery video', ar: 'فيديو استعادة الحساب' },
  noFiles: { en: 'We hold no photos or videos of you', ar: 'لا نحتفظ لك بصور أو فيديو' },
});
